// The circles a plan is made of. Each is centred on a station or one of its
// platforms, with a radius from the station's shape or a fixed ladder, so the
// list the phone keeps holds only timetable positions.

import { distanceM } from '../network/distance';
import type { Point, Station } from '../network/pack';
import type { Fence } from '../ports';

/** Phones do not watch a smaller circle. */
export const SMALLEST_M = 100;

/** Crossings come minutes late: this far out is three minutes' walk. */
const APPROACH_M = 250;

/** Every radius a ring can have. The largest spans most of any network. */
export const LADDER_M = [
  200, 250, 320, 400, 500, 650, 800, 1000, 1300, 1600, 2000, 2500, 3200, 4000,
  5000, 6500, 8000, 10_000, 13_000, 16_000, 20_000, 25_000, 32_000, 40_000,
];

/**
 * The rider is inside a 'leave' ring and outside an 'enter' ring. Both cover
 * many stations, so crossing one names none.
 */
type Kind = 'station' | 'leave' | 'enter';

/** The centre is part of the id: platforms differ, and a new pack may move one. */
const spell = (degrees: number): string =>
  Math.round(degrees * 1e7).toString(36);

export function circle(
  kind: Kind,
  station: Station,
  radiusM: number,
  { lat, lon }: Point = station
): Fence {
  const id = `${kind}:${radiusM}:${spell(lat)}${spell(lon)}:${station.id}`;
  return { id, lat, lon, radiusM };
}

/** A circle reaching a distance beyond every platform of a station. */
export function stationCircle(station: Station, beyondM = APPROACH_M): Fence {
  let spreadM = 0;
  for (const platform of station.platforms)
    spreadM = Math.max(spreadM, distanceM(station, platform));
  return circle('station', station, Math.ceil(spreadM) + beyondM);
}

/** Another ring round the same centre. */
export function redrawRing(ring: Fence, kind: Kind, radiusM: number): Fence {
  const [, , ...centre] = ring.id.split(':');
  return { ...ring, id: [kind, radiusM, ...centre].join(':'), radiusM };
}

export const isLeaveRing = (fence: Fence): boolean =>
  fence.id.startsWith('leave:');

/** The station a fence belongs to, or null for a ring. */
export function fenceStationId(fenceId: string): string | null {
  const [kind, , , ...stationId] = fenceId.split(':');
  return kind === 'station' ? stationId.join(':') : null;
}
