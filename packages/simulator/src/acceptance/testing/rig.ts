// The real alarm on a local phone, with a rider on New York's L train. The line
// has no express or branch here, so tests of the alarm do not hang on a guess.

import { createAlarm, mapNetwork } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { callsOf, findLeg } from '../../playback/routes';
import { createLocalPhone } from '../../ports/localPhone';

export const nyc = mapNetwork(shelf.load('nyc'));

/** Stations 1 to 9, towards Canarsie. From 2 to 3 takes 120 s. */
export const STATIONS = callsOf(
  findLeg(nyc, ['Montrose Av', 'Broadway Junction'], 'L')
);

export const station = n => STATIONS[n - 1].station;
export const platform = n => STATIONS[n - 1].platform;
export const hopSec = to =>
  STATIONS[to - 1].scheduled - STATIONS[to - 2].scheduled;

/** About 450 m up the street from station 1. */
export const STREET = {
  lat: platform(1).lat - 0.001,
  lon: platform(1).lon - 0.005,
};
export const UNLABELLED = { label: null, role: 'destination' };

export async function openApp(phone, packs = shelf) {
  const alarm = createAlarm(phone.ports, packs);
  await alarm.ready;
  return alarm;
}

/** Saves stations by number and switches on, leaving the phone idle at STREET. */
export async function setUp(saved, settings = {}, phone = createLocalPhone()) {
  const rig = {
    phone,
    alarm: await openApp(phone),
    state: () => rig.alarm.getState(),
    seen: phone.observe,
    alerted: () => phone.observe().posted.map(alert => alert.stationId),

    /** Walks into station 1 and waits there for a little. */
    async walkIn() {
      phone.setMotion('moving');
      await phone.moveTo(platform(1));
      await phone.advance(10);
      await phone.moveTo(platform(1));
    },
    /** Rides on time from the station before each of these, with a fix at each. */
    async rideTo(...numbers) {
      for (const n of numbers) {
        await phone.advance(hopSec(n));
        await phone.moveTo(platform(n));
      }
    },
    /** From the street until the train is pulling out of station 2. */
    async board() {
      await rig.walkIn();
      await rig.rideTo(2);
    },
    /** Rides on with no fix until there is an alert. */
    async untilAlert(withinSec = 600) {
      const before = phone.observe().pulses;
      for (let sec = 0; phone.observe().pulses === before; sec += 5) {
        if (sec > withinSec) throw new Error('No alert came.');
        await phone.advance(5);
      }
    },
    async restart() {
      phone.kill();
      rig.alarm = await openApp(phone);
    },
  };

  await rig.alarm.chooseNetwork('nyc');
  for (const n of saved) await rig.alarm.addStation(station(n).id, UNLABELLED);
  await rig.alarm.changeSettings({ alarmEnabled: true, ...settings });
  for (const step of ['location', 'notifications', 'motion'])
    await rig.alarm.requestPermission(step);
  phone.setMotion('moving');
  await phone.advance(5);
  await phone.moveTo(STREET);
  phone.setMotion('still');
  await phone.advance(30 * 60);
  return rig;
}

/** A rig whose alert for station 4 has just fired. */
export async function ringing(prepare = rig => void rig, saved = [4]) {
  const rig = await setUp(saved);
  await prepare(rig);
  await rig.board();
  await rig.untilAlert();
  return rig;
}

/** Makes a port's method throw, or behave in some other way. */
export const breakPort = (
  port,
  method,
  fault = () => {
    throw new Error('Broken');
  }
) => jest.spyOn(port, method).mockImplementation(fault);

/** What a phone shows when the alarm is doing nothing at all. */
export const QUIET = {
  alerts: [],
  backup: null,
  card: null,
  speaking: false,
  awake: false,
  sensing: false,
  locating: false,
};
