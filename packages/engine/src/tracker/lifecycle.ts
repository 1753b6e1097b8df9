// When a watch begins, becomes a ride, ends, and lets the phone sleep.

import { emptyBelief, sum, totalOf } from './belief';
import { chartRoutes } from './routes';
import { freshSenses } from './senses';
import type { Outing } from './state';
import { WATCH } from './thresholds';
import type { Goals } from './types';

export function wake(goals: Goals, at: number): Outing {
  return {
    phase: 'checking',
    manual: false,
    belief: { ...emptyBelief(), street: [0.6, 0.3, 0.1] },
    steppedAt: at,
    routes: chartRoutes(goals, []),
    senses: freshSenses(at),
    estimate: null,
    heard: { at, stationId: null, standing: 0 },
    lastFix: null,
    doubtedAt: -Infinity,
    clearSince: null,
    activeAt: at,
    progressAt: at,
    originId: null,
    alertedIds: [],
  };
}

export function startRide(outing: Outing, at: number): Outing {
  const originId = outing.originId ?? outing.estimate?.stationId ?? null;
  const routes = chartRoutes(
    outing.routes.goals,
    originId === null ? [] : [originId]
  );
  return { ...outing, phase: 'riding', originId, routes, progressAt: at };
}

/** Saved stations stop drawing the rider once the train has reached them. */
function noteVisit(outing: Outing): Outing {
  const { estimate, routes, alertedIds } = outing;
  if (!estimate || !alertedIds.includes(estimate.stationId)) return outing;
  if (routes.visited.includes(estimate.stationId)) return outing;
  return {
    ...outing,
    routes: chartRoutes(routes.goals, [...routes.visited, estimate.stationId]),
  };
}

function restsAtDestination({ estimate, originId, routes }: Outing): boolean {
  // A train held just beyond one saved station may still be going to another.
  if (!estimate || estimate.next || estimate.stationId === originId)
    return false;
  return routes.goals.saved.some(
    ({ stationId, role }) =>
      stationId === estimate.stationId && role === 'destination'
  );
}

function followRide(outing: Outing, at: number): Outing | null {
  const { belief, senses, routes } = outing;
  if (at - outing.progressAt > WATCH.noProgressMs) return null;
  if (at - outing.activeAt > WATCH.giveUpMs) return null;
  if (at - senses.movedAt > WATCH.restMs && restsAtDestination(outing))
    return null;
  if (sum(belief.street) < WATCH.offTrain) return noteVisit(outing);
  // The rider has walked away. Another station may be near, so keep looking.
  const { heard, steppedAt, clearSince } = outing;
  return {
    ...wake(routes.goals, at),
    belief,
    senses,
    heard,
    steppedAt,
    clearSince,
  };
}

function followWatch(outing: Outing, at: number): Outing | null {
  const { belief, senses, estimate, manual, phase, lastFix, clearSince } =
    outing;
  const patience = phase === 'watching' ? WATCH.giveUpMs : WATCH.checkMs;
  if (at - outing.activeAt > patience) return null;

  const waitingAt =
    estimate && sum(belief.stations.get(estimate.stationId) ?? []) >= 0.5
      ? estimate.stationId
      : null;
  if (!manual) {
    const stillMs = at - senses.movedAt;
    if (
      !senses.hasMoved &&
      stillMs > (phase === 'watching' ? WATCH.stillMs : WATCH.unmovedMs)
    )
      return null;
    if (waitingAt === null && stillMs > WATCH.restMs) return null;
    const isClear = clearSince !== null && at - clearSince >= WATCH.goneMs;
    if (isClear && sum(belief.street) >= WATCH.offTrain) return null;
  }
  if (waitingAt === null) return outing;
  const arrived =
    lastFix?.stationId === waitingAt &&
    (phase === 'checking' || outing.originId !== waitingAt);
  return arrived
    ? { ...outing, phase: 'watching', originId: waitingAt, activeAt: at }
    : { ...outing, originId: waitingAt };
}

/** Moves an outing to the phase its belief calls for. Null lets the phone sleep. */
export function follow(outing: Outing, at: number): Outing | null {
  const aboard = totalOf(outing.belief.trains);
  const active = aboard >= 0.5 ? { ...outing, activeAt: at } : outing;
  if (active.phase === 'riding') return followRide(active, at);
  return aboard >= WATCH.aboard
    ? startRide(active, at)
    : followWatch(active, at);
}
