// Which lines a station shows, when some call there only at night or rarely.

import { buildToy, NORTH, RED, timetable, withRows } from '../testing/toyFeed';

const BLUE = { ...RED, id: 'blue', badge: 'B', routes: ['x'] };
const EXPRESS = 'x week a@08:00:00 d@08:05:00';
const LOCAL = NORTH.replace('r ', 'x ');
const NIGHT_LOCAL = LOCAL.replaceAll('@08', '@26');

test.each([
  ['locals by day', [NORTH, EXPRESS, LOCAL], ['red', 'blue']],
  ['locals at night', [NORTH, EXPRESS, NIGHT_LOCAL], ['red']],
  ['one local in thirty', [NORTH, ...Array(29).fill(EXPRESS), LOCAL], ['red']],
  ['only at night', [NORTH, NIGHT_LOCAL], ['red', 'blue']],
  ['the only trains there, at night', [EXPRESS, NIGHT_LOCAL], ['blue']],
])("a local stop's badges when Blue runs %s", async (_, trips, lines) => {
  const pack = await buildToy(
    {
      ...withRows('routes.txt', 'x,1'),
      ...timetable('r week c@08:00:00 d@08:03:00', ...trips),
    },
    { lines: [RED, BLUE] }
  );
  expect(pack.stations[1]).toMatchObject({ name: 'Birch', lines });
  expect(pack.patterns).toContainEqual(
    expect.objectContaining({
      lineId: 'blue',
      stops: expect.arrayContaining(['toy:b']),
    })
  );
});
