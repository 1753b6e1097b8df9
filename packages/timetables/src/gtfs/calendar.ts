// Turns calendar.txt and calendar_dates.txt into the dates a feed covers and
// how many days a week each service runs.

import * as v from 'valibot';
import { code, date, flag, id, isoDate, MS_PER_DAY } from './fields';
import type { Source } from './source';
import { readTable, tableError } from './table';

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
  weekly?: Span & { weekdays: boolean[] };
  /** By day: true adds it, false removes it. */
  exceptions: Map<number, boolean>;
}

interface Calendar {
  from: string;
  to: string;
  /** By service id. One that the calendar does not name is absent. */
  daysPerWeek: Map<string, number>;
}

const weekdayOf = (day: number): number =>
  new Date(day * MS_PER_DAY).getUTCDay();

interface Span {
  first: number;
  last: number;
}

/** Counted, not listed, because some feeds end in the year 9999. */
function countWeekdays({ first, last }: Span, weekday: number): number {
  const earliest = first + ((weekday - weekdayOf(first) + 7) % 7);
  return Math.floor((last - earliest) / 7) + 1;
}

/** On how many Mondays, say, a service runs. */
function countRuns({ weekly, exceptions }: Service, weekday: number): number {
  const regular = weekly?.weekdays[weekday] ? weekly : undefined;
  let runs = regular ? countWeekdays(regular, weekday) : 0;
  for (const [day, added] of exceptions) {
    if (weekdayOf(day) !== weekday) continue;
    const counted = !!regular && day >= regular.first && day <= regular.last;
    runs += Number(added) - Number(counted);
  }
  return runs;
}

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
      const service = serviceOf(row.service_id);
      if (service.weekly)
        throw new Error(`service_id "${row.service_id}" appears twice.`);
      service.weekly = {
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
  // A feed of ten days holds some weekdays twice, and each of those counts half.
  const daysPerWeek = new Map<string, number>();
  for (const [serviceId, service] of services) {
    let days = 0;
    for (const weekday of WEEKDAYS.keys())
      days +=
        countRuns(service, weekday) /
        (countWeekdays({ first, last }, weekday) || 1);
    daysPerWeek.set(serviceId, days);
  }
  return { from: isoDate(first), to: isoDate(last), daysPerWeek };
}
