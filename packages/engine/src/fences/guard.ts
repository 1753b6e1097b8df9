// What a plan promises: from where the rider is, no station can be entered
// without crossing a fence. Stations beyond the leave ring are behind that
// ring; every platform within it needs a guard of its own.

import { append } from '../append';
import { distanceM, METRES_PER_DEGREE } from '../network/distance';
import type { NetworkMap, Stop } from '../network/networkMap';
import type { Point } from '../network/pack';
import type { Fence } from '../ports';
import { fenceStationId, isLeaveRing, SMALLEST_M } from './circles';

/**
 * A good fix can be this far from where the phone thinks it is. Any closer to
 * an edge, the phone may already count that fence as crossed.
 */
export const NOISE_M = 40;

/** A platform's stairs and its opposite kerb are within this of its middle. */
const PLATFORM_M = 50;

/** Above every station's radiusM, for gathering candidates. */
const WIDEST_STATION_M = 500;

/** A disc round a platform that the rider must not reach unnoticed. */
export interface Target extends Stop {
  reachM: number;
}

export function targetsAt(stop: Stop, position: Point): Target[] {
  const { station, platform } = stop;
  const { radiusM } = station;
  const core = { station, platform, reachM: PLATFORM_M };
  if (station.platforms.some(each => distanceM(position, each) <= radiusM))
    return [core];
  const whole = { station, platform, reachM: radiusM };
  // On the very edge the entry may be spent, and underground no later fix
  // would make up for it.
  return platform.underground &&
    distanceM(position, platform) < radiusM + NOISE_M
    ? [whole, core]
    : [whole];
}

/** The radius of the smallest fence that holds a target. */
export const tightestM = (target: Target): number =>
  Math.max(target.reachM, SMALLEST_M);

function covers(fence: Fence, centre: Point, reachM: number): boolean {
  const roomM = fence.radiusM - reachM;
  return (
    Math.abs(fence.lat - centre.lat) * METRES_PER_DEGREE <= roomM &&
    distanceM(fence, centre) <= roomM
  );
}

/** Whether reaching a target means entering a fence, or no fence could do better. */
export function guards(
  fence: Fence,
  target: Target,
  position: Point,
  marginM: number
): boolean {
  return (
    covers(fence, target.platform, target.reachM) &&
    (fence.radiusM <= tightestM(target) ||
      distanceM(position, fence) >= fence.radiusM + marginM)
  );
}

/** The platforms that can be reached without leaving a ring: all, with no ring. */
export function stopsWithin(map: NetworkMap, ring: Fence | undefined): Stop[] {
  if (!ring)
    return map.pack.stations.flatMap(station =>
      station.platforms.map(platform => ({ station, platform }))
    );
  return map
    .stopsNear(ring, ring.radiusM + WIDEST_STATION_M)
    .filter(stop => stop.distanceM <= ring.radiusM + stop.station.radiusM);
}

type FenceSearch = (
  stop: Stop,
  suits: (fence: Fence) => boolean
) => Fence | undefined;

/** Looks among a station's own fences first, where the answer nearly always is. */
export function searchOf(fences: Fence[]): FenceSearch {
  const own = new Map<string | null, Fence[]>();
  for (const fence of fences) append(own, fenceStationId(fence.id), fence);
  return (stop, suits) =>
    own.get(stop.station.id)?.find(suits) ?? fences.find(suits);
}

export const isGuarded = (
  stop: Stop,
  find: FenceSearch,
  position: Point
): boolean =>
  targetsAt(stop, position).every(target =>
    find(stop, fence => guards(fence, target, position, NOISE_M))
  );

/** What can be worked out about a plan before knowing where the rider is. */
interface Survey {
  map: NetworkMap;
  ring: Fence | undefined;
  find: FenceSearch;
  /** Each platform within the ring, under a fence that covers it. */
  shares: { fence: Fence | undefined; stops: Stop[] }[];
}

const surveys = new WeakMap<Fence[], Survey>();

function survey(map: NetworkMap, fences: Fence[]): Survey {
  const known = surveys.get(fences);
  if (known?.map === map) return known;
  const ring = fences.find(isLeaveRing);
  const find = searchOf(fences);
  const byFence = new Map<Fence | undefined, Stop[]>();
  for (const stop of stopsWithin(map, ring)) {
    const cover = find(
      stop,
      fence =>
        fence !== ring && covers(fence, stop.platform, stop.station.radiusM)
    );
    append(byFence, cover, stop);
  }
  const shares = [...byFence].map(([fence, stops]) => ({ fence, stops }));
  const made = { map, ring, find, shares };
  surveys.set(fences, made);
  return made;
}

/**
 * Whether a plan still keeps its promise from a position. It goes by geometry,
 * so a plan left by an older pack is judged fairly. Cheapest when given the
 * same array each time.
 */
export function planHolds(
  map: NetworkMap,
  fences: Fence[],
  position: Point
): boolean {
  const { ring, find, shares } = survey(map, fences);
  if (ring && !covers(ring, position, NOISE_M)) return false;
  return shares.every(
    ({ fence, stops }) =>
      (fence && !covers(fence, position, -NOISE_M)) ||
      stops.every(stop => isGuarded(stop, find, position))
  );
}
