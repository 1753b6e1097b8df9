// Cuts text into plain lower-case words, and lists the ways a rider might type
// each word of a station's name.

import { toWords, toWordsOrdinal } from 'number-to-words';
import { OPENERS, OTHER_WORDS, PLACE_KINDS } from '../speech/abbreviations';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`‘’ʼ]/g;

/** Other scripts are kept, so that a query in one finds nothing, not everything. */
const WORD = /[a-z0-9\u00c0-\u1fff\u3040-\ufdff]+/g;

export const wordsOf = (text: string): string[] =>
  text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .match(WORD) ?? [];

const SHORT_FORMS = new Map(
  Object.entries({ ...PLACE_KINDS, ...OPENERS, ...OTHER_WORDS }).map(
    ([full, shorts]) => [full.toLowerCase(), shorts]
  )
);

export const isNumber = (word: string): boolean =>
  word.charCodeAt(0) <= '9'.charCodeAt(0);

/** Numbers in words are run together: 125 is also "onetwentyfifth". */
export function spellingsOf(word: string): string[] {
  const digits = /^(\d{1,4})(st|nd|rd|th)$/.exec(word)?.[1];
  if (!digits) return [word, ...(SHORT_FORMS.get(word) ?? [])];
  const inWords = [toWordsOrdinal(digits), toWords(digits)].flatMap(text => [
    text.replace(/\W/g, ''),
    text.replace(/\W|hundred/g, ''),
  ]);
  return [...new Set([word, digits, ...inWords])];
}

/** Words that say nothing of which station is meant, so none need have them. */
const OPTIONAL_WORDS = new Set([
  ...wordsOf('a and at of on the to line stop train subway trolley metro bart'),
  ...Object.keys(PLACE_KINDS).flatMap(kind => spellingsOf(kind.toLowerCase())),
]);

const COMPASS = new Set(
  ['east', 'west', 'north', 'south'].flatMap(spellingsOf)
);

/** "East 86th" is the street's name on the corner, but not the station's. */
export const isOptional = (word: string, next = ''): boolean =>
  OPTIONAL_WORDS.has(word) || (COMPASS.has(word) && isNumber(next));

/** Everyday ways of speaking that neither a prefix nor initials would find. */
const SAYINGS: Record<string, string> = {
  'a hundred': 'one hundred',
  'los angeles': 'la',
  'one oh': 'one hundred',
  sf: 'san francisco',
  sfo: 'san francisco international airport',
  wtc: 'world trade center',
};

const SAYING = new RegExp(`\\b(${Object.keys(SAYINGS).join('|')})\\b`, 'g');

export const reworded = (words: string[]): string[] =>
  words
    .join(' ')
    .replace(SAYING, saying => SAYINGS[saying])
    .split(' ');
