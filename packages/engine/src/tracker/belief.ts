// Where the rider may be, as weights that sum to one: on the street, in a
// station, or on some stage of some hop. It holds ids and weights only.

import type { Hop } from '../network/tracks';
import type { Choice } from './routes';
import { stagesOf } from './stages';
import { BELIEF } from './thresholds';

export const Street = { walking: 0, standing: 1, driving: 2 } as const;

export const InStation = {
  walking: 0,
  waiting: 1,
  steppingOn: 2,
  aboard: 3,
} as const;

export interface Belief {
  street: number[];
  stations: Map<string, number[]>;
  trains: Map<Hop, number[]>;
}

export const emptyBelief = (): Belief => ({
  street: [0, 0, 0],
  stations: new Map(),
  trains: new Map(),
});

export function sum(weights: readonly number[]): number {
  let total = 0;
  for (let i = 0; i < weights.length; i++) total += weights[i];
  return total;
}

export function scale(
  weights: number[],
  factor: number,
  from = 0,
  to = weights.length
): void {
  for (let i = from; i < to; i++) weights[i] *= factor;
}

export function totalOf<K>(places: Map<K, number[]>): number {
  let total = 0;
  places.forEach(weights => (total += sum(weights)));
  return total;
}

/** The helpers below change a belief in place, so callers work on a copy. */
export function copyOf({ street, stations, trains }: Belief): Belief {
  const copy = { ...emptyBelief(), street: street.slice() };
  stations.forEach((weights, id) => copy.stations.set(id, weights.slice()));
  trains.forEach((weights, hop) => copy.trains.set(hop, weights.slice()));
  return copy;
}

export function inStation({ stations }: Belief, stationId: string): number[] {
  let weights = stations.get(stationId);
  if (!weights) stations.set(stationId, (weights = [0, 0, 0, 0]));
  return weights;
}

export function onHop({ trains }: Belief, hop: Hop): number[] {
  let weights = trains.get(hop);
  if (!weights)
    trains.set(hop, (weights = stagesOf(hop).secondsLeft.map(() => 0)));
  return weights;
}

/** Shares a weight among a choice of trains, at one stage of their hops. */
export function putOnTrains(
  belief: Belief,
  choices: readonly Choice[],
  stage: number,
  weight: number
): void {
  for (let i = 0; i < choices.length; i++) {
    const { hop, chance } = choices[i];
    if (weight * chance > BELIEF.negligible / 10)
      onHop(belief, hop)[stage] += weight * chance;
  }
}

function keepAbove<K>(
  places: Map<K, number[]>,
  floor: number,
  total: number
): void {
  places.forEach((weights, key) => {
    if (sum(weights) < floor) places.delete(key);
    else scale(weights, 1 / total);
  });
}

/** Makes the weights sum to one and forgets the places that no longer matter. */
export function normalise(belief: Belief): Belief {
  const { street, stations, trains } = belief;
  const total = sum(street) + totalOf(stations) + totalOf(trains);
  const floor = total * BELIEF.negligible;
  const crowdedFloor =
    trains.size > BELIEF.maxTrains
      ? [...trains.values()].map(sum).sort((a, b) => b - a)[BELIEF.maxTrains]
      : 0;
  keepAbove(stations, floor, total);
  keepAbove(trains, Math.max(floor, crowdedFloor), total);
  // The street is never ruled out: it is what is left when all else fails.
  scale(street, 1 / total);
  street[Street.walking] = Math.max(street[Street.walking], BELIEF.negligible);
  return belief;
}

/** The weight for which each station is the current or last one. */
export function weightByStation({
  stations,
  trains,
}: Belief): Map<string, number> {
  const byStation = new Map<string, number>();
  stations.forEach((weights, id) => byStation.set(id, sum(weights)));
  trains.forEach((weights, hop) => {
    const { id } = hop.from.station;
    byStation.set(id, (byStation.get(id) ?? 0) + sum(weights));
  });
  return byStation;
}
