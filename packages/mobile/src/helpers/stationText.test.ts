// A row is its name, hint and badges, and is read out as the same three.

import { mapNetwork } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { readStation } from './stationText';

test.each(shelf.networks)('no two rows of $id are alike', ({ id }) => {
  const map = mapNetwork(shelf.load(id));
  const rows = map.pack.stations.map(station => readStation(station, map));
  expect(rows.filter((row, at) => rows.indexOf(row) !== at)).toEqual([]);
});
