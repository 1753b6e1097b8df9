// Scripts an outing step by step, for tests, the benchmark and the preview:
//
//   new Outing(map, { seed: 3, signal: 'patchy' })
//     .walkIn('Harvard').wait(120).ride(['Harvard', 'Park Street'])
//     .walkOut().lieStill(300)
//     .record({ saved: ['Park Street'] })

import type { NetworkMap, Point, Stop } from '@stop-alarm/engine';
import { offset, partWay } from './geometry';
import { createRandom } from './random';
import type { Random } from './random';
import { recordOuting } from './recording';
import type { RecordOptions, Ridden, Sensing } from './recording';
import { callsOf, findLeg, findStop, isNamed } from './routes';
import type { Call, Leg, StationRef } from './routes';
import type { Moment } from './senses';
import { onPlatform, STREET, Trail } from './trail';
import type { Setting } from './trail';
import type { KnownRide } from '../scoring/truth';

/** Far enough to start outside a station's geofence. */
const STREET_WALK_M = 400;
const STAIRS_SEC = 30;
/** The doors are open for this long, or for a share of a very short hop. */
const DWELL_SEC = 30;
const DWELL_SHARE = 0.3;
/** How far one hop's time strays from the train's pace. */
const HOP_STRAY = 0.08;
const DRIVING_M_PER_SEC = 9;
const RED_LIGHT_SEC = 25;
const CHANGE_WAIT_SEC = [60, 240] as const;

export type Place = StationRef | Point;

export interface RideOptions {
  line?: string;
  /** Time taken over the timetable's: 1.3 is a slow train. */
  pace?: number;
  /** Seconds held between stations, by the stop that comes next. */
  holds?: Record<StationRef, number>;
  /** Gives fixes at exactly these stops, and none elsewhere on the ride. */
  fixesAt?: StationRef[];
}

export class Outing {
  private readonly trail = new Trail();
  private readonly ridden: Ridden[] = [];
  private readonly random: Random;
  private readonly sensing: Sensing;
  private aboard = false;
  /** When the rider came into the station, or left the last train. */
  private entered: number | null = null;

  constructor(
    private readonly map: NetworkMap,
    options: Partial<Sensing> = {}
  ) {
    this.sensing = { seed: 1, signal: 'good', badFixes: false, ...options };
    this.random = createRandom(~this.sensing.seed);
  }

  get moments(): readonly Moment[] {
    return this.trail.moments;
  }

  /** The time so far. */
  get seconds(): number {
    return this.trail.seconds;
  }

  /** Starts on the street, at a place or some way from it. */
  startAt(place: Place, metresAway = 0): this {
    this.trail.begin(this.around(this.locate(place), metresAway));
    return this;
  }

  /** Walks along the street, to a place or to some way from it. */
  walk(place: Place, metresAway = 0): this {
    this.surface();
    this.trail.walk(this.around(this.locate(place), metresAway));
    return this;
  }

  /** Walks along the street to a station, and on to its platform. */
  walkIn(ref: StationRef): this {
    const stop = findStop(this.map, ref);
    this.startAt(stop.platform, STREET_WALK_M).walk(stop.platform);
    this.reach(stop);
    return this;
  }

  walkOut(metres = STREET_WALK_M): this {
    return this.walk(this.trail.position, metres);
  }

  /** Stands about. A rider on a train first gets off and crosses over. */
  wait(seconds: number): this {
    this.alight();
    this.trail.stay('standing', seconds);
    return this;
  }

  /** The train stands at the platform with the rider on it. */
  hold(seconds: number): this {
    this.trail.stay('dwelling', seconds);
    return this;
  }

  /** Sits with the phone in a hand or pocket. */
  sit(seconds: number): this {
    this.trail.stay('sitting', seconds);
    return this;
  }

  lieStill(seconds: number): this {
    this.trail.stay('still', seconds);
    return this;
  }

  /**
   * Rides the train that calls at these stops, and at all its others between
   * them. Straight after another ride, it is the same train going on.
   */
  ride(stops: StationRef[], options: RideOptions = {}): this {
    return this.rideLeg(findLeg(this.map, stops, options.line), options);
  }

  /** Walks in, waits, and rides a journey from `findJourney`. */
  travel(legs: Leg[], options: RideOptions & { waitSec?: number } = {}): this {
    for (const [index, leg] of legs.entries()) {
      const first = leg.calls[leg.board];
      if (index === 0) this.walkIn(first.platform.ids[0]);
      else this.reach(first);
      this.wait(options.waitSec ?? this.random.between(...CHANGE_WAIT_SEC));
      this.rideLeg(leg, options);
    }
    return this;
  }

