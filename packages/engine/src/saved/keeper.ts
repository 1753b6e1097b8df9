// Keeps the rider's choices in storage. Reads and writes run one at a time, so
// each rule sees the result of the one before it, and a change takes effect
// only once it is written.

import type { SaveResult } from '../alarm/types';
import type { Storage } from '../ports';
import { NO_CHOICES } from './choices';
import type { Choices, Outcome } from './choices';
import { decode, encode, KEYS, newerFormat } from './format';
import type { Part, Texts } from './format';

export interface Keeper {
  /** Reads storage, unless its contents are already known. Never rejects. */
  read(): Promise<void>;
  change(rule: (choices: Choices) => Outcome): Promise<SaveResult>;
}

/**
 * `onChoices` is told whether the choices are the stored ones, or only stand in
 * for storage that could not be read.
 */
export function createKeeper(
  storage: Storage,
  isNetwork: (networkId: string) => boolean,
  onChoices: (choices: Choices, known: boolean) => void
): Keeper {
  let choices = NO_CHOICES;
  let known = false;
  let stored: Texts = { stations: null, settings: null };
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  }

  async function load(): Promise<Choices | null> {
    const [stations, settings] = await Promise.all([
      storage.getItem(KEYS.stations),
      storage.getItem(KEYS.settings),
    ]);
    stored = { stations, settings };
    return decode(stored);
  }

  async function read(): Promise<void> {
    if (known) return;
    const found = await load().catch(() => null);
    if (found) {
      const { networkId } = found.settings;
      known = networkId === null || isNetwork(networkId);
      if (known && networkId !== null) choices = found;
    }
    onChoices(choices, known);
  }

  async function write(part: Part, text: string): Promise<boolean> {
    const old = stored[part];
    if (text === old) return true;
    try {
      // What a later release wrote is set aside for it, not overwritten.
      const format = newerFormat(old);
      if (old && format) await storage.setItem(`${KEYS[part]}.${format}`, old);
      await storage.setItem(KEYS[part], text);
      stored[part] = text;
      return true;
    } catch {
      return false;
    }
  }

  /** One write decides a change. The other key is caught up now or next time. */
  async function commit(next: Choices): Promise<boolean> {
    const texts = encode(next);
    const [deciding, other]: Part[] =
      next.saved === choices.saved
        ? ['settings', 'stations']
        : ['stations', 'settings'];
    if (!(await write(deciding, texts[deciding]))) return false;
    await write(other, texts[other]);
    known = true;
    return true;
  }

  async function change(
    rule: (choices: Choices) => Outcome
  ): Promise<SaveResult> {
    // Unread storage may hold five stations. Only saving a station replaces it,
    // and only after one more try; lesser changes wait in memory.
    const replaces = (next: Outcome): boolean =>
      typeof next !== 'string' && next.saved.length > 0;
    if (!known && replaces(rule(choices))) await read();

    const next = rule(choices);
    if (typeof next === 'string') return next;
    if (next === choices) return 'saved';
    if ((known || replaces(next)) && !(await commit(next))) return 'failed';
    choices = next;
    onChoices(choices, known);
    return 'saved';
  }

  return {
    read: () => inTurn(read),
    change: rule => inTurn(() => change(rule)),
  };
}
