// The awkward places of each network.

import { changes, commute, outingIn, steps, verdicts } from './testing/rides';

const ON_TIME = ['onTime'];

describe('New York', () => {
  test('crossing a complex on foot is not a ride', () => {
    const walk = outingIn('nyc')
      .walkIn('nyc:A27N')
      .walkIn('nyc:127N')
      .walkIn('nyc:R16N')
      .wait(120);
    expect(
      changes(steps(walk, ['nyc:R17N']).map(({ state }) => state.status))
    ).toEqual(['atStation']);
  });

  test('Times Sq saved by its 1 platform alerts on the N', async () => {
    const ride = commute('nyc', ['nyc:R20N', 'nyc:R16N'], { line: 'N' });
    expect(await verdicts(ride, ['nyc:127N'])).toEqual(ON_TIME);
  });

  test('the 1 at Rector St is not taken for the R next door', async () => {
    const ride = commute('nyc', ['nyc:139N', 'nyc:135N'], { line: '1' });
    expect(await verdicts(ride, ['nyc:135N', 'nyc:R24N'])).toEqual(ON_TIME);
  });

  test('walking to Home past its neighbour does not ring', async () => {
    const ride = outingIn('nyc')
      .startAt('nyc:131N', 400)
      .walk('nyc:131N')
      .walkIn('nyc:130N')
      .wait(120)
      .ride(['nyc:130N', 'nyc:127N'], { line: '1' });
    expect(await verdicts(ride, ['nyc:130N', 'nyc:127N'])).toEqual(ON_TIME);
  });

  test('six still minutes on the Home platform are neither travel nor the end', async () => {
    const ride = outingIn('nyc', { signal: 'none' })
      .walkIn('Bedford Av')
      .wait(30)
      .lieStill(360)
      .wait(30)
      .ride(['Bedford Av', 'Montrose Av']);
    expect(await verdicts(ride, ['Bedford Av', 'Montrose Av'])).toEqual(
      ON_TIME
    );
  });

  test.each([
    ['non-stop', ['nyc:A27N', 'nyc:A24N', 'nyc:A15N']],
    ['local at night', ['nyc:A27N', 'nyc:A20N', 'nyc:A15N']],
  ])('the A from 59 St to 125 St, %s', async (_, stops) => {
    const ride = commute('nyc', stops, { line: 'A' });
    expect(await verdicts(ride, ['nyc:A15N'])).toEqual(ON_TIME);
  });
});

describe('Chicago', () => {
  test('the Brown Line alerts once for a station it passes twice', async () => {
    const ride = commute(
      'chicago',
      ['Sedgwick', 'Merchandise Mart', 'Quincy', 'Clark/Lake'],
      { line: 'Brn' }
    );
    expect(await verdicts(ride, ['Merchandise Mart', 'Clark/Lake'])).toEqual([
      'onTime',
      'onTime',
    ]);
  });

  test('the Orange Line does not ring for a station past the Loop’s split', async () => {
    const ride = commute('chicago', ['35th/Archer', 'Quincy', 'Clark/Lake'], {
      line: 'Org',
    });
    expect(await verdicts(ride, ['Merchandise Mart', 'Clark/Lake'])).toEqual(
      ON_TIME
    );
  });

  test('the subway under the Loop stays on its line', () => {
    const ride = steps(
      commute('chicago', ['Clark/Division', 'Harrison'], { line: 'Red' }),
      ['Sox-35th']
    );
    expect(changes(ride.map(({ state }) => state.lineId))).toEqual(['Red']);
  });

  test('a lunch walk round the Loop is not a ride', async () => {
    const walk = outingIn('chicago')
      .startAt('Quincy', 400)
      .walk('Quincy')
      .walk('LaSalle/Van Buren')
      .sit(600)
      .walk('Adams/Wabash');
    expect(await verdicts(walk, ['LaSalle/Van Buren', 'Adams/Wabash'])).toEqual(
      []
    );
  });

  test('only the saved one of the Blue Line’s two Westerns rings', async () => {
    const ride = commute('chicago', ['Logan Square', 'Division'], {
      line: 'Blue',
    });
    expect(await verdicts(ride, ['chicago:30043', 'chicago:30130'])).toEqual(
      ON_TIME
    );
  });
});

