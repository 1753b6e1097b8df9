// What a phone senses of each five seconds of an outing: a shake, and perhaps a
// fix. The figures are modelled, not measured.

import type { Point } from '@stop-alarm/engine';
import { TICK_MS } from '../ports/lease';
import { offset } from './geometry';
import { createRandom } from './random';

export const MOMENT_SEC = TICK_MS / 1000;

/** How many underground stations give a fix. The open air always does. */
export type Signal = 'good' | 'patchy' | 'none';

export type Activity =
  | 'still'
  | 'sitting'
  | 'standing'
  | 'dwelling'
  | 'held'
  | 'running'
  | 'driving'
  | 'walking';

export interface SensedFix extends Point {
  accuracyM: number;
}

/** The truth about five seconds. */
export interface Moment {
  activity: Activity;
  position: Point;
  cover: 'sky' | 'platform' | 'tunnel';
  /** The station the rider is in, or the one the train is making for. */
  stationId: string | null;
  /** A fix the phone reports whatever the truth. */
  injected?: SensedFix;
}

export interface Sensed {
  shake: number;
  fix: SensedFix | null;
}

export type Sense = (moment: Moment, signal: Signal) => Sensed;

/** The range of an outing's usual shake, in m/s². Each moment strays from it. */
const SHAKE: Record<Activity, [number, number]> = {
  still: [0.006, 0.02],
  sitting: [0.05, 0.11],
  standing: [0.06, 0.12],
  dwelling: [0.055, 0.11],
  held: [0.055, 0.11],
  running: [0.28, 0.72],
  driving: [0.25, 0.6],
  walking: [1.5, 1.9],
};
/** Up to 1.4 times the usual shake, or down by as much. */
const SHAKE_STRAY = Math.log(1.4);

const STATION_FIX_CHANCE: Record<Signal, number> = {
  good: 0.85,
  patchy: 0.4,
  none: 0,
};
const GPS_ACCURACY_M = [8, 30] as const;
/** Underground, a position comes from Wi-Fi and cell antennas. */
const PLATFORM_ACCURACY_M = [25, 110] as const;
/** Per moment underground: the last position again, or one from across town. */
const STALE_CHANCE = 0.02;
const WILD_CHANCE = 0.003;

/** Feed it moments in order. `badFixes` mixes in stale and wild ones. */
export function createSenses(seed: number, badFixes = false): Sense {
  const random = createRandom(seed);
  const roughness = random.between(0, 1);
  let visit = { stationId: null as string | null, luck: 1 };
  let last: SensedFix | null = null;
  let justFixed = false;

  function near(point: Point, [best, worst]: readonly number[]): SensedFix {
    const accuracyM = Math.round(random.between(best, worst));
    const error = accuracyM * random.between(0, 1);
    return { ...offset(point, error, random.between(0, 360)), accuracyM };
  }

  function locate(moment: Moment, signal: Signal): SensedFix | null {
    const { cover, position, stationId } = moment;
    if (cover === 'platform' && visit.stationId !== stationId)
      visit = { stationId, luck: random.between(0, 1) };
    // A fix every 5 or 10 s.
    if (justFixed && random.chance(0.5)) return null;
    if (cover === 'sky') return near(position, GPS_ACCURACY_M);
    if (cover === 'platform' && visit.luck < STATION_FIX_CHANCE[signal])
      return near(position, PLATFORM_ACCURACY_M);
    if (!badFixes || signal === 'none') return null;
    if (random.chance(STALE_CHANCE)) return last;
    if (!random.chance(WILD_CHANCE)) return null;
    const astray = random.between(500, 4000);
    const elsewhere = offset(position, astray, random.between(0, 360));
    return near(elsewhere, PLATFORM_ACCURACY_M);
  }

  return (moment, signal) => {
    const [low, high] = SHAKE[moment.activity];
    const stray = Math.exp(random.between(-SHAKE_STRAY, SHAKE_STRAY));
    const fix = moment.injected ?? locate(moment, signal);
    justFixed = fix !== null;
    last = fix ?? last;
    return { shake: (low + (high - low) * roughness) * stray, fix };
  };
}
