import { createSighter } from './sightings';

const HOUR = 3_600_000;
const place = { lat: 1, lon: 2, accuracyM: 20 };

test.each([0, HOUR, -HOUR])(
  'a fix keeps its age when the clock jumps %d ms',
  jump => {
    let now = 10 * HOUR;
    const sight = createSighter({ now: () => now, uptime: () => 0 });
    const takenBefore = now - 8000;
    now += jump;
    expect(sight({ ...place, takenAt: takenBefore }).ageMs).toBe(8000);
    expect(sight({ ...place, takenAt: now - 3000 }).ageMs).toBe(3000);
  }
);

test('a fix from the future is fresh, and a repeat is dropped', () => {
  const sight = createSighter({ now: () => 0, uptime: () => 0 });
  expect(sight({ ...place, takenAt: HOUR })).toEqual({ ...place, ageMs: 0 });
  expect(sight({ ...place, takenAt: HOUR })).toBeNull();
});