describe('Boston', () => {
  test('stops seconds apart leave time to get up', () => {
    const outing = commute(
      'boston',
      ['Northeastern University', 'Fenwood Road'],
      { pace: 0.8 }
    );
    const arrival = outing.seconds * 1000;
    const alert = steps(outing, ['Fenwood Road']).find(
      ({ due }) => due.length > 0
    );
    expect(arrival - alert.event.at).toBeGreaterThanOrEqual(35_000);
  });

  test('the D at Reservoir does not ring for the C next door', async () => {
    const ride = commute('boston', ['Brookline Hills', 'Newton Centre']);
    expect(
      await verdicts(ride, ['Cleveland Circle', 'Dean Road', 'Newton Centre'])
    ).toEqual(ON_TIME);
  });

  test('the first stop after a split rings before the branch is known', async () => {
    const ride = commute('boston', ['Arlington', 'Blandford Street']);
    expect(await verdicts(ride, ['Blandford Street'])).toEqual(ON_TIME);
  });

  test('the walk from Park Street to Downtown Crossing is not a ride', async () => {
    const walk = outingIn('boston')
      .walkIn('Park Street')
      .walkIn('Downtown Crossing')
      .wait(180);
    expect(await verdicts(walk, ['Downtown Crossing', 'State'])).toEqual([]);
  });
});

describe('Bay Area and Los Angeles', () => {
  test('the long hop under the bay', async () => {
    const ride = commute('bart', ['Lake Merritt', 'Montgomery Street'], {
      signal: 'none',
    });
    expect(await verdicts(ride, ['Montgomery Street'])).toEqual(ON_TIME);
  });

  test('the one-way loop in Long Beach', async () => {
    const ride = commute('la', ['Anaheim Street', 'Downtown Long Beach']);
    expect(await verdicts(ride, ['Downtown Long Beach'])).toEqual(ON_TIME);
  });
});

describe('Philadelphia', () => {
  const avenue = numbers => numbers.map(n => `Baltimore Av & ${n} St`);
  const home = 'Baltimore Av & 46th St';

  test('trolley stops a block apart, from either kerb', async () => {
    const outbound = ['septa:20880', 'septa:20883'];
    const inbound = ['septa:20868', 'septa:20872'];
    expect(await verdicts(commute('philadelphia', outbound), [home])).toEqual(
      ON_TIME
    );
    expect(await verdicts(commute('philadelphia', inbound), [home])).toEqual(
      ON_TIME
    );
  });

  test('walking the avenue is not a ride', async () => {
    const walk = outingIn('philadelphia').startAt('40th St Portal', 400);
    avenue(['43rd', '44th', '45th', '46th', '47th']).forEach(stop =>
      walk.walk(stop).wait(20)
    );
    expect(await verdicts(walk, [home])).toEqual([]);
  });

  test('the L does not ring for a trolley stop that it skips', async () => {
    const ride = commute('philadelphia', ['2nd St', '34th St'], { line: 'L1' });
    expect(await verdicts(ride, ['22nd St', '34th St'])).toEqual(ON_TIME);
  });

  test('the trolley tunnel’s one-way loop', async () => {
    const ride = commute('philadelphia', ['37th-Spruce', '13th St']);
    expect(await verdicts(ride, ['13th St'])).toEqual(ON_TIME);
  });

  test('the B express', async () => {
    const ride = commute(
      'philadelphia',
      ['Olney Transit Center', 'Broad-Spring Garden'],
      { line: 'B2' }
    );
    expect(await verdicts(ride, ['Broad-Spring Garden'])).toEqual(ON_TIME);
  });
});
