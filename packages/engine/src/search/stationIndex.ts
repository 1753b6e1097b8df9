// The words of every station in a network, numbered so that a keystroke
// compares each spelling once. It is built at the first search.

import { append } from '../append';
import type { NetworkMap } from '../network/networkMap';
import type { Station } from '../network/pack';
import { spellOut } from '../speech/spellOut';
import { LOCAL_NAMES } from './localNames';
import { isNumber, spellingsOf, wordsOf } from './words';

export interface Entry {
  station: Station;
  /** The words of each of its names and nicknames, the shown one first. */
  names: number[][];
  /** Its lines' badges. */
  badges: number[];
  initials: number[];
  /** Its cross street and its lines' nicknames, which narrow a search but start none. */
  bearings: number[];
  /** Its lines' names and its hint, which narrow one less surely. */
  extras: number[];
  /** All of the above, to rule a station out quickly. */
  words: number[];
}

export interface StationIndex {
  /** In name order. */
  entries: Entry[];
  /** Every spelling, with the words it can stand for. */
  spellings: Map<string, number[]>;
  /** The spellings that have a letter first or second. */
  byEarlyLetter: Map<string, string[]>;
  wordCount: number;
}

/** "9 St" comes before "14 St". */
const sortKey = (station: Station): string =>
  wordsOf(`${station.name} ${station.hint ?? ''}`)
    .map(word => (isNumber(word) ? `${parseInt(word, 10) + 1e4}` : word))
    .join(' ');

/** "mfa" for the Museum of Fine Arts. */
function initialsOf(words: string[]): string[] {
  const named = words.filter(word => word !== 'of' && !isNumber(word));
  return named.length > 2 ? [named.map(word => word[0]).join('')] : [];
}

function remembered<T>(work: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return text => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text) as T;
  };
}

function buildIndex(map: NetworkMap): StationIndex {
  const spellings = new Map<string, number[]>();
  let wordCount = 0;
  const idOf = remembered(word => {
    for (const spelling of spellingsOf(word))
      append(spellings, spelling, wordCount);
    return wordCount++;
  });
  const read = remembered(text => {
    const phrases = spellOut(text).map(wordsOf);
    return {
      words: phrases.flat().map(idOf),
      initials: phrases.flatMap(initialsOf).map(idOf),
    };
  });
  const badgeOf = remembered(badge => idOf(wordsOf(badge).join('')));

  const local = LOCAL_NAMES[map.pack.network.id];
  const streets = Object.entries(local?.streets ?? {});

  const entries = map.pack.stations
    .map(station => ({ station, key: sortKey(station) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ station }) => {
      const names = [
        station.name,
        ...(station.otherNames ?? []),
        ...(local?.stations[station.id] ?? []),
      ].map(read);
      const lines = station.lines.flatMap(id => map.lines.get(id) ?? []);
      const parts = {
        names: names.map(name => name.words),
        badges: lines.map(line => badgeOf(line.badge)),
        initials: names.flatMap(name => name.initials),
        bearings: [
          streets.find(([, ids]) => ids.includes(station.id))?.[0],
          ...lines.map(line => local?.lines?.[line.badge]),
        ].flatMap(text => (text ? read(text).words : [])),
        extras: [
          ...lines.flatMap(line => read(line.name).words),
          ...read(station.hint ?? '').words,
        ],
      };
      return { station, ...parts, words: Object.values(parts).flat(2) };
    });
  const byEarlyLetter = new Map<string, string[]>();
  for (const spelling of spellings.keys())
    for (const letter of new Set(spelling.slice(0, 2)))
      append(byEarlyLetter, letter, spelling);
  return { entries, spellings, byEarlyLetter, wordCount };
}

const indexes = new WeakMap<NetworkMap, StationIndex>();

export function indexOf(map: NetworkMap): StationIndex {
  const index = indexes.get(map) ?? buildIndex(map);
  indexes.set(map, index);
  return index;
}
