// Station search on the real packs.

import { shelf } from '@stop-alarm/timetables';
import { mapNetwork } from '../network/networkMap';
import { spokenName } from '../speech/spokenName';
import { LOCAL_NAMES } from './localNames';
import { searchStations } from './searchStations';
import { QUERIES } from './testing/queries';

const maps = Object.fromEntries(
  shelf.networks.map(({ id }) => [id, mapNetwork(shelf.load(id))])
);
const names = (networkId, query) =>
  searchStations(maps[networkId], query).map(station => station.name);

describe.each(Object.entries(maps))('%s', (networkId, map) => {
  test.each(QUERIES[networkId].map(([query, ...meant]) => [query, meant]))(
    '"%s" has its station in the top three',
    (query, [name, badge]) => {
      const top = searchStations(map, query)
        .slice(0, 3)
        .filter(
          ({ lines }) =>
            !badge || lines.some(id => map.lines.get(id).badge === badge)
        );
      expect(top.map(station => station.name)).toContain(name);
    }
  );

  test('a station is found by each of its names, and its shown name comes first', () => {
    const lost = map.pack.stations.filter(
      station =>
        spokenName(searchStations(map, station.name)[0].name) !==
          spokenName(station.name) ||
        ![station.name, ...(station.otherNames ?? [])].every(name =>
          searchStations(map, name).includes(station)
        )
    );
    expect(lost.map(station => station.name)).toEqual([]);
  });

  test('every local name belongs to a station or line of the pack', () => {
    const { stations, streets = {}, lines = {} } = LOCAL_NAMES[networkId];
    const ids = [...Object.keys(stations), ...Object.values(streets).flat()];
    expect(ids.filter(id => !map.stations.has(id))).toEqual([]);
    expect(map.pack.lines.map(line => line.badge)).toEqual(
      expect.arrayContaining(Object.keys(lines))
    );
  });

  test('a blank query lists every station', () => {
    expect(new Set(searchStations(map, ' \n'))).toEqual(
      new Set(map.pack.stations)
    );
  });
});

test('name order counts: 8 St, 14 St, 103 St, then letters', () => {
  const order = ['8 St-NYU', '14 St-Union Sq', '103 St', 'Astor Pl', 'York St'];
  const listed = names('nyc', '').filter(name => order.includes(name));
  expect([...new Set(listed)]).toEqual(order);
});

test.each([
  ['nyc', '42nd street', 'Times Sq-42 St'],
  ['nyc', 'forty second street', 'Times Sq-42 St'],
  ['nyc', 'saint george', 'St George'],
  ['chicago', 'clark and lake', 'Clark/Lake'],
  ['boston', 'harvard square station', 'Harvard'],
])('in %s, no keystroke of "%s" loses the station', (network, query, name) => {
  const typing = Array.from(query, (_, i) => query.slice(0, i + 1));
  expect(typing.filter(text => !names(network, text).includes(name))).toEqual(
    []
  );
});

test.each([
  ['nyc', '77 st r', '77 St', 'R'],
  ['nyc', '86th & broadway', '86 St', '1'],
  ['nyc', '72nd and central park west', '72 St', 'C'],
  ['nyc', '72nd and 2nd ave', '72 St', 'Q'],
  ['nyc', '125th and lenox', '125 St', '2'],
  ['chicago', 'brn kedzie', 'Kedzie', 'Brown'],
  ['boston', 'green line park', 'Park Street', 'B'],
  ['la', 'purple line western', 'Wilshire / Western', 'D'],
  ['philadelphia', '40th el', '40th St', 'L'],
  ['philadelphia', 'spring garden bsl', 'Broad-Spring Garden', 'B1'],
])('in %s, "%s" puts %s on the %s first', (network, query, name, badge) => {
  const map = maps[network];
  const [first] = searchStations(map, query);
  expect(first.name).toBe(name);
  expect(first.lines.map(id => map.lines.get(id).badge)).toContain(badge);
});

test('a station is not listed for being next to the one asked for', () => {
  expect(names('chicago', 'logan square')).toEqual(['Logan Square']);
});

test('a number is never taken for a slip of another', () => {
  expect(names('nyc', '104th st')).toEqual(['104 St', '104 St']);
});

test.each(['zzzz', 'xyzzy street', '999', '地铁', 'constructor'])(
  '"%s" matches nothing',
  query => expect(names('nyc', query)).toEqual([])
);

test('only the start of a very long paste is read', () => {
  expect(names('nyc', `bowling green${' '.repeat(1e6)}fulton`)).toEqual([
    'Bowling Green',
  ]);
  expect(names('nyc', 'st'.repeat(1e6))).toEqual([]);
});
