// The whole build: which networks it takes, what it refuses, what it leaves alone.

import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { findFaults } from './build/faults';
import { buildPacks } from './buildPacks';
import { readNetworkFacts } from './networkFacts';
import {
  buildToy,
  edited,
  inFolder,
  jobFor,
  NORTH,
  RED,
  SOUTH,
  timetable,
  TOY,
  toyNetwork,
  withRows,
  writtenPack,
} from './testing/toyFeed';

const twoNetworks = [toyNetwork(), toyNetwork({ id: 'other' })];

test('one network alone is built, with progress and a word on what is left out', async () => {
  const trips = [...Array(40).fill(NORTH), SOUTH, SOUTH.replace('week', 'sun')];
  const feed = {
    ...TOY,
    ...withRows('routes.txt', 'new,1', 'bus,3'),
    ...edited('calendar.txt', '0,0,1,', '0,0,0,'),
    ...timetable(...trips, 'r week', 'r week'),
  };
  const job = jobFor(inFolder('toy', feed), twoNetworks);
  await buildPacks(job);
  expect(readdirSync(job.packsDir)).toEqual(['toy.json']);
  expect(job.report.mock.calls.flat()).toEqual([
    expect.stringContaining('toy: reading'),
    'toy: left out rail route "new", which no line lists',
    'toy: left out 2 trips that have no stops',
    'toy: left out service "sun", which runs on no day',
    'Toy metro: 4 stations, 2 patterns, 6 hops (0 estimated)',
  ]);
});

test('one broken feed leaves every old pack as it was', async () => {
  const first = jobFor(inFolder('toy', TOY));
  await buildPacks(first);
  const before = writtenPack(first);
  const second = jobFor(
    {
      ...inFolder('toy', { ...TOY, ...timetable(NORTH) }),
      ...inFolder('other', { ...TOY, 'trips.txt': null }),
    },
    twoNetworks
  );
  await expect(
    buildPacks({ ...second, packsDir: first.packsDir })
  ).rejects.toThrow('trips.txt');
  expect(readdirSync(first.packsDir)).toEqual(['toy.json']);
  expect(writtenPack(first)).toBe(before);
});

test.each([
  ['also needs path.zip', { 'nyc.zip': '' }],
  ['it has bart and bart.zip', { 'bart.zip': '', 'bart/stops.txt': '' }],
  ['it holds no feed', { 'google_transit.zip': '' }],
])('a folder of feeds is refused: %s', async (message, files) => {
  await expect(buildPacks(jobFor(files, readNetworkFacts()))).rejects.toThrow(
    message
  );
});

test('routes of one line share its patterns, each way with its own direction', async () => {
  const express = 'rx week a@08:00:00 d@08:05:00';
  const { patterns } = await buildToy(
    { ...withRows('routes.txt', 'rx,1'), ...timetable(NORTH, SOUTH, express) },
    { lines: [{ ...RED, routes: ['r', 'rx'] }] }
  );
  expect(
    patterns.map(each => [each.lineId, each.direction, each.stops.length])
  ).toEqual([
    ['red', 1, 4],
    ['red', 1, 2],
    ['red', -1, 4],
  ]);
});

describe('no pack is written with', () => {
  test('an unserved station', async () => {
    const changes = {
      ...withRows('stops.txt', 'e,Elm,40.05,-75.0,'),
      ...timetable(NORTH, 'r week e@08:00:00'),
    };
    await expect(buildToy(changes)).rejects.toThrow(
      'no train takes a rider to or from Elm'
    );
  });

  test.each(['0,0', '40.109,-75.0'])('a stop misplaced at %s', async place => {
    await expect(
      buildToy(edited('stops.txt', '40.009,-75.0', place))
    ).rejects.toThrow(/Birch.*check both positions/);
  });

  test('one misplaced platform beside a sound one', async () => {
    const changes = {
      ...withRows('stops.txt', 'x,Birch,40.009,75.0,'),
      ...timetable(NORTH, SOUTH.replace('b@', 'x@')),
    };
    await expect(
      buildToy(changes, { stations: [{ stops: ['toy:b', 'toy:x'] }] })
    ).rejects.toThrow('platforms toy:b and toy:x of Birch are over 1 km apart');
  });

  test('two rows that look the same', async () => {
    const changes = edited('stops.txt', /Alder|Birch|Cedar|Peñón/g, 'Elm');
    await expect(buildToy(changes)).rejects.toThrow('look the same');
  });

  test.each([
    [0, 'takes no time'],
    [27, 'is over 130 km/h'],
  ])('a 1 km hop of %i s', async (medianSec, fault) => {
    const pack = await buildToy();
    pack.segments[0].medianSec = medianSec;
    expect(findFaults(pack)).toEqual([expect.stringContaining(fault)]);
  });
});

test('the command fails with a message and no stack trace', () => {
  const { feedsDir, packsDir } = jobFor({ 'bart.zip': '<html>' });
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'cli.ts'), feedsDir, '--out', packsDir],
    { encoding: 'utf8' }
  );
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /bart\.zip: it is not a whole zip.*\nThe packs are unchanged\.\n$/
  );
});
