// The shape of a timetable pack: one JSON file per network, bundled with the
// app. The builder in packages/timetables writes it and the engine reads it.

export interface Point {
  lat: number;
  lon: number;
}

export interface Network {
  id: string;
  name: string;
  timezone: string;
  timetableVersion: string;
}

/** One agency's timetable within a pack. */
export interface Timetable {
  feed: string;
  agency: string;
  /** The first and last day it describes, as YYYY-MM-DD. */
  from: string;
  to: string;
  /** True when put together from published times, not the agency's own GTFS. */
  assembled: boolean;
}

export interface Line {
  id: string;
  /** What fits on a badge: "Q", "Red", "T1". */
  badge: string;
  name: string;
  /** As #RRGGBB. */
  color: string;
}

/** A place where trains stop. Both sides share one when they share a position. */
export interface Platform extends Point {
  /** Its GTFS stop ids as "feed:stopId". Patterns name it by the first. */
  ids: string[];
  underground: boolean;
}

/** What a rider calls a station: a whole complex, or both kerbs of a stop. */
export interface Station extends Point {
  /** Never changes between packs, because riders' saved stations hold it. */
  id: string;
  networkId: string;
  name: string;
  /** The other names within a complex. */
  otherNames?: string[];
  /** Tells it from stations of the same name: a borough, branch or neighbours. */
  hint?: string;
  /** Measured from each platform. */
  radiusM: number;
  lines: string[];
  platforms: Platform[];
}

export interface Segment {
  fromStationId: string;
  toStationId: string;
  lineId: string;
  /** From one arrival to the next, so it includes the dwell. */
  medianSec: number;
  /** Set when the feed's time was blank, zero or impossible, and was repaired. */
  estimated?: true;
}

/** The stops one kind of train makes, in order: a local, express, branch or loop. */
export interface Pattern {
  lineId: string;
  direction: 1 | -1;
  /** Null when the feed does not say how often it runs. */
  tripsPerWeek: number | null;
  /** Platform ids. Each consecutive pair has a Segment on this line. */
  stops: string[];
}

export interface Pack {
  network: Network;
  timetables: Timetable[];
  lines: Line[];
  stations: Station[];
  segments: Segment[];
  patterns: Pattern[];
}

/** The bundled packs. Only the one asked for is parsed. */
export interface PackShelf {
  networks: readonly Pick<Network, 'id' | 'name'>[];
  load(networkId: string): Pack;
}
