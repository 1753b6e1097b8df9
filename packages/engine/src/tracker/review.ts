// Reads a changed belief: updates the estimate, and raises each alert that has
// fallen due, once, and never for the station where the ride began.

import type { Approach } from '../model';
import type { Hop } from '../network/tracks';
import { totalOf } from './belief';
import { approachOf, lookAhead, shouldAlert } from './decision';
import { likeliestStation, updateEstimate } from './estimate';
import { mayHaveLeft, startRide } from './lifecycle';
import { describeAlert } from './report';
import type { Trip } from './state';
import { ALERT } from './thresholds';
import type { DueAlert } from './types';

export interface Reviewed {
  trip: Trip;
  due: DueAlert[];
}

const isOwed = ({ originId, alertedIds }: Trip, stationId: string): boolean =>
  stationId !== originId && !alertedIds.includes(stationId);

/** Alerts for the saved stations at the end of a run that a fix has just shown. */
function overrun({ routes }: Trip, run: Hop[]): Approach[] {
  return run
    .slice(-ALERT.overrunStops)
    .map(hop => hop.to.station.id)
    .filter(routes.isSaved)
    .map(stationId => ({ stationId, stopsAway: 0, secondsAway: 0 }));
}

export function review(before: Trip, at: number, run: Hop[] = []): Reviewed {
  const { belief, routes, phase } = before;
  const stationId = likeliestStation(belief, before.estimate);
  const outlooks = lookAhead(belief, routes, stationId);
  const ripe = outlooks.filter(
    each =>
      shouldAlert(each, routes.goals.leadStops, before.senses.shake !== null) &&
      isOwed(before, each.stationId)
  );
  const underWay =
    phase === 'riding' ||
    (mayHaveLeft(before, at) && totalOf(belief.trains) >= ALERT.aboard);
  const estimate =
    stationId === null
      ? null
      : updateEstimate(before.estimate, stationId, belief, outlooks);
  let trip = { ...before, estimate };
  if (!underWay || ripe.length + run.length === 0) return { trip, due: [] };

  if (phase !== 'riding') trip = startRide(trip, at);
  const due: DueAlert[] = [];
  for (const approach of [...overrun(trip, run), ...ripe.map(approachOf)]) {
    if (!isOwed(trip, approach.stationId)) continue;
    trip = { ...trip, alertedIds: [...trip.alertedIds, approach.stationId] };
    due.push(describeAlert(trip, approach));
  }
  return { trip, due };
}
