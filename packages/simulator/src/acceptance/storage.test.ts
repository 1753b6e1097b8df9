// Saved stations are never lost, whatever storage does.

import { createLocalPhone } from '../ports/localPhone';
import {
  openApp,
  platform,
  QUIET,
  setUp,
  station,
  UNLABELLED,
} from './testing/rig';

const STATIONS_KEY = 'stop-alarm/stations';
const savedIn = state => state.saved.map(each => each.stationId);
const ids = (...numbers) => numbers.map(n => station(n).id);

test('stations and settings survive a restart', async () => {
  const rig = await setUp([4, 7], { leadStops: 2, voiceInEarbuds: false });
  await rig.alarm.editStation(rig.state().saved[1].id, {
    label: ' Work 🏢 ',
    role: 'transfer',
  });
  const { saved, settings } = rig.state();
  await rig.restart();
  expect(rig.state()).toMatchObject({ saved, settings });
  expect(saved[1].label).toBe('Work 🏢');
});

test('overlapping saves make neither a duplicate nor a sixth station', async () => {
  const rig = await setUp([1, 2, 3]);
  const results = await Promise.all(
    ids(4, 4, 5, 6).map(id => rig.alarm.addStation(id, UNLABELLED))
  );
  expect(results).toEqual(['saved', 'duplicate', 'saved', 'full']);
  await rig.restart();
  expect(savedIn(rig.state())).toEqual(ids(1, 2, 3, 4, 5));
});

test('an unknown network or station is refused', async () => {
  const { alarm } = await setUp([4]);
  expect(await alarm.chooseNetwork('atlantis')).toBe('failed');
  expect(await alarm.addStation('boston:place-state', UNLABELLED)).toBe(
    'failed'
  );
});

test('a failed write keeps the old value, and the alarm armed', async () => {
  const rig = await setUp([4]);
  const { alarm, phone } = rig;
  const { saved, settings } = rig.state();
  const { fences } = rig.seen();
  phone.failStorage({ writes: true });
  const results = await Promise.all([
    alarm.addStation(station(5).id, UNLABELLED),
    alarm.editStation(saved[0].id, { label: 'Home', role: 'transfer' }),
    alarm.removeStation(saved[0].id),
    alarm.changeSettings({ alarmEnabled: false }),
    alarm.chooseNetwork('boston'),
  ]);
  expect(new Set(results)).toEqual(new Set(['failed']));
  expect(rig.state()).toMatchObject({ saved, settings });
  expect(rig.seen().fences).toEqual(fences);
  await rig.restart();
  expect(rig.state()).toMatchObject({ saved, settings });
});

test('a crash between the two keys of a network change leaves a valid state', async () => {
  const rig = await setUp([4]);
  const { storage } = rig.phone.ports;
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockImplementationOnce(() => new Promise(() => {}));
  void rig.alarm.chooseNetwork('boston');
  await rig.phone.advance(1);

  await rig.restart();
  expect(rig.state()).toMatchObject({
    saved: [],
    settings: { networkId: 'boston', alarmEnabled: false },
  });
  expect(rig.seen()).toMatchObject({ ...QUIET, fences: [] });

  // The half-written change must not switch the alarm back on later.
  await rig.alarm.addStation('boston:place-state', UNLABELLED);
  await rig.restart();
  expect(rig.state().settings.alarmEnabled).toBe(false);
});

describe('a failed read', () => {
  async function unread() {
    const rig = await setUp([4, 7]);
    const { fences } = rig.seen();
    rig.phone.failStorage({ reads: true });
    const setItem = jest.spyOn(rig.phone.ports.storage, 'setItem');
    await rig.restart();
    return { ...rig, fences, setItem };
  }

  test('shows the empty state, but writes and disarms nothing', async () => {
    const { phone, alarm, state, seen, fences, setItem } = await unread();
    expect(state()).toMatchObject({
      loaded: true,
      saved: [],
      settings: { networkId: null },
    });
    await alarm.recheck();
    await alarm.chooseNetwork('boston');
    await phone.moveTo(platform(1));
    expect(setItem).not.toHaveBeenCalled();
    expect(seen()).toMatchObject({ ...QUIET, fences });
  });

  test('is retried when the app comes to the front', async () => {
    const { phone, alarm, state } = await unread();
    phone.failStorage({});
    await alarm.recheck();
    expect(savedIn(state())).toEqual(ids(4, 7));
    expect(state().settings.alarmEnabled).toBe(true);
  });

  test('is retried at a crossing, which then starts the watch', async () => {
    const { phone, state } = await unread();
    phone.failStorage({});
    await phone.moveTo(platform(1));
    expect(state().ride.status).toBe('atStation');
  });

  test('is retried before a save, which joins the stations found', async () => {
    const { phone, alarm, state } = await unread();
    await alarm.chooseNetwork('nyc');
    phone.failStorage({});
    expect(await alarm.addStation(station(9).id, UNLABELLED)).toBe('saved');
    expect(savedIn(state())).toEqual(ids(4, 7, 9));
  });

  test('that persists gives way once the rider saves a station', async () => {
    const { phone, alarm, seen } = await unread();
    await alarm.chooseNetwork('nyc');
    expect(await alarm.addStation(station(9).id, UNLABELLED)).toBe('saved');
    expect(seen().fences).toEqual([]);
    phone.failStorage({});
    expect(savedIn((await openApp(phone)).getState())).toEqual(ids(9));
  });
});

test("a later release's data is set aside, not destroyed", async () => {
  const phone = createLocalPhone();
  const { storage } = phone.ports;
  const newer = '{"format":2,"places":["home"]}';
  await storage.setItem(STATIONS_KEY, newer);
  const alarm = await openApp(phone);
  await alarm.chooseNetwork('nyc');
  expect(await storage.getItem(STATIONS_KEY)).toBe(newer);

  expect(await alarm.addStation(station(4).id, UNLABELLED)).toBe('saved');
  expect(await storage.getItem(`${STATIONS_KEY}.2`)).toBe(newer);
});

test('a station that a later pack drops stays saved, and the rest alert', async () => {
  const rig = await setUp([4, 7]);
  const { storage } = rig.phone.ports;
  const stored = await storage.getItem(STATIONS_KEY);
  await storage.setItem(
    STATIONS_KEY,
    stored.replaceAll(station(7).id, 'nyc:gone')
  );
  await rig.restart();

  await rig.alarm.addStation(station(9).id, UNLABELLED);
  await rig.restart();
  expect(savedIn(rig.state())).toEqual([
    station(4).id,
    'nyc:gone',
    station(9).id,
  ]);
  await rig.board();
  await rig.untilAlert();
  expect(rig.alerted()).toEqual(ids(4));
});
