// When to alert, when to stay awake, and when to change the card.

export const ALERT = {
  /** Stages are coarse and trains run ahead, so this leaves about 45 s to get up. */
  getUpSec: 60,
  /** This close to arriving, an alert is no nuisance however many stops remain. */
  soonSec: 150,
  /** With this chance of being bound for a station, the stop before is the cue... */
  sure: 0.9,
  /** ...if this share of the trains there have no more stops to make on the way. */
  sameRoute: 0.8,
  /** A miss is worse than a false alert, so well under even odds will do at the last. */
  likely: 0.28,
  /** An alert can start a ride, but only if the rider is probably on a train. */
  aboard: 0.62,
  /** A fix this many stops on still alerts for a station that was missed. */
  overrunStops: 2,
  /** After a suspension, an alert for a stop passed longer ago helps nobody. */
  staleMs: 300_000,
};

/**
 * The chance of being nearly out of time that is borne before alerting, for each
 * thing that an alert now may turn out to be.
 */
export const RISK = { ifRight: 0.02, ifEarly: 0.2, ifFalse: 0.15 };

/** With no shake, the timetable's time is taken as it stands. */
export const RISK_BY_TIMETABLE = { ifRight: 0.5, ifEarly: 0, ifFalse: 0 };

export const WATCH = {
  /** Longer than any stop at a platform, where a phone can be table-quiet. */
  stillMs: 90_000,
  /** Readings missed in a row before the accelerometer counts as dead. */
  deadAfter: 3,

  /** The weight that starts a ride, or shows the rider in a station after all. */
  sure: 0.85,
  /** Longer than the gap between a platform's fixes, shorter than a run. */
  leftAfterMs: 40_000,
  /** The weight on foot in the street that ends a ride. */
  walkedAway: 0.9,
  /** This long at a saved destination ends a ride, still or not. */
  restMs: 180_000,
  /** This long at any other station is an errand rather than a change of trains. */
  errandMs: 15 * 60_000,
  /** A ride that confirms no new station for this long has been lost. */
  noProgressMs: 90 * 60_000,

  /** Longer than the wait for a night train. */
  giveUpMs: 35 * 60_000,
  /** With no station in sight: long enough for a train to reach one with signal. */
  checkMs: 10 * 60_000,
  /** A wake with no movement is a fix drifting across a fence. */
  unmovedMs: 30_000,
  /** The phone sleeps once it is surely on the street, beyond the fences, for a while. */
  offTrain: 0.97,
  clearM: 300,
  goneMs: 15_000,
  /** Someone who has just got off is walking away, not coming to catch a train. */
  clearAfterRideM: 180,
  /** A vehicle may be a train in mid-hop, so it must be much further off. */
  maybeDriving: 0.3,
  clearDrivingM: 2500,
};

export const CARD = {
  /** No station is named on less weight than this. */
  least: 0.2,
  /** Another station must outweigh the one shown by this much. */
  loyalty: 1.3,
  /** Going back a station looks like a fault, so it takes near certainty. */
  goBack: 0.85,
  /** The chance at which a saved station is shown as next, and below which it goes. */
  show: 0.7,
  keep: 0.2,
  /** The minutes rise only for a delay of more than one. */
  delaySec: 75,
  /** A fix backs the position for about a dwell and the start of a run. */
  freshFixMs: 60_000,
};
