// Turns the phone's fixes into what the tracker takes: no broken or repeated
// ones, and an age that survives a change of the wall clock.

import type { Clock, Fix } from '../ports';
import type { Sighting } from '../tracker/types';

/** The two clocks drift apart by less than this unless one has been set. */
const SLACK_MS = 2000;

export function createSighter(clock: Clock): (fix: Fix) => Sighting | null {
  let offset = clock.now() - clock.uptime();
  let jumpMs = 0;
  let lastTakenAt: number | null = null;
  let lastAccuracyM: number | null = null;

  function ageOf(takenAt: number): number {
    const now = clock.now();
    const moved = now - clock.uptime() - offset;
    offset += moved;
    if (Math.abs(moved) > SLACK_MS) jumpMs = moved;
    // The fix was stamped either since the last jump or before it.
    const ages = [now - takenAt, now - takenAt - jumpMs].filter(
      age => age > -SLACK_MS
    );
    return ages.length ? Math.max(0, Math.min(...ages)) : 0;
  }

  return ({ lat, lon, accuracyM, takenAt }) => {
    // iOS marks an invalid fix with a negative accuracy.
    if (!Number.isFinite(lat + lon + accuracyM + takenAt) || accuracyM < 0)
      return null;
    if (takenAt === lastTakenAt && accuracyM === lastAccuracyM) return null;
    lastTakenAt = takenAt;
    lastAccuracyM = accuracyM;
    return { lat, lon, accuracyM, ageMs: ageOf(takenAt) };
  };
}
