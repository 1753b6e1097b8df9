// Finds stations by what a rider types, best match first.

import type { NetworkMap } from '../network/networkMap';
import type { Station } from '../network/pack';
import { EXACT, readQuery } from './query';
import type { Term } from './query';
import { indexOf } from './stationIndex';
import type { Entry } from './stationIndex';

/** What a word is worth outside the name being compared, where it is worth 1. */
const WORTH = {
  badge: 0.9,
  otherName: 0.8,
  bearing: 0.8,
  initials: 0.7,
  extra: 0.45,
};

/** Small enough to order only stations whose words fit about equally. */
const BONUS = {
  wholeName: 0.15,
  sameOrder: 0.05,
  shownName: 0.045,
  line: 0.005,
};

/** Past this many lines a station is simply a big one. */
const MOST_LINES = 8;

function bestFit({ fits }: Term, words: number[]): number {
  let best = 0;
  for (let i = 0; i < words.length; i++)
    if (fits[words[i]] > best) best = fits[words[i]];
  return best;
}

/** How well a term fits a station apart from one of its names. */
function fitBeside(entry: Entry, name: number[], term: Term): number {
  let fit = Math.max(
    WORTH.badge * bestFit(term, entry.badges),
    WORTH.initials * bestFit(term, entry.initials)
  );
  for (const other of entry.names)
    if (other !== name)
      fit = Math.max(fit, WORTH.otherName * bestFit(term, other));
  return fit;
}

/**
 * 0 for no match. When lenient, one term may be missing if another is exact,
 * and any number if the whole name is there, as in a pasted address.
 */
function scoreName(
  entry: Entry,
  name: number[],
  terms: Term[],
  lenient: boolean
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
    const own = Math.max(inName, fitBeside(entry, name, term));
    if (own > 0 && own === inName) {
      const at = unused.findIndex(word => term.fits[word] === inName);
      // The "e" of "e 86 st" begins "eighty", and must not use it up.
      if (inName === EXACT) unused[at] = -1;
      if (at === used++) inOrder++;
    }
    const fit = Math.max(
      own,
      WORTH.bearing * bestFit(term, entry.bearings),
      WORTH.extra * bestFit(term, entry.extras)
    );
    total += fit;
    // "Park" says little, except of a station whose name it opens.
    if (term.optional && term.fits[name[0]] !== EXACT) continue;
    if (fit === 0) missing++;
    telling = Math.max(telling, own);
  }
  const matches =
    missing === 0
      ? lenient || telling > 0
      : telling === EXACT && (missing === 1 || used >= name.length);
  if (!matches) return 0;
  return (
    (total + BONUS.sameOrder * inOrder) / terms.length +
    BONUS.wholeName * Math.min(used / name.length, 1) +
    (name === entry.names[0] ? BONUS.shownName : 0) +
    BONUS.line * Math.min(entry.badges.length, MOST_LINES)
  );
}

/** Whether the station has every term that matters or, when lenient, any. */
function mayMatch(entry: Entry, terms: Term[], lenient: boolean): boolean {
  for (let i = 0; i < terms.length; i++) {
    if (terms[i].optional) continue;
    const has = bestFit(terms[i], entry.words) > 0;
    if (has === lenient) return has;
  }
  return !lenient;
}

function rank(
  entries: Entry[],
  readings: Term[][],
  lenient: boolean
): Station[] {
  const found: { station: Station; score: number; place: number }[] = [];
  entries.forEach((entry, place) => {
    let score = 0;
    for (let i = 0; i < readings.length; i++) {
      if (!mayMatch(entry, readings[i], lenient)) continue;
      for (const name of entry.names)
        score = Math.max(score, scoreName(entry, name, readings[i], lenient));
    }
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
  const found = rank(index.entries, readings, false);
  // Riders add a word the timetable lacks: "midway airport". Or they give only a borough.
  return found.length > 0 ? found : rank(index.entries, readings, true);
}
