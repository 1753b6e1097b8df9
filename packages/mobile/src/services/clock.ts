// Time from the phone. JavaScript's timers stop with the screen off, and its
// performance clock stops in deep sleep, so both come from native code.

import type { Clock } from '@stop-alarm/engine';
import StationWatcher from '../../specs/NativeStationWatcher';

export const clock: Clock = {
  now: () => Date.now(),
  uptime: () => StationWatcher.uptime(),
  onTick(listener) {
    StationWatcher.onTick(() => listener());
  },
};
