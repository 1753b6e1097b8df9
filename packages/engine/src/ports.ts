// Everything the alarm needs from a phone. Each port has one phone adapter in
// packages/mobile/src/services and one local version in packages/simulator.
// Any method may throw or reject; the alarm carries on.

import type { Point } from './network/pack';

export interface Fix extends Point {
  accuracyM: number;
  /** When the phone took it, on the wall clock. */
  takenAt: number;
}

/** A circle the phone watches while the app sleeps. Its centre is a station's. */
export interface Fence extends Point {
  /** The same id always means the same circle. */
  id: string;
  radiusM: number;
}

export interface StationWatcher {
  readonly maxFences: number;
  /** Replaces the registered fences, leaving unchanged ones undisturbed. */
  start(fences: Fence[]): Promise<void>;
  stop(): Promise<void>;
  /** The fences registered now, which outlive the process. */
  registered(): Promise<Fence[]>;
  /** Crossings from before the listeners were added are delivered to them. */
  onEnter(listener: (fenceId: string) => void): void;
  onExit(listener: (fenceId: string) => void): void;
  /** Keeps the process running and ticking. Lapses unless renewed each tick. */
  stayAwake(): void;
  /** Also ends the wake that the phone starts by itself at a crossing. */
  sleep(): void;
  startFixes(listener: (fix: Fix) => void): void;
  stopFixes(): void;
}

export interface Clock {
  /** Wall-clock milliseconds. The rider or the network can move it. */
  now(): number;
  /** Milliseconds that only go forwards, deep sleep included. */
  uptime(): number;
  /** Fires about every 5 s between the watcher's stayAwake and sleep. */
  onTick(listener: () => void): void;
}

/**
 * A number is the shake: the standard deviation of the acceleration's magnitude
 * in m/s². The words are for a sensor that can say no more than that.
 */
export type MotionReading = number | 'moving' | 'still';

export interface Motion {
  start(): void;
  stop(): void;
  /** Motion since the last read, or null when there were too few samples. */
  read(): MotionReading | null;
}

export interface Notice {
  title: string;
  body: string;
}

export interface AlertNotice extends Notice {
  stationId: string;
}

export interface Notifier {
  /** The quiet lock-screen card, replaced in place. */
  showCard(notice: Notice): Promise<void>;
  hideCard(): Promise<void>;
  showAlert(notice: AlertNotice): Promise<void>;
  /** New words for an alert that is already ringing. */
  rewordAlert(notice: AlertNotice): Promise<void>;
  hideAlert(stationId: string): Promise<void>;
  /**
   * Has the system repeat an alert from a wall-clock time in case the process
   * is suspended, replacing any earlier backup. Only iOS needs it.
   */
  scheduleBackup(notice: AlertNotice, at: number): Promise<void>;
  cancelBackup(): Promise<void>;
  /** Got it, on an alert or a backup, even one posted by an earlier process. */
  onGotIt(listener: (stationId: string) => void): void;
}

export interface Vibrator {
  pulse(): void;
}

/** 'bluetooth' is Bluetooth earbuds. A known car or speaker is 'speaker'. */
export type AudioOutput = 'headphones' | 'bluetooth' | 'speaker';

export interface AudioRoute {
  current(): Promise<AudioOutput>;
  onChange(listener: (output: AudioOutput) => void): void;
}

export interface Voice {
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export type PermissionStep = 'location' | 'notifications' | 'motion';

/** Something about the phone's settings that costs the rider part of the alarm. */
export type Obstacle =
  | 'locationOff'
  | 'location'
  | 'preciseLocation'
  | 'backgroundLocation'
  | 'geofencing'
  | 'backgroundRefresh'
  | 'notifications'
  | 'motion'
  | 'batteryLimits'
  | 'hibernation';

export interface Permissions {
  check(): Promise<Obstacle[]>;
  /** Shows the system's prompts for a step; resolves once they are answered. */
  request(step: PermissionStep): Promise<void>;
  openSettings(obstacle: Obstacle): Promise<void>;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Ports {
  watcher: StationWatcher;
  clock: Clock;
  motion: Motion;
  notifier: Notifier;
  vibrator: Vibrator;
  audioRoute: AudioRoute;
  voice: Voice;
  permissions: Permissions;
  storage: Storage;
}
