// A station's name as a voice should say it. Left alone, a voice reads "59 St"
// as "fifty-nine saint" and "MIT" as a word.

import { spellOut } from './spellOut';

/** Capitals that are said as a word. */
const ACRONYMS = new Set(['BART', 'PATH', 'PATCO', 'SEPTA']);

const letterByLetter = (capitals: string): string =>
  ACRONYMS.has(capitals) ? capitals : capitals.replace(/./g, '$&.');

export const spokenName = (name: string): string =>
  spellOut(name)
    .join(', ')
    .replace(/\b[A-Z]{2,5}\b/g, letterByLetter);
