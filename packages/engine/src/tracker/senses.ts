// Whether the phone is moving, lying still, or unable to say.

import type { MotionReading } from '../ports';
import type { Levels } from './shakeFit';
import { usualLevels } from './shakeFit';
import { SHAKE, WATCH } from './thresholds';

export interface Senses {
  /** The latest shake, or null when all that is known is "moving". */
  shake: number | null;
  /** Readings missed in a row. */
  missed: number;
  hasMoved: boolean;
  /** The last movement, or the wake if there has been none. */
  movedAt: number;
  levels: Levels;
}

export const freshSenses = (at: number): Senses => ({
  shake: 0,
  missed: 0,
  hasMoved: false,
  movedAt: at,
  levels: usualLevels(),
});

export function sense(
  senses: Senses,
  reading: MotionReading | null,
  at: number
): Senses {
  const isMissing = reading === null || Number.isNaN(reading);
  const missed = isMissing ? senses.missed + 1 : 0;
  if (isMissing && missed < WATCH.deadAfter) return { ...senses, missed };
  // A dead accelerometer counts as moving: better to spend battery than to miss a stop.
  const shake =
    isMissing || reading === 'moving'
      ? null
      : reading === 'still'
        ? 0
        : reading;
  return shake === null || shake > SHAKE.still
    ? { ...senses, shake, missed, hasMoved: true, movedAt: at }
    : { ...senses, shake, missed };
}

export const isMoving = ({ hasMoved, movedAt }: Senses, at: number): boolean =>
  hasMoved && at - movedAt < WATCH.stillMs;
