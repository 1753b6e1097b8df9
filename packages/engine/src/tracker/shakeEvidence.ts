// What the accelerometer says: walking, on a running train, or standing. A
// phone in a hand shakes more than one on a lap, so the level of each is learnt
// as the ride goes on.

import type { Belief } from './belief';
import { InStation, Street } from './belief';
import type { Level, Levels, ShakeFit } from './shakeFit';
import { FIRST_RUN, stagesOf } from './stages';
import { SHAKE } from './thresholds';

function learn({ log, steps }: Level, seen: number, share: number): Level {
  return {
    log: log + ((seen - log) * share) / (steps + share),
    steps: Math.min(steps + share, SHAKE.longestMemory),
  };
}

/** Weighs a belief in place, and returns the levels with this step learnt. */
export function weighShake(
  { street, stations, trains }: Belief,
  { seen, standing, running, walking, stepping, calm }: ShakeFit,
  levels: Levels
): Levels {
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
  trains.forEach((weights, hop) => {
    const { firstHeld } = stagesOf(hop);
    for (let i = 0; i < weights.length; i++) {
      if (i >= FIRST_RUN && i < firstHeld) underWay += weights[i] *= running;
      else atRest += weights[i] *= standing;
    }
  });

  const total = onFoot + atRest + underWay + other;
  return {
    standing: learn(levels.standing, seen, (calm * atRest) / total),
    running: learn(levels.running, seen, underWay / total),
    walking: learn(levels.walking, seen, onFoot / total),
  };
}
