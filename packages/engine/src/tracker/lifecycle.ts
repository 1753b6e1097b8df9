// When a watch begins, becomes a ride, ends, and lets the phone sleep.

import { emptyBelief, Street, sum, totalOf } from './belief';
import { chartRoutes } from './routes';
import { freshSenses } from './senses';
import type { Trip } from './state';
import { nothingHeard } from './state';
import { WATCH } from './thresholds';
import type { Goals } from './types';

export function wake(goals: Goals, at: number): Trip {
  return {
    phase: 'checking',
    manual: false,
    arrived: false,
    belief: { ...emptyBelief(), street: [0.6, 0.3, 0.1] },
    steppedAt: at,
    routes: chartRoutes(goals, []),
    senses: freshSenses(at),
    estimate: null,
    heard: nothingHeard(at),
    coverage: { passed: 0, heard: 0 },
    lastNear: null,
    lastFix: null,
    doubtedAt: -Infinity,
    clearSince: null,
    activeAt: at,
    progressAt: at,
    originId: null,
    alertedIds: [],
  };
}

/**
 * Fidgeting can pass for a train pulling out. So where fixes trickle in, as on
 * a platform or in the office above it, a ride waits for them to stop.
 */
export const mayHaveLeft = ({ phase, heard }: Trip, at: number): boolean =>
  phase === 'riding' ||
  !heard.roofed ||
  at - heard.signalAt >= WATCH.leftAfterMs;

export function startRide(trip: Trip, at: number): Trip {
  const originId = trip.originId ?? trip.estimate?.stationId ?? null;
  const routes = chartRoutes(
    trip.routes.goals,
    originId === null ? [] : [originId]
  );
  return {
    ...trip,
    phase: 'riding',
    arrived: false,
    originId,
    routes,
    progressAt: at,
  };
}

/** Saved stations stop drawing the rider once the train has reached them. */
function noteVisit(trip: Trip): Trip {
  const { estimate, routes, alertedIds } = trip;
  if (!estimate || !alertedIds.includes(estimate.stationId)) return trip;
  if (routes.visited.includes(estimate.stationId)) return trip;
  return {
    ...trip,
    routes: chartRoutes(routes.goals, [...routes.visited, estimate.stationId]),
  };
}

const isDestination = ({ routes }: Trip, id: string | undefined): boolean =>
  routes.goals.saved.some(
    ({ stationId, role }) => stationId === id && role === 'destination'
  );

const weightIn = ({ belief, estimate }: Trip): number =>
  sum(belief.stations.get(estimate?.stationId ?? '') ?? []);

/** Whatever comes next is a new ride, in which every station can alert again. */
const endRide = (trip: Trip, at: number): Trip => ({
  ...trip,
  phase: 'watching',
  manual: false,
  routes: chartRoutes(trip.routes.goals, []),
  activeAt: at,
  originId: null,
  alertedIds: [],
});

function followRide(trip: Trip, at: number): Trip | null {
  const { belief, senses, estimate, originId, alertedIds } = trip;
  if (at - trip.progressAt > WATCH.noProgressMs) return null;

  const atOrigin = estimate?.stationId === originId;
  const arrived = !atOrigin && isDestination(trip, estimate?.stationId);
  // A train held just beyond one saved station may still be going to another.
  if (arrived && !estimate?.next && at - senses.movedAt > WATCH.restMs)
    return null;

  if (weightIn(trip) >= WATCH.sure) {
    const falseStart = atOrigin && alertedIds.length === 0;
    const stayed =
      at - trip.activeAt > (arrived ? WATCH.restMs : WATCH.errandMs);
    if (falseStart || stayed)
      return { ...endRide(trip, at), arrived, originId: estimate!.stationId };
  }
  const onFoot = sum(belief.street) - belief.street[Street.driving];
  if (onFoot < WATCH.walkedAway) return noteVisit(trip);
  // Another station may be near, so the phone keeps looking for a while.
  return {
    ...endRide(trip, at),
    phase: 'checking',
    arrived: true,
    estimate: null,
    lastFix: null,
  };
}

function followWatch(trip: Trip, at: number): Trip | null {
  const { belief, senses, estimate, manual, phase, lastFix, clearSince } = trip;
  const patience = phase === 'watching' ? WATCH.giveUpMs : WATCH.checkMs;
  if (at - trip.activeAt > patience) return null;

  const waitingAt =
    estimate && weightIn(trip) >= 0.5 ? estimate.stationId : null;
  if (!manual) {
    const stillMs = at - senses.movedAt;
    if (
      !senses.hasMoved &&
      stillMs > (phase === 'watching' ? WATCH.stillMs : WATCH.unmovedMs)
    )
      return null;
    if ((waitingAt === null || trip.arrived) && stillMs > WATCH.restMs)
      return null;
    const isClear = clearSince !== null && at - clearSince >= WATCH.goneMs;
    if (isClear && sum(belief.street) >= WATCH.offTrain) return null;
  }
  if (waitingAt === null) return trip;
  const entered =
    lastFix?.stationId === waitingAt &&
    (phase === 'checking' || trip.originId !== waitingAt);
  return entered
    ? {
        ...trip,
        phase: 'watching',
        arrived: false,
        originId: waitingAt,
        activeAt: at,
      }
    : { ...trip, originId: waitingAt };
}

/** Moves a trip to the phase its belief calls for. Null lets the phone sleep. */
export function follow(trip: Trip, at: number): Trip | null {
  const aboard = totalOf(trip.belief.trains);
  const active = aboard >= 0.5 ? { ...trip, activeAt: at } : trip;
  if (active.phase === 'riding') return followRide(active, at);
  return aboard >= WATCH.sure && mayHaveLeft(active, at)
    ? startRide(active, at)
    : followWatch(active, at);
}
