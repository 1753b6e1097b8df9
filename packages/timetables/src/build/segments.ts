// Settles on one time for each hop, and repairs those no train could keep.

import type { Segment } from '@stop-alarm/engine';
import type { Stop } from '../gtfs/stops';
import type { FeedFacts } from '../networkFacts';
import type { Hop, HopLog, Tally } from './hops';
import { hopKey, hopMetres } from './hops';
import { sortedBy, sum } from './measures';

/** Faster than any train of these networks: BART tops out near 113 km/h. */
export const MAX_SPEED_MPS = 130 / 3.6;

/**
 * Times cut to the minute make a 90 s hop read 60 or 120, so the median is
 * wrong and the mean right. This keeps both readings and drops held trains.
 */
const TRIM_SEC = 90;

/** The most that cutting times to the minute can take from a hop. */
const ROUNDING_SEC = 60;

interface Driving {
  accelerationMps2: number;
  cruiseMps: number;
  dwellSec: number;
}

/** The best a metro train can do. A quicker time is an error in the feed. */
const FLAT_OUT: Driving = {
  accelerationMps2: 1.3,
  cruiseMps: MAX_SPEED_MPS,
  dwellSec: 10,
};

/** On the quick side of usual, because an early alert beats a late one. */
const BRISK: Driving = { accelerationMps2: 1, cruiseMps: 25, dwellSec: 20 };

/** From a stand to a stand, plus one dwell. */
function drivingSec(metres: number, driving: Driving): number {
  const { accelerationMps2, cruiseMps, dwellSec } = driving;
  const peakMps = Math.min(cruiseMps, Math.sqrt(metres * accelerationMps2));
  return dwellSec + (peakMps && metres / peakMps + peakMps / accelerationMps2);
}

/** The mean of the times near the median, or undefined if there are none. */
function trimmedMean(entries: Iterable<[number, number]>): number | undefined {
  const times = [...entries].sort(([a], [b]) => a - b);
  const weightOf = (some: typeof times): number =>
    sum(some.map(([, weight]) => weight));
  let toGo = weightOf(times) / 2;
  const median = times.find(([, weight]) => (toGo -= weight) <= 1e-9)?.[0];
  if (median === undefined) return undefined;
  const near = times.filter(([sec]) => Math.abs(sec - median) <= TRIM_SEC);
  return sum(near.map(([sec, weight]) => sec * weight)) / weightOf(near);
}

const delayed = (tally: Tally, bySec: number): [number, number][] =>
  [...tally].map(([sec, weight]) => [sec + bySec, weight]);

function observedRunSec(hop: Hop, facts: FeedFacts): number | undefined {
  const is = (stop: Stop, id: string): boolean =>
    (stop.parentId ?? stop.id) === `${facts.id}:${id}`;
  return facts.observedRuns.find(
    run => is(hop.from.stop, run.from) && is(hop.to.stop, run.to)
  )?.sec;
}

export function buildSegments(log: HopLog, facts: FeedFacts): Segment[] {
  const usualDwellSec = trimmedMean(log.dwells) ?? 0;

  /** Zero where the feed has no time. */
  const scheduledSec = (hop?: Hop): number =>
    (hop &&
      trimmedMean([...hop.timed, ...delayed(hop.starting, usualDwellSec)])) ??
    0;

  function timeOf(hop: Hop): { sec: number; estimated: boolean } {
    const metres = hopMetres(hop.from, hop.to);
    const observed = observedRunSec(hop, facts);
    // A trolley rolls past stops where nobody waits, and its timetable says so.
    const leastSec = hop.line.stopsOnRequest
      ? Math.max(1, metres / MAX_SPEED_MPS + 1)
      : drivingSec(metres, FLAT_OUT);

    const scheduled = scheduledSec(hop);
    if (observed && scheduled < observed + FLAT_OUT.dwellSec)
      return { sec: observed + BRISK.dwellSec, estimated: true };
    if (scheduled >= leastSec) return { sec: scheduled, estimated: false };

    const back = scheduledSec(log.hops.get(hopKey(hop.line, hop.to, hop.from)));
    // Impossible both ways means that a stop is misplaced. A repair would hide
    // that, so the time stands and the pack is refused.
    const mostSec = Math.max(scheduled, back) + ROUNDING_SEC;
    if (scheduled && metres / mostSec > MAX_SPEED_MPS)
      return { sec: scheduled, estimated: false };

    const byDistance = drivingSec(metres, BRISK);
    // Minutes cut from one direction are often added to the other, so a time
    // that is merely too short is raised no further than distance suggests.
    const guesses = scheduled
      ? [Math.min(back, byDistance)]
      : [back, trimmedMean(hop.shared) ?? 0];
    const sec = guesses.find(guess => guess >= leastSec) ?? byDistance;
    return { sec, estimated: true };
  }

  return sortedBy(log.hops, ([key]) => key).map(([, hop]) => {
    const { sec, estimated } = timeOf(hop);
    return {
      fromStationId: hop.from.station.id,
      toStationId: hop.to.station.id,
      lineId: hop.line.id,
      medianSec: Math.round(sec),
      ...(estimated && { estimated }),
    };
  });
}
