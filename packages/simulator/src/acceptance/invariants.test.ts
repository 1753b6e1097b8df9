// Throws random rides, edits and port failures at the whole alarm, while a
// watchdog on the ports checks what must never happen. The seed is fixed.

import { MAX_SAVED } from '@stop-alarm/engine';
import fc from 'fast-check';
import { hopSec, nyc, platform, setUp, station, STATIONS } from './testing/rig';
import { FALLIBLE, watchOver } from './testing/watchdog';

const stationNumber = fc.integer({ min: 1, max: STATIONS.length });
const slot = fc.nat(MAX_SAVED - 1);
const savedId = ({ state }, n) => state().saved[n]?.id ?? 'none';
const fields = fc.record({
  label: fc.option(fc.string({ unit: 'grapheme', maxLength: 22 })),
  role: fc.constantFrom('destination', 'transfer'),
});

/** The rider's true position is never exactly a platform's. */
const near = (n, east = 0) => ({
  lat: platform(n).lat + 0.0000137,
  lon: platform(n).lon + 0.0000137 + east,
});

/** Each action: how often it comes, its argument, and what it does. */
const ACTIONS = {
  ride: [
    12,
    fc.boolean(),
    async (rig, withFix) => {
      if (rig.at === STATIONS.length) rig.at = 0;
      rig.at++;
      await rig.phone.advance(rig.at > 1 ? hopSec(rig.at) : 60);
      if (withFix) await rig.phone.moveTo(near(rig.at));
    },
  ],
  wait: [
    4,
    fc.integer({ min: 1, max: 700 }),
    ({ phone }, sec) => phone.advance(sec),
  ],
  strayFix: [
    2,
    fc.tuple(
      stationNumber,
      fc.constantFrom(0, 0.004, NaN),
      fc.constantFrom(5, 80, 2000, NaN)
    ),
    ({ phone }, [n, east, accuracyM]) =>
      phone.moveTo({ ...near(n, east), accuracyM }),
  ],
  motion: [
    3,
    fc.constantFrom('moving', 'still', 0.01, 0.1, 0.4, 1.8, null),
    ({ dog }, reading) => dog.setMotion(reading),
  ],
  route: [
    2,
    fc.constantFrom('speaker', 'headphones', 'bluetooth'),
    ({ dog }, output) => dog.setAudioOutput(output),
  ],
  gotIt: [
    3,
    fc.boolean(),
    ({ alarm, phone, state, dog }, inApp) => {
      const alert = state().alerts.find(each => each.state === 'active');
      if (!alert) return;
      dog.noteGotIt(alert.stationId);
      (inApp ? alarm.gotIt : phone.tapGotIt)(alert.stationId);
    },
  ],
  add: [
    3,
    fc.tuple(fc.array(stationNumber, { maxLength: 4 }), fields),
    ({ alarm }, [numbers, values]) =>
      Promise.all(numbers.map(n => alarm.addStation(station(n).id, values))),
  ],
  edit: [
    1,
    fc.tuple(slot, fields),
    (rig, [n, values]) => rig.alarm.editStation(savedId(rig, n), values),
  ],
  remove: [2, slot, (rig, n) => rig.alarm.removeStation(savedId(rig, n))],
  settings: [
    3,
    fc.record({
      alarmEnabled: fc.constantFrom(true, true, true, false),
      leadStops: fc.constantFrom(1, 2),
      voiceInEarbuds: fc.boolean(),
    }),
    ({ alarm }, change) => alarm.changeSettings(change),
  ],
  network: [
    1,
    fc.constantFrom('nyc', 'nyc', 'nyc', 'bart'),
    ({ alarm }, id) => alarm.chooseNetwork(id),
  ],
  press: [
    2,
    fc.constantFrom('startRide', 'testAlert', 'recheck'),
    ({ alarm }, button) => alarm[button](),
  ],
  clock: [
    1,
    fc.integer({ min: -90_000, max: 90_000 }),
    ({ phone }, sec) => phone.shiftClock(sec),
  ],
  suspend: [1, fc.constant(null), ({ dog }) => dog.suspend()],
  restart: [1, fc.constant(null), ({ dog }) => dog.restart()],
  fail: [
    2,
    fc.subarray(FALLIBLE, { maxLength: 4 }),
    ({ dog }, methods) => dog.fail(methods),
  ],
};

const steps = fc.array(
  fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight, argument]]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), argument),
    }))
  ),
  { minLength: 5, maxLength: 50, size: 'max' }
);

test('no sequence of events, edits and failures breaks an invariant', async () => {
  let alerts = 0;
  let spoken = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(stationNumber, { minLength: 1, maxLength: MAX_SAVED }),
      steps,
      async (saved, script) => {
        const rig = await setUp(saved);
        Object.assign(rig, { at: 2, dog: watchOver(rig, nyc) });
        rig.dog.setMotion('moving');
        await rig.board();
        for (const [name, argument] of script) {
          await ACTIONS[name][2](rig, argument);
          await rig.phone.advance(0);
          expect(rig.dog.breaches()).toEqual([]);
        }
        alerts += rig.seen().posted.length;
        spoken += rig.seen().spoken.length;
      }
    ),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: Number(process.env.RUNS ?? 120),
    }
  );
  // The invariants would hold trivially for an alarm that never fired.
  expect(alerts).toBeGreaterThan(100);
  expect(spoken).toBeGreaterThan(10);
});
