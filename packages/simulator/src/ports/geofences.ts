// Geofences under an iPhone's limits: few, none small, reported late, and
// silent about a circle the phone is already inside.

import { distanceM } from '@stop-alarm/engine';
import type { Fence, Point } from '@stop-alarm/engine';
import type { Timeline } from './timeline';

export const MAX_FENCES = 20;
const MIN_RADIUS_M = 100;

export interface Geofences {
  /** Replaces the fences, leaving unchanged ones undisturbed. */
  register(fences: Fence[]): void;
  moveTo(point: Point): void;
}

interface Watched {
  fence: Fence;
  inside: boolean;
}

const holds = (fence: Fence, point: Point | null): boolean =>
  point !== null &&
  distanceM(fence, point) <= Math.max(fence.radiusM, MIN_RADIUS_M);

export function createGeofences(
  timeline: Timeline,
  delayMs: number,
  report: (fenceId: string, entered: boolean) => void
): Geofences {
  let watched: Watched[] = [];
  let position: Point | null = null;

  return {
    register(fences) {
      if (fences.length > MAX_FENCES)
        throw new Error(`At most ${MAX_FENCES} fences can be registered.`);
      watched = fences.map(
        fence =>
          watched.find(old => old.fence.id === fence.id) ?? {
            fence,
            inside: holds(fence, position),
          }
      );
    },
    moveTo(point) {
      position = point;
      for (const each of watched) {
        const inside = holds(each.fence, point);
        if (inside === each.inside) continue;
        each.inside = inside;
        timeline.after(delayMs, () => {
          // Removing a fence drops its reports, even if it has come back since.
          if (watched.includes(each)) report(each.fence.id, inside);
        });
      }
    },
  };
}
