// A hop cut into the stages a train passes through: standing at the platform,
// then running. Leaving each stage is a matter of chance, which spreads arrival
// times about the timetable's as real trains do.

import { clamp } from '../clamp';
import type { Hop } from '../network/tracks';
import { STEP_SEC, TRAIN } from './thresholds';

// A train's weights are laid out as: the dwell stages, a lingering stop, the
// running stages, then the same stages with the train crawling, and held.
export const DWELL_STAGES = 2;
export const LINGERING = DWELL_STAGES;
export const FIRST_RUN = LINGERING + 1;

export interface Stages {
  runs: number;
  firstCrawl: number;
  firstHeld: number;
  /** The chance of leaving a stage in one step. */
  dwellRate: number;
  runRate: number;
  /** For each weight, the time left to the next stop. */
  secondsLeft: number[];
  /** For each running stage, the share of the distance covered. */
  along: number[];
}

/**
 * Timetables round to the minute. Underground, where no fix may correct that,
 * the hop's length says which way they probably rounded.
 */
function likelySeconds({ seconds, lengthM, to }: Hop): number {
  if (!to.platform.underground) return seconds;
  const { stopCostSec, speed, byLength, roundingSec } = TRAIN;
  const shift = (stopCostSec + lengthM / speed - seconds) * byLength;
  return seconds + clamp(shift, -roundingSec, roundingSec);
}

function cut(hop: Hop): Stages {
  const seconds = likelySeconds(hop);
  const dwellSec = clamp(
    seconds * TRAIN.dwellShare,
    TRAIN.minDwellSec,
    TRAIN.maxDwellSec
  );
  const runSec = Math.max(seconds * TRAIN.pace - dwellSec, 3 * STEP_SEC);
  const steps = runSec / STEP_SEC;
  const runs = Math.min(TRAIN.stages, Math.ceil(steps * TRAIN.fastestStage));
  const elapsed = Array.from({ length: runs }, (_, i) => (i + 0.5) / runs);
  const running = elapsed.map(share => runSec * (1 - share));
  const standing = Array.from(
    { length: FIRST_RUN },
    (_, i) => runSec + dwellSec / (i + 1)
  );
  return {
    runs,
    firstCrawl: FIRST_RUN + runs,
    firstHeld: FIRST_RUN + 2 * runs,
    dwellRate: (DWELL_STAGES * STEP_SEC) / dwellSec,
    runRate: runs / steps,
    // A delayed train may pick up speed at any moment.
    secondsLeft: [...standing, ...running, ...running, ...running],
    // Trains start and stop gently, so they spend longer near the platforms.
    along: elapsed.map(t => (t + t * t * (3 - 2 * t)) / 2),
  };
}

const known = new WeakMap<Hop, Stages>();

export function stagesOf(hop: Hop): Stages {
  let stages = known.get(hop);
  if (!stages) known.set(hop, (stages = cut(hop)));
  return stages;
}
