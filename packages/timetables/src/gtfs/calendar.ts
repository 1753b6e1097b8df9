// Turns calendar.txt and calendar_dates.txt into the dates a feed covers and
// how many days a week each service runs.

import * as v from 'valibot';
import { code, date, flag, id, isoDate, MS_PER_DAY } from './fields';
import type { Source } from './source';
import { readTable, tableError } from './table';

/** Some feeds end in 2099. A year shows how often each service runs. */
const MAX_DAYS_COUNTED = 364;

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

interface Service {
  weekly?: { first: number; last: number; weekdays: boolean[] };
  exceptions: Map<number, boolean>;
}

export interface Calendar {
  from: string;
  to: string;
  /** By service id. One that the calendar does not name is absent. */
  daysPerWeek: Map<string, number>;
}

const weekdayOf = (day: number): number =>
  new Date(day * MS_PER_DAY).getUTCDay();

const runsOn = ({ weekly, exceptions }: Service, day: number): boolean =>
  exceptions.get(day) ??
  (!!weekly &&
    day >= weekly.first &&
    day <= weekly.last &&
    weekly.weekdays[weekdayOf(day)]);

async function readServices(
  source: Source,
  used: Set<string>
): Promise<Map<string, Service>> {
  const services = new Map<string, Service>();
  const serviceOf = (serviceId: string): Service => {
    const service = services.get(serviceId) ?? { exceptions: new Map() };
    services.set(serviceId, service);
    return service;
  };
  const skip = (row: { service_id: string }): boolean =>
    !used.has(row.service_id);

  const columns = {
    service_id: id,
    start_date: date,
    end_date: date,
    ...v.entriesFromList(WEEKDAYS, flag),
  };
  await readTable(
    source,
    { file: 'calendar.txt', optional: true, columns, skip },
    row => {
      if (row.end_date < row.start_date)
        throw new Error('end_date is before start_date.');
      serviceOf(row.service_id).weekly = {
        first: row.start_date,
        last: row.end_date,
        weekdays: WEEKDAYS.map(weekday => row[weekday]),
      };
    }
  );
  await readTable(
    source,
    {
      file: 'calendar_dates.txt',
      optional: true,
      columns: { service_id: id, date, exception_type: code(['1', '2']) },
      skip,
    },
    row =>
      serviceOf(row.service_id).exceptions.set(
        row.date,
        row.exception_type === '1'
      )
  );
  return services;
}

export async function readCalendar(
  source: Source,
  used: Set<string>
): Promise<Calendar> {
  const services = await readServices(source, used);
  const bounds = [...services.values()]
    .flatMap(({ weekly, exceptions }) => [
      ...(weekly ? [weekly.first, weekly.last] : []),
      ...[...exceptions.keys()].filter(day => exceptions.get(day)),
    ])
    .sort((a, b) => a - b);
  if (bounds.length === 0)
    throw tableError(
      source,
      'calendar.txt',
      'neither it nor calendar_dates.txt gives a date for any train.'
    );

  const first = bounds[0];
  const last = bounds[bounds.length - 1];
  const days = Array.from(
    { length: Math.min(last - first + 1, MAX_DAYS_COUNTED) },
    (_, offset) => first + offset
  );
  // A feed of ten days holds some weekdays twice, and each of those counts half.
  const share = WEEKDAYS.map(
    (_, weekday) => 1 / days.filter(day => weekdayOf(day) === weekday).length
  );
  const daysPerWeek = new Map<string, number>();
  for (const [serviceId, service] of services)
    daysPerWeek.set(
      serviceId,
      days
        .filter(day => runsOn(service, day))
        .reduce((sum, day) => sum + share[weekdayOf(day)], 0)
    );
  return { from: isoDate(first), to: isoDate(last), daysPerWeek };
}
