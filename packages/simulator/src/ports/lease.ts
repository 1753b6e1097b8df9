// The app's time awake. It ticks every 5 s, under a lease that lapses unless
// the app renews it.

import type { Recorder } from './recorder';
import type { Timeline } from './timeline';

export const TICK_MS = 5000;
const LEASE_MS = 60_000;

export interface Lease {
  renew(): void;
  end(): void;
  onTick(listener: (() => void) | null): void;
}

export function createLease(timeline: Timeline, recorder: Recorder): Lease {
  let listener: (() => void) | null = null;
  let cancelTick: (() => void) | null = null;
  let lapsesAt = 0;

  function end(): void {
    if (!cancelTick) return;
    cancelTick();
    cancelTick = null;
    recorder.record({ awake: false });
  }

  function tick(): void {
    if (timeline.uptime() > lapsesAt) return end();
    cancelTick = timeline.after(TICK_MS, tick);
    listener?.();
  }

  return {
    renew() {
      const at = timeline.uptime();
      lapsesAt = at + LEASE_MS;
      if (cancelTick) return;
      // Ticks fall on whole multiples of 5 s, as recorded shake does, and the
      // first never comes sooner than a phone's would.
      const first = Math.ceil(at / TICK_MS + 1) * TICK_MS;
      cancelTick = timeline.after(first - at, tick);
      recorder.record({ awake: true });
    },
    end,
    onTick(next) {
      listener = next;
    },
  };
}
