// Virtual time, in whole milliseconds. Nothing happens until it is advanced.

export interface Timeline {
  uptime(): number;
  now(): number;
  /** Runs something later, and returns a way to call it off. */
  after(ms: number, run: () => void): () => void;
  /** Runs what falls due in order, letting the app react to each. */
  advance(ms: number): Promise<void>;
  /** Sets the wall clock forwards or back. Uptime does not notice. */
  shift(ms: number): void;
}

export function createTimeline(
  startAt: number,
  settle: () => Promise<void> | undefined
): Timeline {
  let uptime = 0;
  let wallOffset = startAt;
  /** Soonest first. */
  let timers: { at: number; run: () => void }[] = [];

  return {
    uptime: () => uptime,
    now: () => wallOffset + uptime,
    after(ms, run) {
      const timer = { at: uptime + Math.max(0, Math.round(ms)), run };
      const later = timers.findIndex(other => other.at > timer.at);
      timers.splice(later < 0 ? timers.length : later, 0, timer);
      return () => {
        timers = timers.filter(other => other !== timer);
      };
    },
    async advance(ms) {
      const end = uptime + Math.round(ms);
      for (;;) {
        // One turn lets the app reach a port, if it is going to.
        await undefined;
        const settling = settle();
        if (settling) await settling;
        if (!timers.length || timers[0].at > end) break;
        const timer = timers.shift()!;
        uptime = timer.at;
        timer.run();
      }
      uptime = Math.max(uptime, end);
    },
    shift(ms) {
      wallOffset += ms;
    },
  };
}
