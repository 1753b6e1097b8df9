// Whole rides on each platform, from index.js down to fake native modules, on
// Boston's Red Line.

import { shelf } from '@stop-alarm/timetables';
import { createFakePhone, PLATFORMS } from './testing/fakePhone';

const pack = shelf.load('boston');
const ROUTE = ['Davis', 'Porter', 'Harvard', 'Central', 'Kendall/MIT'].map(
  name => pack.stations.find(station => station.name === name)
);
const [DAVIS, , HARVARD, CENTRAL, KENDALL] = ROUTE;
const HOME = { lat: DAVIS.lat + 0.007, lon: DAVIS.lon };
const ALERT = `alert:${KENDALL.id}`;

const SHAKE = { still: 0.01, standing: 0.06, running: 0.5, walking: 1.8 };
const DWELL_SEC = 25;

describe.each(PLATFORMS)('on %s', os => {
  let phone;

  function spend(seconds, activity, position = null) {
    phone.senses.shake = SHAKE[activity];
    return phone.wait(seconds, () => position);
  }

  async function enterStation() {
    await spend(60, 'walking', DAVIS);
    await spend(60, 'standing', DAVIS);
  }

  /** Rides with a signal at stations and none between them. */
  async function ride(from, to) {
    for (let stop = ROUTE.indexOf(from); ROUTE[stop] !== to; stop++) {
      const { medianSec } = pack.segments.find(
        hop =>
          hop.fromStationId === ROUTE[stop].id &&
          hop.toStationId === ROUTE[stop + 1].id
      );
      await spend(medianSec - DWELL_SEC, 'running');
      await spend(DWELL_SEC, 'standing', ROUTE[stop + 1]);
    }
  }

  async function rideToAlert() {
    await enterStation();
    await ride(DAVIS, CENTRAL);
    await spend(20, 'running');
  }

  async function pulsesIn(seconds) {
    const before = phone.pulses;
    await spend(seconds, 'running');
    return phone.pulses - before;
  }

  const backups = () =>
    [...phone.centre.showing.keys()].filter(id => id.startsWith('backup'));

  // The rider sets the alarm up at home, and the system later ends the process.
  beforeEach(async () => {
    phone = createFakePhone(os);
    const alarm = await phone.open();
    await alarm.chooseNetwork('boston');
    await alarm.addStation(KENDALL.id, { label: null, role: 'destination' });
    await alarm.changeSettings({ alarmEnabled: true });
    await spend(300, 'walking', HOME);
    expect(phone.watcher.isAwake()).toBe(false);
    phone.kill();
  });

  test('a cold wake leads to an alert, and Got it ends it from the lock screen', async () => {
    await spend(600, 'still', HOME);
    expect(phone.isRunning()).toBe(false);

    await enterStation();
    await ride(DAVIS, HARVARD);
    expect([...phone.centre.showing.keys()]).toEqual(['card']);
    expect(phone.pulses).toBe(0);

    await ride(HARVARD, CENTRAL);
    await spend(20, 'running');
    expect(phone.centre.showing.get(ALERT).title).toBe(
      'Next stop: Kendall/MIT'
    );
    expect(await pulsesIn(30)).toBe(6);
    expect(backups()).toEqual([]);

    await phone.touch(ALERT);
    expect(await pulsesIn(30)).toBe(0);
    expect([...phone.centre.showing.keys()]).toEqual(['card']);
    expect(phone.centre.scheduled.size).toBe(0);
  });

  test('everything is switched off once the ride is over', async () => {
    await rideToAlert();
    await phone.touch(ALERT);
    await spend(90, 'running');
    await spend(60, 'walking', KENDALL);
    await spend(900, 'still', KENDALL);

    expect(phone.watcher.isAwake()).toBe(false);
    expect(phone.senses).toMatchObject({ sensing: false, locating: false });
    expect(phone.centre.showing.size).toBe(0);
    expect([...phone.stored.values()].join()).not.toMatch(
      /(42|71)\.\d{4}|"l(at|on)"/
    );
  });

  test('a process killed mid-ride is woken by a later fence and still alerts', async () => {
    await enterStation();
    await ride(DAVIS, ROUTE[1]);
    phone.kill();
    await ride(ROUTE[1], CENTRAL);
    await spend(20, 'running');

    expect(phone.centre.showing.has(ALERT)).toBe(true);
    expect(await pulsesIn(10)).toBe(2);
  });

  test.each([
    ['across town', { lat: 42.28, lon: -71.07 }],
    ['out of town', { lat: 41.82, lon: -71.41 }],
  ])(
    'a ride alerts after a trip from %s that ended with no fix',
    async (_, away) => {
      await spend(300, 'walking', away);
      phone.kill();
      // The crossing is reported only once the phone is back on the table.
      await spend(900, 'still', HOME);
      expect(phone.watcher.isAwake()).toBe(false);
      phone.kill();

      await rideToAlert();
      expect(phone.centre.showing.has(ALERT)).toBe(true);
    }
  );

  test('Got it clears an alert that a dead process left', async () => {
    await rideToAlert();
    phone.kill();
    await phone.touch(ALERT);

    expect(phone.centre.showing.size).toBe(0);
    expect(phone.centre.scheduled.size).toBe(0);
  });

  test('only iOS has a backup, which rings for a dead process until opened', async () => {
    await enterStation();
    await ride(DAVIS, HARVARD);
    phone.kill();
    await spend(300, 'running');
    if (os === 'android') return expect(backups()).toEqual([]);

    const [first] = backups();
    expect(phone.centre.showing.get(first)).toMatchObject({
      title: 'Next stop: Kendall/MIT',
      ios: { sound: 'silence.wav' },
    });
    await phone.touch(first, 'open');
    await spend(60, 'running');
    expect(backups()).toEqual([]);
  });

  if (os === 'ios')
    test("clearing an earlier ride's backups does not use up this ride's alert", async () => {
      await enterStation();
      await ride(DAVIS, HARVARD);
      phone.kill();
      await spend(1200, 'running');
      await spend(300, 'walking', HOME);

      await enterStation();
      await ride(DAVIS, HARVARD);
      expect(backups()).toHaveLength(40);
      await phone.touch(backups()[0], 'swipe');
      expect(backups()).toEqual([]);

      await ride(HARVARD, CENTRAL);
      await spend(20, 'running');
      expect(phone.centre.showing.has(ALERT)).toBe(true);
      expect(phone.centre.scheduled.size).toBe(40);
    });

  if (os === 'android')
    test('boarding wakes the alarm when no crossing comes', async () => {
      phone.watcher.moveTo = () => {};
      await enterStation();
      expect(phone.isRunning()).toBe(false);

      phone.watcher.report('', false);
      await ride(DAVIS, CENTRAL);
      await spend(20, 'running');
      expect(phone.centre.showing.has(ALERT)).toBe(true);
    });

  test('speech starts in earbuds and stops when they come out', async () => {
    await rideToAlert();
    expect(phone.audio.spoken).toEqual([]);

    phone.audio.playOn({ kind: 'bluetooth', name: 'AirPods Pro' });
    await phone.settle();
    expect(phone.audio.spoken).toEqual([expect.stringContaining('Kendall')]);

    phone.audio.playOn();
    await phone.settle();
    expect(phone.audio.speaking).toBe(false);
  });

  test('it vibrates though banners, new fences, speech and the accelerometer fail', async () => {
    phone.centre.broken = true;
    phone.watcher.refusesFences = true;
    phone.senses.hasAccelerometer = false;
    phone.audio.speech.speak = () => Promise.reject(new Error('output_error'));
    phone.audio.playOn({ kind: 'wired', name: '' });
    await rideToAlert();
    expect(await pulsesIn(10)).toBe(2);

    phone.centre.broken = false;
    await spend(5, 'running');
    expect(phone.centre.showing.has(ALERT)).toBe(true);
  });

  test('a wake that cannot read storage leaves the fences armed', async () => {
    const { fences } = phone.watcher;
    phone.storageLocked = true;
    await enterStation();

    expect(phone.isRunning()).toBe(true);
    expect(phone.watcher.fences).toBe(fences);
    expect(phone.watcher.isAwake()).toBe(false);
  });

  test('a test alert arrives on a locked phone, and switching off ends it all', async () => {
    const alarm = await phone.open();
    alarm.testAlert();
    await spend(15, 'still');
    expect(phone.pulses).toBeGreaterThan(0);
    expect(phone.centre.showing.size).toBe(1);

    await alarm.changeSettings({ alarmEnabled: false });
    expect(await pulsesIn(60)).toBe(0);
    expect(phone.centre.showing.size).toBe(0);
    expect(phone.watcher.fences).toEqual([]);
    expect(phone.watcher.isAwake()).toBe(false);
  });
});
