// A phone in memory: every port the alarm needs, under a real phone's limits,
// with controls for the world around it. Tests, preview and replay share it.

import type {
  AudioOutput,
  MotionReading,
  Obstacle,
  PermissionStep,
  Point,
  Ports,
  Storage,
} from '@stop-alarm/engine';
import { createLocalAudio } from './audio';
import { createLease } from './lease';
import { createLocalMotion } from './motion';
import { createLocalNotifier } from './notifier';
import { createLocalPermissions } from './permissions';
import type { PermissionAnswer } from './permissions';
import { createRecorder } from './recorder';
import type { Observed } from './recorder';
import { createLocalStorage } from './storage';
import type { StorageFaults } from './storage';
import { createTimeline } from './timeline';
import { createLocalWatcher } from './watcher';

/** A fixed weekday morning, so that runs repeat exactly. */
const DEFAULT_START = Date.UTC(2026, 0, 6, 13);
/** An ordinary fix in the open. */
const DEFAULT_ACCURACY_M = 20;

export interface LocalPhoneOptions {
  storage?: Storage;
  /** How late a geofence crossing is reported. None by default. */
  wakeDelaySec?: number;
  /** The wall clock at the start, in milliseconds. */
  startAt?: number;
}

export interface LocalPhone {
  ports: Ports;
  /** Moves the clock, delivering ticks and fence reports on the way. */
  advance(seconds: number): Promise<void>;
  /** A fix the phone could get now. It reaches the app only if that is asking. */
  moveTo(fix: Point & { accuracyM?: number; takenAt?: number }): Promise<void>;
  /** It lies still until set. Null is a dead accelerometer. */
  setMotion(reading: MotionReading | null): void;
  setAudioOutput(output: AudioOutput): void;
  /** How a prompt will be answered, or was. Granted unless set. */
  setPermission(step: PermissionStep, answer: PermissionAnswer): void;
  setObstacles(further: Obstacle[]): void;
  failStorage(faults: StorageFaults): void;
  tapGotIt(stationId: string): void;
  /** Sets the wall clock forwards or back. */
  shiftClock(seconds: number): void;
  /** Stops ticks and fixes until something wakes the app again. */
  suspend(): void;
  /**
   * Ends the app's process. Storage, fences and notifications stay, and
   * crossings and taps wait for the next alarm created on these ports.
   */
  kill(): void;
  observe(): Observed;
  subscribe(listener: () => void): () => void;
}

export function createLocalPhone(options: LocalPhoneOptions = {}): LocalPhone {
  const { wakeDelaySec = 0, startAt = DEFAULT_START } = options;
  const recorder = createRecorder();
  const timeline = createTimeline(startAt, recorder.settle);
  const lease = createLease(timeline, recorder);
  const permissions = createLocalPermissions(recorder);
  const storage = createLocalStorage(recorder, options.storage);
  const motion = createLocalMotion(timeline, recorder);
  const audio = createLocalAudio(timeline, recorder);
  const notifier = createLocalNotifier(timeline, recorder, () =>
    permissions.blocked(['notifications'])
  );
  const watcher = createLocalWatcher(
    timeline,
    recorder,
    lease,
    permissions.blocked,
    wakeDelaySec * 1000
  );

  return {
    ports: {
      watcher: watcher.port,
      clock: {
        now: timeline.now,
        uptime: timeline.uptime,
        onTick: lease.onTick,
      },
      motion: motion.port,
      notifier: notifier.port,
      vibrator: {
        pulse: () => recorder.record({ pulses: recorder.seen.pulses + 1 }),
      },
      audioRoute: audio.route,
      voice: audio.voice,
      permissions: permissions.port,
      storage: storage.port,
    },
    advance: seconds => timeline.advance(seconds * 1000),
    moveTo({
      lat,
      lon,
      accuracyM = DEFAULT_ACCURACY_M,
      takenAt = timeline.now(),
    }) {
      watcher.moveTo({ lat, lon, accuracyM, takenAt });
      return timeline.advance(0);
    },
    setMotion: motion.set,
    setAudioOutput: audio.setOutput,
    setPermission: permissions.setAnswer,
    setObstacles: permissions.setObstacles,
    failStorage: storage.fail,
    tapGotIt: notifier.tapGotIt,
    shiftClock: seconds => timeline.shift(seconds * 1000),
    suspend: lease.end,
    kill() {
      lease.end();
      lease.onTick(null);
      motion.port.stop();
      watcher.kill();
      notifier.kill();
      audio.kill();
    },
    observe: () => recorder.seen,
    subscribe: recorder.subscribe,
  };
}
