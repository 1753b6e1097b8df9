// A station's badges, and the same station in words for a screen reader.

import type { Line, NetworkMap, Station } from '@stop-alarm/engine';

/** Lines that would draw the same badge, such as two shuttles, draw it once. */
export function badgesOf(station: Station, map: NetworkMap): Line[] {
  const byLook = new Map<string, Line>();
  for (const id of station.lines) {
    const line = map.lines.get(id);
    if (line) byLook.set(line.badge + line.color, line);
  }
  return [...byLook.values()];
}

export function readLines(lines: Line[]): string {
  const badges = lines.map(line => line.badge).join(', ');
  return `${lines.length === 1 ? 'line' : 'lines'} ${badges}`;
}

export function readStation(station: Station, map: NetworkMap): string {
  return phrase(station.name, station.hint, readLines(badgesOf(station, map)));
}

/** Joins the parts that are there, with a pause between them. */
export function phrase(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(', ');
}
