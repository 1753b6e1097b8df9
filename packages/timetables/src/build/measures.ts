// Small sums and orderings that the build steps share.

import type { Point } from '@stop-alarm/engine';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

/** In a straight line, so never longer than the track. */
export const metresBetween = (a: Point, b: Point): number =>
  EARTH_RADIUS_M *
  RADIANS *
  Math.hypot(a.lat - b.lat, (a.lon - b.lon) * Math.cos(a.lat * RADIANS));

export const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const roundTo = (value: number, decimals: number): number =>
  Number(value.toFixed(decimals));

/** By code unit, so that the machine's locale cannot change a pack's bytes. */
export const sortedBy = <Item>(
  items: Iterable<Item>,
  key: (item: Item) => string
): Item[] =>
  [...items].sort((a, b) => Number(key(a) > key(b)) - Number(key(a) < key(b)));

/** The value under a key, made on first use. */
export function entryOf<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  make: () => Value
): Value {
  if (!map.has(key)) map.set(key, make());
  return map.get(key) as Value;
}
