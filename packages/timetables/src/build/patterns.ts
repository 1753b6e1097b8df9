// Counts the distinct stop patterns of each line and gives each a direction.

import type { Pattern, Station } from '@stop-alarm/engine';
import type { Train } from '../gtfs/feed';
import { entryOf, roundTo, sortedBy, sum } from './measures';
import type { Visit } from './visits';

/** A train that runs once in the whole timetable must not round to never. */
const LEAST_TRIPS_PER_WEEK = 0.1;

export interface Variant {
  lineId: string;
  stops: string[];
  stations: Station[];
  trains: Train[];
}

export type PatternLog = Map<string, Variant>;

export function logPattern(
  log: PatternLog,
  train: Train,
  visits: Visit[]
): void {
  if (visits.length < 2) return;
  const lineId = train.line.id;
  const stops = visits.map(visit => visit.platform.ids[0]);
  entryOf(log, [lineId, ...stops].join('\n'), () => ({
    lineId,
    stops,
    stations: visits.map(visit => visit.station),
    trains: [],
  })).trains.push(train);
}

function tripsPerWeek({ trains }: Variant, assembled: boolean): number | null {
  const counts = trains.map(train => train.perWeek);
  if (!counts.every(count => count !== null)) return null;
  const total = assembled ? Math.max(...counts) : sum(counts);
  return Math.max(LEAST_TRIPS_PER_WEEK, roundTo(total, 1));
}

const statedDirection = ({ trains }: Variant): 1 | -1 =>
  sum(trains.map(train => train.direction)) < 0 ? -1 : 1;

const isRoundTrip = ({ stations }: Variant): boolean =>
  new Set(stations).size < stations.length;

/**
 * Some feeds give both ways one direction_id, so it is believed only for a
 * line's longest one-way pattern. The others run with that one or against it.
 */
function directionOf(variant: Variant, longest?: Variant): 1 | -1 {
  if (!longest) return statedDirection(variant);
  const order = variant.stations
    .map(station => longest.stations.indexOf(station))
    .filter(index => index >= 0);
  const agreement = Math.sign(order[order.length - 1] - order[0]);
  if (!agreement) return statedDirection(variant);
  return agreement === statedDirection(longest) ? 1 : -1;
}

export function buildPatterns(log: PatternLog, assembled: boolean): Pattern[] {
  const variants = sortedBy(log, ([key]) => key).map(([, variant]) => variant);
  const longest = new Map<string, Variant>();
  for (const variant of variants.filter(each => !isRoundTrip(each)))
    if (variant.stops.length > (longest.get(variant.lineId)?.stops.length ?? 0))
      longest.set(variant.lineId, variant);

  return variants.map(variant => ({
    lineId: variant.lineId,
    direction: directionOf(variant, longest.get(variant.lineId)),
    tripsPerWeek: tripsPerWeek(variant, assembled),
    stops: variant.stops,
  }));
}
