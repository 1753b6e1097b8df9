// GTFS field types. Each message follows the column's name and its value.

import * as v from 'valibot';

export const MS_PER_DAY = 86_400_000;

const TIME = /^\d{1,3}:[0-5]\d:[0-5]\d$/;
const TIME_MESSAGE = 'must be a time as HH:MM:SS';

const shaped = <Output>(
  shape: RegExp,
  message: string,
  convert: (value: string) => Output
): v.GenericSchema<string, Output> =>
  v.pipe(v.string(), v.regex(shape, message), v.transform(convert));

const toSeconds = (value: string): number =>
  +value.slice(0, -6) * 3600 + +value.slice(-5, -3) * 60 + +value.slice(-2);

export const anyText = v.optional(v.string(), '');

export const id = v.pipe(v.string(), v.nonEmpty('must not be blank'));

export const name = v.pipe(
  id,
  v.excludes('\uFFFD', 'is not UTF-8. Save the file as UTF-8'),
  v.transform(value => value.normalize().replace(/\s+/g, ' '))
);

export const count = shaped(/^\d+$/, 'must be a whole number', Number);

export const flag = shaped(/^[01]$/, 'must be 0 or 1', value => value === '1');

export const code = (codes: string[]): v.GenericSchema<string, string> =>
  v.picklist(codes, `must be one of ${codes.filter(Boolean).join(', ')}`);

/** Seconds into the service day, which may run past 24:00. Blank gives null. */
export const timeOrBlank = shaped(
  new RegExp(`^$|${TIME.source}`),
  TIME_MESSAGE,
  value => (value ? toSeconds(value) : null)
);

export const time = shaped(TIME, TIME_MESSAGE, toSeconds);

export const isoDate = (day: number): string =>
  new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

/** Days since 1970. */
export const date = v.pipe(
  shaped(/^\d{8}$/, 'must be a date as YYYYMMDD', value =>
    value.replace(/(....)(..)(..)/, '$1-$2-$3')
  ),
  // Date.parse rolls 30 February over into March.
  v.check(
    value => new Date(value).toJSON()?.startsWith(value) === true,
    'is not a day of the calendar'
  ),
  v.transform(value => Date.parse(value) / MS_PER_DAY)
);

export const degrees = (limit: number): v.GenericSchema<string, number> =>
  v.pipe(
    shaped(
      /^[-+]?\d+(\.\d*)?(e[-+]?\d+)?$/i,
      'must be degrees, such as 40.75',
      Number
    ),
    v.check(value => Math.abs(value) <= limit, `must be within ±${limit}`)
  );
