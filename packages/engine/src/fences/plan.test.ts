// The plan's promise, checked on the real packs by walking into stations and
// asking which fences were crossed on the way.

import { shelf } from '@stop-alarm/timetables';
import fc from 'fast-check';
import {
  distanceM,
  METRES_PER_DEGREE,
  metresPerDegreeEast,
} from '../network/distance';
import { mapNetwork } from '../network/networkMap';
import { fenceStationId, planFences, planHolds } from './plan';

const RUNS = { seed: 20, numRuns: 60 };
const maps = Object.fromEntries(
  shelf.networks.map(({ id }) => [id, mapNetwork(shelf.load(id))])
);

const moved = (from, metres, degrees) => ({
  lat:
    from.lat +
    (metres * Math.cos((degrees * Math.PI) / 180)) / METRES_PER_DEGREE,
  lon:
    from.lon +
    (metres * Math.sin((degrees * Math.PI) / 180)) /
      metresPerDegreeEast(from.lat),
});

// Jest makes every read of a global slow, and this runs millions of times.
const { abs } = Math;

const inside = (fence, point) =>
  abs(fence.lat - point.lat) * METRES_PER_DEGREE <= fence.radiusM &&
  distanceM(fence, point) <= fence.radiusM;

/** The fences with one point inside and the other outside: any path crosses them. */
const crossed = (fences, from, to) =>
  fences.filter(fence => inside(fence, from) !== inside(fence, to));

/** Each station's platforms, and spots all round the edge of its radius. */
const spots = new Map(
  Object.values(maps)
    .flatMap(map => map.pack.stations)
    .map(station => [
      station,
      station.platforms.flatMap(platform => [
        platform,
        ...[0, 45, 90, 135, 180, 225, 270, 315].map(degrees =>
          moved(platform, station.radiusM - 0.5, degrees)
        ),
      ]),
    ])
);

/** The stations, away from the rider, with a spot that can be reached unnoticed. */
function unguarded(map, fences, position) {
  const sides = fences.map(fence => inside(fence, position));
  const unnoticed = spot =>
    fences.every((fence, i) => inside(fence, spot) === sides[i]);
  return map.pack.stations
    .filter(
      station =>
        spots.get(station).some(unnoticed) &&
        station.platforms.every(
          platform => distanceM(position, platform) > station.radiusM
        )
    )
    .map(station => station.name);
}

const bearing = fc.noBias(fc.integer({ min: 0, max: 359 }));
const metres = (...limits) =>
  fc.oneof(...limits.map(max => fc.noBias(fc.integer({ min: 0, max }))));

function outings(map, stations = map.pack.stations) {
  return fc.record({
    position: fc
      .tuple(
        fc.noBias(fc.constantFrom(...stations)),
        metres(200, 400, 1000, 3000, 20_000, 1_000_000),
        bearing
      )
      .map(([station, away, degrees]) => moved(station, away, degrees)),
    saved: fc.shuffledSubarray([...map.stations.keys()], {
      minLength: 5,
      maxLength: 5,
    }),
  });
}

const named = (map, name) =>
  map.pack.stations.find(station => station.name.includes(name));

const around = (map, name, reachM) =>
  map.stopsNear(named(map, name), reachM).map(stop => stop.station);

const PLACES = [
  ...Object.entries(maps).map(([id, map]) => [id, map, map.pack.stations]),
  ['midtown Manhattan', maps.nyc, around(maps.nyc, 'Times Sq', 1200)],
  ['lower Manhattan', maps.nyc, around(maps.nyc, 'WTC Cortlandt', 700)],
  [
    'West Philadelphia',
    maps.philadelphia,
    around(maps.philadelphia, '40th St Portal', 1800),
  ],
];

