// Reads stops.txt. A row is checked only when a train calls there, so a bus
// stop with no position cannot fail the build.

import type { Point } from '@stop-alarm/engine';
import * as v from 'valibot';
import type { FeedFacts } from '../networkFacts';
import { anyText, degrees, id, name } from './fields';
import type { Source } from './source';
import { readTable, tableError } from './table';

export interface Stop extends Point {
  /** As "feed:stopId", like the parent's and the aliases. */
  id: string;
  parentId?: string;
  aliases: string[];
  /** The parent's, where there is one. */
  name: string;
  area?: string;
  underground: boolean;
}

/** Throws for an id that stops.txt lacks. An alias gives the stop it stands for. */
export type StopFinder = (stopId: string) => Stop;

const FILE = 'stops.txt';

const columns = {
  stop_id: id,
  stop_name: v.string(),
  stop_lat: v.string(),
  stop_lon: v.string(),
  parent_station: anyText,
};

type Row = Record<keyof typeof columns, string> & { line: number };

export async function readStops(
  source: Source,
  facts: FeedFacts
): Promise<StopFinder> {
  const rows = new Map<string, Row>();
  await readTable(source, { file: FILE, columns }, (row, line) => {
    const earlier = rows.get(row.stop_id);
    if (earlier)
      throw new Error(
        `stop_id "${row.stop_id}" is already on line ${earlier.line}.`
      );
    rows.set(row.stop_id, { ...row, line });
  });

  const aliases = new Map(Object.entries(facts.aliases));
  const qualify = (stopId: string): string => `${facts.id}:${stopId}`;

  function field<Output>(
    row: Row,
    column: keyof typeof columns,
    schema: v.GenericSchema<string, Output>
  ): Output {
    const result = v.safeParse(schema, row[column]);
    if (result.success) return result.output;
    const cause = `${column} "${row[column]}" ${result.issues[0].message}.`;
    throw tableError(source, FILE, cause, row.line);
  }

  function toStop(stopId: string, row: Row): Stop {
    const parent = rows.get(row.parent_station);
    if (row.parent_station && !parent) {
      const cause = `parent_station "${row.parent_station}" is not a stop_id.`;
      throw tableError(source, FILE, cause, row.line);
    }
    const isIn = (ids: string[]): boolean =>
      ids.includes(stopId) || ids.includes(row.parent_station);
    const fullName = field(parent ?? row, 'stop_name', name);
    return {
      id: qualify(stopId),
      parentId: parent && qualify(parent.stop_id),
      aliases: [...aliases.keys()]
        .filter(alias => aliases.get(alias) === stopId)
        .map(qualify),
      name: fullName.replace(facts.dropFromNames ?? '', ''),
      lat: field(row, 'stop_lat', degrees(90)),
      lon: field(row, 'stop_lon', degrees(180)),
      area: Object.keys(facts.areas).find(area => isIn(facts.areas[area])),
      underground: isIn(facts.underground),
    };
  }

  const stops = new Map<string, Stop>();
  return calledId => {
    const stopId = aliases.get(calledId) ?? calledId;
    let stop = stops.get(stopId);
    if (!stop) {
      const row = rows.get(stopId) ?? rows.get(calledId);
      if (!row) throw new Error(`stop_id "${calledId}" is not in ${FILE}.`);
      stop = toStop(stopId, row);
      stops.set(stopId, stop);
    }
    return stop;
  };
}
