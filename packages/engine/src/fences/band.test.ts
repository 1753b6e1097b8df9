// A rider who travels from one station to another without a fix.

import { shelf } from '@stop-alarm/timetables';
import fc from 'fast-check';
import { distanceM } from '../network/distance';
import { mapNetwork } from '../network/networkMap';
import { planBand } from './band';
import { fenceStationId, isLeaveRing } from './circles';
import { planFences } from './plan';

const CAP = 20;

const holds = (fence, point) => distanceM(fence, point) <= fence.radiusM;

/** The first ring that a phone here would report as soon as it is registered. */
const misplaced = (fences, point) =>
  fences.find(
    fence =>
      fenceStationId(fence.id) === null &&
      holds(fence, point) !== isLeaveRing(fence)
  );

test.each(['nyc', 'boston', 'chicago'])(
  'in %s the band closes in on the rider, and keeps the saved stations',
  networkId => {
    const map = mapNetwork(shelf.load(networkId));
    const station = fc.noBias(fc.constantFrom(...map.pack.stations));
    const savedIds = fc.shuffledSubarray([...map.stations.keys()], {
      minLength: 5,
      maxLength: 5,
    });

    fc.assert(
      fc.property(station, station, savedIds, (from, to, saved) => {
        let fences = planFences(map, saved, from, CAP);
        fc.pre(distanceM(from, to) < 30_000 && !!misplaced(fences, to));

        for (let wakes = 0; misplaced(fences, to); wakes++) {
          expect(wakes).toBeLessThan(20);
          fences = planBand(fences, misplaced(fences, to), saved, CAP);
        }

        const [outer, inner] = fences;
        const innerM = distanceM(outer, inner) === 0 ? inner.radiusM : 0;
        expect(holds(outer, to)).toBe(true);
        expect(outer.radiusM - innerM).toBeLessThanOrEqual(
          Math.max(700, outer.radiusM / 4)
        );
        const ids = fences.map(({ id }) => id);
        expect(ids).toHaveLength(CAP);
        expect(new Set(ids).size).toBe(CAP);
        expect(ids.map(fenceStationId)).toEqual(expect.arrayContaining(saved));
      }),
      { seed: 20, numRuns: 100 }
    );
  }
);
