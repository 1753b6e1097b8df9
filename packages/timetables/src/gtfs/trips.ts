// Reads the trips of the lines a network keeps, with their calls in order.

import * as v from 'valibot';
import type { FeedFacts, LineFacts } from '../networkFacts';
import { anyText, code, count, id, time, timeOrBlank } from './fields';
import type { Source } from './source';
import type { Stop, StopFinder } from './stops';
import { readTable, tableError } from './table';

export interface Call {
  stop: Stop;
  /** Seconds into the service day. Both are null where the feed is blank. */
  arrival: number | null;
  departure: number | null;
  sequence: number;
  /** In stop_times.txt. */
  row: number;
}

export interface Trip {
  line: LineFacts;
  serviceId: string;
  direction: 1 | -1;
  /** On a day its service runs: more than one if frequencies.txt repeats it. */
  departures: number;
  /** From an assembled feed's own column, where it has one. */
  weekdayTrips?: number;
  calls: Call[];
  /** In trips.txt. */
  row: number;
}

/** By trip id. Null marks a trip that is left out, such as a bus. */
type TripIndex = Map<string, Trip | null>;

/** Tram and subway. Commuter rail (2) is left out unless a line lists it. */
const METRO_ROUTE_TYPES = ['0', '1'];
const BUS_ROUTE_TYPE = '3';
/** Agencies leave the odd trip without stops. More means a file cut short. */
const MAX_SHARE_WITHOUT_STOPS = 0.05;
const NOT_AVAILABLE = '1';
const boarding = v.optional(code(['', '0', '1', '2', '3']), '');

async function readRoutes(
  source: Source,
  facts: FeedFacts,
  report: (message: string) => void
): Promise<Map<string, LineFacts | undefined>> {
  const file = 'routes.txt';
  const routes = new Map<string, LineFacts | undefined>();
  const columns = { route_id: id, route_type: anyText };
  await readTable(source, { file, columns }, row => {
    const line = facts.lines.find(each => each.routes.includes(row.route_id));
    routes.set(row.route_id, line);
    if (!line && METRO_ROUTE_TYPES.includes(row.route_type))
      report(`left out rail route "${row.route_id}", which no line lists`);
  });
  // A renamed route would otherwise take its whole line out of the app.
  const lost = facts.lines.find(line => !line.routes.some(r => routes.has(r)));
  if (lost)
    throw tableError(
      source,
      file,
      `there is no route_id "${lost.routes.join('" or "')}" for ${lost.name}. If the agency changed it, update the network's file.`
    );
  return routes;
}

async function readTripRows(
  source: Source,
  facts: FeedFacts,
  routes: Map<string, LineFacts | undefined>
): Promise<TripIndex> {
  const trips: TripIndex = new Map();
  const countColumn = facts.assembled?.weekdayTripsColumn;
  const columns = {
    ...(countColumn && { [countColumn]: anyText }),
    route_id: id,
    service_id: id,
    trip_id: id,
    direction_id: v.optional(code(['', '0', '1']), ''),
    // The MBTA's mark for a replacement bus that runs under a rail route's id.
    trip_route_type: anyText,
  };
  await readTable(source, { file: 'trips.txt', columns }, (trip, row) => {
    if (!routes.has(trip.route_id))
      throw new Error(`route_id "${trip.route_id}" is not in routes.txt.`);
    const isBus = trip.trip_route_type === BUS_ROUTE_TYPE;
    const line = isBus ? undefined : routes.get(trip.route_id);
    if (trips.has(trip.trip_id) && (line || trips.get(trip.trip_id)))
      throw new Error(`trip_id "${trip.trip_id}" appears twice.`);
    const counted = (trip as Record<string, string>)[countColumn ?? ''];
    if (counted && !v.is(count, counted))
      throw new Error(`${countColumn} "${counted}" must be a whole number.`);
    trips.set(
      trip.trip_id,
      line
        ? {
            line,
            serviceId: trip.service_id,
            direction: trip.direction_id === '1' ? -1 : 1,
            departures: 1,
            weekdayTrips: counted ? Number(counted) : undefined,
            calls: [],
            row,
          }
        : null
    );
  });
  return trips;
}