  /** Goes by road through these places, with a red light before each. */
  drive(places: Place[], metresPerSec = DRIVING_M_PER_SEC): this {
    this.startAt(places[0], STREET_WALK_M).surface();
    for (const to of places.map(place => this.locate(place))) {
      const light = partWay(this.trail.position, to, this.random.between(0, 1));
      this.trail.travel('driving', light, metresPerSec);
      this.trail.stay('sitting', RED_LIGHT_SEC);
      this.trail.travel('driving', to, metresPerSec);
    }
    return this;
  }

  /** The phone's last fix so far claims to be somewhere else. */
  wrongFix(place: Place, accuracyM = 40): this {
    const { lat, lon } = this.locate(place);
    this.trail.moments.at(-1)!.injected = { lat, lon, accuracyM };
    return this;
  }

  /** The outing in the replay's input format, with the truth to score it by. */
  record(options: RecordOptions): KnownRide {
    const { map, moments, ridden, sensing } = this;
    return recordOuting({ map, moments, ridden, ...sensing }, options);
  }

  private locate(place: Place): Point {
    return typeof place === 'string'
      ? findStop(this.map, place).platform
      : place;
  }

  private around(point: Point, metres: number): Point {
    return offset(point, metres, this.random.between(0, 360));
  }

  private alight(): void {
    if (!this.aboard) return;
    this.aboard = false;
    this.entered = this.seconds;
    this.trail.stay('walking', STAIRS_SEC);
  }

  private surface(): void {
    this.alight();
    this.entered = null;
    this.trail.setting = STREET;
  }

  private reach(stop: Stop): void {
    this.alight();
    this.entered ??= this.seconds;
    const fromStreet = this.trail.setting === STREET;
    this.trail.setting = onPlatform(stop);
    this.trail.walk(stop.platform, fromStreet ? STAIRS_SEC : 0);
  }

  private rideLeg(leg: Leg, options: RideOptions): this {
    const calls = callsOf(leg);
    const named = [
      ...(options.fixesAt ?? []),
      ...Object.keys(options.holds ?? {}),
    ];
    const stray = named.find(ref => !calls.some(call => isNamed(call, ref)));
    if (stray) throw new Error(`This ride does not call at ${stray}.`);

    // An outing that opens with a ride opens on the platform.
    if (!this.trail.begun) this.trail.setting = onPlatform(calls[0]);
    this.trail.begin(calls[0].platform);
    const { stationId } = this.trail.setting;
    if (stationId && stationId !== calls[0].station.id)
      throw new Error(`The rider is not at ${calls[0].station.name}.`);
    if (!this.aboard) {
      this.reach(calls[0]);
      const stops = [{ ...calls[0], scheduled: 0, arrive: this.seconds }];
      const { lineId } = leg.pattern;
      this.ridden.push({ lineId, entered: this.entered!, stops, beyond: [] });
      this.aboard = true;
    }
    calls.slice(1).forEach((to, n) => this.hop(calls[n], to, options));
    this.ridden.at(-1)!.beyond = leg.calls.slice(leg.alight + 1);
    return this;
  }

  private hop(from: Call, to: Call, options: RideOptions): void {
    const { trail } = this;
    const { pace = 1, holds = {}, fixesAt } = options;
    const at = (stop: Stop): Setting => {
      if (!fixesAt) return onPlatform(stop);
      const fixed = fixesAt.some(ref => isNamed(stop, ref));
      return { ...onPlatform(stop), cover: fixed ? 'sky' : 'tunnel' };
    };
    const hopSec = to.scheduled - from.scheduled;
    const seconds =
      hopSec * pace * this.random.between(1 - HOP_STRAY, 1 + HOP_STRAY);
    const dwell = Math.min(DWELL_SEC, seconds * DWELL_SHARE);
    const held = Object.keys(holds).find(ref => isNamed(to, ref));
    const halves: [Stop, Point][] = [
      [from, partWay(from.platform, to.platform, 0.5)],
      [to, to.platform],
    ];

    trail.setting = at(from);
    trail.stay('dwelling', dwell);
    for (const [nearer, end] of halves) {
      const cover = fixesAt || nearer.platform.underground ? 'tunnel' : 'sky';
      trail.setting = { cover, stationId: to.station.id };
      trail.move('running', end, (seconds - dwell) / 2);
      if (held && nearer === from) trail.stay('held', holds[held]);
    }
    trail.setting = at(to);

    const { stops } = this.ridden.at(-1)!;
    const scheduled = stops.at(-1)!.scheduled + hopSec;
    stops.push({ ...to, scheduled, arrive: this.seconds });
  }
}
