// Look-ups over one pack: stations and lines by id, platforms by GTFS id, and
// the platforms near a point.

import { distanceM, METRES_PER_DEGREE } from './distance';
import type { Line, Pack, Platform, Point, Station } from './pack';

export interface Stop {
  station: Station;
  platform: Platform;
}

export interface NearbyStop extends Stop {
  distanceM: number;
}

export interface NetworkMap {
  pack: Pack;
  stations: ReadonlyMap<string, Station>;
  lines: ReadonlyMap<string, Line>;
  /** By any of a platform's "feed:stopId" ids. */
  stops: ReadonlyMap<string, Stop>;
  /** Every platform within reach of a point, nearest first. */
  stopsNear(point: Point, reachM: number): NearbyStop[];
}

/** The index of the first stop at or north of a latitude. */
function firstFrom(southToNorth: Stop[], lat: number): number {
  let low = 0;
  let high = southToNorth.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (southToNorth[middle].platform.lat < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function mapNetwork(pack: Pack): NetworkMap {
  const stops = new Map<string, Stop>();
  const southToNorth: Stop[] = [];
  for (const station of pack.stations) {
    for (const platform of station.platforms) {
      const stop = { station, platform };
      southToNorth.push(stop);
      for (const id of platform.ids) stops.set(id, stop);
    }
  }
  southToNorth.sort((a, b) => a.platform.lat - b.platform.lat);

  return {
    pack,
    stations: new Map(pack.stations.map(station => [station.id, station])),
    lines: new Map(pack.lines.map(line => [line.id, line])),
    stops,
    stopsNear(point, reachM) {
      const band = reachM / METRES_PER_DEGREE;
      const end = firstFrom(southToNorth, point.lat + band);
      const near: NearbyStop[] = [];
      for (let i = firstFrom(southToNorth, point.lat - band); i < end; i++) {
        const { station, platform } = southToNorth[i];
        const metres = distanceM(point, platform);
        if (metres <= reachM)
          near.push({ station, platform, distanceM: metres });
      }
      return near.sort((a, b) => a.distanceM - b.distanceM);
    },
  };
}
