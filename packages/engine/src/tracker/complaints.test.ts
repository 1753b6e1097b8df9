// Faults that riders and developers have reported in other stop alarms.

import {
  changes,
  commute,
  mapOf,
  outingIn,
  steps,
  verdicts,
} from './testing/rides';

const platform = id => mapOf('nyc').stops.get(id).platform;

test('eight hours in an office between two stations never buzz', async () => {
  const day = outingIn('nyc').startAt('nyc:130N', 400).walk('nyc:130N', 130);
  for (let hour = 0; hour < 8; hour++)
    day
      .lieStill(2400)
      .walk('nyc:129N', 140)
      .sit(600)
      .walk('nyc:130N', 130)
      .sit(300);
  expect(await verdicts(day, ['nyc:130N', 'nyc:129N'])).toEqual([]);
});

test('leaving three stops early raises no alert', async () => {
  const ride = commute('nyc', ['Bedford Av', 'Montrose Av'], {
    signal: 'none',
  });
  expect(await verdicts(ride.walkOut(900), ['nyc:L16N'])).toEqual([]);
});

test('a train 20% fast with no fix for six stops is still in time', async () => {
  const ride = commute('nyc', ['Bedford Av', 'nyc:L16N'], {
    pace: 0.8,
    fixesAt: ['Bedford Av', 'Lorimer St'],
  });
  expect(await verdicts(ride, ['nyc:L16N'])).toEqual(['onTime']);
});

test('the card counts down the stops to a sleeping rider', () => {
  const ride = steps(
    commute('boston', ['Harvard', 'Park Street'], { signal: 'none' }).wait(5),
    ['Park Street']
  );
  expect(
    changes(ride.map(({ card }) => card?.next?.stopsAway ?? null))
  ).toEqual([4, 3, 2, 1]);
});

test('switching on at the Home platform starts a ride and leaves Home silent', () => {
  const outing = outingIn('boston')
    .startAt('Harvard')
    .wait(90)
    .ride(['Harvard', 'Kendall/MIT']);
  const alerts = steps(outing, ['Harvard', 'Kendall/MIT']).flatMap(
    ({ due, goals }) =>
      due.map(({ stationId }) => goals.map.stations.get(stationId).name)
  );
  expect(alerts).toEqual(['Kendall/MIT']);
});

test('with saved stations on both sides, only the one ahead is shown', () => {
  const ride = steps(commute('boston', ['Central', 'South Station']), [
    'Alewife',
    'South Station',
  ]);
  expect(changes(ride.map(({ next }) => next))).toEqual(['South Station']);
});

test('fixes 200 to 400 m off every platform still end in an alert', async () => {
  const ride = outingIn('nyc', { signal: 'none' })
    .walkIn('Bedford Av')
    .wait(120);
  ['L08', 'L10', 'L11', 'L12', 'L13'].reduce((from, to, n) => {
    const { lat, lon } = platform(`nyc:${to}S`);
    ride
      .ride([`nyc:${from}S`, `nyc:${to}S`])
      .wrongFix({ lat: lat + 0.002 + n * 0.0004, lon });
    return to;
  });
  expect(await verdicts(ride, ['Montrose Av'])).toEqual(['onTime']);
});

test('fixes at A, B, A and C keep the direction', () => {
  const outing = commute('boston', ['Harvard', 'Central'])
    .hold(20)
    .wrongFix('Harvard')
    .ride(['Central', 'Charles/MGH']);
  const ride = steps(outing, ['Park Street', 'Davis']);
  expect(changes(ride.map(({ at }) => at)).slice(0, 3)).toEqual([
    'Harvard',
    'Central',
    'Kendall/MIT',
  ]);
  expect(changes(ride.map(({ state }) => state.direction))).toHaveLength(1);
});

test('a signal that comes and goes leaves the card steady', () => {
  const outing = commute('nyc', ['Bedford Av', 'Morgan Av'], {
    signal: 'patchy',
  }).hold(20);
  expect(changes(steps(outing, ['nyc:L16N']).map(({ at }) => at))).toEqual(
    [
      'Bedford Av',
      'Lorimer St',
      'Graham Av',
      'Grand St',
      'Montrose Av',
      'Morgan Av',
    ].map(name => expect.stringContaining(name))
  );
});

test('40 s of Wi-Fi fixes beside Work, five stops early, do not use up its alert', async () => {
  const ride = commute('boston', ['Porter', 'Harvard'], { signal: 'none' });
  for (let n = 0; n < 4; n++) ride.hold(10).wrongFix('Downtown Crossing', 65);
  ride.ride(['Harvard', 'Downtown Crossing']);
  expect(await verdicts(ride, ['Downtown Crossing'])).toEqual(['onTime']);
});

test('held for eight minutes four stops out, the alert still comes near the stop', async () => {
  const ride = commute('nyc', ['Bedford Av', 'Jefferson St'], {
    signal: 'none',
    holds: { 'Grand St': 480 },
  });
  expect(await verdicts(ride, ['Jefferson St'])).toEqual(['onTime']);
});

test('an express’s fix is accepted at once', () => {
  const outing = commute('nyc', ['nyc:120S', 'nyc:123S'], {
    line: '2',
    fixesAt: ['nyc:120S', 'nyc:123S'],
  });
  const arrived = outing.seconds * 1000;
  const ride = steps(outing.hold(20), ['nyc:132S']);
  expect(
    ride.find(({ event }) => event.type === 'fix' && event.at > arrived).at
  ).toBe('72 St');
});

test('pulling out of a saved station raises no alert for it', async () => {
  const ride = commute('chicago', ['Fullerton', 'Addison'], { line: 'Red' });
  expect(await verdicts(ride, ['Fullerton'])).toEqual([]);
});

test('an express that is known to skip a saved station passes it in silence', async () => {
  const ride = commute('nyc', ['nyc:132N', 'nyc:123N', 'nyc:120N'], {
    line: '2',
  });
  expect(await verdicts(ride, ['nyc:122N', 'nyc:120N'])).toEqual(['onTime']);
});

test('a missed fix on a short Green Line hop does not garble the call', async () => {
  const ride = commute('boston', ['Babcock Street', 'Allston Street'], {
    fixesAt: ['Babcock Street', "Packard's Corner", 'Harvard Avenue'],
  });
  expect(await verdicts(ride, ['Allston Street'])).toEqual(['onTime']);
});

test('a week of walks and taxis past saved stations raises no alert', async () => {
  const avenue = ['nyc:132N', 'nyc:131N', 'nyc:130N', 'nyc:129N', 'nyc:128N'];
  for (let seed = 1; seed <= 7; seed++) {
    const day = outingIn('nyc', { seed }).drive(avenue).lieStill(600);
    [...avenue].reverse().forEach(stop => day.walk(stop));
    expect(await verdicts(day, ['nyc:130N', 'nyc:128N'])).toEqual([]);
  }
});
