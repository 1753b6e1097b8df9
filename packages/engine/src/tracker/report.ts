// What the rest of the alarm is told about a trip.

import type { Approach, RideState } from '../model';
import { isMoving } from './senses';
import type { Trip } from './state';
import { ALERT, CARD } from './thresholds';
import type { DueAlert, Goals, RideReport } from './types';

const IDLE: RideState = {
  status: 'idle',
  lastFixStationId: null,
  lastFixAt: null,
  lineId: null,
  direction: null,
  estimatedStationId: null,
  alertedStationIds: [],
};

export const ASLEEP: RideReport = {
  awake: false,
  locating: false,
  state: IDLE,
  card: null,
  reachedIds: [],
  forecast: null,
};

const isEstimated = ({ lastFix, estimate, steppedAt }: Trip): boolean =>
  !lastFix ||
  lastFix.stationId !== estimate?.stationId ||
  steppedAt - lastFix.at > CARD.freshFixMs;

export const describeAlert = (trip: Trip, approach: Approach): DueAlert => ({
  ...approach,
  trainAtStationId: trip.estimate?.stationId ?? approach.stationId,
  estimated: isEstimated(trip),
});

function forecast(trip: Trip, leadStops: number): RideReport['forecast'] {
  const next = trip.estimate?.next;
  if (
    !next ||
    next.stationId === trip.originId ||
    trip.alertedIds.includes(next.stationId)
  )
    return null;
  const stopsAway = Math.min(leadStops, next.stopsAway);
  const secondsAway = Math.max(
    ALERT.getUpSec,
    (next.secondsAway * stopsAway) / next.stopsAway
  );
  return {
    alert: {
      ...describeAlert(trip, { ...next, stopsAway, secondsAway }),
      estimated: true,
    },
    inMs: Math.max(0, next.secondsAway - secondsAway) * 1000,
  };
}

export function reportRide(trip: Trip | null, goals: Goals): RideReport {
  if (!trip) return ASLEEP;
  const { phase, estimate, lastFix } = trip;
  const locating = isMoving(trip.senses, trip.steppedAt);
  if (phase === 'checking') return { ...ASLEEP, awake: true, locating };

  const riding = phase === 'riding';
  const hop = riding ? estimate?.hop : null;
  return {
    awake: true,
    locating,
    state: {
      status: riding ? 'riding' : 'atStation',
      lastFixStationId: lastFix?.stationId ?? null,
      lastFixAt: lastFix?.at ?? null,
      lineId: hop?.lineId ?? null,
      direction: hop?.direction ?? null,
      estimatedStationId: estimate?.stationId ?? null,
      alertedStationIds: trip.alertedIds,
    },
    card:
      riding && estimate
        ? {
            stationId: estimate.stationId,
            estimated: isEstimated(trip),
            next: estimate.next,
          }
        : null,
    reachedIds: trip.routes.visited,
    forecast: riding ? forecast(trip, goals.leadStops) : null,
  };
}
