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
export const OPTIONAL_WORDS: ReadonlySet<string> = new Set([
  ...wordsOf('a and at of on the to line stop train subway trolley metro bart'),
  ...Object.keys(PLACE_KINDS).flatMap(kind => spellingsOf(kind.toLowerCase())),
]);

/** Names in everyday use that neither a prefix nor initials would find. */
export const NICKNAMES: ReadonlyMap<string, string> = new Map([
  ['dtx', 'downtown crossing'],
  ['gct', 'grand central'],
  ['noho', 'north hollywood'],
  ['sfo', 'san francisco international airport'],
]);
