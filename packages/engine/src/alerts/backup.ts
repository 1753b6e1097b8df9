// The notification that the system posts by itself if the process is suspended
// or killed. A live process keeps it just out of reach.

import { createOutlet } from '../alarm/attempt';
import type { AlertNotice, Ports } from '../ports';
import { sameNotice } from './wording';

/** Four ticks behind the real alert, which still leaves time to get up. */
const BEHIND_MS = 20_000;
/** Pushed back with two ticks in hand, so one late tick cannot let it off. */
const TOO_CLOSE_MS = 10_000;
/** Moving it rewrites dozens of system notifications, so jitter is ignored. */
const MATERIAL_SHIFT_MS = 20_000;

export interface Backup {
  /** Stands behind an alert expected in `inMs`. */
  cover(notice: AlertNotice, inMs: number): void;
  /**
   * Cancels this process's backup. One left by a dead process stays: it may be
   * all that remains of a ride.
   */
  release(): void;
  /** Cancels any backup, whoever scheduled it. */
  cancel(): void;
  retry(): void;
}

export function createBackup({ notifier, clock }: Ports): Backup {
  const outlet = createOutlet();
  // On the wall clock, as the system holds it, so a clock change moves it too.
  let standing: { notice: AlertNotice; at: number } | null = null;

  function cancel(): void {
    standing = null;
    void outlet.send(() => notifier.cancelBackup());
  }

  return {
    cover(notice, inMs) {
      const now = clock.now();
      const at = Math.round(now + Math.max(0, inMs) + BEHIND_MS);
      if (
        standing &&
        standing.at - now > TOO_CLOSE_MS &&
        Math.abs(standing.at - at) < MATERIAL_SHIFT_MS &&
        standing.notice.stationId === notice.stationId &&
        sameNotice(standing.notice, notice)
      )
        return;
      standing = { notice, at };
      void outlet.send(() => notifier.scheduleBackup(notice, at));
    },
    release() {
      if (standing) cancel();
    },
    cancel,
    retry: outlet.retry,
  };
}
