// Reads a changed belief: updates the estimate, and raises each alert that has
// fallen due, once, and never for the station where the ride began.

import type { Approach } from '../model';
import type { Hop } from '../network/tracks';
import { totalOf } from './belief';
import { approachOf, lookAhead, shouldAlert } from './decision';
import { stopsFrom, updateEstimate } from './estimate';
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
  const outlooks = lookAhead(belief, routes);
  const ripe = outlooks.filter(
    each => shouldAlert(each) && isOwed(before, each.stationId)
  );
  const underWay =
    phase === 'riding' ||
    (mayHaveLeft(before, at) && totalOf(belief.trains) >= ALERT.aboard);
  const alerting = underWay && ripe.length > 0;
  // An alert says where the train is, so it takes the best guess over the steady one.
  const estimate = updateEstimate(
    before.estimate,
    belief,
    routes,
    outlooks,
    alerting
  );
  let trip = { ...before, estimate };
  if (!alerting && run.length === 0) return { trip, due: [] };

  if (phase !== 'riding') trip = startRide(trip, at);
  const approaches = ripe.map(approachOf).map(approach => ({
    ...approach,
    stopsAway: stopsFrom(belief, estimate?.stationId, routes, approach),
  }));
  const due: DueAlert[] = [];
  for (const approach of [...overrun(trip, run), ...approaches]) {
    if (!isOwed(trip, approach.stationId)) continue;
    trip = { ...trip, alertedIds: [...trip.alertedIds, approach.stationId] };
    due.push(describeAlert(trip, approach));
  }
  return { trip, due };
}
