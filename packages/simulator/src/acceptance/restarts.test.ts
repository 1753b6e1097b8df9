// The process is suspended, killed and started again, and the backup stands in.

import { createAlarm } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { callsOf, findLeg } from '../playback/routes';
import {
  hopSec,
  nyc,
  UNLABELLED,
  platform,
  QUIET,
  ringing,
  setUp,
  station,
} from './testing/rig';

describe('the backup', () => {
  test('never fires beside a live process, and seldom moves', async () => {
    const { phone, seen, alerted, board, untilAlert } = await setUp([8]);
    const schedule = jest.spyOn(phone.ports.notifier, 'scheduleBackup');
    await board();
    const { at } = seen().backup;
    await untilAlert();
    expect(Math.abs(at - seen().posted[0].at)).toBeLessThan(90_000);
    // About a hundred ticks went by.
    expect(schedule.mock.calls.length).toBeLessThan(15);

    await phone.advance(900);
    expect(alerted()).toEqual([station(8).id]);
  });

  test('is pushed back for as long as the train is held', async () => {
    const { phone, seen, board } = await setUp([4]);
    await board();
    for (let sec = 0; sec < 300; sec += 5) {
      await phone.advance(5);
      await phone.moveTo(platform(2));
    }
    expect(seen().posted).toEqual([]);
    expect(seen().backup.at).toBeGreaterThan(phone.ports.clock.now());
  });

  test('fires before the stop when the process is suspended', async () => {
    const { phone, seen, board } = await setUp([4]);
    await board();
    phone.suspend();
    await phone.advance(hopSec(3) + hopSec(4) - 30);
    expect(seen().posted).toMatchObject([
      { title: 'Next stop: DeKalb Av', body: 'Coming up · estimated' },
    ]);
  });

  test('takes over an active alert when the process is suspended', async () => {
    const { phone, alerted } = await ringing();
    await phone.advance(60);
    phone.suspend();
    await phone.advance(20);
    expect(alerted()).toEqual([station(4).id, station(4).id]);
  });

  test('moves on to the next saved station after Got it', async () => {
    const { phone, seen, rideTo } = await ringing(undefined, [4, 8]);
    phone.tapGotIt(station(4).id);
    expect(seen().backup?.stationId).not.toBe(station(4).id);
    await phone.moveTo(platform(3));
    await rideTo(4, 5);
    expect(seen().backup.stationId).toBe(station(8).id);
  });

  test('is cancelled when the rider gets off early and walks away', async () => {
    const { phone, state, seen, board } = await setUp([9]);
    await board();
    expect(seen().backup).not.toBeNull();
    phone.setMotion(1.8);
    for (let step = 0; step < 40; step++) {
      await phone.advance(10);
      await phone.moveTo({
        ...platform(2),
        lat: platform(2).lat + step * 0.00012,
      });
    }
    expect(state().ride.status).toBe('idle');
    expect(seen()).toMatchObject({ backup: null, card: null, posted: [] });
  });

  test.each([
    ['suspended', ({ phone }) => phone.suspend(), () => {}],
    ['killed', ({ phone }) => phone.kill(), rig => rig.restart()],
  ])(
    'counts as the alert once answered, after being %s',
    async (_, stop, resume) => {
      const rig = await setUp([6]);
      await rig.board();
      stop(rig);
      while (!rig.seen().posted.length) await rig.phone.advance(5);
      rig.phone.tapGotIt(station(6).id);
      await resume(rig);
      expect(rig.state().alerts).toMatchObject([{ state: 'acknowledged' }]);
      expect(rig.state().ride.alertedStationIds).toEqual([station(6).id]);

      await rig.phone.advance(10);
      await rig.phone.moveTo(platform(5));
      await rig.rideTo(6);
      expect(rig.state().ride.status).toBe('riding');
      expect(rig.alerted()).toEqual([station(6).id]);
      expect(rig.seen()).toMatchObject({ alerts: [], pulses: 0 });
    }
  );
});

describe('a new process', () => {
  test('picks up a long ride killed midway, for one timely alert', async () => {
    const calls = callsOf(findLeg(nyc, ['nyc:A31', 'nyc:L29'], 'L'));
    const rig = await setUp([1]);
    const { phone, alarm, state, seen } = rig;
    await alarm.addStation('nyc:L29', UNLABELLED);
    await alarm.removeStation(state().saved[0].id);
    phone.setMotion('moving');

    async function pass(from, to) {
      for (let n = from; n < to; n++) {
        await phone.moveTo(calls[n].platform);
        await phone.advance(calls[n + 1].scheduled - calls[n].scheduled);
      }
    }

    await pass(0, 12);
    expect(seen().card).not.toBeNull();
    await rig.restart();
    expect(seen().card).toBeNull();

    const last = calls.length - 1;
    await pass(12, last - 2);
    expect(rig.alerted()).toEqual([]);
    await pass(last - 2, last - 1);
    await phone.moveTo(calls[last - 1].platform);
    await phone.advance(30);
    expect(rig.alerted()).toEqual(['nyc:L29']);
  });

  test("keeps the dead one's backup when it cannot find the ride", async () => {
    const rig = await setUp([8]);
    await rig.board();
    await rig.restart();
    await rig.phone.advance(600);
    expect(rig.alerted()).toEqual([station(8).id]);
  });

  test('hears a crossing that arrives before storage is read', async () => {
    const { phone } = await setUp([4]);
    phone.kill();
    await phone.moveTo(platform(1));
    const alarm = createAlarm(phone.ports, shelf);
    expect(alarm.getState().loaded).toBe(false);
    await alarm.ready;
    expect(alarm.getState().ride.status).toBe('atStation');
  });

  test("leaves the dead one's banner up until it knows there is no ride", async () => {
    const rig = await ringing();
    await rig.restart();
    expect(rig.seen().alerts).toHaveLength(1);
    rig.phone.setMotion('still');
    await rig.phone.advance(300);
    expect(rig.seen()).toMatchObject(QUIET);
  });

  test("clears the dead one's banner and backup on Got it", async () => {
    const rig = await ringing();
    rig.phone.kill();
    rig.phone.tapGotIt(station(4).id);
    await rig.restart();
    expect(rig.seen()).toMatchObject({ alerts: [], backup: null });
  });

  test("clears yesterday's banner before it can mute today's alert", async () => {
    const rig = await ringing();
    rig.phone.kill();
    await rig.phone.advance(86_400);
    await rig.phone.moveTo(platform(1));
    await rig.restart();
    await rig.board();
    expect(rig.seen().alerts).toEqual([]);
    await rig.untilAlert();
  });

  test('is not muted by a Got it from long before the ride', async () => {
    const rig = await setUp([4]);
    rig.phone.tapGotIt(station(4).id);
    await rig.phone.advance(3600);
    await rig.board();
    await rig.untilAlert();
    expect(rig.alerted()).toEqual([station(4).id]);
  });
});
