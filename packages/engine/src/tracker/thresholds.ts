// Every number the tracker depends on, each with its reason. Chances are per
// 5 s step unless they say otherwise. Run `npm run bench:rides` after a change.

export const STEP_SEC = 5;

export const TRAIN = {
  stages: 10,
  fastestStage: 0.65,
  dwellShare: 0.3,
  minDwellSec: 12,
  maxDwellSec: 30,
  pace: 1,
  hold: 0.008,
  release: 0.05,
  linger: 0.08,
  depart: 0.08,
};

export const RIDER = {
  aimless: 0.1,
  frequency: 0.5,
  alightAtSaved: 0.5,
  alightElsewhere: 0.04,
  settle: 0.08,
  pace: 0.02,
  stepOn: 0.015,
  slipOn: 0.002,
  runOn: 0.002,
  sitDown: 0.5,
  pullOut: 0.2,
  leave: 0.02,
  enter: 0.1,
  pause: 0.03,
  resume: 0.1,
  hail: 0.01,
  park: 0.01,
};

export const SHAKE = {
  standing: 0.085,
  running: 0.28,
  walking: 1.6,
  standingSpread: 0.8,
  runningSpread: 0.7,
  walkingSpread: 0.35,
  fidget: 0.12,
  jolt: 0.02,
  stumble: 0.01,
  trust: 0.7,
  memory: 15,
  still: 0.035,
};

export const FIX = {
  maxAgeMs: 30_000,
  minGapMs: 2_000,
  accuracyToSpread: 0.75,
  platformM: 40,
  trackM: 25,
  bend: 0.12,
  streetM: 120,
  tail: 4,
  wild: 0.003,
  stale: 0.05,
  tunnel: 0.03,
  sharpM: 100,
  vagueM: 300,
  skyGapMs: 15_000,
  skyUnderground: 0.4,
  silenceMs: 25_000,
  silentStreet: 0.75,
  silentSurface: 0.75,
  silenceCountsMs: 75_000,
  seed: 0.0005,
  seedFar: 0.00002,
  seedBack: 0.1,
  seedFirst: 0.003,
  surprise: 0.02,
  wifiM: 30,
  echoMs: 60_000,
};

export const ALERT = {
  getUpSec: 45,
  sure: 0.8,
  reached: 0.5,
  risk: 0.12,
  lastCall: 0.35,
  arrived: 0.6,
};

export const WATCH = {
  aboard: 0.85,
  stillMs: 90_000,
  restMs: 180_000,
  unmovedMs: 30_000,
  giveUpMs: 25 * 60_000,
  noProgressMs: 90 * 60_000,
  offTrain: 0.97,
  clearM: 300,
  goneMs: 30_000,
  deadAfter: 3,
  checkMs: 10 * 60_000,
  clearDrivingM: 2500,
  agreed: 0.6,
  freshFixMs: 60_000,
};

export const BELIEF = {
  negligible: 1e-6,
  maxTrains: 48,
};

export const CARD = {
  least: 0.2,
  loyalty: 1.3,
  show: 0.55,
  keep: 0.2,
  delaySec: 75,
};

export const ENTRY = {
  entered: 1,
  left: 0.1,
  waiting: 0.3,
  aboard: 0.05,
};
