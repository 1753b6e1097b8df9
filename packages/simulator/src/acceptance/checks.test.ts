// The specification's acceptance checks that need no screen.

import {
  hopSec,
  platform,
  ringing,
  setUp,
  station,
  STREET,
} from './testing/rig';

test('check 5: automatic start', async () => {
  const { phone, state, seen } = await setUp([4]);
  expect(state().ride.status).toBe('idle');
  expect(seen().awake).toBe(false);

  phone.setMotion('moving');
  await phone.moveTo(platform(1));
  expect(state().ride.status).toBe('atStation');
});

test('check 6: estimate without fix', async () => {
  const { phone, state, board } = await setUp([8]);
  await board();
  expect(state().ride.status).toBe('riding');
  expect(hopSec(3)).toBe(120);

  await phone.advance(130);
  expect(state().ride.estimatedStationId).toBe(station(3).id);
  expect(state().ride.lastFixStationId).toBe(station(2).id);
});

test('check 8: Got it', async () => {
  const { phone, alarm, state, seen, alerted, rideTo } = await ringing();
  alarm.gotIt(station(4).id);
  const { pulses } = seen();
  expect(state().alerts).toMatchObject([{ state: 'acknowledged' }]);

  await phone.moveTo(platform(3));
  await rideTo(4, 5);
  expect(seen()).toMatchObject({ pulses, alerts: [] });
  expect(alerted()).toEqual([station(4).id]);
});

test('check 9: unsaved stations', async () => {
  const { state, seen, board, rideTo } = await setUp([9]);
  await board();
  await rideTo(3, 4, 5, 6);
  expect(state().ride).toMatchObject({
    status: 'riding',
    estimatedStationId: station(6).id,
  });
  expect(seen()).toMatchObject({ posted: [], pulses: 0 });
});

test.each([
  ['speaker', []],
  ['headphones', ['Next stop: DeKalb Avenue.']],
  ['bluetooth', ['Next stop: DeKalb Avenue.']],
])('check 10: voice only in earbuds (%s)', async (output, spoken) => {
  const { seen } = await ringing(({ phone }) => phone.setAudioOutput(output));
  expect(seen()).toMatchObject({ spoken, pulses: 1 });
});

test.each([
  ['on the street', STREET],
  ['as its position drifts into a station', platform(1)],
])('check 11: still phone, %s', async (_, place) => {
  const { phone, alarm, seen } = await setUp([4]);
  const { locationReads } = seen();
  const startFixes = jest.spyOn(phone.ports.watcher, 'startFixes');

  await alarm.recheck();
  for (let sec = 0; sec < 300; sec += 5) {
    await phone.moveTo(place);
    await phone.advance(5);
  }
  expect(seen().locationReads - locationReads).toBe(0);
  expect(startFixes).not.toHaveBeenCalled();
});

test('check 12: airplane mode', async () => {
  const request = jest.fn(() => {
    throw new Error('Airplane mode');
  });
  const traps = { fetch: request, XMLHttpRequest: request, WebSocket: request };
  const real = Object.keys(traps).map(name => [name, globalThis[name]]);
  Object.assign(globalThis, traps);
  try {
    const { phone, state, seen, board, rideTo } = await setUp([4]);
    await board();
    await rideTo(3);
    await phone.advance(10);
    expect(seen().alerts).toMatchObject([{ title: 'Next stop: DeKalb Av' }]);

    phone.tapGotIt(station(4).id);
    await rideTo(4);
    phone.setMotion('still');
    await phone.advance(200);
    expect(state().ride.status).toBe('idle');
    expect(request).not.toHaveBeenCalled();
  } finally {
    Object.assign(globalThis, Object.fromEntries(real));
  }
});
