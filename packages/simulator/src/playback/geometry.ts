// Moving a point about a city.

import { distanceM } from '@stop-alarm/engine';
import type { Point } from '@stop-alarm/engine';

/** `bearing` is in degrees clockwise from north. */
export function offset(from: Point, metres: number, bearing: number): Point {
  const { lat, lon } = from;
  const angle = (bearing * Math.PI) / 180;
  const degreeNorth = distanceM(from, { lat: lat + 1, lon });
  const degreeEast = distanceM(from, { lat, lon: lon + 1 });
  return {
    lat: lat + (metres * Math.cos(angle)) / degreeNorth,
    lon: lon + (metres * Math.sin(angle)) / degreeEast,
  };
}

export const partWay = (from: Point, to: Point, part: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * part,
  lon: from.lon + (to.lon - from.lon) * part,
});
