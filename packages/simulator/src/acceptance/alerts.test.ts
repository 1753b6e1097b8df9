// How an alert reaches the rider and how it ends. Several of these are faults
// that riders have reported in other stop alarms.

import { platform, QUIET, ringing, setUp, station } from './testing/rig';

const inEarbuds = ({ phone }) => phone.setAudioOutput('headphones');

test('an alert has the same words in the app and on the lock screen', async () => {
  const { state, seen } = await ringing(({ alarm, state }) =>
    alarm.editStation(state().saved[0].id, { label: 'Gym', role: 'transfer' })
  );
  expect(seen().alerts).toMatchObject([
    {
      title: 'Next stop: DeKalb Av · Transfer',
      body: expect.stringMatching(/^Now at .+ · Gym · estimated$/),
    },
  ]);
  expect(state().alerts).toMatchObject([
    { ...seen().alerts[0], transfer: true, state: 'active' },
  ]);
  expect(state().ride.status).toBe('alerting');
  expect(seen().card.title).toMatch(/^DeKalb Av in \d min$/);
});

test('an ignored alert pulses every 5 s and expires at 10 minutes', async () => {
  const { phone, state, seen, alerted } = await ringing(inEarbuds);
  await phone.advance(60);
  expect(seen().pulses).toBe(13);

  phone.setMotion('still');
  await phone.advance(535);
  expect(state().alerts[0].state).toBe('active');
  await phone.advance(5);
  expect(state().alerts[0].state).toBe('expired');
  await phone.advance(90 * 60);
  expect(seen()).toMatchObject({ ...QUIET, pulses: 120 });
  expect(alerted()).toHaveLength(1);
});

test('an unanswered alert keeps saying where the train is, past the stop too', async () => {
  const { rideTo, state, seen, alerted } = await ringing(inEarbuds);
  await rideTo(4);
  expect(seen().alerts).toMatchObject([
    { body: expect.stringMatching(/^Arriving now/) },
  ]);

  await rideTo(5);
  const body = expect.stringContaining(
    `Already passed · Now at ${station(5).name}`
  );
  expect(seen().alerts).toMatchObject([
    { title: 'Next stop: DeKalb Av', body },
  ]);
  expect(state().alerts).toMatchObject([{ body, state: 'active' }]);
  expect(alerted()).toHaveLength(1);
  expect(seen().spoken).toHaveLength(1);
});

test('a dismissed alert stays away while fixes flip between two stations', async () => {
  const { phone, seen, alerted } = await ringing();
  phone.tapGotIt(station(4).id);
  for (const n of [3, 4, 3, 4, 3, 4]) {
    await phone.advance(40);
    await phone.moveTo(platform(n));
  }
  expect(alerted()).toEqual([station(4).id]);
  expect(seen().pulses).toBe(1);
});

test('two active alerts share a pulse, and each needs its own Got it', async () => {
  const { phone, alarm, seen, rideTo } = await ringing(undefined, [4, 5]);
  await phone.moveTo(platform(3));
  await rideTo(4);
  await phone.advance(10);
  expect(seen().alerts).toHaveLength(2);

  const { pulses } = seen();
  await phone.advance(20);
  alarm.gotIt(station(5).id);
  await phone.advance(20);
  expect(seen().alerts).toMatchObject([{ stationId: station(4).id }]);
  alarm.gotIt(station(4).id);
  await phone.advance(20);
  expect(seen().pulses - pulses).toBe(8);
});

test('the card is posted only when its words change', async () => {
  const { phone, board } = await setUp([9]);
  const showCard = jest.spyOn(phone.ports.notifier, 'showCard');
  await board();
  await phone.advance(300);
  const cards = showCard.mock.calls.map(([card]) => card);
  expect(cards.length).toBeGreaterThan(4);
  cards.slice(1).forEach((card, i) => expect(card).not.toEqual(cards[i]));
});

describe('the voice', () => {
  test('stops when earbuds are pulled mid-word, and vibration goes on', async () => {
    const { phone, seen } = await ringing(inEarbuds);
    expect(seen().speaking).toBe(true);
    phone.setAudioOutput('speaker');
    expect(seen().speaking).toBe(false);
    await phone.advance(10);
    expect(seen().spoken).toHaveLength(1);
    expect(seen().pulses).toBe(3);
  });

  test('stays silent if earbuds are pulled while the route is being asked', async () => {
    const { seen } = await ringing(({ phone }) => {
      phone.setAudioOutput('headphones');
      phone.ports.audioRoute.current = async () => {
        phone.setAudioOutput('speaker');
        return 'headphones';
      };
    });
    expect(seen().spoken).toEqual([]);
  });

  test('speaks once when earbuds go in during an alert', async () => {
    const { phone, seen } = await ringing();
    for (const output of ['headphones', 'speaker', 'bluetooth'])
      phone.setAudioOutput(output);
    expect(seen().spoken).toHaveLength(1);
  });

  test('gives the music back on Got it', async () => {
    const { alarm, seen } = await ringing(inEarbuds);
    alarm.gotIt(station(4).id);
    expect(seen().speaking).toBe(false);
  });

  test('stops when it is switched off mid-word', async () => {
    const { alarm, seen } = await ringing(inEarbuds);
    await alarm.changeSettings({ voiceInEarbuds: false });
    expect(seen().speaking).toBe(false);
  });

  test('is silent when switched off', async () => {
    const { seen } = await ringing(rig => {
      inEarbuds(rig);
      return rig.alarm.changeSettings({ voiceInEarbuds: false });
    });
    expect(seen().spoken).toEqual([]);
  });
});

describe('the test alert', () => {
  test('waits for the phone to be locked, and works with the alarm off', async () => {
    const { phone, alarm, state, seen } = await setUp([4], {
      alarmEnabled: false,
    });
    alarm.testAlert();
    await phone.advance(5);
    alarm.testAlert();
    expect(state()).toMatchObject({ testPending: true, alerts: [] });

    await phone.advance(15);
    expect(state().testPending).toBe(false);
    expect(seen()).toMatchObject({
      posted: [{ body: expect.stringContaining('Test alert') }],
      pulses: 3,
      locationReads: 0,
    });
    phone.tapGotIt(seen().alerts[0].stationId);
    expect(seen()).toMatchObject(QUIET);
  });

  test('does not use up the real alert', async () => {
    const { phone, alarm, seen, alerted, board, untilAlert } = await setUp([4]);
    await board();
    alarm.testAlert();
    await untilAlert();
    phone.tapGotIt(seen().alerts[0].stationId);
    await untilAlert();
    expect(alerted()[1]).toBe(station(4).id);
  });
});
