// Reads what a rider typed: where its words begin and end, and how well each
// fits the words that the network's stations have.

import { distance } from 'fastest-levenshtein';
import type { StationIndex } from './stationIndex';
import { isNumber, isOptional, reworded, wordsOf } from './words';

/** Longer than any station's name. The rest of a paste is not read. */
const MAX_LETTERS = 100;
const MAX_WORDS = 10;
const MAX_CUTS = 4;

/** How well a typed word fits a station's. */
export const EXACT = 1;
const GUESSED = 0.7;
const BEGUN = 0.6;
const SLIPPED = 0.5;
const BEGUN_WITH_SLIP = 0.3;

/** Below these lengths, so many slips make a different word. */
const LETTERS_FOR_SLIP = 4;
const LETTERS_FOR_TWO_SLIPS = 8;

export interface Term {
  /** The fit to each word of the index, 0 for none. */
  fits: Float32Array;
  optional: boolean;
}

/** Levenshtein counts a swap of neighbours as two slips; fingers make it in one. */
function swapsOf(word: string): string[] {
  return Array.from(
    word.slice(1),
    (next, i) => word.slice(0, i) + next + word[i] + word.slice(i + 2)
  );
}

function slipFit(word: string, swaps: string[], spelling: string): number {
  const allowed = word.length >= LETTERS_FOR_TWO_SLIPS ? 2 : 1;
  const longerBy = spelling.length - word.length;
  if (Math.abs(longerBy) <= allowed) {
    const slips = distance(word, spelling);
    if (slips === 1 || (slips === 2 && swaps.includes(spelling)))
      return SLIPPED;
    if (slips <= allowed) return BEGUN_WITH_SLIP;
  }
  if (longerBy <= 0 || word.length <= LETTERS_FOR_SLIP) return 0;
  const start = spelling.slice(0, word.length);
  return distance(word, start) === 1 || swaps.includes(start)
    ? BEGUN_WITH_SLIP
    : 0;
}

/** What a word that no station has may stand for: "42th" for 42, "qns" for Queens. */
function guessAt(word: string): RegExp | null {
  const digits = /^(\d+)[a-z]{1,2}$/.exec(word)?.[1];
  if (digits) return new RegExp(`^${digits}$`);
  const clipped = /^[b-df-hj-np-tv-z]{3,5}$/.test(word);
  return clipped ? new RegExp(`^${[...word].join('.*')}$`) : null;
}

function fitsOf(
  index: StationIndex,
  word: string,
  last: boolean
): Float32Array {
  const fits = new Float32Array(index.wordCount);
  const number = isNumber(word);
  // A finished "14" does not mean 145, and no number is a slip for another.
  const mayBegin = last || /\D/.test(word);
  const unknown = !begins(word, index);
  // The "jya" of "jya st" is short, but finished and no station's.
  const shortest = LETTERS_FOR_SLIP - Number(unknown && !last);
  const maySlip = !number && word.length >= shortest;
  const guess = unknown ? guessAt(word) : null;
  const swaps = swapsOf(word);
  // One slip leaves one of the first two letters among the first two.
  for (const letter of word.slice(0, maySlip ? 2 : 1))
    for (const spelling of index.byEarlyLetter.get(letter) ?? []) {
      let fit = 0;
      if (spelling === word) fit = EXACT;
      else if (spelling.startsWith(word)) fit = mayBegin ? BEGUN : 0;
      else if (guess?.test(spelling)) fit = GUESSED;
      else if (maySlip) fit = slipFit(word, swaps, spelling);
      if (fit === 0) continue;
      for (const id of index.spellings.get(spelling) ?? [])
        fits[id] = Math.max(fits[id], fit);
    }
  return fits;
}

function termsOf(index: StationIndex, words: string[]): Term[] {
  const optional = words.map((word, i) => isOptional(word, words[i + 1]));
  // In "park street", the first word is all there is to go on.
  if (optional.every(Boolean)) optional[0] = false;
  return words.map((word, i) => ({
    fits: fitsOf(index, word, i === words.length - 1),
    optional: optional[i],
  }));
}

/** Mends spaces that should not be there: "la salle", "forty second". */
function joined(words: string[], index: StationIndex): string[] {
  for (let count = words.length; count > 1; count--) {
    const run = words.slice(0, count).join('');
    const atEnd = count === words.length;
    const twoNumbers = isNumber(words[0]) && isNumber(words[1]);
    // The "r" of "77 st r" is a line, and not the end of "str".
    const withLine = words[count - 1].length === 1 && isOptional(run);
    if (twoNumbers || withLine) continue;
    if (atEnd ? begins(run, index) : index.spellings.has(run))
      return [run, ...joined(words.slice(count), index)];
  }
  return words.length > 1
    ? [words[0], ...joined(words.slice(1), index)]
    : words;
}

const begins = (start: string, index: StationIndex): boolean =>
  (index.byEarlyLetter.get(start[0]) ?? []).some(spelling =>
    spelling.startsWith(start)
  );

/** Cuts a word into known ones, the last perhaps unfinished. Null when it cannot. */
function cutUp(
  word: string,
  index: StationIndex,
  cuts: number
): string[] | null {
  if (begins(word, index)) return [word];
  for (let at = word.length - 1; at > 0 && cuts > 0; at--) {
    const head = word.slice(0, at);
    const withinNumber = isNumber(word[at - 1]) && isNumber(word[at]);
    if (withinNumber || !index.spellings.has(head)) continue;
    const rest = cutUp(word.slice(at), index, cuts - 1);
    if (rest) return [head, ...rest];
  }
  return null;
}

/** Mends missing spaces: "timessquare", "86q", and the lines in "86 st 456". */
function parted(word: string, place: number, index: StationIndex): string[] {
  const parts = cutUp(word, index, MAX_CUTS) ?? [];
  if (parts.length === 1) return parts;
  // Any nonsense can be cut into single letters.
  if (parts.some(part => part.length > 2 || isNumber(part))) return parts;
  const letters = [...new Set(word)];
  const areLines =
    place > 0 &&
    letters.length === word.length &&
    letters.every(letter => index.spellings.has(letter));
  return areLines ? letters : [word];
}

/** Each way of reading a query, as its terms. None for a blank one. */
export function readQuery(index: StationIndex, query: string): Term[][] {
  const typed = wordsOf(query.trimStart().slice(0, MAX_LETTERS)).slice(
    0,
    MAX_WORDS
  );
  if (typed.length === 0) return [];
  const readings = [
    typed,
    reworded(typed),
    joined(
      reworded(typed).filter(word => word !== 'and'),
      index
    ),
    typed.flatMap((word, place) => parted(word, place, index)),
  ];
  return [...new Set(readings.map(words => words.join(' ')))]
    .filter(Boolean)
    .map(reading => termsOf(index, reading.split(' ')));
}
