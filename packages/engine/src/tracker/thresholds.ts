// Every number the tracker depends on, each with its reason. Chances are per
// 5 s step unless they say otherwise. Run `npm run bench:rides` after a change.

export const STEP_SEC = 5;

export const TRAIN = {
  stages: 10,
  fastestStage: 0.4,
  dwellShare: 0.3,
  minDwellSec: 12,
  maxDwellSec: 26,
  pace: 0.95,
  release: 0.08,
  depart: 0.05,
};

export const RIDER = {
  aimless: 0.06,
  poorService: 0.3,
  frequency: 0.5,
  settle: 0.08,
  pace: 0.02,
  sitDown: 0.6,
  pullOut: 0.13,
  pause: 0.03,
  resume: 0.1,
  hail: 0.029,
  park: 0.01,
};

export const CHANCE = {
  hold: 0.002,
  linger: 0.1,
  alightAtSaved: 0.7,
  alightElsewhere: 0.002,
  stepOn: 0.015,
  slipOn: 0.002,
  runOn: 0.0005,
  leave: 0.02,
};

export const SHAKE = {
  standing: 0.065,
  running: 0.24,
  walking: 1.6,
  standingSpread: 0.8,
  runningSpread: 0.7,
  walkingSpread: 0.35,
  fidget: 0.12,
  jolt: 0.012,
  stumble: 0.02,
  roadMix: 0.45,
  trust: 0.55,
  memory: 8,
  still: 0.035,
  belowWalking: 0.7,
  handled: 0.6,
  handledSpread: 1,
  standingMemory: 11,
  steppingSpread: 0.45,
};

export const FIX = {
  maxAgeMs: 30_000,
  gapMsPerM: 200,
  minGapMs: 2_000,
  accuracyToSpread: 0.75,
  platformM: 40,
  trackM: 25,
  bend: 0.12,
  streetM: 70,
  tail: 4,
  wild: 0.002,
  stale: 0.03,
  tunnel: 0.02,
  sharpM: 100,
  vagueM: 500,
  skyGapMs: 15_000,
  roofedIfQuick: 0.2,
  benefitOfDoubt: 4,
  mouth: 0.5,
  loitering: 0.6,
  stayMs: 45_000,
  hopsAhead: 2,
  doubt: 0.05,
  wifiM: 30,
  echoMs: 60_000,
  agreed: 0.6,
};

export const REACH = {
  slackM: 200,
  fenceM: 500,
  runningSpeed: 3,
  trainSpeed: 30,
};

export const SILENCE = {
  openMs: 25_000,
  awayMs: 12_000,
  away: 0.4,
  openUntilMs: 75_000,
  street: 0.64,
  open: 0.64,
  stop: 0.5,
  doubtStops: 1,
  fadeMs: 600_000,
  fixesForSignal: 2,
  platformMs: 45_000,
  platformUntilMs: 110_000,
  platform: 0.8,
};

export const SUGGEST = {
  haste: 1.6,
  sinceEntryMs: 30_000,
  slackSec: 120,
  enter: 0.1,
  enterStanding: 0.02,
  carSure: 0.99,
  reachable: 0.001,
  unreachable: 0.00001,
  firstSeen: 0.003,
  entered: 1,
  left: 0.1,
  waitingAlready: 0.3,
  aboardAlready: 0.05,
};

export const ALERT = {
  getUpSec: 60,
  aboard: 0.55,
  overrunStops: 2,
  staleMs: 300_000,
  soonSec: 150,
  sure: 0.9,
  reached: 0.8,
  likely: 0.28,
  risk: 0.25,
  riskIfSure: 0.07,
};

export const WATCH = {
  aboard: 0.85,
  leftAfterMs: 40_000,
  stillMs: 90_000,
  restMs: 180_000,
  unmovedMs: 30_000,
  giveUpMs: 35 * 60_000,
  noProgressMs: 90 * 60_000,
  walkedAway: 0.9,
  offTrain: 0.97,
  clearM: 300,
  goneMs: 30_000,
  deadAfter: 3,
  checkMs: 10 * 60_000,
  clearDrivingM: 2500,
  maybeDriving: 0.3,
  freshFixMs: 60_000,
};

export const BELIEF = {
  negligible: 1e-5,
  maxTrains: 48,
};

export const CARD = {
  least: 0.2,
  goBack: 0.85,
  loyalty: 1.3,
  show: 0.7,
  keep: 0.2,
  delaySec: 75,
};
