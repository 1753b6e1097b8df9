// The moments of an outing, laid down one movement at a time.

import { distanceM } from '@stop-alarm/engine';
import type { Point, Stop } from '@stop-alarm/engine';
import { partWay } from './geometry';
import { MOMENT_SEC } from './senses';
import type { Activity, Moment } from './senses';

const WALKING_M_PER_SEC = 1.3;

/** Where the rider is, apart from the exact spot. */
export type Setting = Pick<Moment, 'cover' | 'stationId'>;

export const STREET: Setting = { cover: 'sky', stationId: null };

export const onPlatform = ({ station, platform }: Stop): Setting => ({
  cover: platform.underground ? 'platform' : 'sky',
  stationId: station.id,
});

export class Trail {
  readonly moments: Moment[] = [];
  setting = STREET;
  private at: Point | null = null;

  get seconds(): number {
    return this.moments.length * MOMENT_SEC;
  }

  get begun(): boolean {
    return this.at !== null;
  }

  get position(): Point {
    if (this.at) return this.at;
    throw new Error('An outing starts with startAt, walkIn, ride or drive.');
  }

  /** Places the rider, unless the outing has already begun. */
  begin({ lat, lon }: Point): void {
    this.at ??= { lat, lon };
  }

  move(activity: Activity, to: Point, seconds: number): void {
    const from = this.position;
    const count = Math.round(seconds / MOMENT_SEC);
    for (let n = 0; n < count; n++) {
      const position = partWay(from, to, (n + 0.5) / count);
      this.moments.push({ activity, position, ...this.setting });
    }
    this.at = { lat: to.lat, lon: to.lon };
  }

  stay(activity: Activity, seconds: number): void {
    this.move(activity, this.position, seconds);
  }

  travel(
    activity: Activity,
    to: Point,
    metresPerSec: number,
    leastSec = 0
  ): void {
    const seconds = distanceM(this.position, to) / metresPerSec;
    this.move(activity, to, Math.max(seconds, leastSec));
  }

  walk(to: Point, leastSec = 0): void {
    this.travel('walking', to, WALKING_M_PER_SEC, leastSec);
  }
}
