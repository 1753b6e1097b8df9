// The rides on which adding up timetable times from the last fix goes wrong.

import { commute, outingIn, steps, verdicts } from './testing/rides';

const dark = { signal: 'none' };

test('one stop, under the river', async () => {
  expect(
    await verdicts(commute('nyc', ['Bedford Av', '1 Av'], dark), ['1 Av'])
  ).toEqual(['onTime']);
});

test('two stops, with a lead of two', async () => {
  const ride = commute('nyc', ['Bedford Av', 'nyc:L05N'], dark);
  expect(await verdicts(ride, ['nyc:L05N'], { leadStops: 2 })).toEqual([
    'onTime',
  ]);
});

test('one fix at the entrance, then none', async () => {
  expect(
    await verdicts(commute('boston', ['Davis', 'Kendall/MIT'], dark), [
      'Kendall/MIT',
    ])
  ).toEqual(['onTime']);
});

test('no fix until mid-ride', () => {
  const outing = outingIn('nyc').ride(['Bedford Av', 'Jefferson St'], {
    fixesAt: ['Grand St', 'Montrose Av'],
  });
  const due = steps(outing, ['Jefferson St']).flatMap(step => step.due);
  expect(due).toMatchObject([{ stopsAway: 1 }]);
});

test('a fence that reports four minutes late', async () => {
  const ride = outingIn('boston', dark)
    .walkIn('Davis')
    .wait(30)
    .ride(['Davis', 'Kendall/MIT']);
  expect(await verdicts(ride, ['Kendall/MIT'], { wakeDelaySec: 240 })).toEqual([
    'onTime',
  ]);
});

test('a phone lying still on a held train keeps the ride, and reads no location', async () => {
  const ride = () => commute('nyc', ['Bedford Av', 'Graham Av']).lieStill(300);
  expect(steps(ride(), ['Morgan Av']).at(-1)).toMatchObject({
    locating: false,
    state: { status: 'riding' },
  });
  expect(
    await verdicts(ride().ride(['Graham Av', 'Morgan Av']), ['Morgan Av'])
  ).toEqual(['onTime']);
});

test('a slow zone', async () => {
  const ride = commute('boston', ['Davis', 'Park Street'], {
    ...dark,
    pace: 1.5,
  });
  expect(await verdicts(ride, ['Park Street'])).toEqual(['onTime']);
});

test('the trip home twenty minutes later', async () => {
  const ride = commute('boston', ['Davis', 'Kendall/MIT'])
    .walkOut()
    .sit(1200)
    .walkIn('Kendall/MIT')
    .wait(120)
    .ride(['Kendall/MIT', 'Davis']);
  expect(await verdicts(ride, ['Davis', 'Harvard', 'Kendall/MIT'])).toEqual(
    Array(4).fill('onTime')
  );
});

test('a transfer at Times Sq, saved or not', async () => {
  const ride = () =>
    commute('nyc', ['nyc:123S', 'nyc:127S'], { line: '1' })
      .walkIn('nyc:725N')
      .wait(300)
      .ride(['nyc:725N', 'nyc:721N'], { line: '7' });
  expect(
    await verdicts(ride(), ['nyc:721N'], { transfers: ['nyc:127S'] })
  ).toEqual(['onTime', 'onTime']);
  expect(await verdicts(ride(), ['nyc:721N'])).toEqual(['onTime']);
});

describe.each([
  ['local', '1', ['nyc:120S', 'nyc:122S', 'nyc:127S']],
  ['express', '2', ['nyc:120S', 'nyc:127S']],
])('the %s, between stations that both serve', (_, line, stops) => {
  const verdictsWith = signal =>
    verdicts(commute('nyc', stops, { signal, line }), ['nyc:127S']);

  test('is on time with signal', async () => {
    expect(await verdictsWith('good')).toEqual(['onTime']);
  });

  test('is never late without', async () => {
    expect(await verdictsWith('none')).toEqual([
      expect.stringMatching(/onTime|early/),
    ]);
  });
});

test.each([
  ['a saved destination', 300, ['Davis', 'Kendall/MIT'], 2],
  ['any other station', 1200, ['Davis'], 1],
])('the trip home without leaving %s', async (_, stay, saved, alerts) => {
  const ride = commute('boston', ['Davis', 'Kendall/MIT'])
    .wait(stay)
    .ride(['Kendall/MIT', 'Davis']);
  expect(await verdicts(ride, saved)).toEqual(Array(alerts).fill('onTime'));
});

test('a phone that repeats a vague position all through the tunnel', async () => {
  const outing = commute('nyc', ['Bedford Av', 'Montrose Av'], dark);
  const tower = { ...outing.moments[100].position, accuracyM: 1400 };
  outing.moments.slice(100).forEach(moment => (moment.injected = tower));
  expect(await verdicts(outing, ['Montrose Av'])).toEqual(['onTime']);
});

test('a fix that jumps over the stop before still alerts', async () => {
  const ride = commute('nyc', ['Bedford Av', 'Morgan Av'], {
    fixesAt: ['Bedford Av', 'Morgan Av'],
  });
  expect(await verdicts(ride, ['Morgan Av'])).toEqual(['onTime']);
});

test('one wrong fix costs nothing', async () => {
  const ride = commute('nyc', ['Bedford Av', 'Graham Av'])
    .wrongFix('nyc:L03N')
    .ride(['Graham Av', 'Jefferson St']);
  expect(await verdicts(ride, ['Jefferson St', 'nyc:L02N'])).toEqual([
    'onTime',
  ]);
});

test('two saved stations in a row both alert', async () => {
  const ride = commute('boston', ['Central', 'Downtown Crossing']);
  expect(await verdicts(ride, ['Park Street', 'Downtown Crossing'])).toEqual([
    'onTime',
    'onTime',
  ]);
});

test('a train that crawls through one hop is not counted as several stops on', async () => {
  const ride = commute('boston', ['Porter', 'Harvard'])
    .ride(['Harvard', 'Central'], { pace: 3 })
    .ride(['Central', 'Charles/MGH']);
  expect(await verdicts(ride, ['Charles/MGH'])).toEqual(['onTime']);
});

test('after a transfer with no signal, the station back the way the rider came is silent', async () => {
  const ride = commute('boston', ['Boylston', 'Park Street'], dark)
    .wait(120)
    .ride(['Park Street', 'North Station']);
  expect(
    await verdicts(ride, ['North Station', 'Copley'], {
      transfers: ['Park Street'],
    })
  ).toEqual(['onTime', 'onTime']);
});

test.each([1, 2, 3, 4, 5, 6])(
  'half an hour with the phone in hand beside an open platform is silent (%i)',
  async seed => {
    const day = outingIn('chicago', { seed })
      .startAt('Bryn Mawr', 400)
      .walk('Bryn Mawr', 80)
      .sit(1800);
    expect(await verdicts(day, ['Berwyn', 'Thorndale'])).toEqual([]);
  }
);
