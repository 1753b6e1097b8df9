// One pulse of the alert's vibration.

import type { Vibrator } from '@stop-alarm/engine';
import { Vibration } from 'react-native';
import AlarmVibrator from '../../specs/NativeAlarmVibratorAndroid';

/** Two long buzzes, unlike a message's. iOS has only its one fixed buzz. */
const PATTERN_MS = [0, 500, 200, 500];

/** The longer platform's pulse, and time for the motor to settle. */
const SHAKE_MS = 1500;

/** `onShake` is told of each pulse, which the accelerometer would take for travel. */
export function createVibrator(onShake: (ms: number) => void): Vibrator {
  return {
    pulse() {
      if (AlarmVibrator) AlarmVibrator.vibrate(PATTERN_MS);
      else Vibration.vibrate();
      onShake(SHAKE_MS);
    },
  };
}
