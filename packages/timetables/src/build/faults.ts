// The last look at a pack, after repairs: what would make the alarm misfire.

import type { Pack, Station } from '@stop-alarm/engine';
import { metresBetween } from './measures';
import { MAX_SPEED_MPS } from './segments';

/**
 * The longest real hop is 13 km. A far longer one means a misplaced stop,
 * whose blank time the repair from distance would otherwise make look possible.
 */
const MAX_HOP_M = 30_000;

/** The widest real complex spans under 500 m. */
const MAX_STATION_SPAN_M = 1000;

const CHECK_POSITIONS = 'check both positions in stops.txt';

const label = (station: Station): string => `${station.name} (${station.id})`;

function stationFaults({ stations, lines }: Pack): string[] {
  const badges = new Map(lines.map(line => [line.id, line.badge]));
  const rows = new Map<string, Station>();
  return stations.flatMap(station => {
    if (station.lines.length === 0)
      return `no train takes a rider to or from ${label(station)}`;
    const shown = new Set(station.lines.map(id => badges.get(id)));
    const row = JSON.stringify([station.name, station.hint, ...shown]);
    const twin = rows.get(row);
    rows.set(row, station);
    return twin ? `${label(twin)} and ${label(station)} look the same` : [];
  });
}

function platformFaults({ stations }: Pack): string[] {
  return stations.flatMap(station => {
    const [first, ...others] = station.platforms;
    const far = others.find(
      other => metresBetween(first, other) > MAX_STATION_SPAN_M
    );
    return far
      ? `platforms ${first.ids[0]} and ${far.ids[0]} of ${station.name} are over 1 km apart: ${CHECK_POSITIONS}`
      : [];
  });
}

function hopFaults({ stations, segments }: Pack): string[] {
  const byId = new Map(stations.map(station => [station.id, station]));
  return segments.flatMap(({ lineId, medianSec, ...ends }) => {
    const from = byId.get(ends.fromStationId) as Station;
    const to = byId.get(ends.toStationId) as Station;
    const metres = Math.min(
      ...from.platforms.flatMap(a => to.platforms.map(b => metresBetween(a, b)))
    );
    const hop = `line ${lineId} from ${label(from)} to ${label(to)}`;
    if (metres > MAX_HOP_M)
      return `${hop} is ${Math.round(metres / 1000)} km: ${CHECK_POSITIONS}`;
    if (!(medianSec > 0)) return `${hop} takes no time`;
    return metres / medianSec > MAX_SPEED_MPS
      ? `${hop} is over 130 km/h: ${CHECK_POSITIONS}`
      : [];
  });
}

export const findFaults = (pack: Pack): string[] => [
  ...stationFaults(pack),
  ...platformFaults(pack),
  ...hopFaults(pack),
];
