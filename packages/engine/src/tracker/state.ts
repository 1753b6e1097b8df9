// What the tracker remembers between events: ids, weights and times, never a
// coordinate of the rider's.

import type { Belief } from './belief';
import type { Estimate } from './estimate';
import type { Routes } from './routes';
import type { Senses } from './senses';
import { FIX } from './thresholds';

export interface StationFix {
  stationId: string;
  at: number;
}

/** The last fix that was weighed, or the moment when fixes were first wanted. */
export interface Heard {
  at: number;
  /** The last sign of signal there, counting fixes too soon or too poor to weigh. */
  signalAt: number;
  /** The station whose radius it fell in. */
  stationId: string | null;
  /** How many fixes in a row came there while the rider was not walking. */
  standing: number;
  /** It came after a pause, as fixes do indoors and on underground platforms. */
  roofed: boolean;
}

/** Dated so that the first fix neither looks hasty nor ends a long silence. */
export const nothingHeard = (at: number): Heard => ({
  at: at - FIX.skyGapMs,
  signalAt: at - FIX.skyGapMs,
  stationId: null,
  standing: 0,
  roofed: false,
});

/** Underground stops passed, and how many of them gave a fix. */
export interface Coverage {
  passed: number;
  heard: number;
}

export interface Trip {
  /** 'checking' is awake with no station yet, as after leaving a fence. */
  phase: 'checking' | 'watching' | 'riding';
  /** The rider asked for this watch, so it is not given up early. */
  manual: boolean;
  /** The rider has just finished a journey, so the watch that follows is brief. */
  arrived: boolean;
  belief: Belief;
  /** The time that the belief describes. */
  steppedAt: number;
  routes: Routes;
  senses: Senses;
  estimate: Estimate | null;

  heard: Heard;
  coverage: Coverage;
  /** The last fix that the belief agreed was at a station. */
  lastFix: StationFix | null;
  /** The last good fix near a station, agreed or not. */
  lastNear: StationFix | null;
  /** When a fix last contradicted everything that was believed. */
  doubtedAt: number;
  /** Since when good fixes have been well away from every station. */
  clearSince: number | null;

  /** The last sign of a journey: waking, a station entered, or being aboard. */
  activeAt: number;
  /** The last fix at a new station, or the start of the ride. */
  progressAt: number;
  /** Where the rider waited. Once riding, where the ride began. */
  originId: string | null;
  alertedIds: string[];
}
