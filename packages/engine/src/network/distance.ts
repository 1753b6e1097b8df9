// Distances across a city, on a flat projection: within 0.1% at that scale and
// several times cheaper than a great circle.

import type { Point, Station } from './pack';

export const METRES_PER_DEGREE = 111_320;

export const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export function distanceM(a: Point, b: Point): number {
  const north = (a.lat - b.lat) * METRES_PER_DEGREE;
  const east = (a.lon - b.lon) * metresPerDegreeEast((a.lat + b.lat) / 2);
  return Math.sqrt(north * north + east * east);
}

/** To the nearest of its platforms. */
export const distanceToStationM = (point: Point, station: Station): number =>
  Math.min(...station.platforms.map(platform => distanceM(point, platform)));
