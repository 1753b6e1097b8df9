// The trains of a network, and stations as a script names them.

import type { NetworkMap, Pattern, Stop } from '@stop-alarm/engine';

/** A station's id, one of its names, or a platform's "feed:stopId". */
export type StationRef = string;

export interface Call extends Stop {
  /** The timetable's seconds since the route's first stop. */
  scheduled: number;
}

export interface Route {
  pattern: Pattern;
  calls: Call[];
}

/** One train ride: a route, from one index of its calls to a later one. */
export interface Leg extends Route {
  board: number;
  alight: number;
}

const known = new WeakMap<NetworkMap, Route[]>();

function listRoutes(map: NetworkMap): Route[] {
  const hopSec = new Map(
    map.pack.segments.map(hop => [
      [hop.lineId, hop.fromStationId, hop.toStationId].join(),
      hop.medianSec,
    ])
  );
  return [...map.pack.patterns]
    .sort((a, b) => (b.tripsPerWeek ?? 0) - (a.tripsPerWeek ?? 0))
    .map(pattern => {
      const stops = pattern.stops.map(id => map.stops.get(id)!);
      let scheduled = 0;
      const calls = stops.map((stop, index) => {
        const hop = [pattern.lineId, stops[index - 1]?.station.id];
        scheduled += hopSec.get([...hop, stop.station.id].join()) ?? 0;
        return { ...stop, scheduled };
      });
      return { pattern, calls };
    });
}

/** Most frequent first. */
export function routesOf(map: NetworkMap): Route[] {
  if (!known.has(map)) known.set(map, listRoutes(map));
  return known.get(map)!;
}

export const callsOf = ({ calls, board, alight }: Leg): Call[] =>
  calls.slice(board, alight + 1);

export const isNamed = (
  { station, platform }: Stop,
  ref: StationRef
): boolean =>
  station.id === ref ||
  station.name === ref ||
  platform.ids.includes(ref) ||
  Boolean(station.otherNames?.includes(ref));

/** Throws, listing the choices, when a name is shared. */
export function findStop(map: NetworkMap, ref: StationRef): Stop {
  const found = [...map.stops.values()].filter(stop => isNamed(stop, ref));
  const stations = [...new Set(found.map(stop => stop.station))];
  if (stations.length === 1) return found[0];
  const choices = stations.map(({ id, lines }) => `${id} (${lines.join(' ')})`);
  throw new Error(
    stations.length
      ? `"${ref}" could be ${choices.join(' or ')}. Use an id.`
      : `${map.pack.network.name} has no station "${ref}".`
  );
}

/**
 * The train that calls at these stops in order with the fewest between them, so
 * naming a local stop picks the local. A shared name means the one on the way.
 */
export function findLeg(
  map: NetworkMap,
  refs: StationRef[],
  lineId?: string
): Leg {
  let best: Leg | null = null;
  for (const route of routesOf(map)) {
    if (lineId && route.pattern.lineId !== lineId) continue;
    for (const [board, first] of route.calls.entries()) {
      if (!isNamed(first, refs[0])) continue;
      let alight = board;
      const served = refs.slice(1).every(ref => {
        alight = route.calls.findIndex((c, i) => i > alight && isNamed(c, ref));
        return alight >= 0;
      });
      if (served && (!best || alight - board < best.alight - best.board))
        best = { ...route, board, alight };
    }
  }
  if (best) return best;
  const train = lineId ? `${lineId} train` : 'train';
  throw new Error(`No ${train} calls at ${refs.join(', then ')}.`);
}
