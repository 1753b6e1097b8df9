// Clocks, sensors and outputs misbehave, and the alarm carries on.

import { createLocalPhone } from '../ports/localPhone';
import {
  breakPort,
  hopSec,
  platform,
  ringing,
  setUp,
  station,
} from './testing/rig';

const HOUR = 3600;

/** Seconds from station 2 to the alert for station 6, with a fix at station 3. */
async function secondsToAlert(disturb, phone = createLocalPhone()) {
  const rig = await setUp([6], {}, phone);
  await rig.board();
  const boarded = phone.ports.clock.uptime();
  await phone.advance(hopSec(3));
  await disturb(phone);
  await phone.moveTo(platform(3));
  await rig.untilAlert();
  expect(rig.alerted()).toEqual([station(6).id]);
  expect(rig.state().ride.lastFixStationId).toBe(station(3).id);
  return (phone.ports.clock.uptime() - boarded) / 1000;
}

let undisturbed;
beforeAll(async () => {
  undisturbed = await secondsToAlert(() => {});
});

test.each([
  ['the clock jumping forwards', phone => phone.shiftClock(HOUR)],
  ['the clock jumping back', phone => phone.shiftClock(-24 * HOUR)],
  ['a fix with no position', phone => phone.moveTo({ lat: NaN, lon: NaN })],
  [
    'a fix with no accuracy',
    phone => phone.moveTo({ ...platform(6), accuracyM: NaN }),
  ],
  [
    'a fix that iOS marks invalid',
    phone => phone.moveTo({ ...platform(6), accuracyM: -1 }),
  ],
  ['a duplicate fix', phone => phone.moveTo(platform(3))],
])('%s does not move the alert', async (_, disturb) => {
  expect(await secondsToAlert(disturb)).toBe(undisturbed);
});

test('daylight saving does not move the alert', async () => {
  // New York's clocks go forward at 07:00 UTC, a few minutes into the ride.
  const startAt = Date.UTC(2026, 2, 8, 6, 26);
  expect(await secondsToAlert(() => {}, createLocalPhone({ startAt }))).toBe(
    undisturbed
  );
});

test.each([HOUR, -HOUR])(
  'an alert lasts 10 minutes though the clock jumps %d s',
  async seconds => {
    const { phone, seen } = await ringing();
    phone.shiftClock(seconds);
    await phone.advance(5);
    expect(seen().backup.at - phone.ports.clock.now()).toBe(20_000);
    await phone.advance(HOUR);
    expect(seen().pulses).toBe(120);
  }
);

test('ticks missing for minutes cannot jump over an alert', async () => {
  const { phone, alarm, state, seen, board } = await setUp([4]);
  await board();
  phone.suspend();
  await phone.advance(170);
  await alarm.recheck();
  await phone.advance(5);
  expect(state().alerts).toMatchObject([{ state: 'active' }]);
  expect(seen().pulses).toBeGreaterThan(0);
});

test('an alert that ran out while ticks were missing does not pulse again', async () => {
  const { phone, alarm, state, seen } = await ringing();
  phone.suspend();
  await phone.advance(700);
  await alarm.recheck();
  await phone.advance(10);
  expect(state().alerts[0].state).toBe('expired');
  expect(seen().pulses).toBe(1);
});

test.each([
  ['gives nothing', ({ motion }) => breakPort(motion, 'read', () => null)],
  ['gives NaN', ({ motion }) => breakPort(motion, 'read', () => NaN)],
  ['throws', ({ motion }) => breakPort(motion, 'read')],
  ['will not start', ({ motion }) => breakPort(motion, 'start')],
])('an accelerometer that %s still lets the alert fire', async (_, kill) => {
  const { alerted } = await ringing(async ({ phone }) => {
    kill(phone.ports);
    await phone.moveTo(platform(1));
    await phone.advance(20);
  });
  expect(alerted()).toEqual([station(4).id]);
});

const OUTPUTS = [
  ['notifier', 'showAlert'],
  ['notifier', 'hideAlert'],
  ['notifier', 'showCard'],
  ['notifier', 'scheduleBackup'],
  ['audioRoute', 'current'],
  ['voice', 'speak'],
  ['voice', 'stop'],
];

describe.each([
  ['throws', undefined],
  ['rejects', () => Promise.reject(new Error('Broken'))],
  ['hangs', () => new Promise(() => {})],
])('when one output %s', (_, fault) => {
  test.each(OUTPUTS)('%s.%s blocks no other', async (port, method) => {
    const { phone, alarm, seen } = await ringing(({ phone }) => {
      phone.setAudioOutput('headphones');
      breakPort(phone.ports[port], method, fault);
    });
    await phone.advance(10);
    expect(seen().posted).toHaveLength(method === 'showAlert' ? 0 : 1);
    expect(seen().spoken).toHaveLength(
      ['current', 'speak'].includes(method) ? 0 : 1
    );
    alarm.gotIt(station(4).id);
    await phone.advance(60);
    expect(seen()).toMatchObject({ pulses: 3, backup: null });
  });
});

test('a vibrator that throws blocks neither banner nor voice', async () => {
  const { phone, seen, board } = await setUp([4]);
  phone.setAudioOutput('headphones');
  breakPort(phone.ports.vibrator, 'pulse');
  await board();
  await phone.advance(150);
  expect(seen().alerts).toHaveLength(1);
  expect(seen().spoken).toHaveLength(1);
});

test('a banner that fails is posted at the next tick', async () => {
  const { phone, seen } = await ringing(({ phone }) => {
    jest
      .spyOn(phone.ports.notifier, 'showAlert')
      .mockRejectedValueOnce(new Error());
  });
  expect(seen().alerts).toEqual([]);
  await phone.advance(30);
  expect(seen().posted).toHaveLength(1);
});

test('a slow banner that lands after Got it is taken down', async () => {
  let land;
  const { phone, alarm, seen } = await ringing(({ phone }) => {
    const { showAlert } = phone.ports.notifier;
    phone.ports.notifier.showAlert = notice =>
      new Promise(resolve => (land = () => resolve(showAlert(notice))));
  });
  alarm.gotIt(station(4).id);
  await phone.advance(1);
  land();
  await phone.advance(1);
  expect(seen().posted).toHaveLength(1);
  expect(seen().alerts).toEqual([]);
});

test('fixes that fail to start are asked for again, and only once more', async () => {
  const { phone, state, board } = await setUp([9]);
  const startFixes = jest
    .spyOn(phone.ports.watcher, 'startFixes')
    .mockImplementationOnce(() => {
      throw new Error('Broken');
    });
  await board();
  await phone.advance(300);
  expect(state().ride.lastFixStationId).toBe(station(2).id);
  expect(startFixes).toHaveBeenCalledTimes(2);
});

test('a screen that throws stops nothing', async () => {
  const { alerted } = await ringing(({ alarm }) => {
    alarm.subscribe(() => {
      throw new Error('Broken');
    });
  });
  expect(alerted()).toEqual([station(4).id]);
});

test('failing permission calls keep what was known', async () => {
  const { phone, alarm, state } = await setUp([4]);
  phone.setObstacles(['batteryLimits']);
  await alarm.recheck();
  for (const method of ['check', 'request', 'openSettings'])
    breakPort(phone.ports.permissions, method);
  await alarm.requestPermission('motion');
  await alarm.openSettings('batteryLimits');
  expect(state().obstacles).toEqual(['batteryLimits']);
});
