// Turns a scripted outing into a ride file's line: what the phone sensed, and
// the alerts that the rider should have had.

import type { NetworkMap, Role, Stop } from '@stop-alarm/engine';
import type { KnownRide, Truth } from '../scoring/truth';
import { findStop, isNamed } from './routes';
import type { Call, StationRef } from './routes';
import { createSenses, MOMENT_SEC } from './senses';
import type { Moment, Signal } from './senses';

/** An alert this close to arrival is never early, however many stops remain. */
const NEVER_EARLY_SEC = 180;
/** The alarm cannot know at once that the rider has got off. */
const EXCUSED_SEC = 60;

export interface Sensing {
  seed: number;
  signal: Signal;
  /** Mixes stale and wild fixes in underground. */
  badFixes: boolean;
}

/** A train as it was ridden. */
export interface Ridden {
  lineId: string;
  entered: number;
  stops: (Call & { arrive: number })[];
  /** Where it went on to without the rider. */
  beyond: Stop[];
}

export interface RecordOptions {
  /** Destinations. A shared name means the one the rider passed. */
  saved: StationRef[];
  /** Listed after the destinations in the ride's saved stations. */
  transfers?: StationRef[];
  leadStops?: 1 | 2;
  wakeDelaySec?: number;
  id?: string;
  /** The row it is scored under. */
  kind?: string;
}

interface Script extends Sensing {
  map: NetworkMap;
  moments: readonly Moment[];
  ridden: Ridden[];
}

const round = (value: number, digits: number): number =>
  Number(value.toFixed(digits));

function sense(script: Script): Pick<KnownRide, 'fixes' | 'shake'> {
  const senses = createSenses(script.seed, script.badFixes);
  const sensed = script.moments.map(moment => senses(moment, script.signal));
  return {
    shake: sensed.map(({ shake }) => round(shake, 3)),
    fixes: sensed.flatMap(({ fix }, n): KnownRide['fixes'] => {
      if (!fix) return [];
      const t = (n + 0.5) * MOMENT_SEC;
      return [[t, round(fix.lat, 5), round(fix.lon, 5), fix.accuracyM]];
    }),
  };
}

function stillSpans(moments: readonly Moment[]): Truth['still'] {
  const spans: Truth['still'] = [];
  moments.forEach(({ activity }, n) => {
    if (activity !== 'still') return;
    if (moments[n - 1]?.activity !== 'still') spans.push([n * MOMENT_SEC, 0]);
    spans.at(-1)![1] = (n + 1) * MOMENT_SEC;
  });
  return spans;
}

function signalOf({ ridden, signal }: Script): string {
  if (!ridden.length) return 'no train';
  const stops = ridden.flatMap(train => train.stops);
  if (!stops.some(stop => stop.platform.underground)) return 'surface';
  return signal === 'none' ? 'dark' : signal;
}

function alertsOf(
  ridden: Ridden[],
  indexOf: (stop: Stop) => number | null,
  leadStops: number
): Pick<Truth, 'expect' | 'allow'> {
  const expect: Truth['expect'] = [];
  const allow: Truth['allow'] = [];
  for (const { entered, stops, beyond } of ridden) {
    const earliest = (index: number): number =>
      Math.min(
        stops[index - leadStops - 1]?.arrive ?? entered,
        stops[index].arrive - NEVER_EARLY_SEC
      );
    stops.forEach((stop, index) => {
      const saved = indexOf(stop);
      if (index === 0 || saved === null) return;
      const { arrive } = stop;
      expect.push({ saved, entered, earliest: earliest(index), arrive });
    });
    const last = stops.length - 1;
    for (const saved of beyond.slice(0, leadStops).map(indexOf)) {
      const end = stops[last].arrive + EXCUSED_SEC;
      if (saved !== null) allow.push({ saved, start: earliest(last), end });
    }
  }
  return { expect, allow };
}

export function recordOuting(
  script: Script,
  options: RecordOptions
): KnownRide {
  const { map, ridden } = script;
  const { transfers = [], leadStops = 1, wakeDelaySec = 15 } = options;
  const { id = `${map.pack.network.id}-${script.seed}` } = options;
  const passed = ridden.flatMap(train => [...train.stops, ...train.beyond]);
  const save = (role: Role) => (ref: StationRef) => ({
    ...(passed.find(stop => isNamed(stop, ref)) ?? findStop(map, ref)),
    role,
  });
  const saved = [
    ...options.saved.map(save('destination')),
    ...transfers.map(save('transfer')),
  ];
  const indexOf = ({ station }: Stop): number | null => {
    const index = saved.findIndex(each => each.station === station);
    return index < 0 ? null : index;
  };

  return {
    id,
    network: map.pack.network.id,
    leadStops,
    wakeDelaySec,
    saved: saved.map(({ platform, role }) => {
      const [feed, ...stopId] = platform.ids[0].split(':');
      return { feed, stopId: stopId.join(':'), role };
    }),
    ...sense(script),
    truth: {
      kind: options.kind ?? 'scripted',
      signal: signalOf(script),
      trains: ridden.length ? 'modelled' : 'no train',
      ...alertsOf(ridden, indexOf, leadStops),
      still: stillSpans(script.moments),
      legs: ridden.map(({ lineId, entered, stops }) => ({
        line: lineId,
        entered,
        stops: stops.map(stop => ({
          name: stop.station.name,
          lat: stop.platform.lat,
          lon: stop.platform.lon,
          arrive: stop.arrive,
          saved: indexOf(stop),
          scheduled: stop.scheduled,
        })),
      })),
    },
  };
}
