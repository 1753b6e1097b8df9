// The six committed packs: sound, small, stable in their ids, true to the maps.

import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import released from '../released-station-ids.json';
import { findFaults } from './build/faults';
import { readNetworkFacts } from './networkFacts';
import { packFiles as webPackFiles } from './packFiles.web';
import { shelf } from './shelf';

const stationsByStop = pack =>
  new Map(
    pack.stations.flatMap(station =>
      station.platforms.flatMap(({ ids }) => ids.map(id => [id, station]))
    )
  );

/** A line's patterns, each as its station names with " > " between. */
function routesOf(networkId, lineId) {
  const pack = shelf.load(networkId);
  const stations = stationsByStop(pack);
  return pack.patterns
    .filter(pattern => pattern.lineId === lineId)
    .map(({ stops }) => stops.map(id => stations.get(id).name).join(' > '));
}

const named = (networkId, name) =>
  shelf.load(networkId).stations.filter(station => station.name === name);

describe.each(shelf.networks)('$name', ({ id, name }) => {
  const pack = shelf.load(id);
  const stations = stationsByStop(pack);

  test('is the same network on the shelf, in its facts and in the preview', () => {
    expect(pack.network).toMatchObject({ id, name });
    expect(readNetworkFacts().find(each => each.id === id).name).toBe(name);
    expect(webPackFiles[id]()).toEqual(pack);
  });

  test('has no unserved station and no impossible hop', () => {
    expect(findFaults(pack)).toEqual([]);
  });

  test('has exactly one segment for each hop of its patterns', () => {
    const hops = pack.patterns.flatMap(({ lineId, stops }) =>
      stops
        .slice(1)
        .map((to, index) =>
          [lineId, stations.get(stops[index]).id, stations.get(to).id].join()
        )
    );
    const segments = pack.segments.map(each =>
      [each.lineId, each.fromStationId, each.toStationId].join()
    );
    expect(segments.sort()).toEqual([...new Set(hops)].sort());
  });

  test('puts each stop id on one platform', () => {
    const ids = pack.stations.flatMap(station =>
      station.platforms.flatMap(platform => platform.ids)
    );
    expect(ids).toHaveLength(stations.size);
  });

  test('tells namesakes apart, even without their badges', () => {
    const rows = pack.stations.map(each => `${each.name} / ${each.hint}`);
    const alike = rows.filter((row, index) => rows.indexOf(row) !== index);
    expect(alike).toEqual([]);
  });

  // Riders' phones hold these ids. docs/timetables.md says what to do on a failure.
  test('keeps every released station id', () => {
    const ids = pack.stations.map(station => station.id);
    expect(ids.sort()).toEqual([...released[id]].sort());
  });
});

test('the six packs are under 1 MB together', () => {
  const folder = join(__dirname, '../packs');
  const sizes = readdirSync(folder).map(
    file => statSync(join(folder, file)).size
  );
  expect(sizes).toHaveLength(6);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(1e6);
});

test('only the pack asked for is parsed', () => {
  jest.isolateModules(() => {
    const parseNyc = jest.fn(() => ({}));
    jest.doMock('../packs/nyc.json', parseNyc);
    const fresh = require('./index').shelf;
    expect(fresh.load('bart').network.id).toBe('bart');
    expect(parseNyc).not.toHaveBeenCalled();
    fresh.load('nyc');
    expect(parseNyc).toHaveBeenCalledTimes(1);
  });
  jest.dontMock('../packs/nyc.json');
});

test.each(['paris', 'constructor'])('"%s" is no network', id => {
  expect(() => shelf.load(id)).toThrow('There is no network');
});

describe('known facts', () => {
  test.each([
    ['nyc', 'A', '59 St-Columbus Circle > 125 St'],
    [
      'nyc',
      'A',
      '59 St-Columbus Circle > 72 St > 81 St-Museum of Natural History > 86 St > 96 St > 103 St > Cathedral Pkwy (110 St) > 116 St > 125 St',
    ],
    ['nyc', '6', '3 Av-138 St > Hunts Point Av > Parkchester'],
    [
      'boston',
      'Red',
      'JFK/UMass > Savin Hill > Fields Corner > Shawmut > Ashmont',
    ],
    [
      'boston',
      'Red',
      'JFK/UMass > North Quincy > Wollaston > Quincy Center > Quincy Adams > Braintree',
    ],
    [
      'bart',
      'Red',
      'San Bruno > San Francisco International Airport > Millbrae',
    ],
    ['la', 'A', '5th Street > 1st Street > Downtown Long Beach'],
  ])('%s %s runs %s', (networkId, lineId, stretch) => {
    expect(routesOf(networkId, lineId)).toContainEqual(
      expect.stringContaining(stretch)
    );
  });

  const CLOCKWISE = ['Clark/Lake', 'Washington/Wabash', 'Adams/Wabash'];
  test.each([
    ['Brn', [...CLOCKWISE].reverse()],
    ['Org', CLOCKWISE],
    ['Pink', CLOCKWISE],
    ['P', CLOCKWISE],
  ])('%s goes round the Loop one way: %j', (lineId, order) => {
    const routes = routesOf('chicago', lineId).join('\n');
    expect(routes).toContain(order.join(' > '));
    expect(routes).not.toContain([...order].reverse().join(' > '));
  });

  test('Times Sq is one station, Port Authority included', () => {
    expect(named('nyc', 'Times Sq-42 St')).toMatchObject([
      {
        lines: expect.arrayContaining(['1', '7', 'A', 'Q', 'GS']),
        otherNames: expect.arrayContaining([
          '42 St-Port Authority Bus Terminal',
        ]),
      },
    ]);
  });

  test.each([
    ['philadelphia', '8th-Market', ['B3', 'L1', 'PATCO']],
    ['philadelphia', '69th St Transit Center', ['L1', 'M1', 'D1', 'D2']],
    ['la', 'Expo / Crenshaw', ['E', 'K']],
  ])('%s %s is one station of %j', (networkId, name, lines) => {
    expect(named(networkId, name)).toMatchObject([{ lines }]);
  });

  test('the five 23 St stations are different ones, each with its daytime lines', () => {
    const badges = shelf
      .load('nyc')
      .stations.filter(each => each.name.startsWith('23 St'))
      .map(each => each.lines.join(''));
    expect(badges).toEqual(['1', '6', 'CE', 'FM', 'NRW']);
  });

  test("Camden's City Hall cannot be taken for Philadelphia's", () => {
    expect(named('philadelphia', 'City Hall')).toMatchObject([
      { hint: 'Camden, New Jersey' },
    ]);
  });

  test("Chicago's Roosevelt is both elevated and underground", () => {
    const [{ platforms }] = named('chicago', 'Roosevelt');
    expect(new Set(platforms.map(each => each.underground)).size).toBe(2);
  });
});
