// Finds the journey a rider would take between two stations: the quickest, once
// waiting for each train and the bother of changing are counted.

import type { NetworkMap } from '@stop-alarm/engine';
import { routesOf } from './routes';
import type { Leg, Route } from './routes';

const BOARDING_SEC = 600;
/** A week's service, about 20 hours a day, to turn trip counts into waits. */
const SERVICE_SEC = 7 * 20 * 3600;
/** For feeds that do not say how often a train runs: every ten minutes. */
const USUAL_TRIPS = SERVICE_SEC / 600;

const boardingCost = ({ pattern }: Route): number =>
  BOARDING_SEC + SERVICE_SEC / (pattern.tripsPerWeek || USUAL_TRIPS) / 2;

/** Null when no trains join them, or they are the same station. */
export function findJourney(
  map: NetworkMap,
  fromStationId: string,
  toStationId: string
): Leg[] | null {
  const best = new Map([[fromStationId, { cost: 0, legs: [] as Leg[] }]]);
  for (let improved = true; improved;) {
    improved = false;
    for (const route of routesOf(map)) {
      let aboard: { cost: number; legs: Leg[]; board: number } | null = null;
      for (const [index, { station, scheduled }] of route.calls.entries()) {
        const here = best.get(station.id);
        if (aboard && aboard.cost + scheduled < (here?.cost ?? Infinity)) {
          const leg = { ...route, board: aboard.board, alight: index };
          const cost = aboard.cost + scheduled;
          best.set(station.id, { cost, legs: [...aboard.legs, leg] });
          improved = true;
        } else if (here) {
          const cost = here.cost + boardingCost(route) - scheduled;
          if (!aboard || cost < aboard.cost)
            aboard = { cost, legs: here.legs, board: index };
        }
      }
    }
  }
  const legs = best.get(toStationId)?.legs;
  return legs?.length ? legs : null;
}
