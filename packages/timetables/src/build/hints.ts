// Tells apart stations that share a name: by borough or branch where that is
// enough, and otherwise by the stops on either side.

import type { Pattern, Station } from '@stop-alarm/engine';
import type { Stop } from '../gtfs/stops';
import { entryOf, sortedBy } from './measures';
import type { Place } from './stations';

/** "23rd Street" and "23 St" are one name to a rider. */
const plainName = (name: string): string =>
  name
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/\b(street|st)\b/g, '')
    .replace(/\b(avenue|ave)\b/g, 'av')
    .replace(/[^\p{L}\d]/gu, '');

const namesOf = (station: Station): string[] =>
  [station.name, ...(station.otherNames ?? [])].map(plainName);

/** For each station, how many trains a week have it between which neighbours. */
function countNeighbours(
  patterns: Pattern[],
  places: Map<Stop, Place>
): Map<Station, Map<string, number>> {
  const stationOf = new Map(
    [...places].map(([stop, { station }]) => [stop.id, station])
  );
  const counts = new Map<Station, Map<string, number>>();
  for (const { stops, tripsPerWeek } of patterns) {
    const stations = stops.map(id => stationOf.get(id) as Station);
    stations.forEach((station, index) => {
      const names = [stations[index - 1], stations[index + 1]]
        .filter(Boolean)
        .map(neighbour => neighbour.name);
      const [one, other] = [...new Set(names)].sort();
      const phrase = other ? `between ${one} and ${other}` : `next to ${one}`;
      const phrases = entryOf(counts, station, () => new Map());
      phrases.set(phrase, (phrases.get(phrase) ?? 0) + (tripsPerWeek ?? 1));
    });
  }
  return counts;
}

function commonest(phrases: Map<string, number> = new Map()): string {
  const ranked = sortedBy(phrases, ([phrase]) => phrase).sort(
    ([, a], [, b]) => b - a
  );
  return ranked[0]?.[0] ?? '';
}

export function addHints(
  stations: Station[],
  patterns: Pattern[],
  places: Map<Stop, Place>
): void {
  const areas = new Map<Station, string>();
  for (const [{ area }, { station }] of places)
    if (area) areas.set(station, area);
  const byName = new Map<string, Station[]>();
  for (const station of stations)
    for (const name of namesOf(station))
      entryOf(byName, name, () => []).push(station);
  const neighbours = countNeighbours(patterns, places);

  for (const station of stations) {
    const namesakes = namesOf(station)
      .flatMap(name => byName.get(name) ?? [])
      .filter(other => other !== station);
    if (namesakes.length === 0) continue;
    const area = areas.get(station);
    const areaIsEnough = namesakes.every(other => areas.get(other) !== area);
    const parts =
      area && areaIsEnough
        ? [area]
        : [area, commonest(neighbours.get(station))];
    station.hint = parts
      .filter(Boolean)
      .join(', ')
      .replace(/^./, first => first.toUpperCase());
  }
}
