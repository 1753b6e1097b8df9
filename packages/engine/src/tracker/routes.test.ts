import { shelf } from '@stop-alarm/timetables';
import { sum } from './belief';
import { chartRoutes } from './routes';
import { mapOf } from './testing/rides';

/** How deeply the callbacks of built-in methods nest while some work runs. */
function deepestNesting(work) {
  let depth = 0;
  let deepest = 0;
  const methods = [
    [Array.prototype, 'map'],
    [Array.prototype, 'forEach'],
    [Map.prototype, 'forEach'],
  ].map(([owner, name]) => [owner, name, owner[name]]);
  for (const [owner, name, real] of methods)
    owner[name] = function (...args) {
      deepest = Math.max(deepest, ++depth);
      const result = real.apply(this, args);
      depth--;
      return result;
    };
  try {
    work();
  } finally {
    for (const [owner, name, real] of methods) owner[name] = real;
  }
  return deepest;
}

describe.each(shelf.networks.map(({ id }) => id))('%s', network => {
  const map = mapOf(network);
  const ids = [...map.stations.keys()];
  const saved = [{ stationId: ids[0], role: 'destination' }];
  const chart = () => chartRoutes({ map, saved, leadStops: 1 }, []);

  test('the chances of the trains from a station add up to one', () => {
    const routes = chart();
    for (const id of ids.filter(each => routes.tracks.get(each).length > 0))
      expect(sum(routes.boarding(id).map(({ chance }) => chance))).toBeCloseTo(
        1
      );
  });

  test('the longest line cannot overflow Hermes’s native stack', () => {
    const nesting = deepestNesting(() => {
      for (const id of ids) {
        const routes = chart();
        for (const { hop } of routes.boarding(id)) routes.prospects(hop);
      }
    });
    expect(nesting).toBeLessThan(10);
  });
});
