// What is shown beside a station's name, and the same in words for a screen reader.

import type {
  Line,
  NetworkMap,
  SavedStation,
  Station,
} from '@stop-alarm/engine';
import { ROLE_NAMES } from '../config/wording';

/** Lines that would draw the same badge, such as two shuttles, draw it once. */
export function badgesOf(station: Station, map: NetworkMap): Line[] {
  const byLook = new Map<string, Line>();
  for (const id of station.lines) {
    const line = map.lines.get(id);
    if (line) byLook.set(line.badge + line.color, line);
  }
  return [...byLook.values()];
}

const wordsOf = (name: string): string[] => name.match(/\b(?!and\b)\w+/g) ?? [];

/** The names within a complex that its shown name gives no sign of. */
export function includedNames({
  name,
  otherNames = [],
}: Station): string | null {
  const shown = wordsOf(name);
  const others = otherNames.filter(other =>
    wordsOf(other).some(word => !shown.includes(word))
  );
  return others.length > 0 ? `Includes ${others.join(', ')}` : null;
}

/** The rider's label and "Transfer", or nothing when it has neither. */
export function marksOf({ label, role }: SavedStation): string | null {
  const marks = [label, role === 'transfer' && ROLE_NAMES.transfer];
  return marks.filter(Boolean).join(' · ') || null;
}

export function readLines(lines: Line[]): string {
  const badges = lines.map(line => line.badge).join(', ');
  return `${lines.length === 1 ? 'line' : 'lines'} ${badges}`;
}

export function readStation(station: Station, map: NetworkMap): string {
  return phrase(
    station.name,
    station.hint,
    includedNames(station),
    readLines(badgesOf(station, map))
  );
}

/** Joins the parts that are there, with a pause between them. */
export function phrase(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(', ');
}
