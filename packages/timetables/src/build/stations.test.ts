// What becomes one station, which id it keeps, and how namesakes are told apart.

import {
  buildToy,
  NORTH,
  SOUTH,
  timetable,
  TOY,
  withRows,
} from '../testing/toyFeed';

/** Southbound trains call at x in place of b. */
const southboundAt = (...stopRows) => ({
  ...withRows('stops.txt', ...stopRows),
  ...timetable(NORTH, SOUTH.replace('b@', 'x@')),
});
const station = (pack, id) => pack.stations.find(each => each.id === id);
const platformIds = (pack, id) =>
  station(pack, id).platforms.map(platform => platform.ids);

test('two kerbs of one name are one station', async () => {
  const pack = await buildToy(southboundAt('x,Birch,40.0093,-75.0,'));
  expect(platformIds(pack, 'toy:b')).toEqual([['toy:b'], ['toy:x']]);
});

test('stops at one position are one platform, named by its first id', async () => {
  const pack = await buildToy(southboundAt('x,Birch,40.009,-75.0,'));
  expect(platformIds(pack, 'toy:b')).toEqual([['toy:b', 'toy:x']]);
  expect(pack.patterns[1].stops).toEqual(['toy:d', 'toy:c', 'toy:b', 'toy:a']);
});

test('a subway platform stays apart from the elevated one above it', async () => {
  const pack = await buildToy(southboundAt('x,Birch,40.009,-75.0,'), {
    underground: ['x'],
  });
  expect(station(pack, 'toy:b').platforms).toMatchObject([
    { ids: ['toy:b'], underground: false },
    { ids: ['toy:x'], underground: true },
  ]);
});

test('a new platform of an underground station is underground', async () => {
  const pack = await buildToy(southboundAt('x,Birch,40.009,-75.0,'), {
    stations: [{ stops: ['toy:b'] }],
    underground: ['b'],
  });
  expect(station(pack, 'toy:b').platforms).toMatchObject([
    { ids: ['toy:b', 'toy:x'], underground: true },
  ]);
});

test("a platform takes its parent's id, name and facts", async () => {
  const pack = await buildToy(
    southboundAt('x,Track 2,40.009,-75.0,P', 'P,Pine Station,40.009,-75.0,'),
    { underground: ['P'], dropFromNames: ' Station$' }
  );
  expect(station(pack, 'toy:P')).toMatchObject({
    name: 'Pine',
    platforms: [{ ids: ['toy:x'], underground: true }],
  });
});

test('a listed complex keeps its other names', async () => {
  const pack = await buildToy(southboundAt('x,Market,40.011,-75.0,'), {
    stations: [{ stops: ['toy:x', 'toy:b'], name: 'Market' }],
  });
  expect(pack.stations).toHaveLength(4);
  expect(station(pack, 'toy:x')).toMatchObject({
    name: 'Market',
    otherNames: ['Birch'],
  });
});

describe('a listed station keeps its id when', () => {
  const stations = [{ stops: ['toy:b'], name: 'Birch' }];
  const renumbered = {
    ...timetable(NORTH.replace('b@', 'n@')),
    'stops.txt': TOY['stops.txt'].replace('b,Birch', 'n,Birch'),
  };

  test('a stop that sorts first is added beside it', async () => {
    const pack = await buildToy(
      {
        ...withRows('stops.txt', 'A1,Birch,40.0093,-75.0,'),
        ...timetable(NORTH, SOUTH.replace('b@', 'A1@')),
      },
      { stations }
    );
    expect(platformIds(pack, 'toy:b')).toEqual([['toy:b'], ['toy:A1']]);
  });

  test('the agency gives it a parent', async () => {
    const stops = `${TOY['stops.txt'].replace('40.009,-75.0,', '$&P')}P,Birch,40.009,-75.0,`;
    const pack = await buildToy({ 'stops.txt': stops }, { stations });
    expect(platformIds(pack, 'toy:b')).toEqual([['toy:b']]);
  });

  test('only its other kerb is served', async () => {
    const pack = await buildToy(renumbered, {
      stations: [{ stops: ['toy:b', 'toy:n'] }],
    });
    expect(platformIds(pack, 'toy:b')).toEqual([['toy:n']]);
  });

  test('the feed knows it by an alias', async () => {
    const pack = await buildToy(renumbered, { stations, aliases: { n: 'b' } });
    expect(platformIds(pack, 'toy:b')).toEqual([['toy:b', 'toy:n']]);
  });

  test('it is renumbered in a feed whose names are unique', async () => {
    const pack = await buildToy(renumbered, { stations, namesAreUnique: true });
    expect(platformIds(pack, 'toy:b')).toEqual([['toy:n']]);
  });
});

describe('namesakes', () => {
  const twoFifths = {
    'stops.txt': TOY['stops.txt']
      .replace('Birch', '5 St')
      .replace('Peñón', '5th Street'),
  };
  const hints = async facts =>
    (await buildToy(twoFifths, facts)).stations.map(each => each.hint ?? '');

  test('are told apart by their neighbours', async () => {
    expect(await hints()).toEqual([
      '',
      'Between Alder and Cedar',
      '',
      'Next to Cedar',
    ]);
  });

  test('need only their areas where those differ', async () => {
    const areas = { Downtown: ['a', 'b'], Uptown: ['d'] };
    expect(await hints({ areas })).toEqual(['', 'Downtown', '', 'Uptown']);
  });

  test('get both within one area', async () => {
    const areas = { Downtown: ['b', 'd'] };
    expect(await hints({ areas })).toContain('Downtown, next to Cedar');
  });
});
