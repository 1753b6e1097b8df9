// The local StationWatcher: geofences that wake the app, and fixes that reach
// it only while it is awake and asking.

import type { Fence, Fix, Obstacle, StationWatcher } from '@stop-alarm/engine';
import { createGeofences, MAX_FENCES } from './geofences';
import { createInbox } from './inbox';
import type { Lease } from './lease';
import type { Recorder } from './recorder';
import type { Timeline } from './timeline';

const NO_FIXES: Obstacle[] = ['locationOff', 'location'];
const NO_FENCES: Obstacle[] = [
  ...NO_FIXES,
  'preciseLocation',
  'backgroundLocation',
  'geofencing',
];

export interface LocalWatcher {
  port: StationWatcher;
  moveTo(fix: Fix): void;
  kill(): void;
}

export function createLocalWatcher(
  timeline: Timeline,
  recorder: Recorder,
  lease: Lease,
  blocked: (by: Obstacle[]) => boolean,
  delayMs: number
): LocalWatcher {
  const entries = createInbox<string>();
  const exits = createInbox<string>();
  let onFix: ((fix: Fix) => void) | null = null;

  const geofences = createGeofences(timeline, delayMs, (fenceId, entered) => {
    if (blocked(NO_FENCES)) return;
    // The phone wakes the app by itself, before the app has had its say.
    lease.renew();
    (entered ? entries : exits).post(fenceId);
  });

  function register(fences: Fence[]): void {
    geofences.register(fences);
    recorder.record({ fences });
  }

  function subscribe(listener: typeof onFix): void {
    onFix = listener;
    recorder.record({ locating: listener !== null });
  }

  return {
    port: {
      maxFences: MAX_FENCES,
      start: fences =>
        recorder.answer(() => {
          if (blocked(NO_FENCES)) throw new Error('Geofences are not allowed.');
          register(fences);
        }),
      stop: () => recorder.answer(() => register([])),
      registered: () => recorder.answer(() => recorder.seen.fences),
      onEnter: entries.listen,
      onExit: exits.listen,
      stayAwake: lease.renew,
      sleep: lease.end,
      startFixes: subscribe,
      stopFixes: () => subscribe(null),
    },
    moveTo(fix) {
      // Nothing can be said of a fence from a fix with no position.
      if (Number.isFinite(fix.lat + fix.lon)) geofences.moveTo(fix);
      if (!onFix || !recorder.seen.awake || blocked(NO_FIXES)) return;
      const deliver = onFix;
      recorder.record({ locationReads: recorder.seen.locationReads + 1 });
      deliver(fix);
    },
    kill() {
      entries.close();
      exits.close();
      subscribe(null);
    },
  };
}
