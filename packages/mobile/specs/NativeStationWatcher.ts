// The native module that watches fences while the app sleeps, and keeps the
// process running and ticking through a watch or a ride.

import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export type Circle = { id: string; lat: number; lon: number; radiusM: number };

export type WatchedCircle = {
  id: string;
  lat: number;
  lon: number;
  radiusM: number;
  /**
   * Where the plan takes the rider to be. A phone that finds itself on the
   * other side when it registers the circle reports that as a crossing.
   */
  riderSide: 'inside' | 'outside' | 'either';
};

/**
 * Serials count up from 1 for the life of the process. The id is empty for a
 * wake that no fence caused.
 */
export type Crossing = { serial: number; fenceId: string; entered: boolean };

export interface Spec extends TurboModule {
  /** Replaces the fences, leaving unchanged ones alone. Empty disarms. */
  setFences(fences: WatchedCircle[]): Promise<void>;
  getFences(): Promise<Circle[]>;
  /** Starts the events, beginning with crossings that came before JavaScript. */
  listen(): void;
  /** Starts or renews the lease, which lapses after 12 ticks. */
  stayAwake(): void;
  /** Ends the lease, unless a crossing after `lastSerial` is on its way. */
  sleep(lastSerial: number): void;
  /** Milliseconds since boot, deep sleep included. */
  uptime(): number;
  /** The obstacles that the permission libraries cannot see. */
  getObstacles(): Promise<string[]>;

  readonly onCrossing: CodegenTypes.EventEmitter<Crossing>;
  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StationWatcher');
