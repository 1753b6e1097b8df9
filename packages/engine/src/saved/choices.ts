// Everything the rider has chosen, and the rules for changing it. Each rule
// returns the new choices or the reason for refusing.

import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { SaveResult, StationFields } from '../alarm/types';
import type { SavedStation, Settings } from '../model';

export const MAX_SAVED = 5;
export const MAX_LABEL_LENGTH = 20;

export interface Choices {
  settings: Settings;
  saved: SavedStation[];
}

export type Outcome = Choices | Exclude<SaveResult, 'saved'>;

export const NO_CHOICES: Choices = {
  settings: {
    networkId: null,
    alarmEnabled: false,
    leadStops: 1,
    voiceInEarbuds: true,
  },
  saved: [],
};

/** A pasted label can hold line breaks, and it is always shown on one line. */
const tidy = (text: string): string => text.replace(/[\r\n\t]+/g, ' ').trim();

/** The length that would be saved, as a person counts it: an emoji is one. */
export const labelLength = (text: string): number => countGraphemes(tidy(text));

function checked({ label, role }: StationFields): StationFields | null {
  if (labelLength(label ?? '') > MAX_LABEL_LENGTH) return null;
  return { label: tidy(label ?? '') || null, role };
}

/** With nothing to alert for, the alarm is off. */
export function withSaved(settings: Settings, saved: SavedStation[]): Choices {
  return settings.alarmEnabled && saved.length === 0
    ? { settings: { ...settings, alarmEnabled: false }, saved }
    : { settings, saved };
}

export function withNetwork(choices: Choices, networkId: string): Choices {
  if (networkId === choices.settings.networkId) return choices;
  return withSaved({ ...choices.settings, networkId }, []);
}

export function withStation(
  { settings, saved }: Choices,
  stationId: string,
  fields: StationFields,
  now: number
): Outcome {
  if (saved.some(each => each.stationId === stationId)) return 'duplicate';
  if (saved.length >= MAX_SAVED) return 'full';
  const clean = checked(fields);
  if (!clean) return 'labelTooLong';
  const added = {
    id: `${stationId}@${Math.round(now).toString(36)}`,
    stationId,
    ...clean,
    createdAt: new Date(now).toISOString(),
  };
  return { settings, saved: [...saved, added] };
}

export function withFields(
  { settings, saved }: Choices,
  id: string,
  fields: StationFields
): Outcome {
  if (!saved.some(each => each.id === id)) return 'failed';
  const clean = checked(fields);
  if (!clean) return 'labelTooLong';
  return {
    settings,
    saved: saved.map(each => (each.id === id ? { ...each, ...clean } : each)),
  };
}

/** Removing what is already gone succeeds, so a double tap shows no error. */
export function withoutStation(choices: Choices, id: string): Choices {
  const kept = choices.saved.filter(each => each.id !== id);
  if (kept.length === choices.saved.length) return choices;
  return withSaved(choices.settings, kept);
}

export function withSettings(
  { settings, saved }: Choices,
  change: Partial<Omit<Settings, 'networkId'>>
): Outcome {
  if (change.alarmEnabled && saved.length === 0) return 'failed';
  return {
    settings: {
      networkId: settings.networkId,
      alarmEnabled: change.alarmEnabled ?? settings.alarmEnabled,
      leadStops: change.leadStops ?? settings.leadStops,
      voiceInEarbuds: change.voiceInEarbuds ?? settings.voiceInEarbuds,
    },
    saved,
  };
}
