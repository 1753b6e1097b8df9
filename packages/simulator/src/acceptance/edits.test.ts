// Edits apply at once, mid-ride too, and the fences keep up with them.

import { planFences } from '@stop-alarm/engine';
import { createLocalPhone } from '../ports/localPhone';
import {
  nyc,
  platform,
  QUIET,
  ringing,
  setUp,
  station,
  STREET,
  UNLABELLED,
} from './testing/rig';

const planFor = (saved, position) =>
  planFences(
    nyc,
    saved.map(n => station(n).id),
    position,
    20
  );

test.each([
  ['switching off', alarm => alarm.changeSettings({ alarmEnabled: false })],
  ['changing network', alarm => alarm.chooseNetwork('boston')],
  [
    'deleting the last station',
    alarm => alarm.removeStation(alarm.getState().saved[0].id),
  ],
])('%s stops watching, vibration and notifications', async (_, edit) => {
  const { phone, alarm, state, seen } = await ringing(({ phone }) =>
    phone.setAudioOutput('headphones')
  );
  alarm.testAlert();
  expect(await edit(alarm)).toBe('saved');
  expect(seen()).toMatchObject({ ...QUIET, fences: [] });
  expect(state()).toMatchObject({
    settings: { alarmEnabled: false },
    ride: { status: 'idle' },
    alerts: [],
    card: null,
    testPending: false,
  });

  alarm.startRide();
  await phone.advance(600);
  expect(seen()).toMatchObject({ ...QUIET, pulses: 1 });
});

test('removing a station silences its alert and keeps the ride', async () => {
  const { phone, alarm, state, seen, alerted, untilAlert } = await ringing(
    undefined,
    [4, 7]
  );
  await alarm.removeStation(state().saved[0].id);
  expect(seen().alerts).toEqual([]);
  expect(seen().card.title).not.toContain('DeKalb');
  await phone.advance(30);
  expect(seen().pulses).toBe(1);

  await untilAlert();
  expect(alerted()).toEqual([station(4).id, station(7).id]);
});

test('a station added mid-ride alerts, and one removed does not', async () => {
  const { alarm, state, seen, alerted, board, untilAlert } = await setUp([4]);
  await board();
  await alarm.addStation(station(6).id, UNLABELLED);
  await alarm.removeStation(state().saved[0].id);
  expect(seen().backup?.stationId).not.toBe(station(4).id);
  await untilAlert();
  expect(alerted()).toEqual([station(6).id]);
});

test('a longer lead applies to the ride under way', async () => {
  const { phone, alarm, seen, board } = await setUp([4]);
  await board();
  await alarm.changeSettings({ leadStops: 2 });
  await phone.advance(5);
  expect(seen().alerts[0].body).toMatch(/^Now at Morgan Av · 2 stops to go/);
});

test('the state keeps the identity of the parts that did not change', async () => {
  const { phone, alarm, state, board } = await setUp([9]);
  const idle = state();
  await alarm.recheck();
  expect(state()).toBe(idle);

  await board();
  const before = state();
  await phone.advance(5);
  for (const part of ['settings', 'saved', 'ride', 'alerts', 'obstacles'])
    expect(state()[part]).toBe(before[part]);
});

describe('fences', () => {
  test('surround the saved stations until there is a fix, following edits', async () => {
    const { phone, alarm, seen } = await setUp([4], { alarmEnabled: false });
    await alarm.changeSettings({ alarmEnabled: true });
    expect(seen().fences).toEqual(planFor([4], null));
    await alarm.addStation(station(9).id, UNLABELLED);
    expect(seen().fences).toEqual(planFor([4, 9], null));

    phone.setMotion('moving');
    await phone.advance(10);
    await phone.moveTo({ ...STREET, accuracyM: 900 });
    expect(seen().fences).toEqual(planFor([4, 9], null));
    await phone.moveTo(STREET);
    expect(seen().fences).toEqual(planFor([4, 9], STREET));
  });

  test('made from a fix stay through an edit, until the next fix', async () => {
    const { phone, alarm, seen } = await setUp([4]);
    await alarm.addStation('nyc:L29', UNLABELLED);
    await phone.advance(3600);
    expect(seen().fences).toEqual(planFor([4], STREET));

    phone.setMotion('moving');
    await alarm.recheck();
    await phone.advance(10);
    await phone.moveTo(STREET);
    expect(seen().fences).toEqual(
      planFences(nyc, [station(4).id, 'nyc:L29'], STREET, 20)
    );
  });

  test('are kept and registered again by a new process', async () => {
    const { phone, restart } = await setUp([4]);
    const start = jest.spyOn(phone.ports.watcher, 'start');
    await restart();
    expect(start.mock.calls).toEqual([[planFor([4], STREET)]]);
  });

  test('that are refused leave "Start ride now" working', async () => {
    const phone = createLocalPhone();
    phone.setPermission('location', 'refuse');
    const { alarm, state, seen, alerted, board, untilAlert } = await setUp(
      [4],
      {},
      phone
    );
    expect(state().obstacles).toEqual(['backgroundLocation']);
    expect(state().settings.alarmEnabled).toBe(true);
    await phone.moveTo(platform(1));
    expect(seen().awake).toBe(false);

    alarm.startRide();
    expect(state().ride.status).toBe('atStation');
    await board();
    await untilAlert();
    expect(alerted()).toEqual([station(4).id]);
  });

  test('are armed on return from granting the permission', async () => {
    const phone = createLocalPhone();
    phone.setObstacles(['locationOff']);
    const { alarm, state, seen } = await setUp([4], {}, phone);
    expect(seen().fences).toEqual([]);

    phone.setObstacles([]);
    await alarm.recheck();
    expect(state().obstacles).toEqual([]);
    expect(seen().fences).toEqual(planFor([4], null));
  });

  test('left armed after switching off start nothing and are removed', async () => {
    const { phone, alarm, seen } = await setUp([4]);
    jest.spyOn(phone.ports.watcher, 'stop').mockRejectedValueOnce(new Error());
    await alarm.changeSettings({ alarmEnabled: false });
    expect(seen().fences).not.toEqual([]);

    phone.setMotion('moving');
    await phone.moveTo(platform(1));
    expect(seen()).toMatchObject({ ...QUIET, fences: [] });
  });
});
