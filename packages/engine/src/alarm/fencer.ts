// Keeps the phone's geofences in step with the rider's choices and whereabouts.
// It holds the plan, whose circles are centred on stations, and never a fix.

import { planBand } from '../fences/band';
import { fenceStationId, isLeaveRing } from '../fences/circles';
import { planFences, planHolds } from '../fences/plan';
import type { Point } from '../network/pack';
import type { Fence, StationWatcher } from '../ports';
import type { Goals, Sighting } from '../tracker/types';
import { ask, createOutlet } from './attempt';

/** A vaguer fix could centre the plan on the wrong handful of stations. */
const PLAN_ACCURACY_M = 100;
/** In a minute a train can leave the area that a plan covers. */
const PLAN_AGE_MS = 60_000;

export interface Fencer {
  /** Arms for new goals, or disarms for none. Never rejects. */
  aim(goals: Goals | null): Promise<void>;
  /** Registers the plan again, as the phone drops fences without saying so. */
  rearm(): Promise<void>;
  see(fix: Sighting): void;
  cross(fenceId: string, entered: boolean): void;
  /** Before the phone sleeps: makes up for a ring that was crossed with no fix since. */
  settle(): void;
}

const idsOf = (fences: Fence[]): string =>
  fences
    .map(fence => fence.id)
    .sort()
    .join();

const savedIdsOf = ({ saved }: Goals): string[] =>
  saved.map(each => each.stationId);

export function createFencer(watcher: StationWatcher): Fencer {
  const outlet = createOutlet();
  /** Undefined until the first aim. */
  let goals: Goals | null | undefined;
  let fences: Fence[] = [];
  /** Whether the plan was made from a fix, for the stations saved now. */
  let current = false;
  /** For each ring crossed since the last good fix, whether the rider is inside. */
  const insideRing = new Map<string, boolean>();

  const plan = (aimed: Goals, position: Point | null): Fence[] =>
    planFences(aimed.map, savedIdsOf(aimed), position, watcher.maxFences);

  function register(next: Fence[]): Promise<void> {
    fences = next;
    return outlet.send(() => watcher.start(next));
  }

  return {
    async aim(next) {
      const before = goals;
      goals = next;
      current = false;
      if (!next) {
        fences = [];
        if (before !== null) await outlet.send(() => watcher.stop());
      } else if (!before) {
        // An earlier process's plan knew where the rider was. This one does not.
        const kept = await ask(() => watcher.registered(), []);
        if (goals && fences.length === 0)
          await register(kept.length ? kept : plan(goals, null));
      } else if (idsOf(fences) === idsOf(plan(before, null))) {
        // A plan made from a fix is kept until the next fix can replace it.
        await register(plan(next, null));
      }
    },

    async rearm() {
      if (fences.length) await register(fences);
    },

    see(fix) {
      if (!goals || fix.accuracyM > PLAN_ACCURACY_M || fix.ageMs > PLAN_AGE_MS)
        return;
      insideRing.clear();
      if (current && planHolds(goals.map, fences, fix)) return;
      current = true;
      const next = plan(goals, fix);
      if (idsOf(next) !== idsOf(fences)) void register(next);
    },

    cross(fenceId, entered) {
      outlet.retry();
      if (fenceStationId(fenceId) === null) insideRing.set(fenceId, entered);
    },

    settle() {
      const crossed = fences.find(
        fence => insideRing.get(fence.id) === !isLeaveRing(fence)
      );
      insideRing.clear();
      if (goals && crossed)
        void register(
          planBand(fences, crossed, savedIdsOf(goals), watcher.maxFences)
        );
    },
  };
}
