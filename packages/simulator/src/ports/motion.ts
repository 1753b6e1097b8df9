// The local accelerometer. It gives the reading it was set to, but only once it
// has been on for a whole tick.

import type { Motion, MotionReading } from '@stop-alarm/engine';
import { TICK_MS } from './lease';
import type { Recorder } from './recorder';
import type { Timeline } from './timeline';

export interface LocalMotion {
  port: Motion;
  set(reading: MotionReading | null): void;
}

export function createLocalMotion(
  timeline: Timeline,
  recorder: Recorder
): LocalMotion {
  let reading: MotionReading | null = 'still';
  let onSince = Infinity;

  return {
    port: {
      start() {
        onSince = Math.min(onSince, timeline.uptime());
        recorder.record({ sensing: true });
      },
      stop() {
        onSince = Infinity;
        recorder.record({ sensing: false });
      },
      read: () => (timeline.uptime() - onSince >= TICK_MS ? reading : null),
    },
    set(next) {
      reading = next;
    },
  };
}
