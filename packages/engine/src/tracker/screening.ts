// Which fixes are worth weighing at all.

import { distanceToStationM } from '../network/distance';
import type { Reach } from './reach';
import { reachOf } from './reach';
import type { Trip } from './state';
import { FIX } from './thresholds';
import type { Sighting } from './types';

export const isUsable = ({ ageMs, accuracyM }: Sighting): boolean =>
  ageMs <= FIX.maxAgeMs && accuracyM <= FIX.vagueM;

export function reachOfFix(trip: Trip, fix: Sighting, at: number): Reach {
  if (trip.senses.shake === null) return 'onFoot';
  const reach = reachOf(trip, fix, at, 2 * fix.accuracyM);
  // Only Wi-Fi and cell towers put a phone in the wrong part of town.
  return reach === 'none' && fix.accuracyM <= FIX.wifiM ? 'byVehicle' : reach;
}

/** A poor fix mostly repeats the error of the one before, so it waits longer. */
export function isTooSoon(
  { heard, senses }: Trip,
  fix: Sighting,
  at: number
): boolean {
  const gapMs =
    FIX.minGapMs + Math.max(0, fix.accuracyM - FIX.wifiM) * FIX.gapMsPerM;
  return senses.shake !== null && at - heard.at < gapMs;
}

/** Even unweighed, a fix shows that a platform's signal has not ended. */
export function noteSignal(trip: Trip, fix: Sighting, at: number): Trip {
  const { heard, routes } = trip;
  const station = routes.goals.map.stations.get(heard.stationId ?? '');
  const fromThere =
    station &&
    heard.roofed &&
    distanceToStationM(fix, station) <=
      Math.max(station.radiusM, fix.accuracyM);
  return fromThere ? { ...trip, heard: { ...heard, signalAt: at } } : trip;
}
