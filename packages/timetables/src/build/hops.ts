// Collects the times a feed gives for each hop of each line.

import type { Train } from '../gtfs/feed';
import type { LineFacts } from '../networkFacts';
import { entryOf, metresBetween, sum } from './measures';
import type { Visit } from './visits';

/**
 * A longer wait is a layover, as at Hoboken or SFO, which a rider who boards
 * there does not sit through. Counting it in full would make that alert late.
 */
const MAX_DWELL_SEC = 90;

/** How much weight each number of seconds has. */
export type Tally = Map<number, number>;

export interface Hop {
  line: LineFacts;
  from: Visit;
  to: Visit;
  /** Arrival to arrival. */
  timed: Tally;
  /** Departure to arrival, of trains that start here. */
  starting: Tally;
  /** Shares, by distance, of a stretch with blank times. */
  shared: Tally;
}

export interface HopLog {
  hops: Map<string, Hop>;
  /** At stops along the way. All zero in feeds that give one time per call. */
  dwells: Tally;
}

export const hopKey = (line: LineFacts, from: Visit, to: Visit): string =>
  `${line.id}\n${from.station.id}\n${to.station.id}`;

export const hopMetres = (from: Visit, to: Visit): number =>
  metresBetween(from.platform, to.platform);

export function logHops(log: HopLog, train: Train, visits: Visit[]): void {
  const { line } = train;
  const add = (tally: Tally, seconds: number): void => {
    tally.set(seconds, (tally.get(seconds) ?? 0) + (train.perWeek ?? 1));
  };
  const hops = visits.slice(1).map((to, index) => {
    const from = visits[index];
    return entryOf(log.hops, hopKey(line, from, to), () => ({
      line,
      from,
      to,
      timed: new Map(),
      starting: new Map(),
      shared: new Map(),
    }));
  });

  let last: { index: number; departure: number; dwell: number } | undefined;
  visits.forEach(({ arrival, departure }, index) => {
    if (arrival === null || departure === null) return;
    if (last) {
      const stretch = hops.slice(last.index, index);
      const seconds = last.dwell + arrival - last.departure;
      if (last.index > 0 && last.dwell < MAX_DWELL_SEC)
        add(log.dwells, last.dwell);
      if (stretch.length === 1) {
        add(stretch[0][last.index === 0 ? 'starting' : 'timed'], seconds);
      } else {
        const metres = stretch.map(hop => hopMetres(hop.from, hop.to));
        const perMetre = seconds / (sum(metres) || 1);
        stretch.forEach((hop, i) => add(hop.shared, metres[i] * perMetre));
      }
    }
    // The wait before a train's first departure is no part of any ride.
    const dwell = index === 0 ? 0 : departure - arrival;
    last = { index, departure, dwell: Math.min(dwell, MAX_DWELL_SEC) };
  });
}
