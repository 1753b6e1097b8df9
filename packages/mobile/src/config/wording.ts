// Words that more than one screen shows.

import { MAX_LABEL_LENGTH } from '@stop-alarm/engine';
import type { Role, SaveResult } from '@stop-alarm/engine';

export const APP_NAME = 'Subway Stop Alarm';

export const INDEPENDENCE = `${APP_NAME} is independent. It is not affiliated with or endorsed by any transit agency.`;

export const REFUSALS: Record<Exclude<SaveResult, 'saved'>, string> = {
  full: 'Up to five stations; remove one first.',
  duplicate: 'Already saved',
  labelTooLong: `Use at most ${MAX_LABEL_LENGTH} characters.`,
  failed: 'Could not save',
};

export const ROLE_NAMES: Record<Role, string> = {
  destination: 'Destination',
  transfer: 'Transfer',
};

export const NOT_SERVED = {
  title: 'No longer served',
  detail: 'This station has left the timetable, so it will not alert.',
};
