// Chooses the lines shown beside each station: its daytime ones, as on its
// signs. Riders tell namesakes apart by these, so a night local or a stray
// rush-hour train must not add its own. The patterns still hold every train.

import type { Line, Station } from '@stop-alarm/engine';
import type { Train } from '../gtfs/feed';
import { entryOf, sum } from './measures';
import type { Variant } from './patterns';

const DAY_STARTS_HOUR = 7;
const DAY_ENDS_HOUR = 20;
/** Of a line's daytime trains. It best fits the MTA's list of daytime routes. */
const LEAST_SHARE = 0.05;

function runsByDay({ calls, departures }: Train): boolean {
  const seconds = calls[Math.floor(calls.length / 2)].arrival;
  // The times of a trip in frequencies.txt are only a template.
  if (seconds === null || departures > 1) return true;
  const hour = (seconds / 3600) % 24;
  return hour >= DAY_STARTS_HOUR && hour < DAY_ENDS_HOUR;
}

export function addBadges(variants: Variant[], lines: Line[]): void {
  const onLine = new Map<string, number>();
  const atStation = new Map<Station, Map<string, number>>();
  for (const { lineId, stations, trains } of variants) {
    const byDay = sum(trains.filter(runsByDay).map(each => each.perWeek ?? 1));
    const tallies = [...new Set(stations)].map(station =>
      entryOf(atStation, station, () => new Map<string, number>())
    );
    for (const tally of [onLine, ...tallies])
      tally.set(lineId, (tally.get(lineId) ?? 0) + byDay);
  }

  for (const [station, tally] of atStation) {
    const calling = lines.map(line => line.id).filter(id => tally.has(id));
    const regular = calling.filter(
      id => (tally.get(id) ?? 0) >= (onLine.get(id) ?? 0) * LEAST_SHARE
    );
    station.lines = regular.length > 0 ? regular : calling;
  }
}
