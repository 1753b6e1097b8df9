// The stored form of the rider's choices: two JSON texts, each with a format
// version. The stations name their own network and are believed over the
// settings, so a change of network is complete after one write.

import * as v from 'valibot';
import type { SavedStation } from '../model';
import { MAX_SAVED, NO_CHOICES, withSaved } from './choices';
import type { Choices } from './choices';

const FORMAT = 1;

export const KEYS = {
  stations: 'stop-alarm/stations',
  settings: 'stop-alarm/settings',
};

export type Part = keyof typeof KEYS;
export type Texts = Record<Part, string | null>;

const json = <Schema extends v.GenericSchema>(
  schema: Schema
): v.GenericSchema<string, v.InferOutput<Schema>> =>
  v.pipe(v.string(), v.parseJson(), schema);

const Id = v.pipe(v.string(), v.nonEmpty());

// A damaged field costs only itself: the station is what must survive.
const StationRecord = v.object({
  id: Id,
  stationId: Id,
  label: v.fallback(v.nullable(v.string()), null),
  role: v.fallback(v.picklist(['destination', 'transfer']), 'destination'),
  createdAt: v.fallback(v.string(), new Date(0).toISOString()),
});

const StationsText = json(
  v.object({
    format: v.literal(FORMAT),
    networkId: v.nullable(Id),
    stations: v.array(v.fallback(v.nullable(StationRecord), null)),
  })
);

const defaults = NO_CHOICES.settings;
const SettingsText = v.fallback(
  json(
    v.object({
      networkId: v.fallback(v.nullable(Id), null),
      alarmEnabled: v.fallback(v.boolean(), defaults.alarmEnabled),
      leadStops: v.fallback(v.picklist([1, 2]), defaults.leadStops),
      voiceInEarbuds: v.fallback(v.boolean(), defaults.voiceInEarbuds),
    })
  ),
  defaults
);

const NewerText = json(
  v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) })
);

/** The version of a text that a later release wrote, or null for any other. */
export function newerFormat(text: string | null): number | null {
  const newer = v.safeParse(NewerText, text);
  return newer.success ? newer.output.format : null;
}

export function encode({ settings, saved }: Choices): Record<Part, string> {
  const { networkId } = settings;
  return {
    stations: JSON.stringify({ format: FORMAT, networkId, stations: saved }),
    settings: JSON.stringify({ format: FORMAT, ...settings }),
  };
}

/** Null when there is something stored that this release cannot make out. */
export function decode(texts: Texts): Choices | null {
  if (newerFormat(texts.settings)) return null;
  const settings = v.parse(SettingsText, texts.settings);
  if (texts.stations === null) return withSaved(settings, []);

  const list = v.safeParse(StationsText, texts.stations);
  if (!list.success) return null;
  const saved: SavedStation[] = [];
  for (const record of list.output.stations) {
    if (!record || saved.length === MAX_SAVED) continue;
    if (!saved.some(each => each.stationId === record.stationId))
      saved.push(record);
  }
  return withSaved({ ...settings, networkId: list.output.networkId }, saved);
}
