// What goes into the ride reducer and what comes out. Times are the clock's
// uptime in milliseconds.

import type { Approach, RideCard, RideState, SavedStation } from '../model';
import type { NetworkMap } from '../network/networkMap';
import type { Point } from '../network/pack';
import type { MotionReading } from '../ports';

/** What the rider wants. Pass the same object until one of its parts changes. */
export interface Goals {
  map: NetworkMap;
  saved: readonly Pick<SavedStation, 'stationId' | 'role'>[];
  leadStops: number;
}

export interface Sighting extends Point {
  accuracyM: number;
  ageMs: number;
}

export type RideEvent =
  /** A station's fence was entered. */
  | { type: 'entry'; at: number; stationId: string }
  /** Any other reason to look: an exit, a ring, switching on, a restart. */
  | { type: 'wake'; at: number; stationId: string | null }
  /** The rider pressed "Start ride now". */
  | { type: 'manual'; at: number }
  | { type: 'fix'; at: number; fix: Sighting }
  | { type: 'tick'; at: number; motion: MotionReading | null };

/** An alert to raise now. */
export interface DueAlert extends Approach {
  /** Where the train is. */
  trainAtStationId: string;
  estimated: boolean;
}

/** Everything outside the tracker may know of a ride. */
export interface RideReport {
  /** Whether ticks and motion are wanted. */
  awake: boolean;
  /** Whether fixes are wanted: never while the phone lies still. */
  locating: boolean;
  /** Its status is never 'alerting': alerts outlive rides, so the alarm adds that. */
  state: RideState;
  card: RideCard | null;
  /** Where this ride began, and the saved stations it has got to since. */
  reachedIds: readonly string[];
  /** The next alert expected, for the backup that outlives a suspension. */
  forecast: { alert: DueAlert; inMs: number } | null;
}
