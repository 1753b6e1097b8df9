// Our StationWatcher module as Wake and Fences behave in Kotlin and Swift. The
// fences outlive the process; the lease and the queue die with it.

import { distanceM } from '@stop-alarm/engine';

const LEASE_TICKS = 12;

export function createFakeWatcher({ limit, startProcess }) {
  let position = null;
  let life;

  const isInside = fence => distanceM(position, fence) <= fence.radiusM;

  function report(fenceId, entered) {
    life.ticksLeft = LEASE_TICKS;
    const crossing = { serial: ++life.serial, fenceId, entered };
    if (life.listening) return life.onCrossing(crossing);
    life.waiting.push(crossing);
    startProcess();
  }

  const watcher = {
    fences: [],
    obstacles: [],
    refusesFences: false,
    uptime: 1000,
    report,
    isAwake: () => life.ticksLeft > 0,

    reset() {
      life = { serial: 0, ticksLeft: 0, waiting: [], listening: false };
    },

    moveTo(next) {
      const before = watcher.fences.map(fence => position && isInside(fence));
      position = next;
      watcher.fences.forEach((fence, index) => {
        if (before[index] !== null && before[index] !== isInside(fence))
          report(fence.id, isInside(fence));
      });
    },

    tick() {
      if (life.ticksLeft === 0) return;
      if (life.listening) life.onTick?.();
      life.ticksLeft--;
    },

    module: {
      async setFences(fences) {
        if (fences.length > limit) throw new Error('Too many fences.');
        if (watcher.refusesFences) throw new Error('not_armed');
        const kept = watcher.fences.map(fence => fence.id);
        watcher.fences = fences;
        await null;
        for (const fence of fences) {
          if (!position || kept.includes(fence.id)) continue;
          const side = isInside(fence) ? 'inside' : 'outside';
          if (![side, 'either'].includes(fence.riderSide))
            report(fence.id, isInside(fence));
        }
      },
      getFences: async () =>
        watcher.fences.map(({ id, lat, lon, radiusM }) => ({
          id,
          lat,
          lon,
          radiusM,
        })),
      async listen() {
        const mine = life;
        await null;
        mine.listening = true;
        mine.waiting.splice(0).forEach(crossing => mine.onCrossing(crossing));
      },
      stayAwake() {
        life.ticksLeft = LEASE_TICKS;
      },
      sleep(lastSerial) {
        if (lastSerial === life.serial) life.ticksLeft = 0;
      },
      uptime: () => watcher.uptime,
      getObstacles: async () => watcher.obstacles,
      onCrossing: listener => (life.onCrossing = listener),
      onTick: listener => (life.onTick = listener),
    },
  };
  watcher.reset();
  return watcher;
}
