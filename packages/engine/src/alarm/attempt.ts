// Calling ports that may throw, reject, hang or finish out of order. Errors are
// dropped, never logged: one from a location service could hold a coordinate.

/** Starts a call without waiting for it. False if it threw at once. */
export function attempt(call: () => unknown): boolean {
  try {
    const result = call();
    if (result) Promise.resolve(result).catch(() => {});
    return true;
  } catch {
    return false;
  }
}

/** A call's answer, or the fallback if it fails. */
export async function ask<T>(call: () => Promise<T>, fallback: T): Promise<T> {
  try {
    return await call();
  } catch {
    return fallback;
  }
}

/** One thing on the phone, such as a banner, where only the last call counts. */
export interface Outlet {
  /** Never waits for an earlier call, and never rejects. */
  send(call: () => Promise<void>): Promise<void>;
  /** Repeats the last call if it failed. */
  retry(): void;
}

export function createOutlet(): Outlet {
  let last: {
    call: () => Promise<void>;
    state: 'sent' | 'done' | 'failed';
  } | null = null;

  async function send(call: () => Promise<void>): Promise<void> {
    const mine: typeof last = { call, state: 'sent' };
    last = mine;
    try {
      await call();
      mine.state = 'done';
    } catch {
      mine.state = 'failed';
    }
    // A slow "show" that lands after its "hide" would otherwise stay up.
    if (last !== mine && last.state === 'done') void send(last.call);
  }

  return {
    send,
    retry() {
      if (last?.state === 'failed') void send(last.call);
    },
  };
}
