// The plan after a ring was crossed and no fix followed. The rider is somewhere
// past that ring, among stations with no fence, so a second ring is drawn a
// little further on: leaving the band between the two wakes the app again.

import type { Fence } from '../ports';
import { fenceStationId, isLeaveRing, LADDER_M, redrawRing } from './circles';

/** Wide enough to move about indoors, and under one stop of a train. */
const BAND_M = 400;

function ringsPast(crossed: Fence): Fence[] {
  const { radiusM } = crossed;
  const [outerM, innerM] = isLeaveRing(crossed)
    ? [LADDER_M.find(rung => rung >= radiusM + BAND_M), radiusM]
    : [radiusM, LADDER_M.filter(rung => rung <= radiusM - BAND_M).pop()];
  return [
    ...(outerM ? [redrawRing(crossed, 'leave', outerM)] : []),
    ...(innerM ? [redrawRing(crossed, 'enter', innerM)] : []),
  ];
}

/**
 * A phone that is already beyond the band reports that as a crossing, so the
 * band moves on, a step at each wake, until it holds the rider.
 */
export function planBand(
  fences: Fence[],
  crossed: Fence,
  savedStationIds: string[],
  maxFences: number
): Fence[] {
  const isSaved = ({ id }: Fence): boolean =>
    savedStationIds.some(savedId => savedId === fenceStationId(id));
  const isReplaced = ({ id, lat, lon }: Fence): boolean =>
    fenceStationId(id) === null && lat === crossed.lat && lon === crossed.lon;
  return [
    ...ringsPast(crossed),
    ...fences.filter(isSaved),
    ...fences.filter(fence => !isSaved(fence) && !isReplaced(fence)),
  ].slice(0, maxFences);
}
