// How much a shake, a fix and a silence are worth.

/** Shakes are in m/s². Spreads are of their logarithm. */
export const SHAKE = {
  /** A table is under 0.03. A phone on a standing train is about twice that. */
  still: 0.035,
  /** Past this the phone was dropped or swung, which says no more than a stride does. */
  loudest: 4,
  /** Where each level starts, before this phone's own are learnt. */
  standing: 0.065,
  running: 0.27,
  walking: 1.6,
  /** Picking the phone up, or shifting in the seat. */
  handled: 0.5,
  /** The few steps through a train's door, against a full stride. */
  stepping: 0.82,
  /** Strides are even; a hand's shake is not. */
  walkingSpread: 0.35,
  steppingSpread: 0.45,
  handledSpread: 1.2,
  /**
   * `echo` is how much of one step's roughness carries into the next, and
   * `fidget` the share of steps in which the phone is handled.
   */
  whileStanding: { spread: 0.7, echo: 0.3, fidget: 0.2 },
  whileRunning: { spread: 0.7, echo: 0.5, fidget: 0.15 },
  /** A phone in use is likely to be in use 5 s later. */
  fidgetEcho: 0.5,
  /** The share of a walk that is as gentle as a train. */
  stumble: 0.035,
  /** A car stands or rolls about equally. Under half, so a train wins a tie. */
  roadMix: 0.45,
  /** Echoes last longer than the one step allowed for, so each counts a little less. */
  trust: 0.85,
  /** Steps of evidence that the starting levels are worth. */
  memory: 2.5,
  standingMemory: 6,
  /** Capped, so that a level can still follow a phone from lap to hand. */
  longestMemory: 200,
  /** Quieter than most of a run. */
  atRest: 0.15,
  /** Quieter than any walk. */
  belowWalking: 0.7,
};

export const FIX = {
  /** By then a train has left the platform where the fix was taken. */
  maxAgeMs: 30_000,
  /** Vaguer than the gap between stations, and so of no use. */
  vagueM: 500,
  /** Good enough to say that the rider is, or is not, by a station. */
  sharpM: 100,
  /** A fix vaguer than this may come from Wi-Fi rather than satellites. */
  wifiM: 30,
  /** The wait before another fix is weighed: longer for each metre past that. */
  minGapMs: 2_000,
  gapMsPerM: 200,
  /** Satellites give fixes more often than this. Indoors they come more slowly. */
  skyGapMs: 15_000,

  /** A claimed accuracy is a radius. This turns it into a spread along one axis. */
  accuracyToSpread: 0.75,
  /** Degrees of freedom of the error. Few, so that the tail is long. */
  tail: 4,
  /** A platform is some 150 m long, and a pack gives one point for it. */
  platformM: 40,
  /** How far a track strays from straight: at the ends, and by length in the middle. */
  trackM: 25,
  bend: 0.12,
  /** How well "on the street" predicts a fix. A sharper fit than this gains on it. */
  streetM: 70,

  /** The share of fixes that are far wrong, and that repeat the last station. */
  wild: 0.002,
  stale: 0.05,
  /** A good fix in a tunnel, against one in the open. */
  tunnel: 0.02,
  /** A platform's signal reaches a little way in, so there only this power of it applies. */
  mouth: 0.5,
  /** Packs do not say where a tunnel ends, so it is put this far along the hop. */
  portal: 0.3,
  /** Fixes in quick succession are this much less often stale or underground. */
  roofedIfQuick: 0.2,
  /** Within this long, a fix at the same station may be the same spot on the street. */
  stayMs: 45_000,
  /** Someone who stays by a station is more likely in it than outside it. */
  loitering: 0.6,
  /** Fixes in a row at one station: more than any dwell gives. */
  settledAfter: 10,
  /** After that, a quiet train outside it fits less well than someone staying put. */
  settledTrain: 0.5,

  /** A fix between stations counts against a train only when it fits this badly. */
  benefitOfDoubt: 4,
  /** It may be this many hops ahead of the train without counting against it. */
  hopsAhead: 2,

  /** A fix is doubted when its station had less weight than this... */
  unexpected: 0.03,
  /** ...and weighing it leaves less than this of the railway's. */
  doubt: 0.05,
  /** How long a misplaced hotspot goes on giving the same wrong fix. */
  echoMs: 60_000,
  /** The weight at which a fix's station counts as confirmed. */
  agreed: 0.6,
};

/** How far the rider can have gone since the last station. */
export const REACH = {
  /** A station's radius, and a little. */
  slackM: 200,
  /** A fence is crossed this far short of its station's centre, at most. */
  fenceM: 500,
  /** In m/s: a jog, and a fast train's average with no stop. */
  runningSpeed: 3,
  trainSpeed: 30,
};

/** Each factor is what a step of silence leaves of a place's weight. */
export const SILENCE = {
  /** Several satellite fixes missed in a row. */
  openMs: 25_000,
  street: 0.64,
  open: 0.64,
  /** Past this, it is likelier that the phone cannot see the sky at all. */
  openUntilMs: 75_000,
  /** One or two missed at an open platform. */
  awayMs: 12_000,
  away: 0.4,

  /** An underground platform has signal once this many fixes have come there. */
  fixesForSignal: 2,
  /** They come about every 30 s. The count stops in case the signal simply failed. */
  platformMs: 40_000,
  platformUntilMs: 110_000,
  platform: 0.55,

  /** What a step at a stop loses, where every stop so far has given a fix. */
  stop: 0.3,
  /** Stops assumed silent, and heard, before any is passed: one fix promises little. */
  doubtStops: 1,
  hope: 0.5,
  /** Signal comes in stretches, so what was learnt fades. */
  fadeMs: 600_000,
};

/** The weight that a fix or a fence gives to places that had none. */
export const SUGGEST = {
  /** Per fix: the share of those walking, then standing, outside who go in. */
  enter: 0.1,
  enterStanding: 0.02,
  /** Less for a station with no direct train to a saved one. */
  needsChange: 0.16,

  /** A train at a station that one could have reached, that none could, or the first seen. */
  reachable: 0.003,
  unreachable: 0.00001,
  firstSeen: 0.003,
  /** Reachable allows a train well ahead of time, from a fix late in its dwell. */
  haste: 1.6,
  slackSec: 120,
  /** The odds of a line too rare to be among the choices at boarding. */
  oddTrain: 0.003,
  /** How firmly being in a car rules out a train in the tunnel below. */
  carSure: 0.99,
  /** Neighbouring fences report within moments of each other. */
  sinceEntryMs: 30_000,
  /** A fix this recent may well be newer than the crossing being reported. */
  lateReportMs: 120_000,

  /** Against the weight on foot: in a station whose fence was entered, or left. */
  entered: 1,
  left: 0.1,
  /** Against that: already on the platform, or on a train, by the late report. */
  waitingAlready: 0.3,
  aboardAlready: 0.05,
};
