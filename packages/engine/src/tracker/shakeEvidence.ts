// What the accelerometer says: walking, on a running train, or standing. A
// phone in a hand shakes more than one on a lap, so the level of each is learnt
// as the ride goes on.

import type { Belief } from './belief';
import { InStation, Street } from './belief';
import { FIRST_RUN } from './stages';
import { SHAKE } from './thresholds';

/** The usual shake of one activity, as a logarithm, and the steps behind it. */
interface Level {
  log: number;
  steps: number;
}

type Activity = 'standing' | 'running' | 'walking';

export type Levels = Record<Activity, Level>;

export const usualLevels = (): Levels => ({
  standing: { log: Math.log(SHAKE.standing), steps: SHAKE.standingMemory },
  running: { log: Math.log(SHAKE.running), steps: SHAKE.memory },
  walking: { log: Math.log(SHAKE.walking), steps: SHAKE.memory },
});

const bell = (offset: number, spread: number): number =>
  Math.exp(-0.5 * (offset / spread) ** 2) / spread;

function learn({ log, steps }: Level, seen: number, share: number): Level {
  return {
    log: log + ((seen - log) * share) / (steps + share),
    steps: Math.min(steps + share, SHAKE.longestMemory),
  };
}

/** Weighs a belief in place, and returns the levels with this step learnt. */
export function weighShake(
  belief: Belief,
  shake: number,
  levels: Levels
): Levels {
  const seen = Math.log(Math.min(Math.max(shake, SHAKE.still), 4));
  const handled = bell(seen - Math.log(SHAKE.handled), SHAKE.handledSpread);
  const quiet = bell(seen - levels.standing.log, SHAKE.standingSpread);
  const rolling = bell(seen - levels.running.log, SHAKE.runningSpread);
  const striding = bell(
    Math.min(seen - levels.walking.log, SHAKE.walkingSpread),
    SHAKE.walkingSpread
  );

  const standing =
    ((1 - SHAKE.fidget) * quiet + SHAKE.fidget * handled) ** SHAKE.trust;
  const running =
    ((1 - SHAKE.jolt) * rolling + SHAKE.jolt * handled) ** SHAKE.trust;
  const walking = (striding + SHAKE.stumble * rolling) ** SHAKE.trust;
  const stepping =
    bell(seen - levels.walking.log + 0.2, SHAKE.steppingSpread) ** SHAKE.trust;

  const { street, stations, trains } = belief;
  street[Street.walking] *= walking;
  street[Street.standing] *= standing;
  street[Street.driving] *= (standing + running) * SHAKE.roadMix;
  let onFoot = street[Street.walking];
  let atRest = street[Street.standing];
  let underWay = 0;
  let other = street[Street.driving];
  stations.forEach(weights => {
    onFoot += weights[InStation.walking] *= walking;
    atRest += weights[InStation.waiting] *= standing;
    atRest += weights[InStation.aboard] *= standing;
    other += weights[InStation.steppingOn] *= stepping;
  });
  trains.forEach(weights => {
    const firstHeld = (weights.length + FIRST_RUN) / 2;
    for (let i = 0; i < weights.length; i++) {
      if (i >= FIRST_RUN && i < firstHeld) underWay += weights[i] *= running;
      else atRest += weights[i] *= standing;
    }
  });

  const total = onFoot + atRest + underWay + other;
  const calm =
    ((1 - SHAKE.fidget) * quiet) /
    ((1 - SHAKE.fidget) * quiet + SHAKE.fidget * handled);
  return {
    standing: learn(levels.standing, seen, (calm * atRest) / total),
    running: learn(levels.running, seen, underWay / total),
    walking: learn(levels.walking, seen, onFoot / total),
  };
}
