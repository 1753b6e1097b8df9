// A station's name with its abbreviations written in full and its street
// numbers as ordinals, cut into the phrases that a speaker would pause between.

import { toOrdinal } from 'number-to-words';
import { OPENERS, OTHER_WORDS, PLACE_KINDS } from './abbreviations';

const byShortForm = (table: Record<string, string[]>): Map<string, string> =>
  new Map(
    Object.entries(table).flatMap(([full, shorts]) =>
      shorts.map(short => [short, full] as const)
    )
  );

const ANYWHERE = byShortForm({ ...PLACE_KINDS, ...OTHER_WORDS });
const OPENING = byShortForm(OPENERS);

const NUMBER = /^(\d{1,4})(st|nd|rd|th)?$/;

/** A number after one of these is not a street's: "Avenue 26", "Route 128". */
const COUNTED = /^(Avenue|Route|Terminal|Line)$/;

function spellPhrase(phrase: string): string {
  const words = phrase.trim().split(/\s+/);
  return words
    .map((word, i) => {
      const number = NUMBER.exec(word);
      if (number)
        return !number[2] && COUNTED.test(words[i - 1] ?? '')
          ? word
          : toOrdinal(number[1]);
      const short = word.toLowerCase().replace(/\.$/, '');
      const opens = i === 0 && words.length > 1 && words[1] !== 'Line';
      return (opens && OPENING.get(short)) || ANYWHERE.get(short) || word;
    })
    .join(' ');
}

export function spellOut(name: string): string[] {
  return name
    .replace(/-Line\b/g, ' Line')
    .split(/[-–/(),·]/)
    .map(spellPhrase)
    .filter(Boolean);
}
