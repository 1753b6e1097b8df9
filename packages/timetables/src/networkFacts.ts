// What GTFS does not say about a network, read from networks/*.json.
// docs/timetables.md describes each field.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { placeError } from './buildError';

const text = v.pipe(v.string(), v.nonEmpty());
const texts = v.array(text);
const date = v.pipe(v.string(), v.isoDate());

const LineFacts = v.strictObject({
  id: text,
  badge: text,
  name: text,
  color: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/)),
  routes: texts,
  stopsOnRequest: v.optional(v.boolean(), false),
});

const FeedFacts = v.strictObject({
  id: text,
  agency: text,
  innerZip: v.optional(text),
  namesAreUnique: v.optional(v.boolean(), false),
  lines: v.array(LineFacts),
  assembled: v.optional(
    v.strictObject({
      service: text,
      from: date,
      to: date,
      weekdayTripsColumn: v.optional(text),
      olderParts: v.optional(
        v.array(v.strictObject({ lines: text, from: date, to: date })),
        []
      ),
    })
  ),
  dropFromNames: v.optional(
    v.pipe(
      text,
      v.transform(source => new RegExp(source))
    )
  ),
  aliases: v.optional(v.record(text, text), {}),
  areas: v.optional(v.record(text, texts), {}),
  observedRuns: v.optional(
    v.array(v.strictObject({ from: text, to: text, sec: v.number() })),
    []
  ),
  underground: v.optional(texts, []),
});

const StationFacts = v.strictObject({
  stops: v.pipe(texts, v.nonEmpty()),
  name: v.optional(text),
  otherNames: v.optional(texts, []),
});

export const NetworkFacts = v.strictObject({
  id: text,
  name: text,
  timezone: text,
  feeds: v.array(FeedFacts),
  stations: v.optional(v.array(StationFacts), []),
});

export type LineFacts = v.InferOutput<typeof LineFacts>;
export type FeedFacts = v.InferOutput<typeof FeedFacts>;
export type StationFacts = v.InferOutput<typeof StationFacts>;
export type NetworkFacts = v.InferOutput<typeof NetworkFacts>;

const FOLDER = join(__dirname, '../networks');

function readFacts(file: string): NetworkFacts {
  try {
    const json: unknown = JSON.parse(readFileSync(file, 'utf8'));
    const result = v.safeParse(NetworkFacts, json);
    if (!result.success) throw new Error(v.summarize(result.issues));
    return result.output;
  } catch (error) {
    throw placeError(file, error);
  }
}

export const readNetworkFacts = (): NetworkFacts[] =>
  readdirSync(FOLDER)
    .filter(name => name.endsWith('.json'))
    .sort()
    .map(name => readFacts(join(FOLDER, name)));
