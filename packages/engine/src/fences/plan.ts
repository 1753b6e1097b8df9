// The geofence plan. A phone watches only 20 or 100 circles, so the plan fences
// the saved stations and the nearest ones, and draws a ring round the rest of
// the way: leaving it wakes the app for a new plan.

import { distanceM } from '../network/distance';
import type { NearbyStop, NetworkMap } from '../network/networkMap';
import type { Point, Station } from '../network/pack';
import type { Fence } from '../ports';
import { circle, LADDER_M, SMALLEST_M, stationCircle } from './circles';
import { cover } from './cover';
import { isGuarded, NOISE_M, searchOf, stopsWithin, targetsAt } from './guard';

export { fenceStationId } from './circles';
export { planHolds } from './guard';

/** Room to move about indoors before a new plan is due. */
const ROOMY_M = 120;

/**
 * Tried in order until one fits. Crowded stops share rings, then the rider gives
 * up room. Last, among the densest trolley stops, the saved stations wait for a
 * spare fence: those beyond the ring are guarded by it anyway.
 */
const ATTEMPTS = [
  { marginM: ROOMY_M, shared: false, savedFirst: true },
  { marginM: ROOMY_M, shared: true, savedFirst: true },
  { marginM: 2 * NOISE_M, shared: true, savedFirst: true },
  { marginM: NOISE_M, shared: true, savedFirst: true },
  { marginM: NOISE_M, shared: true, savedFirst: false },
];

/** Beyond this from every station, entry rings alone cover the network. */
const FAR_M = 6000;

/**
 * Leaving the ring takes a late report and then a fix to act on, so it stops
 * this far short of a platform that has no fence.
 */
const RING_LEAD_M = 400;

/** The platforms round a point, nearest first, out to at least `count` stations. */
function nearestStops(
  map: NetworkMap,
  point: Point,
  count: number
): NearbyStop[] {
  let stops: NearbyStop[] = [];
  for (let reachM = FAR_M / 4; reachM <= 8 * FAR_M; reachM *= 2) {
    stops = map.stopsNear(point, reachM);
    if (new Set(stops.map(stop => stop.station)).size >= count) break;
  }
  return stops;
}

/** Adds wanted fences, in order, while there is room. */
function fill(fences: Fence[], wanted: Fence[], most: number): Fence[] {
  const byId = new Map<string, Fence>();
  for (const fence of [...fences, ...wanted])
    if (byId.size < most) byId.set(fence.id, fence);
  return [...byId.values()];
}

const stationsOf = (stops: NearbyStop[], most: number): Station[] =>
  [...new Set(stops.map(stop => stop.station))].slice(0, most);

const innerCircles = ({ station, platform }: NearbyStop): Fence[] =>
  [SMALLEST_M, station.radiusM].map(radiusM =>
    circle('station', station, radiusM, platform)
  );

/** The rider may live inside a saved station's circle, so each gets a small one too. */
function planUnplaced(
  map: NetworkMap,
  saved: Station[],
  most: number
): Fence[] {
  const neighbours = saved
    .flatMap(station =>
      stationsOf(nearestStops(map, station, most), most).map(
        (neighbour, rank) => ({ neighbour, rank })
      )
    )
    .sort((a, b) => a.rank - b.rank);
  return fill(
    saved.map(station => stationCircle(station)),
    [
      ...saved.map(station => circle('station', station, SMALLEST_M)),
      ...neighbours.map(({ neighbour }) => stationCircle(neighbour)),
    ],
    most
  );
}

/** The fewest fences that keep the promise, within the smallest ring that will do. */
function essentials(
  map: NetworkMap,
  savedFences: Fence[],
  position: Point,
  anchor: Station | undefined,
  most: number
): { ring: Fence | undefined; fences: Fence[] } {
  let ring: Fence | undefined;
  let fences: Fence[] = [];
  for (const { marginM, shared, savedFirst } of ATTEMPTS) {
    const radiusM =
      anchor && LADDER_M.find(r => r >= distanceM(position, anchor) + marginM);
    ring = anchor && radiusM ? circle('leave', anchor, radiusM) : undefined;
    if (!ring && !shared) continue;
    const targets = stopsWithin(map, ring)
      .flatMap(stop => targetsAt(stop, position))
      .map(target => ({ target, awayM: distanceM(position, target.platform) }))
      .sort((a, b) => a.awayM - b.awayM)
      .map(({ target }) => target);
    const hubs = shared ? map.pack.stations : [];
    const given = savedFirst ? savedFences : [];
    fences = cover(targets, given, most, { position, marginM, hubs });
    if (fences.length <= most) break;
  }
  return { ring, fences };
}

/** The largest ring that stops well short of every platform without a guard. */
function widen(
  map: NetworkMap,
  ring: Fence,
  anchor: Station,
  fences: Fence[],
  position: Point
): Fence {
  const find = searchOf(fences);
  const stops = nearestStops(map, anchor, fences.length + 1);
  const open = stops.find(
    stop =>
      stop.distanceM > ring.radiusM + stop.station.radiusM &&
      !isGuarded(stop, find, position)
  );
  const roomM = (open ?? stops[stops.length - 1]).distanceM - RING_LEAD_M;
  const rungs = LADDER_M.filter(radiusM => radiusM <= roomM);
  return circle('leave', anchor, Math.max(ring.radiusM, ...rungs));
}

/** Saved ids that the pack no longer has are passed over. */
export function planFences(
  map: NetworkMap,
  savedStationIds: string[],
  position: Point | null,
  maxFences: number
): Fence[] {
  const saved = savedStationIds.flatMap(id => map.stations.get(id) ?? []);
  if (!position) return planUnplaced(map, saved, maxFences);

  const nearest = nearestStops(map, position, maxFences);
  const anchor = nearest.find(stop => stop.distanceM < FAR_M)?.station;
  const most = maxFences - 1;
  const savedFences = saved.map(station => stationCircle(station));
  const { ring, fences: needed } = essentials(
    map,
    savedFences,
    position,
    anchor,
    most
  );
  // Both small circles, so that drifting about indoors needs no new plan.
  const close = nearest.filter(
    stop => stop.distanceM < stop.station.radiusM + 2 * NOISE_M
  );
  const fences = fill(
    needed,
    [
      ...savedFences,
      ...close.flatMap(innerCircles),
      ...stationsOf(nearest, most).map(station => stationCircle(station)),
    ],
    most
  );
  return ring && anchor
    ? [widen(map, ring, anchor, fences, position), ...fences]
    : fences;
}
