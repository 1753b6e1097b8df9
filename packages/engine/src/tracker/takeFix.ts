// Takes one fix into an outing: decides how far to trust it, weighs it, and
// notes the station it confirms.

import type { NearbyStop } from '../network/networkMap';
import type { Hop } from '../network/tracks';
import type { Belief } from './belief';
import { copyOf, normalise, Street, totalOf, weightByStation } from './belief';
import type { Reception } from './fixEvidence';
import { weighStationFix, weighStreetFix } from './fixEvidence';
import type { FixFit } from './fixFit';
import { fitFix } from './fixFit';
import type { Outing } from './state';
import { believeStation, runTo, suggestStation } from './suggestions';
import { FIX, SHAKE, WATCH } from './thresholds';
import type { Sighting } from './types';

export interface Taken {
  outing: Outing;
  /** The hops from the last confirmed station, when this fix confirms a new one. */
  run: Hop[] | null;
}

function receptionOf(
  outing: Outing,
  fix: Sighting,
  fit: FixFit,
  at: number
): Reception {
  const { lastFix, heard, routes } = outing;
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
  };
}

const onRailway = ({ stations, trains }: Belief): number =>
  totalOf(stations) + totalOf(trains);

function weigh(
  outing: Outing,
  fix: Sighting,
  stationIds: string[],
  runs: (Hop[] | null)[],
  at: number
): Outing {
  const { routes, doubtedAt } = outing;
  const fit = fitFix(fix);
  const reception = receptionOf(outing, fix, fit, at);
  const belief = copyOf(outing.belief);
  if (stationIds.length > 0) {
    stationIds.forEach((id, i) => suggestStation(belief, outing, id, runs[i]));
    weighStationFix(belief, fit, reception, routes.goals.map);
  } else {
    weighStreetFix(belief, fit, reception, routes);
  }

  // A misplaced Wi-Fi hotspot gives the same wrong fix for a minute. That is
  // one piece of evidence, not several.
  const doubtful =
    fix.accuracyM > FIX.wifiM &&
    !runs.some(Boolean) &&
    onRailway(outing.belief) > 0.5 &&
    onRailway(belief) < FIX.doubt;
  if (doubtful && at - doubtedAt < FIX.echoMs) return outing;
  return {
    ...outing,
    belief: normalise(belief),
    doubtedAt: doubtful ? at : doubtedAt,
  };
}

function clearSince(
  outing: Outing,
  fix: Sighting,
  near: NearbyStop[],
  at: number
): number | null {
  if (fix.accuracyM > FIX.sharpM) return outing.clearSince;
  // A vehicle may be a train between stations, so it is followed further.
  const isClear =
    near.length === 0 &&
    (outing.belief.street[Street.driving] < WATCH.maybeDriving ||
      outing.routes.goals.map.stopsNear(fix, WATCH.clearDrivingM).length === 0);
  return isClear ? (outing.clearSince ?? at) : null;
}

export function takeFix(before: Outing, fix: Sighting, at: number): Taken {
  const { shake } = before.senses;
  const tooSoon = shake !== null && at - before.heard.at < FIX.minGapMs;
  if (tooSoon || fix.ageMs > FIX.maxAgeMs) return { outing: before, run: null };

  const near = before.routes.goals.map.stopsNear(fix, WATCH.clearM);
  const within = near.filter(
    ({ station, distanceM }) => distanceM <= station.radiusM
  );
  const stationIds = [...new Set(within.map(({ station }) => station.id))];
  const runs = stationIds.map(id => runTo(before, id, at));
  const atStation = stationIds.length > 0 && fix.accuracyM <= FIX.vagueM;
  const weighed =
    shake === null && atStation
      ? { ...before, belief: believeStation(before, stationIds, runs) }
      : weigh(before, fix, stationIds, runs, at);

  const stationId = stationIds[0] ?? null;
  // A fix on the way in says nothing of the signal on the platform.
  const stood = (shake ?? Infinity) < SHAKE.belowWalking ? 1 : 0;
  const standing =
    stationId === before.heard.stationId
      ? before.heard.standing + stood
      : stood;
  const outing = {
    ...weighed,
    heard: { at, stationId, standing },
    clearSince: clearSince(weighed, fix, near, at),
  };
  if (!atStation) return { outing, run: null };

  const weights = weightByStation(outing.belief);
  const agreed = stationIds.findIndex(
    id => (weights.get(id) ?? 0) >= FIX.agreed
  );
  if (agreed < 0) return { outing, run: null };
  const lastFix = { stationId: stationIds[agreed], at };
  const isNew = lastFix.stationId !== before.lastFix?.stationId;
  return {
    outing: { ...outing, lastFix, progressAt: isNew ? at : before.progressAt },
    run: runs[agreed],
  };
}
