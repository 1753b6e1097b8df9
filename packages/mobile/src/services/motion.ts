// How much the phone shakes, from the accelerometer, in m/s² on both platforms.

import type { Motion } from '@stop-alarm/engine';
import { Platform } from 'react-native';
import { accelerometer, setUpdateIntervalForType } from 'react-native-sensors';
import type { SensorData } from 'react-native-sensors';
import type { Subscription } from 'rxjs';
import { clock } from './clock';

/**
 * Steps come up to 2.5 times a second. Android can drop every other sample,
 * and 10 Hz still sees steps then.
 */
const SAMPLE_MS = 100;

/** Fewer cover less than a step, so a walk could pass for stillness. */
const FEWEST_SAMPLES = 8;

/** iOS reports in g, Android in m/s². */
const UNIT = Platform.OS === 'ios' ? 9.80665 : 1;

interface PhoneMotion extends Motion {
  /** Leaves out the samples of the next moments. */
  ignoreFor(ms: number): void;
}

export function createMotion(): PhoneMotion {
  let subscription: Subscription | null = null;
  let magnitudes: number[] = [];
  let ignoredUntil: number | null = null;

  function take({ x, y, z }: SensorData): void {
    if (ignoredUntil !== null && clock.uptime() < ignoredUntil) return;
    ignoredUntil = null;
    magnitudes.push(Math.hypot(x, y, z) * UNIT);
  }

  return {
    start() {
      if (subscription) return;
      setUpdateIntervalForType('accelerometer', SAMPLE_MS);
      // With no accelerometer, every read is null.
      subscription = accelerometer.subscribe({ next: take, error: () => {} });
    },
    stop() {
      subscription?.unsubscribe();
      subscription = null;
      magnitudes = [];
    },
    read() {
      const samples = magnitudes;
      magnitudes = [];
      if (samples.length < FEWEST_SAMPLES) return null;
      const centre = mean(samples);
      return Math.sqrt(mean(samples.map(each => (each - centre) ** 2)));
    },
    ignoreFor(ms) {
      ignoredUntil = clock.uptime() + ms;
    },
  };
}

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;
