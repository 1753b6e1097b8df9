// A made-up four-station line for the builder's tests, and ways to build it.

import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import * as v from 'valibot';
import { buildPacks } from '../buildPacks';
import { NetworkFacts } from '../networkFacts';

const csv = (...rows) => `${rows.join('\n')}\n`;

/**
 * Trips from lines such as "r week a@08:00:00 b@08:02:00/08:02:30 c@": the
 * route, the service, then each stop with its arrival and any later departure.
 */
export function timetable(...trips) {
  const parts = trips.map(trip => trip.split(' '));
  return {
    'trips.txt': csv(
      'route_id,service_id,trip_id',
      ...parts.map(([route, service], n) => `${route},${service},t${n}`)
    ),
    'stop_times.txt': csv(
      'trip_id,arrival_time,departure_time,stop_id,stop_sequence',
      ...parts.flatMap(([, , ...calls], n) =>
        calls.map((call, index) => {
          const [stop, arrival, departure = arrival] = call.split(/[@/]/);
          return `t${n},${arrival},${departure},${stop},${index + 1}`;
        })
      )
    ),
  };
}

export const NORTH = 'r week a@08:00:00 b@08:02:00 c@08:04:00 d@08:07:00';
export const SOUTH = 'r week d@09:00:00 c@09:03:00 b@09:05:00 a@09:07:00';

/** The stations lie 1, 1 and 2 km apart. */
export const TOY = {
  'routes.txt': csv('route_id,route_type', 'r,1'),
  'stops.txt': csv(
    'stop_id,stop_name,stop_lat,stop_lon,parent_station',
    'a,Alder,40.000,-75.0,',
    'b,Birch,40.009,-75.0,',
    'c,Cedar,40.018,-75.0,',
    'd,Peñón,40.036,-75.0,'
  ),
  'calendar.txt': csv(
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    'week,1,1,1,1,1,0,0,20260105,20260201',
    'sun,0,0,0,0,0,0,1,20260105,20260201'
  ),
  ...timetable(NORTH, SOUTH),
};

export const withRows = (file, ...rows) => ({
  [file]: TOY[file] + csv(...rows),
});

export const edited = (file, from, to) => ({
  [file]: TOY[file].replace(from, to),
});

export const RED = {
  id: 'red',
  badge: 'R',
  name: 'Red Line',
  color: '#FF0000',
  routes: ['r'],
};

export const toyNetwork = ({ id = 'toy', stations = [], ...feed } = {}) =>
  v.parse(NetworkFacts, {
    id,
    name: 'Toy metro',
    timezone: 'America/New_York',
    feeds: [{ id, agency: 'Toy Transit', lines: [RED], ...feed }],
    stations,
  });

export const inFolder = (folder, files) =>
  Object.fromEntries(
    Object.entries(files).map(([name, text]) => [`${folder}/${name}`, text])
  );

export const zipOf = (files, level = 6) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([name, content]) => [
          name,
          typeof content === 'string' ? strToU8(content) : content,
        ])
      ),
      { level }
    )
  );

const scratch = [];
afterAll(() => scratch.forEach(dir => rmSync(dir, { recursive: true })));

/** A scratch folder of feeds. A file given as null is left out. */
export function jobFor(files, networks = [toyNetwork()]) {
  const root = mkdtempSync(join(tmpdir(), 'packs-'));
  scratch.push(root);
  const feedsDir = join(root, 'feeds');
  mkdirSync(feedsDir);
  for (const [name, content] of Object.entries(files)) {
    if (content === null) continue;
    mkdirSync(dirname(join(feedsDir, name)), { recursive: true });
    writeFileSync(join(feedsDir, name), content);
  }
  return {
    feedsDir,
    packsDir: join(root, 'packs'),
    networks,
    report: jest.fn(),
  };
}

export const writtenPack = job =>
  readFileSync(join(job.packsDir, 'toy.json'), 'utf8');

/** The text of the toy pack as built from these files. */
export async function packText(files, facts) {
  const job = jobFor(files, [toyNetwork(facts)]);
  await buildPacks(job);
  return writtenPack(job);
}

/** The toy pack, with some tables replaced. */
export const buildToy = async (changes = {}, facts = {}) =>
  JSON.parse(await packText(inFolder('toy', { ...TOY, ...changes }), facts));
