// Reads one feed into the trains that run, how often, and over which dates.

import type { Timetable } from '@stop-alarm/engine';
import type { FeedFacts } from '../networkFacts';
import { readCalendar } from './calendar';
import type { Source } from './source';
import { openSource } from './source';
import { readStops } from './stops';
import { tableError } from './table';
import type { Call, Trip } from './trips';
import { readTrips } from './trips';

const WEEKDAYS_PER_WEEK = 5;

export interface Train extends Trip {
  /** Null when the feed does not say. */
  perWeek: number | null;
}

export interface Feed {
  facts: FeedFacts;
  /** Trains are samples of their patterns, so their counts do not add up. */
  assembled: boolean;
  timetables: Timetable[];
  trains: Train[];
}

function assembledFeed(
  facts: FeedFacts,
  { from, to, olderParts }: NonNullable<FeedFacts['assembled']>,
  trips: Trip[]
): Feed {
  const { id, agency } = facts;
  return {
    facts,
    assembled: true,
    timetables: [
      { feed: id, agency, from, to, assembled: true },
      ...olderParts.map(({ lines, ...dates }) => ({
        feed: `${id}/${lines}`,
        agency: `${agency} ${lines}`,
        ...dates,
        assembled: true,
      })),
    ],
    trains: trips.map(trip => ({
      ...trip,
      perWeek: trip.weekdayTrips ? trip.weekdayTrips * WEEKDAYS_PER_WEEK : null,
    })),
  };
}

async function officialFeed(
  source: Source,
  facts: FeedFacts,
  trips: Trip[],
  report: (message: string) => void
): Promise<Feed> {
  const used = new Set(trips.map(trip => trip.serviceId));
  const { from, to, daysPerWeek } = await readCalendar(source, used);
  const trains = trips.map(trip => {
    const days = daysPerWeek.get(trip.serviceId);
    if (days === undefined)
      throw tableError(
        source,
        'trips.txt',
        `service_id "${trip.serviceId}" is in neither calendar.txt nor calendar_dates.txt.`,
        trip.row
      );
    return { ...trip, perWeek: days * trip.departures };
  });
  // Right for the MBTA's reference trips, but also how a lost calendar row looks.
  for (const [serviceId, days] of daysPerWeek)
    if (days === 0)
      report(`left out service "${serviceId}", which runs on no day`);
  return {
    facts,
    assembled: false,
    timetables: [
      { feed: facts.id, agency: facts.agency, from, to, assembled: false },
    ],
    trains: trains.filter(train => train.perWeek > 0),
  };
}

function refuseIdleLine(
  source: Source,
  file: string,
  { lines }: FeedFacts,
  trips: Trip[]
): void {
  const idle = lines.find(line => !trips.some(trip => trip.line === line));
  if (idle)
    throw tableError(
      source,
      file,
      `no train runs on ${idle.name}. If the feed is whole and the line has closed, remove it from the network's file.`
    );
}

/** A spreadsheet saves what it shows, and its number format shows two decimals. */
function refuseRoundedPositions(source: Source, trips: Trip[]): void {
  const isRounded = ({ stop }: Call): boolean =>
    [stop.lat, stop.lon].every(value => value === Number(value.toFixed(2)));
  if (trips.every(trip => trip.calls.every(isRounded)))
    throw tableError(
      source,
      'stops.txt',
      'its positions are rounded to two decimals, which moves stations by hundreds of metres. Save them in full.'
    );
}

export async function readFeed(
  path: string,
  facts: FeedFacts,
  report: (message: string) => void
): Promise<Feed> {
  const source = await openSource(path, facts.innerZip);
  try {
    const findStop = await readStops(source, facts);
    const trips = await readTrips(source, facts, findStop, report);
    refuseIdleLine(source, 'trips.txt', facts, trips);
    refuseRoundedPositions(source, trips);
    // Known by its placeholder service, so the agency's own feed needs no edit.
    const { assembled } = facts;
    const feed =
      assembled && trips.every(trip => trip.serviceId === assembled.service)
        ? assembledFeed(facts, assembled, trips)
        : await officialFeed(source, facts, trips, report);
    refuseIdleLine(source, 'calendar.txt', facts, feed.trains);
    return feed;
  } finally {
    source.close();
  }
}
