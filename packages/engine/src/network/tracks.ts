// The network as trains run it: a graph of hops from one stop to the next on
// one line. Patterns that share a hop share its node and part ways after it, so
// expresses, locals, branches and loops all fall out of one structure.

import { distanceM } from './distance';
import type { NetworkMap, Stop } from './networkMap';

export interface Hop {
  lineId: string;
  direction: 1 | -1;
  from: Stop;
  to: Stop;
  /** From arriving at one stop to arriving at the next. */
  seconds: number;
  lengthM: number;
  trips: number;
  /** Where its trains go next, and how many of them. */
  onward: Map<Hop, number>;
}

/** The hops that leave each station, by station id. */
export type Tracks = ReadonlyMap<string, readonly Hop[]>;

/** Stands in where a feed gives no frequency: about a train every 15 minutes. */
const USUAL_TRIPS_PER_WEEK = 500;

function layTracks(map: NetworkMap): Tracks {
  const { patterns, segments, stations } = map.pack;
  const seconds = new Map<string, number>();
  for (const { lineId, fromStationId, toStationId, medianSec } of segments) {
    seconds.set(`${lineId} ${fromStationId} ${toStationId}`, medianSec);
  }
  const tracks = new Map<string, Hop[]>(stations.map(({ id }) => [id, []]));

  for (const { lineId, direction, tripsPerWeek, stops } of patterns) {
    const trips = tripsPerWeek ?? USUAL_TRIPS_PER_WEEK;
    let from = map.stops.get(stops[0])!;
    let previous: Hop | undefined;
    for (let i = 1; i < stops.length; i++) {
      const to = map.stops.get(stops[i])!;
      const leaving = tracks.get(from.station.id)!;
      let hop = leaving.find(
        known =>
          known.to === to && known.from === from && known.lineId === lineId
      );
      if (!hop) {
        hop = {
          lineId,
          direction,
          from,
          to,
          seconds: seconds.get(
            `${lineId} ${from.station.id} ${to.station.id}`
          )!,
          lengthM: distanceM(from.platform, to.platform),
          trips: 0,
          onward: new Map(),
        };
        leaving.push(hop);
      }
      hop.trips += trips;
      previous?.onward.set(hop, (previous.onward.get(hop) ?? 0) + trips);
      previous = hop;
      from = to;
    }
  }
  return tracks;
}

const laid = new WeakMap<NetworkMap, Tracks>();

/** Built on first use, so an idle app never pays for it. */
export function tracksOf(map: NetworkMap): Tracks {
  if (!laid.has(map)) laid.set(map, layTracks(map));
  return laid.get(map)!;
}

/** The hops that one train makes from one station to another. */
export type Run = Hop[];

/** A local may take this much longer than the express. The long way round a loop takes more. */
const SLOWEST_RIVAL = 2;

/** Each way that a train gets between two stations in the time, quickest first. */
export function runsBetween(
  tracks: Tracks,
  fromId: string,
  toId: string,
  withinSec: number
): Run[] {
  const queue = (tracks.get(fromId) ?? []).map(hop => ({
    run: [hop],
    seconds: hop.seconds,
  }));
  const seen = new Set<Hop>();
  const runs: Run[] = [];
  let limit = withinSec;
  while (queue.length > 0) {
    const { run, seconds } = queue.sort((a, b) => b.seconds - a.seconds).pop()!;
    const last = run[run.length - 1];
    if (seconds > limit) break;
    if (seen.has(last)) continue;
    seen.add(last);
    if (last.to.station.id === toId) {
      runs.push(run);
      limit = Math.min(limit, seconds * SLOWEST_RIVAL);
      continue;
    }
    for (const hop of last.onward.keys())
      queue.push({ run: [...run, hop], seconds: seconds + hop.seconds });
  }
  return runs;
}
