// A train's calls as a rider sees them: one visit to each station in turn.

import type { Call } from '../gtfs/trips';
import type { Stop } from '../gtfs/stops';
import type { Place } from './stations';

export type Visit = Place & Pick<Call, 'stop' | 'arrival' | 'departure'>;

/** Two calls in a row at one station, as when a train reverses, are one visit. */
export function visitsOf(calls: Call[], places: Map<Stop, Place>): Visit[] {
  const visits: Visit[] = [];
  for (const { stop, arrival, departure } of calls) {
    const { station, platform } = places.get(stop) as Place;
    const last = visits.at(-1);
    if (last?.station === station) {
      last.arrival ??= arrival;
      last.departure = departure ?? last.departure;
    } else visits.push({ station, platform, stop, arrival, departure });
  }
  return visits;
}
