// Gathers stops into what riders call stations, and gives each its lasting id.

import type { Platform, Station } from '@stop-alarm/engine';
import type { Stop } from '../gtfs/stops';
import type { NetworkFacts, StationFacts } from '../networkFacts';
import { entryOf, metresBetween, roundTo, sortedBy, sum } from './measures';

const RADIUS_M = 150;
/** Kerbs of one stop lie within a block. Namesakes further off are other stops. */
const KERB_REACH_M = 150;
/** About 10 cm. */
const DEGREE_DECIMALS = 6;

/** Where a stop ended up. */
export interface Place {
  station: Station;
  platform: Platform;
}

interface Group {
  id: string;
  facts?: StationFacts;
  stops: Stop[];
}

const feedOf = (stopId: string): string => stopId.split(':')[0];

function belongTogether(stop: Stop, other: Stop): boolean {
  if (stop.parentId) return stop.parentId === other.parentId;
  return (
    stop.name === other.name &&
    feedOf(stop.id) === feedOf(other.id) &&
    metresBetween(stop, other) <= KERB_REACH_M
  );
}

/** Finds a stop's listed station: by id, by parent, or by a name that is unique. */
function listingOf(
  network: NetworkFacts
): (stop: Stop) => StationFacts | undefined {
  const { stations, feeds } = network;
  const byId = new Map(
    stations.flatMap(facts => facts.stops.map(id => [id, facts] as const))
  );
  const byName = (name: string, feedId: string): StationFacts | undefined =>
    feeds.some(feed => feed.id === feedId && feed.namesAreUnique)
      ? stations.find(
          facts => facts.name === name && feedOf(facts.stops[0]) === feedId
        )
      : undefined;
  return stop =>
    byId.get(stop.id) ??
    byId.get(stop.parentId ?? '') ??
    byName(stop.name, feedOf(stop.id));
}

/**
 * A listed station takes the first id on its list, served or not. Listed stops
 * go first, so that a new stop joins their station and cannot rename it.
 */
function groupStops(stops: Stop[], network: NetworkFacts): Group[] {
  const listed = listingOf(network);
  const groups = new Map<string, Group>();
  const join = (stop: Stop, id: string, facts?: StationFacts): void => {
    entryOf(groups, id, () => ({ id, facts, stops: [] })).stops.push(stop);
  };

  const unlisted: Stop[] = [];
  for (const stop of stops) {
    const facts = listed(stop);
    if (facts) join(stop, facts.stops[0], facts);
    else unlisted.push(stop);
  }

  // Stops that belong together share a name, which keeps the search short.
  const groupsByName = new Map<string, Set<Group>>();
  const named = (stop: Stop): Set<Group> =>
    entryOf(groupsByName, stop.name, () => new Set());
  for (const group of groups.values())
    for (const stop of group.stops) named(stop).add(group);
  for (const stop of unlisted) {
    const home = [...named(stop)].find(group =>
      group.stops.some(other => belongTogether(stop, other))
    );
    const id = home?.id ?? stop.parentId ?? stop.id;
    join(stop, id);
    named(stop).add(groups.get(id) as Group);
  }
  return sortedBy(groups.values(), group => group.id);
}

/** So that a platform the agency adds or renumbers there is underground too. */
const isAllUnderground = (
  { stops }: StationFacts,
  { feeds }: NetworkFacts
): boolean =>
  stops.every(stopId =>
    feeds.some(feed =>
      feed.underground.some(id => `${feed.id}:${id}` === stopId)
    )
  );

function toStation(
  { id, facts, stops }: Group,
  network: NetworkFacts,
  places: Map<Stop, Place>
): Station {
  const name = facts?.name ?? stops[0].name;
  const otherNames = [
    ...new Set([...stops.map(stop => stop.name), ...(facts?.otherNames ?? [])]),
  ].filter(other => other !== name);
  const middle = (axis: 'lat' | 'lon'): number =>
    roundTo(sum(stops.map(stop => stop[axis])) / stops.length, DEGREE_DECIMALS);
  const station: Station = {
    id,
    networkId: network.id,
    name,
    ...(otherNames.length > 0 && { otherNames }),
    lat: middle('lat'),
    lon: middle('lon'),
    radiusM: RADIUS_M,
    lines: [],
    platforms: [],
  };

  const allUnderground = !!facts && isAllUnderground(facts, network);
  // An elevated platform above a subway one shares its position, not its signal.
  const platforms = new Map<string, Platform>();
  for (const stop of stops) {
    const spot = {
      lat: roundTo(stop.lat, DEGREE_DECIMALS),
      lon: roundTo(stop.lon, DEGREE_DECIMALS),
      underground: stop.underground || allUnderground,
    };
    const platform = entryOf(platforms, JSON.stringify(spot), () => ({
      ids: [],
      ...spot,
    }));
    platform.ids.push(stop.id, ...stop.aliases);
    places.set(stop, { station, platform });
  }
  station.platforms = [...platforms.values()];
  return station;
}

/** The stations' lines and hints are left for later steps. */
export function buildStations(
  served: Set<Stop>,
  network: NetworkFacts
): { stations: Station[]; places: Map<Stop, Place> } {
  const places = new Map<Stop, Place>();
  const stops = sortedBy(served, stop => stop.id);
  const stations = groupStops(stops, network).map(group =>
    toStation(group, network, places)
  );
  return { stations, places };
}
