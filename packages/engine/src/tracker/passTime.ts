// Moves a trip through time: one weighed step for each tick, and unweighed steps
// for the ticks that never came.

import type { MotionReading } from '../ports';
import { advance } from './advance';
import { normalise } from './belief';
import { weighAbsence, weighSilence } from './silenceEvidence';
import type { Reviewed } from './review';
import { review } from './review';
import { isMoving, sense } from './senses';
import { weighShake } from './shakeEvidence';
import type { ShakeFit } from './shakeFit';
import { fitShake } from './shakeFit';
import type { Trip } from './state';
import { nothingHeard } from './state';
import { ALERT, STEP_SEC } from './thresholds';
import type { DueAlert } from './types';

const STEP_MS = STEP_SEC * 1000;

function step(trip: Trip, fit: ShakeFit | null): Reviewed {
  const { routes } = trip;
  let { senses } = trip;
  const steppedAt = trip.steppedAt + STEP_MS;
  // A phone that has lain still this long is going nowhere.
  if (fit && senses.hasMoved && !isMoving(senses, steppedAt))
    return { trip: { ...trip, steppedAt }, due: [] };
  const belief = advance(
    trip.belief,
    routes,
    senses.shake !== null,
    fit?.onset
  );
  if (fit) {
    senses = { ...senses, levels: weighShake(belief, fit, senses.levels) };
    if (isMoving(senses, steppedAt)) {
      weighAbsence(belief, trip, steppedAt);
      weighSilence(belief, trip, steppedAt);
    }
  }
  return review(
    { ...trip, belief: normalise(belief), senses, steppedAt },
    steppedAt
  );
}

/** Goes step by step, so that a gap cannot jump over an alert. */
export function catchUp(before: Trip, until: number): Reviewed {
  let trip = before;
  const due: DueAlert[] = [];
  while (until - trip.steppedAt >= STEP_MS * 1.5) {
    const next = step(trip, null);
    trip = next.trip;
    const lateMs = until - trip.steppedAt;
    due.push(
      ...next.due.filter(
        ({ secondsAway }) => lateMs - secondsAway * 1000 <= ALERT.staleMs
      )
    );
  }
  return { trip, due };
}

export function tick(
  before: Trip,
  motion: MotionReading | null,
  at: number
): Reviewed {
  const senses = sense(before.senses, motion, at);
  // Silence counts only from when fixes were last asked for.
  const heard = isMoving(before.senses, at) ? before.heard : nothingHeard(at);
  const trip = { ...before, senses, heard };
  if (at - trip.steppedAt < STEP_MS / 2) return { trip, due: [] };
  const { shake, missed, levels } = senses;
  if (shake === null || missed > 0) return step(trip, null);
  return step(trip, fitShake(shake, before.senses.shake ?? shake, levels));
}
