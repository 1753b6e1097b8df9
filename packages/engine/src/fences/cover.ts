// Chooses the fences that guard a set of targets: a circle for each station
// where there is room, and entry rings over several stations where there is not.

import { distanceM } from '../network/distance';
import type { Point, Station } from '../network/pack';
import type { Fence } from '../ports';
import { circle, LADDER_M, stationCircle } from './circles';
import { guards, tightestM } from './guard';
import type { Target } from './guard';

export interface CoverRules {
  position: Point;
  /** How far the rider must be from a fence's edge. */
  marginM: number;
  /** Stations that may carry an entry ring. */
  hubs: Station[];
}

/** An entry ring not yet given an id, which is the costly part. */
interface Hub {
  station: Station;
  radiusM: number;
}

/** Comparing more rings for one target costs time and seldom saves a fence. */
const RINGS_COMPARED = 8;

/** A phone measures on the globe, and differs from flat distances by less. */
const GLOBE_ERROR = 0.005;

/** Round each hub, the widest ring that leaves the rider outside, widest first. */
function entryRings({ position, marginM, hubs }: CoverRules): Hub[] {
  const rings: Hub[] = [];
  for (const station of hubs) {
    const roomM = distanceM(position, station) * (1 - GLOBE_ERROR) - marginM;
    let rung = LADDER_M.length - 1;
    while (rung >= 0 && LADDER_M[rung] > roomM) rung--;
    if (rung >= 0) rings.push({ station, radiusM: LADDER_M[rung] });
  }
  return rings.sort((a, b) => b.radiusM - a.radiusM);
}

/** The station's own widest circle that guards a target. */
function ownCircle(target: Target, { position, marginM }: CoverRules): Fence {
  const { station, platform } = target;
  for (const beyondM of [undefined, station.radiusM]) {
    const fence = stationCircle(station, beyondM);
    if (guards(fence, target, position, marginM)) return fence;
  }
  return circle('station', station, tightestM(target), platform);
}

function ringsOver({ platform, reachM }: Target, rings: Hub[]): Fence[] {
  const wide: Fence[] = [];
  for (const ring of rings) {
    const roomM = ring.radiusM * (1 - GLOBE_ERROR) - reachM;
    if (distanceM(ring.station, platform) > roomM) continue;
    if (
      wide.push(circle('enter', ring.station, ring.radiusM)) === RINGS_COMPARED
    )
      break;
  }
  return wide;
}

/**
 * Adds to `fences` until every target is guarded, taking the targets in order.
 * It stops short once there are more than `most`.
 */
export function cover(
  targets: Target[],
  fences: Fence[],
  most: number,
  rules: CoverRules
): Fence[] {
  const leftBy = (open: Target[], fence: Fence): Target[] =>
    open.filter(
      target => !guards(fence, target, rules.position, rules.marginM)
    );
  const rings = entryRings(rules);
  const chosen = [...fences];
  let open = fences.reduce(leftBy, targets);
  while (open.length > 0 && chosen.length <= most) {
    const [target] = open;
    // On a tie the station's own circle wins, because crossing it names the station.
    const best = [ownCircle(target, rules), ...ringsOver(target, rings)]
      .map(fence => ({ fence, left: leftBy(open, fence) }))
      .reduce((a, b) => (b.left.length < a.left.length ? b : a));
    chosen.push(best.fence);
    open = best.left;
  }
  return chosen;
}
