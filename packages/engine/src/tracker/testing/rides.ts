// Scripts rides on the real packs and plays them, through the whole alarm for a
// verdict or through the reducer alone to see every step.

import { judgeRide, Outing, replayRide } from '@stop-alarm/simulator';
import { shelf } from '@stop-alarm/timetables';
import { mapNetwork } from '../../network/networkMap';
import { NO_RIDE, reduceRide, reportRide } from '../ride';

const maps = new Map();

export function mapOf(network) {
  if (!maps.has(network)) maps.set(network, mapNetwork(shelf.load(network)));
  return maps.get(network);
}

export const outingIn = (network, options = {}) =>
  new Outing(mapOf(network), options);

/** Walks in, waits two minutes and rides. The first stop may be a platform id. */
export const commute = (
  network,
  stops,
  { signal = 'good', seed = 1, ...ride } = {}
) =>
  outingIn(network, { signal, seed })
    .walkIn(stops[0])
    .wait(120)
    .ride(stops, ride);

/** One verdict for each alert that was owed, then 'false' for each that was not. */
export async function verdicts(outing, saved, options = {}) {
  const ride = outing.walkOut().record({ saved, ...options });
  return judgeRide(ride.truth, await replayRide(ride)).verdicts;
}

/** Every event of a ride, awake from the start, with what the reducer made of it. */
export function steps(outing, saved, options = {}) {
  const recorded = outing.record({ saved, ...options });
  const map = mapOf(recorded.network);
  const goals = {
    map,
    leadStops: recorded.leadStops,
    saved: recorded.saved.map(({ feed, stopId, role }) => ({
      stationId: map.stops.get(`${feed}:${stopId}`).station.id,
      role,
    })),
  };
  const events = [
    { type: 'manual', at: 0 },
    ...recorded.shake.map((motion, n) => ({
      type: 'tick',
      at: (n + 1) * 5000,
      motion,
    })),
    ...recorded.fixes.map(([t, lat, lon, accuracyM]) => ({
      type: 'fix',
      at: t * 1000,
      fix: { lat, lon, accuracyM, ageMs: 0 },
    })),
  ].sort((a, b) => a.at - b.at);

  let ride = NO_RIDE;
  const nameOf = id => map.stations.get(id)?.name ?? null;
  return events.map(event => {
    const step = reduceRide(ride, event, goals);
    ride = step.ride;
    const report = reportRide(ride, goals);
    const { card } = report;
    return {
      ...step,
      ...report,
      event,
      goals,
      at: nameOf(card?.stationId),
      next: nameOf(card?.next?.stationId),
    };
  });
}

/** The values in turn, without repeats or blanks. */
export const changes = values =>
  values
    .filter(value => value !== null)
    .filter((value, i, all) => value !== all[i - 1]);
