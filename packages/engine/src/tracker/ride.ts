// The ride reducer: an outing and an event in, the next outing and any alerts
// that have fallen due out. It is pure, so the same events give the same ride.

import type { Hop } from '../network/tracks';
import type { MotionReading } from '../ports';
import { advance } from './advance';
import { normalise, totalOf } from './belief';
import { approachOf, lookAhead, shouldAlert } from './decision';
import { updateEstimate } from './estimate';
import { weighSilence } from './fixEvidence';
import { follow, startRide, wake } from './lifecycle';
import { describeAlert } from './report';
import { chartRoutes } from './routes';
import { isMoving, sense } from './senses';
import { weighShake } from './shakeEvidence';
import type { Outing } from './state';
import { suggestCrossing } from './suggestions';
import { takeFix } from './takeFix';
import { FIX, SILENCE, STEP_SEC, WATCH } from './thresholds';
import type { DueAlert, Goals, RideEvent, Sighting } from './types';
import type { Approach } from '../model';

export { reportRide } from './report';

export type Ride = Outing | null;

export const NO_RIDE: Ride = null;

export interface RideStep {
  ride: Ride;
  due: DueAlert[];
}

const STEP_MS = STEP_SEC * 1000;

/** Raises each alert once, and never for the station where the ride began. */
function raise(
  before: Outing,
  approaches: Approach[],
  at: number,
  due: DueAlert[]
): Outing {
  let outing = before;
  for (const approach of approaches) {
    const riding = outing.phase === 'riding' ? outing : startRide(outing, at);
    const { stationId } = approach;
    if (stationId === riding.originId || riding.alertedIds.includes(stationId))
      continue;
    outing = { ...riding, alertedIds: [...riding.alertedIds, stationId] };
    due.push(describeAlert(outing, approach));
  }
  return outing;
}

/** Reads a changed belief for the estimate and for alerts. */
function review(outing: Outing, at: number, due: DueAlert[]): Outing {
  const outlooks = lookAhead(outing.belief, outing.routes);
  const estimate = updateEstimate(outing.estimate, outing.belief, outlooks);
  return raise(
    { ...outing, estimate },
    outlooks.filter(shouldAlert).map(approachOf),
    at,
    due
  );
}

function step(outing: Outing, shake: number | null, due: DueAlert[]): Outing {
  const { routes, heard } = outing;
  let { senses } = outing;
  const steppedAt = outing.steppedAt + STEP_MS;
  const belief = advance(outing.belief, routes, senses.shake !== null);
  if (shake !== null) {
    senses = { ...senses, levels: weighShake(belief, shake, senses.levels) };
    if (isMoving(senses, steppedAt))
      weighSilence(
        belief,
        steppedAt - heard.at,
        heard.standing >= SILENCE.fixesForSignal ? heard.stationId : null,
        routes.goals.map
      );
  }
  return review(
    { ...outing, belief: normalise(belief), senses, steppedAt },
    steppedAt,
    due
  );
}

/** Steps through ticks that never came, so that a gap cannot jump over an alert. */
function catchUp(before: Outing, until: number, due: DueAlert[]): Outing {
  let outing = before;
  while (until - outing.steppedAt >= STEP_MS * 1.5)
    outing = step(outing, null, due);
  return outing;
}

function onTick(
  before: Outing,
  motion: MotionReading | null,
  at: number,
  due: DueAlert[]
): Outing {
  const senses = sense(before.senses, motion, at);
  // Silence counts only from when fixes were last asked for.
  const heard = isMoving(before.senses, at)
    ? before.heard
    : { at: at - FIX.skyGapMs, stationId: null, standing: 0 };
  const outing = { ...before, senses, heard };
  if (at - outing.steppedAt < STEP_MS / 2) return outing;
  return step(outing, senses.missed === 0 ? senses.shake : null, due);
}

/** The last resort: a fix shows the train at or just past a saved station. */
const overrun = (run: Hop[], { routes }: Outing): Approach[] =>
  run
    .slice(-2)
    .filter(hop => routes.isSaved(hop.to.station.id))
    .map(hop => ({
      stationId: hop.to.station.id,
      stopsAway: 0,
      secondsAway: 0,
    }));

function onFix(
  before: Outing,
  fix: Sighting,
  at: number,
  due: DueAlert[]
): Outing {
  const { outing, run } = takeFix(before, fix, at);
  if (outing === before) return before;
  const cameByTrain =
    run !== null &&
    (outing.senses.shake === null ||
      totalOf(outing.belief.trains) >= 0.5 ||
      totalOf(before.belief.trains) >= 0.5);
  if (!cameByTrain) return review(outing, at, due);
  const originId = outing.originId ?? run[0].from.station.id;
  const riding =
    outing.phase === 'riding' ? outing : startRide({ ...outing, originId }, at);
  return raise(review(riding, at, due), overrun(run, riding), at, due);
}

function onCrossing(
  outing: Outing,
  stationId: string | null,
  entered: boolean,
  at: number
): Outing {
  if (outing.phase === 'riding' || stationId === null) return outing;
  if (!outing.routes.goals.map.stations.has(stationId)) return outing;
  // Crossings are reported late, so fixes already seen know better.
  const informed = outing.lastFix !== null || outing.clearSince !== null;
  const hinted = informed
    ? outing
    : { ...outing, belief: suggestCrossing(outing, stationId, entered) };
  if (!entered) return hinted;
  const estimate = hinted.estimate ?? { stationId, hop: null, next: null };
  return { ...hinted, phase: 'watching', activeAt: at, estimate };
}

function apply(outing: Outing, event: RideEvent, due: DueAlert[]): Outing {
  switch (event.type) {
    case 'tick':
      return onTick(outing, event.motion, event.at, due);
    case 'fix':
      return onFix(outing, event.fix, event.at, due);
    case 'entry':
    case 'wake':
      return onCrossing(
        outing,
        event.stationId,
        event.type === 'entry',
        event.at
      );
    case 'manual':
      return outing.phase === 'riding'
        ? outing
        : { ...outing, phase: 'watching', manual: true, activeAt: event.at };
  }
}

export function reduceRide(
  ride: Ride,
  event: RideEvent,
  goals: Goals
): RideStep {
  const due: DueAlert[] = [];
  const isLive =
    ride !== null &&
    ride.routes.goals.map === goals.map &&
    event.at - ride.steppedAt <= WATCH.noProgressMs;
  if (!isLive && (event.type === 'tick' || event.type === 'fix'))
    return { ride: NO_RIDE, due };

  let outing = isLive ? ride : wake(goals, event.at);
  if (outing.routes.goals !== goals) {
    outing = { ...outing, routes: chartRoutes(goals, outing.routes.visited) };
  }
  outing = apply(catchUp(outing, event.at, due), event, due);
  return { ride: follow(outing, event.at), due };
}
