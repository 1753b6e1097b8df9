// What the rest of the alarm is told about an outing.

import type { Approach, RideState } from '../model';
import { isMoving } from './senses';
import type { Outing } from './state';
import { ALERT, WATCH } from './thresholds';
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

const ASLEEP: RideReport = {
  awake: false,
  locating: false,
  state: IDLE,
  card: null,
  forecast: null,
};

const isEstimated = ({ lastFix, estimate, steppedAt }: Outing): boolean =>
  !lastFix ||
  lastFix.stationId !== estimate?.stationId ||
  steppedAt - lastFix.at > WATCH.freshFixMs;

export const describeAlert = (
  outing: Outing,
  approach: Approach
): DueAlert => ({
  ...approach,
  trainAtStationId: outing.estimate?.stationId ?? approach.stationId,
  estimated: isEstimated(outing),
});

function forecast(outing: Outing, leadStops: number): RideReport['forecast'] {
  const next = outing.estimate?.next;
  if (
    !next ||
    next.stationId === outing.originId ||
    outing.alertedIds.includes(next.stationId)
  )
    return null;
  const stopsAway = Math.min(leadStops, next.stopsAway);
  const secondsAway = Math.max(
    ALERT.getUpSec,
    (next.secondsAway * stopsAway) / next.stopsAway
  );
  return {
    alert: {
      ...describeAlert(outing, { ...next, stopsAway, secondsAway }),
      estimated: true,
    },
    inMs: Math.max(0, next.secondsAway - secondsAway) * 1000,
  };
}

export function reportRide(outing: Outing | null, goals: Goals): RideReport {
  if (!outing) return ASLEEP;
  const { phase, estimate, lastFix } = outing;
  const locating = isMoving(outing.senses, outing.steppedAt);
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
      alertedStationIds: outing.alertedIds,
    },
    card:
      riding && estimate
        ? {
            stationId: estimate.stationId,
            estimated: isEstimated(outing),
            next: estimate.next,
          }
        : null,
    forecast: riding ? forecast(outing, goals.leadStops) : null,
  };
}
