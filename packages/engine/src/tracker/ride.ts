// The ride reducer: a ride and an event in, the next ride and any alerts that
// have fallen due out. It is pure, so the same events give the same ride.

import { totalOf } from './belief';
import { follow, startRide, wake } from './lifecycle';
import { catchUp, tick } from './passTime';
import { reachOf } from './reach';
import type { Reviewed } from './review';
import { review } from './review';
import { chartRoutes } from './routes';
import { isMoving } from './senses';
import type { Trip } from './state';
import { suggestCrossing } from './suggestions';
import { takeFix } from './takeFix';
import { REACH, SUGGEST, WATCH } from './thresholds';
import type { DueAlert, Goals, RideEvent, Sighting } from './types';

export { ASLEEP, reportRide } from './report';

export type Ride = Trip | null;

export const NO_RIDE: Ride = null;

export interface RideStep {
  ride: Ride;
  due: DueAlert[];
  /** The event changed nothing. For a fix, this means it is not to be trusted. */
  ignored: boolean;
}

function onFix(before: Trip, fix: Sighting, at: number): Reviewed {
  const { trip, run } = takeFix(before, fix, at);
  if (trip === before) return { trip, due: [] };
  // A second station starts a ride, unless the shake says the rider walked there.
  const aboard = Math.max(
    totalOf(before.belief.trains),
    totalOf(trip.belief.trains)
  );
  if (!run || (trip.senses.shake !== null && aboard < 0.5))
    return review(trip, at);
  if (trip.phase === 'riding') return review(trip, at, run);
  return review(
    startRide(
      { ...trip, originId: trip.originId ?? run[0].from.station.id },
      at
    ),
    at,
    run
  );
}

function onCrossing(
  trip: Trip,
  stationId: string | null,
  entered: boolean,
  at: number
): Trip {
  const station = trip.routes.goals.map.stations.get(stationId ?? '');
  // A wild fix crosses fences too.
  if (
    !station ||
    trip.phase === 'riding' ||
    reachOf(trip, station, at, REACH.fenceM) === 'none'
  )
    return trip;
  // Crossings are reported late, so fixes already seen know better.
  const { lastFix, lastNear, clearSince } = trip;
  const seenElsewhere =
    lastNear !== null &&
    lastNear.stationId !== station.id &&
    at - lastNear.at < SUGGEST.lateReportMs;
  const informed = lastFix !== null || clearSince !== null || seenElsewhere;
  const belief = informed
    ? trip.belief
    : suggestCrossing(trip, station.id, entered);
  if (!entered) return { ...trip, belief };
  // Fixes drift across a fence all day while a phone lies on a desk.
  const resting = trip.senses.hasMoved && !isMoving(trip.senses, at);
  return {
    ...trip,
    belief,
    phase: 'watching',
    activeAt: resting ? trip.activeAt : at,
    estimate: trip.estimate ?? {
      stationId: station.id,
      leftId: null,
      hop: null,
      next: null,
    },
  };
}

function apply(trip: Trip, event: RideEvent): Reviewed {
  const { at } = event;
  switch (event.type) {
    case 'tick':
      return tick(trip, event.motion, at);
    case 'fix':
      return onFix(trip, event.fix, at);
    case 'entry':
    case 'wake':
      return {
        trip: onCrossing(trip, event.stationId, event.type === 'entry', at),
        due: [],
      };
    case 'manual': {
      const phase = trip.phase === 'riding' ? 'riding' : 'watching';
      return { trip: { ...trip, phase, manual: true, activeAt: at }, due: [] };
    }
  }
}

const reaim = (trip: Trip, goals: Goals, at: number): Reviewed =>
  review({ ...trip, routes: chartRoutes(goals, trip.routes.visited) }, at);

export function reduceRide(
  ride: Ride,
  event: RideEvent,
  goals: Goals
): RideStep {
  const isLive =
    ride !== null &&
    ride.routes.goals.map === goals.map &&
    event.at - ride.steppedAt <= WATCH.noProgressMs;
  if (!isLive && (event.type === 'tick' || event.type === 'fix'))
    return { ride: NO_RIDE, due: [], ignored: true };

  const trip = isLive ? ride : wake(goals, event.at);
  const aimed =
    trip.routes.goals === goals
      ? { trip, due: [] }
      : reaim(trip, goals, event.at);
  const caughtUp = catchUp(aimed.trip, event.at);
  const applied = apply(caughtUp.trip, event);
  return {
    ride: follow(applied.trip, event.at),
    due: [...aimed.due, ...caughtUp.due, ...applied.due],
    ignored: applied.trip === caughtUp.trip,
  };
}