describe.each(PLACES)('%s', (_place, map, stations) => {
  const centres = new Set(
    map.pack.stations
      .flatMap(station => [station, ...station.platforms])
      .map(({ lat, lon }) => `${lat},${lon}`)
  );

  test.each([20, 100])('a plan of %i guards every station', cap => {
    const circles = new Map();
    fc.assert(
      fc.property(outings(map, stations), ({ position, saved }) => {
        const fences = planFences(map, saved, position, cap);
        expect(fences.length).toBeLessThanOrEqual(cap);
        expect(new Set(fences.map(({ id }) => id)).size).toBe(fences.length);
        expect(fences.map(({ id }) => fenceStationId(id))).toEqual(
          expect.arrayContaining(saved)
        );
        const faulty = fences.filter(({ id, lat, lon, radiusM }) => {
          const shape = `${lat},${lon},${radiusM}`;
          if (!circles.has(id)) circles.set(id, shape);
          return (
            circles.get(id) !== shape ||
            !centres.has(`${lat},${lon}`) ||
            radiusM < 100 ||
            id.length > 100
          );
        });
        expect(faulty).toEqual([]);
        expect(unguarded(map, fences, position)).toEqual([]);
        expect(planHolds(map, fences, position)).toBe(true);
      }),
      RUNS
    );
  });

  test.each([20, 100])('a plan of %i guards them wherever it holds', cap => {
    let held = 0;
    fc.assert(
      fc.property(
        outings(map, stations),
        fc.array(fc.tuple(metres(100, 300, 1000, 10_000), bearing), {
          minLength: 3,
          maxLength: 3,
        }),
        ({ position, saved }, moves) => {
          const fences = planFences(map, saved, position, cap);
          for (const [away, degrees] of moves) {
            const later = moved(position, away, degrees);
            if (!planHolds(map, fences, later)) continue;
            held++;
            expect(unguarded(map, fences, later)).toEqual([]);
          }
        }
      ),
      RUNS
    );
    expect(held).toBeGreaterThan(RUNS.numRuns);
  });
});

describe('a rider near a station', () => {
  const map = maps.boston;
  const davis = named(map, 'Davis');
  const [platform] = davis.platforms;
  const planAt = awayM =>
    planFences(map, [davis.id], moved(platform, awayM, 45), 20);
  const entries = (fences, awayM, laterM) =>
    crossed(
      fences,
      moved(platform, awayM, 45),
      moved(platform, laterM, 45)
    ).map(({ id }) => fenceStationId(id));

  test('is noticed well before the platform', () => {
    expect(entries(planAt(700), 700, 240)).toContain(davis.id);
  });

  test.each([240, 160, 140, 105])(
    'is noticed at the platform from a home %i m away',
    awayM => {
      expect(entries(planAt(awayM), awayM, 0)).toContain(davis.id);
    }
  );

  test('needs a new plan once inside its circle, and keeps that circle', () => {
    const [before, after] = [planAt(700), planAt(200)];
    expect(planHolds(map, before, moved(platform, 200, 45))).toBe(false);
    const own = before.find(({ id }) => fenceStationId(id) === davis.id);
    expect(after).toContainEqual(own);
  });

  test('needs no new plan for the noise in fixes at a desk', () => {
    for (const awayM of [60, 150, 200, 500, 900])
      for (const degrees of [0, 90, 180, 270]) {
        const noisy = moved(moved(platform, awayM, 45), 35, degrees);
        expect(planHolds(map, planAt(awayM), noisy)).toBe(true);
      }
  });

  test('cannot be placed by the plan: homes a street apart share one', () => {
    expect(planAt(540)).toEqual(planAt(550));
  });
});

test('far from every station, entry rings cover the network', () => {
  const london = { lat: 51.5, lon: -0.1 };
  const fences = planFences(maps.nyc, [], london, 20);
  expect(fences.length).toBeLessThan(6);
  expect(fenceStationId(fences[0].id)).toBeNull();
  expect(unguarded(maps.nyc, fences, london)).toEqual([]);
  expect(planHolds(maps.nyc, fences, named(maps.nyc, 'Times Sq'))).toBe(false);
});

test('with no position, it fences the saved stations and their neighbours', () => {
  const ids = names => names.map(name => named(maps.boston, name).id);
  const saved = ids(['Davis', 'Braintree']);
  const fences = planFences(maps.boston, [...saved, 'closed'], null, 20);
  expect(fences).toHaveLength(20);
  expect(fences.map(({ id }) => fenceStationId(id))).toEqual(
    expect.arrayContaining([...saved, ...ids(['Porter', 'Quincy Adams'])])
  );
  expect(planHolds(maps.boston, fences, named(maps.boston, 'Davis'))).toBe(
    false
  );
});

test("no plan, or another network's, does not hold", () => {
  const position = named(maps.nyc, 'Times Sq');
  const bostons = planFences(maps.boston, [], position, 20);
  expect(planHolds(maps.nyc, [], position)).toBe(false);
  expect(planHolds(maps.nyc, bostons, position)).toBe(false);
});

test('where trolley stops are densest, guarding them comes before far saved stations', () => {
  const map = maps.philadelphia;
  const saved = [
    'Lindenwold',
    'Ashland',
    'Woodcrest',
    'Westmont',
    'Haddonfield',
  ];
  const position = { lat: 39.949, lon: -75.20888 };
  const ids = saved.map(name => named(map, name).id);
  const fences = planFences(map, ids, position, 20);
  expect(fences).toHaveLength(20);
  expect(unguarded(map, fences, position)).toEqual([]);
});
