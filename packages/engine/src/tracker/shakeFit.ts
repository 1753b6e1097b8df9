// How well one step's shake fits each thing the rider may be doing.

import { clamp } from '../clamp';
import { SHAKE } from './thresholds';

/** The usual shake of one activity, as a logarithm, and the steps behind it. */
export interface Level {
  log: number;
  steps: number;
}

export type Levels = Record<'standing' | 'running' | 'walking', Level>;

/** How much better a shake fits the start of an activity than more of the same. */
export type Onset = Record<'standing' | 'running', number>;

export const NO_ONSET: Onset = { standing: 1, running: 1 };

export interface ShakeFit {
  /** The shake's logarithm. */
  seen: number;
  standing: number;
  running: number;
  walking: number;
  stepping: number;
  onset: Onset;
  /** The chance that a standing phone was left alone rather than handled. */
  calm: number;
}

export const usualLevels = (): Levels => ({
  standing: { log: Math.log(SHAKE.standing), steps: SHAKE.standingMemory },
  running: { log: Math.log(SHAKE.running), steps: SHAKE.memory },
  walking: { log: Math.log(SHAKE.walking), steps: SHAKE.memory },
});

const logOf = (shake: number): number =>
  Math.log(clamp(shake, SHAKE.still, SHAKE.loudest));

const bell = (offset: number, spread: number): number =>
  Math.exp(-0.5 * (offset / spread) ** 2) / spread;

const asHandled = (log: number): number =>
  bell(log - Math.log(SHAKE.handled), SHAKE.handledSpread);

/**
 * Rough track and fidgeting both go on for a while. So a shake like the last one
 * says little that is new, and a sudden change suggests a stop or a start.
 */
function fitSeated(
  seen: number,
  last: number,
  { log }: Level,
  { spread, echo, fidget }: typeof SHAKE.whileStanding
): { fit: number; onset: number; calm: number } {
  const leftAlone = (x: number): number => (1 - fidget) * bell(x - log, spread);
  const afresh = (x: number): number => leftAlone(x) + fidget * asHandled(x);

  const wasCalm = leftAlone(last) / afresh(last);
  const fidgeting = fidget + SHAKE.fidgetEcho * (1 - wasCalm - fidget);
  const carried = echo * wasCalm;
  const steady = bell(
    seen - log - carried * (last - log),
    spread * Math.sqrt(1 - carried ** 2)
  );
  const goingOn = (1 - fidgeting) * steady + fidgeting * asHandled(seen);
  const starting = afresh(seen);
  return {
    fit: goingOn ** SHAKE.trust,
    onset: (starting / goingOn) ** SHAKE.trust,
    calm: leftAlone(seen) / starting,
  };
}

export function fitShake(
  shake: number,
  lastShake: number,
  levels: Levels
): ShakeFit {
  const seen = logOf(shake);
  const last = logOf(lastShake);
  const standing = fitSeated(seen, last, levels.standing, SHAKE.whileStanding);
  const running = fitSeated(seen, last, levels.running, SHAKE.whileRunning);
  const overWalk = seen - levels.walking.log;
  // Anything rougher than a walk is a run or a flight of stairs.
  const striding = bell(
    Math.min(overWalk, SHAKE.walkingSpread),
    SHAKE.walkingSpread
  );
  return {
    seen,
    standing: standing.fit,
    running: running.fit,
    walking: striding ** SHAKE.trust + SHAKE.stumble * running.fit,
    stepping:
      bell(overWalk - Math.log(SHAKE.stepping), SHAKE.steppingSpread) **
      SHAKE.trust,
    onset: { standing: standing.onset, running: running.onset },
    calm: standing.calm,
  };
}
