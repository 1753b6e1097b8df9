// How trains and riders behave.

/** One step of the model is one tick of the phone. */
export const STEP_SEC = 5;

export const TRAIN = {
  /** This many let a long run's time stray by about a fifth, as real trains' do. */
  stages: 14,
  /** A short run gets fewer stages, so that none is left faster than this. */
  fastestStage: 0.5,
  /** Timetables do not give the dwell, so it is a share of the hop, within limits. */
  dwellShare: 0.3,
  minDwellSec: 12,
  maxDwellSec: 22,
  /** A little quicker than the timetable, as delays are modelled on top. */
  pace: 0.94,
  /** A hop's time by its length: a stop with its braking and starting, and m/s between. */
  stopCostSec: 62,
  speed: 15,
  /** That counts for less than the timetable, and for no more than its rounding. */
  byLength: 0.4,
  roundingSec: 30,
  /** Behind another train or in a slow zone: this share of full speed, for some three minutes. */
  crawlPace: 0.3,
  pickUp: 0.03,
  /** A hold between stations lasts about four minutes. */
  release: 0.02,
  /** A train that lingers at a platform does so for about 100 s. */
  depart: 0.05,
};

export const RIDER = {
  /** The draw of all trains together, where each saved station's is about 1. */
  aimless: 0.06,
  /** Service below this share of a station's best line counts as poor. */
  poorService: 0.55,
  /** The draw of a saved station that the ride has so far moved away from. */
  backtrack: 0.2,
  /** Riders wait for the train they want, so frequency counts only by its root. */
  frequency: 0.5,
  /** The walk from the entrance to the platform takes about a minute. */
  settle: 0.08,
  /** Riders stroll along the platform every few minutes. */
  stroll: 0.02,
  /** Stepping aboard takes a step or two. */
  sitDown: 0.6,
  /** The train pulls out about 40 s after that. */
  pullOut: 0.13,
  /** On the street: stopping at a kerb, walking on, getting into a car and out. */
  pause: 0.03,
  resume: 0.1,
  hail: 0.029,
  park: 0.01,
};

/** What only an accelerometer can confirm, so all are zero without one. */
export const CHANCE = {
  /** About one run in twenty is held, and one in twelve slows to a crawl. */
  hold: 0.0033,
  crawl: 0.0055,
  /** Per stop: the doors stay open well past the usual dwell. */
  linger: 0.1,
  /** Per stop. Not certain at a saved one, as Gym may lie on the way to Work. */
  alightAtSaved: 0.7,
  /** Per stop. Low, or standing up on the train would end the ride. */
  alightElsewhere: 0.0005,
  /** A train comes about every four minutes, and boarding it usually shows as steps. */
  stepOn: 0.022,
  /** Boarding with no steps seen, or straight from the stairs. */
  slipOn: 0.001,
  runOn: 0.0005,
  /** Walking out of a station takes a few minutes. */
  leave: 0.02,
};

/** Bounds on the work done in a step. */
export const BELIEF = {
  /** Below this a place is forgotten. A fix can bring it back. */
  negligible: 1e-5,
  /** Room for every line through Times Sq, both ways. */
  maxTrains: 48,
};
