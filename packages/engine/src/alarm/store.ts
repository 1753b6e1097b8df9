// The alarm's state for the screens. The state and each of its parts keep their
// identity until they change, so a tick that changes nothing renders nothing.

import { attempt } from './attempt';

export interface Store<State> {
  get(): State;
  set(change: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

/** Compares plain data of one shape by value. */
export function same(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, i) => same(item, b[i]));
  for (const key in a)
    if (!same(a[key as keyof object], b[key as keyof object])) return false;
  return true;
}

export function createStore<State extends object>(
  initial: State
): Store<State> {
  let state = initial;
  const listeners = new Set<() => void>();

  return {
    get: () => state,
    set(change) {
      const before = state;
      for (const key in change)
        if (!same(state[key], change[key]))
          state = { ...state, [key]: change[key] };
      if (state !== before) listeners.forEach(listener => attempt(listener));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
