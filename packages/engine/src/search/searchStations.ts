// Finds stations by what a rider types, best match first.

import type { NetworkMap } from '../network/networkMap';
import type { Station } from '../network/pack';
import { EXACT, readQuery } from './query';
import type { Term } from './query';
import { indexOf } from './stationIndex';
import type { Entry } from './stationIndex';

/** What a word is worth outside the name being compared, where it is worth 1. */
const WORTH = { badge: 0.9, otherName: 0.8, extra: 0.45 };

/** Small enough to order only stations whose words fit about equally. */
const BONUS = { wholeName: 0.12, sameOrder: 0.05, shownName: 0.02, line: 0.01 };

/** Past this many lines a station is simply a big one. */
const MOST_LINES = 8;

function bestFit({ fits }: Term, words: number[]): number {
  let best = 0;
  for (let i = 0; i < words.length; i++)
    if (fits[words[i]] > best) best = fits[words[i]];
  return best;
}

/** Above 0 when no more than `spare` of the terms are missing from the station. */
function scoreName(
  entry: Entry,
  name: number[],
  terms: Term[],
  spare: number
): number {
  // Each word of the name answers one term, so "7 av 7" asks for the 7 train.
  const unused = name.slice();
  let total = 0;
  let used = 0;
  let inOrder = 0;
  let missing = 0;
  let telling = 0;
  for (const term of terms) {
    const inName = bestFit(term, unused);
    let fit = Math.max(
      WORTH.badge * bestFit(term, entry.badges),
      WORTH.extra * bestFit(term, entry.extras)
    );
    for (const other of entry.names)
      if (other !== name)
        fit = Math.max(fit, WORTH.otherName * bestFit(term, other));
    if (inName > 0 && inName >= fit) {
      const at = unused.findIndex(word => term.fits[word] === inName);
      unused[at] = -1;
      if (at === used++) inOrder++;
      fit = inName;
    }
    if (!term.optional) {
      if (fit === 0 && ++missing > spare) return 0;
      telling = Math.max(telling, inName);
    }
    total += fit;
  }
  if (total === 0 || (missing > 0 && telling < EXACT)) return 0;
  return (
    (total + BONUS.sameOrder * inOrder) / terms.length +
    (BONUS.wholeName * used) / name.length +
    (name === entry.names[0] ? BONUS.shownName : 0) +
    BONUS.line * Math.min(entry.badges.length, MOST_LINES)
  );
}

function rank(entries: Entry[], readings: Term[][], spare: number): Station[] {
  const found: { station: Station; score: number; place: number }[] = [];
  entries.forEach((entry, place) => {
    let score = 0;
    for (const terms of readings)
      for (const name of entry.names)
        score = Math.max(score, scoreName(entry, name, terms, spare));
    if (score > 0) found.push({ station: entry.station, score, place });
  });
  return found
    .sort((a, b) => b.score - a.score || a.place - b.place)
    .map(({ station }) => station);
}

/** A blank query gives every station, in name order. */
export function searchStations(map: NetworkMap, query: string): Station[] {
  const index = indexOf(map);
  const readings = readQuery(index, query);
  if (readings.length === 0) return index.entries.map(entry => entry.station);
  const found = rank(index.entries, readings, 0);
  // Riders add a word the timetable lacks: "midway airport".
  return found.length > 0 ? found : rank(index.entries, readings, 1);
}
