// Puts one network's feeds together as a pack, or refuses to.

import type { Pack, Pattern, Segment } from '@stop-alarm/engine';
import { BuildError } from '../buildError';
import type { Feed } from '../gtfs/feed';
import type { Stop } from '../gtfs/stops';
import type { NetworkFacts } from '../networkFacts';
import { addBadges } from './badges';
import { findFaults } from './faults';
import { addHints } from './hints';
import type { HopLog } from './hops';
import { logHops } from './hops';
import type { PatternLog, Variant } from './patterns';
import { buildPatterns, logPattern } from './patterns';
import { buildSegments } from './segments';
import type { Place } from './stations';
import { buildStations } from './stations';
import { visitsOf } from './visits';

/** One bad stop can fault every line through it. The first few say enough. */
const MAX_FAULTS_SHOWN = 10;

function servedStops(feeds: Feed[]): Set<Stop> {
  const served = new Set<Stop>();
  for (const { calls } of feeds.flatMap(feed => feed.trains))
    for (const { stop } of calls) served.add(stop);
  return served;
}

function buildService(
  feed: Feed,
  places: Map<Stop, Place>
): { segments: Segment[]; patterns: Pattern[]; variants: Variant[] } {
  const hops: HopLog = { hops: new Map(), dwells: new Map() };
  const patterns: PatternLog = new Map();
  for (const train of feed.trains) {
    const visits = visitsOf(train.calls, places);
    logHops(hops, train, visits);
    logPattern(patterns, train, visits);
  }
  return {
    segments: buildSegments(hops, feed.facts),
    patterns: buildPatterns(patterns, feed.assembled),
    variants: [...patterns.values()],
  };
}

export function buildPack(network: NetworkFacts, feeds: Feed[]): Pack {
  const { stations, places } = buildStations(servedStops(feeds), network);
  const services = feeds.map(feed => buildService(feed, places));
  const pack: Pack = {
    network: {
      id: network.id,
      name: network.name,
      timezone: network.timezone,
      timetableVersion: feeds.map(feed => feed.timetables[0].from).join(' + '),
    },
    timetables: feeds.flatMap(feed => feed.timetables),
    lines: network.feeds
      .flatMap(feed => feed.lines)
      .map(({ id, badge, name, color }) => ({ id, badge, name, color })),
    stations,
    segments: services.flatMap(service => service.segments),
    patterns: services.flatMap(service => service.patterns),
  };
  addBadges(
    services.flatMap(service => service.variants),
    pack.lines
  );
  addHints(stations, pack.patterns, places);

  const faults = findFaults(pack);
  if (faults.length > 0)
    throw new BuildError(
      network.id,
      ['the pack is unsound:', ...faults.slice(0, MAX_FAULTS_SHOWN)].join(
        '\n  '
      )
    );
  return pack;
}
