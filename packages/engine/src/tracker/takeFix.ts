// Takes one fix into a trip: weighs it, and notes the station it confirms.

import type { NearbyStop } from '../network/networkMap';
import type { Run } from '../network/tracks';
import type { Belief } from './belief';
import {
  copyOf,
  normalise,
  scale,
  Street,
  totalOf,
  weightByStation,
} from './belief';
import type { Reception } from './fixEvidence';
import { weighStationFix, weighStreetFix } from './fixEvidence';
import type { FixFit } from './fixFit';
import { fitFix } from './fixFit';
import type { Reach } from './reach';
import { isTooSoon, isUsable, noteSignal, reachOfFix } from './screening';
import { noteCoverage } from './silenceEvidence';
import type { Trip } from './state';
import { believeStation, runsTo, suggestStation } from './suggestions';
import { FIX, SHAKE, WATCH } from './thresholds';
import type { Sighting } from './types';

export interface Taken {
  trip: Trip;
  /** The hops from the last confirmed station, when this fix confirms a new one. */
  run: Run | null;
}

function receptionOf(
  trip: Trip,
  fix: Sighting,
  fit: FixFit,
  stationIds: string[],
  at: number
): Reception {
  const { lastFix, heard, routes, phase, senses } = trip;
  const fitOf = (stationId: string | null | undefined): number =>
    stationId ? fit.station(routes.goals.map.stations.get(stationId)!) : 0;
  // Fixes in quick succession come from satellites, which are neither stale nor underground.
  const roofed = at - heard.at < FIX.skyGapMs ? FIX.roofedIfQuick : 1;
  // Cell towers reach into tunnels, but only vaguely.
  const vagueness = Math.min(1, (fix.accuracyM / FIX.vagueM) ** 2);
  return {
    tunnel: Math.max(FIX.tunnel * roofed, vagueness),
    floor: FIX.wild + FIX.stale * roofed * fitOf(lastFix?.stationId),
    stayed: at - heard.at < FIX.stayMs ? fitOf(heard.stationId) : 0,
    settled:
      phase !== 'riding' &&
      stationIds[0] === heard.stationId &&
      heard.standing >= FIX.settledAfter &&
      (senses.shake ?? Infinity) < SHAKE.atRest,
  };
}

const onRailway = ({ stations, trains }: Belief): number =>
  totalOf(stations) + totalOf(trains);

function weigh(
  trip: Trip,
  fix: Sighting,
  stationIds: string[],
  runs: Run[][],
  reach: Reach,
  at: number
): Trip {
  const { routes, doubtedAt } = trip;
  const fit = fitFix(fix);
  const reception = receptionOf(trip, fix, fit, stationIds, at);
  const belief = copyOf(trip.belief);
  if (reach !== 'onFoot') scale(belief.street, FIX.wild, 0, Street.driving);
  if (stationIds.length > 0) {
    stationIds.forEach((id, i) => suggestStation(belief, trip, id, runs[i]));
    weighStationFix(belief, fit, reception, routes.goals.map);
  } else {
    weighStreetFix(belief, fit, reception, routes);
  }

  // A misplaced Wi-Fi hotspot gives the same wrong fix for a minute. That is
  // one piece of evidence, not several.
  const expected = weightByStation(trip.belief);
  const unexpected = stationIds.every(
    id => (expected.get(id) ?? 0) < FIX.unexpected
  );
  const doubtful =
    fix.accuracyM > FIX.wifiM &&
    unexpected &&
    onRailway(trip.belief) > 0.5 &&
    onRailway(belief) < FIX.doubt;
  const again =
    doubtful ||
    (fix.accuracyM > FIX.wifiM &&
      stationIds[0] === trip.heard.stationId &&
      trip.heard.at === doubtedAt);
  if (again && at - doubtedAt < FIX.echoMs) return trip;
  return {
    ...trip,
    belief: normalise(belief),
    doubtedAt: doubtful ? at : doubtedAt,
  };
}

function clearSince(
  trip: Trip,
  fix: Sighting,
  near: NearbyStop[],
  at: number
): number | null {
  if (fix.accuracyM > FIX.sharpM) return trip.clearSince;
  const clearM = trip.arrived ? WATCH.clearAfterRideM : WATCH.clearM;
  // A vehicle may be a train between stations, so it is followed further.
  const isClear =
    near.every(({ distanceM }) => distanceM > clearM) &&
    (trip.belief.street[Street.driving] < WATCH.maybeDriving ||
      trip.routes.goals.map.stopsNear(fix, WATCH.clearDrivingM).length === 0);
  return isClear ? (trip.clearSince ?? at) : null;
}

export function takeFix(before: Trip, fix: Sighting, at: number): Taken {
  const { shake } = before.senses;
  const reach = reachOfFix(before, fix, at);
  if (reach === 'none' || !isUsable(fix)) return { trip: before, run: null };
  if (isTooSoon(before, fix, at))
    return { trip: noteSignal(before, fix, at), run: null };

  const near = before.routes.goals.map.stopsNear(fix, WATCH.clearM);
  const within = near.filter(
    ({ station, distanceM }) => distanceM <= station.radiusM
  );
  const stationIds = [...new Set(within.map(({ station }) => station.id))];
  const runs = stationIds.map(id => runsTo(before, id, at));
  const atStation = stationIds.length > 0;
  const weighed =
    shake === null && atStation
      ? { ...before, belief: believeStation(before, stationIds, runs) }
      : weigh(before, fix, stationIds, runs, reach, at);

  if (weighed === before) return { trip: before, run: null };

  const stationId = stationIds[0] ?? null;
  const placed =
    atStation && fix.accuracyM <= FIX.sharpM && weighed.doubtedAt !== at;
  // A fix on the way in says nothing of the signal on the platform.
  const stood = (shake ?? Infinity) < SHAKE.belowWalking ? 1 : 0;
  const standing =
    stationId === before.heard.stationId
      ? before.heard.standing + stood
      : stood;
  const trip = {
    ...weighed,
    heard: {
      at,
      signalAt: at,
      stationId,
      standing,
      roofed: at - before.heard.at >= FIX.skyGapMs,
    },
    lastNear: placed ? { stationId: near[0].station.id, at } : before.lastNear,
    clearSince: clearSince(weighed, fix, near, at),
  };
  if (!atStation) return { trip, run: null };

  const weights = weightByStation(trip.belief);
  const agreed = stationIds.findIndex(
    id => (weights.get(id) ?? 0) >= FIX.agreed
  );
  if (agreed < 0) return { trip, run: null };
  const lastFix = { stationId: stationIds[agreed], at };
  const isNew = lastFix.stationId !== before.lastFix?.stationId;
  const run = runs[agreed][0] ?? null;
  const coverage = run ? noteCoverage(trip.coverage, run) : trip.coverage;
  const progressAt = isNew ? at : trip.progressAt;
  return { trip: { ...trip, lastFix, coverage, progressAt }, run };
}
