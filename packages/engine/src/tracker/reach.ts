// Whether the rider could have got to a place since they were last near a station.

import { distanceToStationM } from '../network/distance';
import type { Point } from '../network/pack';
import type { Trip } from './state';
import { REACH } from './thresholds';

export type Reach = 'onFoot' | 'byVehicle' | 'none';

export function reachOf(
  { lastNear, routes }: Trip,
  place: Point,
  at: number,
  slackM = 0
): Reach {
  if (!lastNear) return 'onFoot';
  const station = routes.goals.map.stations.get(lastNear.stationId)!;
  const beyondM = distanceToStationM(place, station) - REACH.slackM - slackM;
  const seconds = (at - lastNear.at) / 1000;
  if (beyondM <= seconds * REACH.runningSpeed) return 'onFoot';
  return beyondM <= seconds * REACH.trainSpeed ? 'byVehicle' : 'none';
}
