// Streams one GTFS table, checks each row against a schema, and places every
// fault by file and line.

import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import * as v from 'valibot';
import { BuildError, placeError } from '../buildError';
import type { Source } from './source';

/** Far above any real row. It stops an unclosed quote from swallowing the file. */
const MAX_ROW_BYTES = 100_000;

/** Some seconds of reading. A city's buses run to several million lines. */
const LINES_PER_REPORT = 1e6;

const CSV_OPTIONS = {
  bom: true,
  trim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  // Checked in readTable, where the message can name the likely cause.
  relax_column_count: true,
  max_record_size: MAX_ROW_BYTES,
};

interface TableSpec<Entries extends v.ObjectEntries> {
  file: string;
  /** A column is required unless its schema is v.optional. */
  columns: Entries;
  optional?: boolean;
  /** Passes over a row before it is checked, such as a bus's. */
  skip?(row: Record<keyof Entries, string>): boolean;
  /** Told of progress through a long table. */
  report?(message: string): void;
}

export function tableError(
  source: Source,
  file: string,
  cause: string,
  line?: number
): BuildError {
  const name = source.tables.get(file)?.name ?? file;
  // A quoted value may hold a line break or a terminal's escape code.
  const shown = cause.replace(/\p{Cc}/gu, char =>
    JSON.stringify(char).slice(1, -1)
  );
  return new BuildError(join(source.path, name), shown, line);
}

/** Where each wanted column sits in a row, or -1. */
function findColumns(
  header: string[],
  columns: v.ObjectEntries
): [string, number][] {
  const names = header.map(name => name.trim().toLowerCase());
  return Object.entries(columns).map(([name, schema]) => {
    const index = names.indexOf(name);
    if (index < 0 && schema.type !== 'optional')
      throw new Error(
        `the column ${name} is missing. The first row must name the columns, with commas between.`
      );
    if (index !== names.lastIndexOf(name))
      throw new Error(`the column ${name} appears twice.`);
    return [name, index];
  });
}

/** An error thrown by onRow is reported at that row's line. */
export async function readTable<Entries extends v.ObjectEntries>(
  source: Source,
  { file, columns, optional, skip, report }: TableSpec<Entries>,
  onRow: (
    row: v.InferOutput<v.ObjectSchema<Entries, undefined>>,
    line: number
  ) => void
): Promise<void> {
  const table = source.tables.get(file);
  if (!table && optional) return;
  if (!table) throw tableError(source, file, 'the file is missing.');

  const schema = v.object(columns);
  let places: [string, number][] | undefined;
  let width = 0;
  let lastLine = 0;

  function take(cells: string[], line: number): void {
    if (!places) {
      places = findColumns(cells, columns);
      width = cells.findLastIndex(Boolean) + 1;
      return;
    }
    if (cells.findLastIndex(Boolean) >= width)
      throw new Error(
        `it has more values than the header's ${width}. Put quotes round a value that holds a comma.`
      );
    const row: Record<string, string> = {};
    for (const [name, index] of places)
      row[name] = index < 0 ? '' : (cells[index]?.trim() ?? '');
    if (skip?.(row as Record<keyof Entries, string>)) return;
    const result = v.safeParse(schema, row);
    if (result.success) return onRow(result.output, line);
    const column = v.getDotPath(result.issues[0]) ?? '';
    throw new Error(`${column} "${row[column]}" ${result.issues[0].message}.`);
  }

  const parser = parse({
    ...CSV_OPTIONS,
    on_record(cells, { lines }) {
      lastLine = lines;
      if (lines % LINES_PER_REPORT === 0)
        report?.(`read ${lines.toLocaleString('en-US')} lines of ${file}`);
      try {
        if (cells.some(Boolean)) take(cells, lines);
      } catch (error) {
        if (error instanceof BuildError) throw error;
        throw tableError(source, file, (error as Error).message, lines);
      }
      return null;
    },
  });

  try {
    await pipeline(table.chunks(), parser);
  } catch (error) {
    // The parser notices an open quote only far below the row that holds it.
    if (error instanceof CsvError)
      throw tableError(
        source,
        file,
        `it is not valid CSV. Look for an unclosed quote. (${error.code})`,
        lastLine + 1
      );
    throw placeError(join(source.path, table.name), error);
  }
  if (!places && !optional)
    throw tableError(source, file, 'the file is empty.');
}