function findTrip(trips: TripIndex, tripId: string): Trip {
  const trip = trips.get(tripId);
  if (!trip) throw new Error(`trip_id "${tripId}" is not in trips.txt.`);
  return trip;
}

async function readFrequencies(
  source: Source,
  trips: TripIndex
): Promise<void> {
  const repeated = new Set<Trip>();
  await readTable(
    source,
    {
      file: 'frequencies.txt',
      optional: true,
      columns: {
        trip_id: id,
        start_time: time,
        end_time: time,
        headway_secs: v.pipe(count, v.minValue(1, 'must be above zero')),
      },
      skip: row => trips.get(row.trip_id) === null,
    },
    row => {
      const trip = findTrip(trips, row.trip_id);
      const spanSec = row.end_time - row.start_time;
      if (spanSec < 0) throw new Error('end_time is before start_time.');
      if (!repeated.has(trip)) trip.departures = 0;
      repeated.add(trip);
      trip.departures += Math.max(1, Math.ceil(spanSec / row.headway_secs));
    }
  );
}

/** Gives the trips that have a row, even if they only pass through. */
async function readCalls(
  source: Source,
  trips: TripIndex,
  findStop: StopFinder,
  report: (message: string) => void
): Promise<Set<Trip>> {
  const found = new Set<Trip>();
  await readTable(
    source,
    {
      file: 'stop_times.txt',
      columns: {
        trip_id: id,
        stop_id: id,
        stop_sequence: count,
        arrival_time: timeOrBlank,
        departure_time: timeOrBlank,
        pickup_type: boarding,
        drop_off_type: boarding,
      },
      skip: row => trips.get(row.trip_id) === null,
      report,
    },
    (call, row) => {
      const trip = findTrip(trips, call.trip_id);
      found.add(trip);
      const passesThrough =
        call.pickup_type === NOT_AVAILABLE &&
        call.drop_off_type === NOT_AVAILABLE;
      if (passesThrough) return;
      trip.calls.push({
        stop: findStop(call.stop_id),
        arrival: call.arrival_time ?? call.departure_time,
        departure: call.departure_time ?? call.arrival_time,
        sequence: call.stop_sequence,
        row,
      });
    }
  );
  return found;
}

function orderCalls(source: Source, calls: Call[]): void {
  calls.sort((a, b) => a.sequence - b.sequence);
  let clock = 0;
  calls.forEach(({ arrival, departure, sequence, row }, index) => {
    const refuse = (cause: string): never => {
      throw tableError(source, 'stop_times.txt', cause, row);
    };
    if (sequence === calls[index - 1]?.sequence)
      refuse(`stop_sequence ${sequence} appears twice in this trip.`);
    if (arrival === null || departure === null) return;
    if (arrival < clock || departure < arrival)
      refuse(
        'time runs backwards. After midnight, write 24:05:00, not 00:05:00.'
      );
    clock = departure;
  });
}

export async function readTrips(
  source: Source,
  facts: FeedFacts,
  findStop: StopFinder,
  report: (message: string) => void
): Promise<Trip[]> {
  const routes = await readRoutes(source, facts, report);
  const index = await readTripRows(source, facts, routes);
  await readFrequencies(source, index);
  const found = await readCalls(source, index, findStop, report);
  const trips = [...index.values()].filter(trip => trip !== null);
  const lost = trips.filter(trip => !found.has(trip));
  if (lost.length > trips.length * MAX_SHARE_WITHOUT_STOPS)
    throw tableError(
      source,
      'stop_times.txt',
      `it has no row for ${lost.length} of ${trips.length} trains, such as the one on line ${lost[0].row} of trips.txt. A spreadsheet cuts a file short at about a million rows.`
    );
  for (const trip of trips) orderCalls(source, trip.calls);
  const calling = trips.filter(trip => trip.calls.length > 0);
  if (calling.length < trips.length)
    report(
      `left out ${trips.length - calling.length} trips that have no stops`
    );
  return calling;
}
