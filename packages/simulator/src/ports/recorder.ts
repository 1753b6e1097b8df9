// What can be seen of the local phone from outside, and a way to wait until the
// app has finished reacting to it.

import type { AlertNotice, Fence, Notice, Obstacle } from '@stop-alarm/engine';

export interface Observed {
  card: Notice | null;
  /** The alert banners showing now. */
  alerts: AlertNotice[];
  /** Every alert banner so far, backups included, with its wall-clock time. */
  posted: (AlertNotice & { at: number })[];
  /** The backup waiting to be posted, with its wall-clock time. */
  backup: (AlertNotice & { at: number }) | null;
  pulses: number;
  spoken: string[];
  speaking: boolean;
  /** Fixes handed to the app. */
  locationReads: number;
  locating: boolean;
  sensing: boolean;
  awake: boolean;
  fences: Fence[];
  openedSettings: Obstacle[];
}

export interface Recorder {
  /** The same object until something changes. */
  seen: Observed;
  record(change: Partial<Observed>): void;
  subscribe(listener: () => void): () => void;
  /** Does a port's asynchronous work, so that `settle` waits for what follows. */
  answer<T>(work: () => T | Promise<T>): Promise<T>;
  /** Undefined when no port has been called since the last time. */
  settle(): Promise<void> | undefined;
}

/** Longer than any chain of promises the alarm runs between two port calls. */
const QUIET_TURNS = 40;

export function createRecorder(): Recorder {
  const listeners = new Set<() => void>();
  let calls = 0;
  let settledCalls = 0;

  // Counts microtasks: a timer would stall under fake timers, and would cost a
  // millisecond in each of a replay's million ticks.
  async function drain(): Promise<void> {
    while (settledCalls !== calls) {
      settledCalls = calls;
      for (let turn = 0; turn < QUIET_TURNS; turn++) await undefined;
    }
  }

  const recorder: Recorder = {
    seen: {
      card: null,
      alerts: [],
      posted: [],
      backup: null,
      pulses: 0,
      spoken: [],
      speaking: false,
      locationReads: 0,
      locating: false,
      sensing: false,
      awake: false,
      fences: [],
      openedSettings: [],
    },
    record(change) {
      recorder.seen = { ...recorder.seen, ...change };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async answer(work) {
      calls++;
      return work();
    },
    settle: () => (settledCalls === calls ? undefined : drain()),
  };
  return recorder;
}
