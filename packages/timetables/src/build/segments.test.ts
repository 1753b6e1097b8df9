// Hop times: what is averaged, what counts as dwell, and what is repaired.

import { buildToy, RED, SOUTH, timetable } from '../testing/toyFeed';

/** The pack's hops as { ab: 120 }, with an estimate as { ab: '~120' }. */
async function hops(trips, facts) {
  const { segments } = await buildToy(timetable(...trips), facts);
  return Object.fromEntries(
    segments.map(({ fromStationId, toStationId, medianSec, estimated }) => [
      (fromStationId + toStationId).replaceAll('toy:', ''),
      estimated ? `~${medianSec}` : medianSec,
    ])
  );
}

const aToB = (arrival, service = 'week') =>
  `r ${service} a@08:00:00 b@08:${arrival}:00`;

test('times cut to the minute average out, and a held train is ignored', async () => {
  const trips = ['01', '02', '02', '01', '15'].map(minute => aToB(minute));
  expect(await hops(trips)).toEqual({ ab: 90 });
});

test('a weekday train outweighs a Sunday one', async () => {
  expect(await hops([aToB('02'), aToB('03', 'sun')])).toEqual({ ab: 130 });
});

test('a hop includes the dwell, but not the layover at a terminal', async () => {
  const trip =
    'r week a@07:50:00/08:00:00 b@08:02:00/08:02:30 c@08:04:00/08:20:00';
  expect(await hops([trip])).toEqual({ ab: 150, bc: 120 });
});

test('a reversal on the way is one stop, and its wait is capped', async () => {
  const trip = 'r week a@08:00:00 b@08:02:00 c@08:04:00 c@08:10:00 d@08:13:00';
  expect(await hops([trip])).toEqual({ ab: 120, bc: 120, cd: 270 });
});

test('a zero time comes from the reverse hop', async () => {
  expect((await hops([aToB('00'), SOUTH])).ab).toBe('~120');
});

test('a zero time with no reverse hop comes from distance', async () => {
  expect(await hops([aToB('00')])).toEqual({ ab: '~85' });
});

test('blank times share their stretch by distance', async () => {
  const trip = 'r week a@08:00:00 b@ c@ d@08:08:00';
  expect(await hops([trip])).toEqual({ ab: '~120', bc: '~120', cd: '~240' });
});

test('blank times give way to a train that has them', async () => {
  const trip = 'r week a@08:00:00 b@ c@08:10:00';
  expect((await hops([trip, aToB('02')])).ab).toBe(120);
});

test('a hop too short to drive is raised, but not to a slow reverse time', async () => {
  expect((await hops(['r week a@08:00:00 b@08:00:30', SOUTH])).ab).toBe('~85');
});

test('a trolley that stops on request may keep a short time', async () => {
  const facts = { lines: [{ ...RED, stopsOnRequest: true }] };
  expect(await hops([aToB('01')], facts)).toEqual({ ab: 60 });
  expect(await hops(['r week a@08:00:00 b@08:00:20'], facts)).toEqual({
    ab: '~85',
  });
});

test('an observed run replaces only a time that trains cannot keep', async () => {
  const observedRuns = [
    { from: 'a', to: 'b', sec: 130 },
    { from: 'b', to: 'a', sec: 80 },
  ];
  expect(await hops([aToB('02'), SOUTH], { observedRuns })).toMatchObject({
    ab: '~150',
    ba: 120,
  });
});
