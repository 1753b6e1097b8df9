// Local storage, in memory unless another is given, that can be made to fail.

import type { Storage } from '@stop-alarm/engine';
import type { Recorder } from './recorder';

export interface StorageFaults {
  reads?: boolean;
  writes?: boolean;
}

export interface LocalStorage {
  port: Storage;
  fail(faults: StorageFaults): void;
}

function createMemoryStorage(): Storage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

export function createLocalStorage(
  recorder: Recorder,
  backing = createMemoryStorage()
): LocalStorage {
  let faults: StorageFaults = {};

  return {
    port: {
      getItem: key =>
        recorder.answer(() => {
          if (faults.reads) throw new Error('Storage cannot be read.');
          return backing.getItem(key);
        }),
      setItem: (key, value) =>
        recorder.answer(() => {
          if (faults.writes) throw new Error('Storage cannot be written.');
          return backing.setItem(key, value);
        }),
    },
    fail(next) {
      faults = next;
    },
  };
}
