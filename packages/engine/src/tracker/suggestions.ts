// What a station fix or a fence suggests before it is weighed. Evidence can only
// choose among places that already have weight, so this is how a ride that was
// joined late, or lost, is picked up.

import type { Run } from '../network/tracks';
import { runsBetween } from '../network/tracks';
import { pullIn } from './advance';
import type { Belief } from './belief';
import {
  copyOf,
  emptyBelief,
  InStation,
  inStation,
  normalise,
  putOnTrains,
  Street,
  sum,
  totalOf,
} from './belief';
import type { Routes } from './routes';
import type { Trip } from './state';
import { SUGGEST } from './thresholds';

/** How a train could have come here from the last known station, in the time. */
export function runsTo(trip: Trip, stationId: string, at: number): Run[] {
  const { lastFix, originId, routes, senses } = trip;
  const fromId = lastFix?.stationId ?? originId;
  if (fromId === null || fromId === stationId) return [];
  // A fence is reported late and a bare fix is believed, so neither bounds the time.
  const withinSec =
    lastFix && senses.shake !== null
      ? ((at - lastFix.at) / 1000) * SUGGEST.haste + SUGGEST.slackSec
      : Infinity;
  // Neighbouring fences overlap: one just entered is not where a ride began.
  if (!lastFix && at - trip.activeAt < SUGGEST.sinceEntryMs) return [];
  return runsBetween(routes.tracks, fromId, stationId, withinSec);
}

/** Shares a weight among the lines that make a trip, as a rider would have chosen. */
function arriveBy(
  belief: Belief,
  runs: Run[],
  weight: number,
  routes: Routes
): void {
  const odds = runs.map(([first]) => {
    const chosen = routes
      .boarding(first.from.station.id)
      .find(({ hop }) => hop === first);
    return chosen?.chance ?? SUGGEST.oddTrain;
  });
  runs.forEach((run, i) =>
    pullIn(belief, run[run.length - 1], (weight * odds[i]) / sum(odds), routes)
  );
}

/** Of two stations side by side, riders enter the one whose trains go their way. */
const appealOf = (routes: Routes, stationId: string): number =>
  routes.boarding(stationId).some(({ hop }) => routes.prospects(hop).length > 0)
    ? 1
    : SUGGEST.needsChange;

/** Gives a station that a fix fell in a little weight, in place. */
export function suggestStation(
  belief: Belief,
  { lastFix, routes }: Trip,
  stationId: string,
  runs: Run[]
): void {
  const { street } = belief;
  const inside = inStation(belief, stationId);
  const appeal = appealOf(routes, stationId);
  inside[InStation.walking] += street[Street.walking] * SUGGEST.enter * appeal;
  inside[InStation.waiting] +=
    street[Street.standing] * SUGGEST.enterStanding * appeal;
  if (lastFix?.stationId === stationId) return;

  // A car over a tunnel has shown itself by now, but one that has kept to a
  // surface line may well be a train.
  const { platforms } = routes.goals.map.stations.get(stationId)!;
  const overTunnel = platforms.some(({ underground }) => underground);
  const noCar = overTunnel ? 1 - street[Street.driving] * SUGGEST.carSure : 1;
  arriveBy(belief, runs, SUGGEST.reachable * noCar, routes);
  const anyWay = lastFix ? SUGGEST.unreachable : SUGGEST.firstSeen;
  putOnTrains(belief, routes.boarding(stationId), 0, anyWay * noCar);
}

/** With no shake to check it against, a station fix is simply believed. */
export function believeStation(
  trip: Trip,
  stationIds: string[],
  runsByStation: Run[][]
): Belief {
  const { belief: before, lastFix, routes } = trip;
  const belief = emptyBelief();
  const runs = runsByStation.find(each => each.length > 0);
  if (lastFix && stationIds.includes(lastFix.stationId)) {
    before.trains.forEach((weights, hop) => {
      if (hop.from.station.id === lastFix.stationId)
        putOnTrains(belief, [{ hop, chance: 1 }], 0, sum(weights));
    });
    if (belief.trains.size === 0)
      inStation(belief, lastFix.stationId)[InStation.waiting] = 1;
  } else if (runs) arriveBy(belief, runs, 1, routes);
  else inStation(belief, stationIds[0])[InStation.waiting] = 1;
  return normalise(belief);
}

/**
 * A station's fence was crossed, perhaps minutes ago, so the rider may be
 * passing by, waiting inside or already pulling out.
 */
export function suggestCrossing(
  { belief: before, routes }: Trip,
  stationId: string,
  entered: boolean
): Belief {
  const belief = copyOf(before);
  const onFoot =
    sum(belief.street) -
    belief.street[Street.driving] +
    totalOf(belief.stations);
  const weight =
    onFoot *
    appealOf(routes, stationId) *
    (entered ? SUGGEST.entered : SUGGEST.left);
  const inside = inStation(belief, stationId);
  inside[InStation.walking] += weight;
  inside[InStation.waiting] += weight * SUGGEST.waitingAlready;
  putOnTrains(
    belief,
    routes.boarding(stationId),
    0,
    weight * SUGGEST.aboardAlready
  );
  return normalise(belief);
}
