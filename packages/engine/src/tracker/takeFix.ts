// Takes one fix into an outing: decides how far to trust it, lets it suggest a
// ride that the belief had lost, weighs it, and notes the station it confirms.

import type { NearbyStop } from '../network/networkMap';
import type { Hop } from '../network/tracks';
import { quickestRun } from '../network/tracks';
import { pullIn } from './advance';
import type { Belief } from './belief';
import {
  copyOf,
  emptyBelief,
  InStation,
  inStation,
  normalise,
  putOnTrains,
  Street,
  sum,
  totalOf,
  weightByStation,
} from './belief';
import type { Reception } from './fixEvidence';
import { weighStationFix, weighStreetFix } from './fixEvidence';
import type { FixFit } from './fixFit';
import { fitFix } from './fixFit';
import type { Outing } from './state';
import { FIX, RIDER, WATCH } from './thresholds';
import type { Sighting } from './types';

export interface Taken {
  outing: Outing;
  /** The hops from the last confirmed station, when this fix confirms a new one. */
  run: Hop[];
}

/** How a train could have come here from the last known station, in the time. */
function runTo(outing: Outing, stationId: string, at: number): Hop[] | null {
  const { lastFix, originId, routes, senses } = outing;
  const fromId = lastFix?.stationId ?? originId;
  if (fromId === null || fromId === stationId) return null;
  const withinSec =
    lastFix && senses.shake !== null
      ? ((at - lastFix.at) / 1000) * 1.6 + 90
      : Infinity;
  return quickestRun(routes.tracks, fromId, stationId, withinSec);
}

function suggest(
  belief: Belief,
  outing: Outing,
  stationId: string,
  at: number
): void {
  const { street } = belief;
  const entering = inStation(belief, stationId);
  entering[InStation.walking] += street[Street.walking] * RIDER.enter;
  entering[InStation.waiting] += street[Street.standing] * RIDER.enter;
  if (outing.lastFix?.stationId === stationId) return;

  const run = runTo(outing, stationId, at);
  if (run) pullIn(belief, run[run.length - 1], FIX.seed, outing.routes);
  const anyWay = outing.lastFix ? FIX.seedFar : FIX.seedFirst;
  putOnTrains(belief, outing.routes.boarding(stationId), 0, anyWay);
}

/** With no shake to check it against, a station fix is simply believed. */
function anchor(outing: Outing, stationIds: string[], at: number): Belief {
  const { belief: before, lastFix, routes } = outing;
  const belief = emptyBelief();
  if (lastFix && stationIds.includes(lastFix.stationId)) {
    before.trains.forEach((weights, hop) => {
      const choice = [{ hop, chance: 1 }];
      if (hop.from.station.id === lastFix.stationId)
        putOnTrains(belief, choice, 0, sum(weights));
    });
    if (belief.trains.size === 0)
      inStation(belief, lastFix.stationId)[InStation.waiting] = 1;
    return normalise(belief);
  }
  const run =
    lastFix && stationIds.map(id => runTo(outing, id, at)).find(Boolean);
  if (run) pullIn(belief, run[run.length - 1], 1, routes);
  else inStation(belief, stationIds[0])[InStation.waiting] = 1;
  return normalise(belief);
}

function receptionOf(
  outing: Outing,
  fix: Sighting,
  fit: FixFit,
  at: number
): Reception {
  const { lastFix, heardAt, routes } = outing;
  // Phones repeat their last position when they have nothing newer.
  const repeat = lastFix
    ? fit.station(routes.goals.map.stations.get(lastFix.stationId)!)
    : 0;
  const platform = at - heardAt < FIX.skyGapMs ? FIX.skyUnderground : 1;
  // Cell towers reach into tunnels, but only vaguely.
  const vagueness = Math.min(1, (fix.accuracyM / FIX.vagueM) ** 2);
  return {
    platform,
    tunnel: Math.max(FIX.tunnel * platform, vagueness),
    floor: FIX.wild + FIX.stale * platform * repeat,
  };
}

const offStreet = ({ stations, trains }: Belief): number =>
  totalOf(stations) + totalOf(trains);

/** Returns null for a fix that only echoes a suspect one. */
function weigh(
  outing: Outing,
  fix: Sighting,
  stationIds: string[],
  at: number
): Pick<Outing, 'belief' | 'surprisedAt'> {
  const { routes, surprisedAt } = outing;
  const fit = fitFix(fix);
  const reception = receptionOf(outing, fix, fit, at);
  const belief = copyOf(outing.belief);
  if (stationIds.length > 0) {
    stationIds.forEach(id => suggest(belief, outing, id, at));
    weighStationFix(belief, fit, reception, routes.goals.map);
  } else {
    weighStreetFix(belief, fit, reception, routes);
  }

  // A misplaced Wi-Fi hotspot gives the same wrong fix for a minute. That is
  // one piece of evidence, not several.
  const surprising =
    fix.accuracyM > FIX.wifiM &&
    offStreet(outing.belief) > 0.5 &&
    offStreet(belief) < FIX.surprise;
  const echoing =
    fix.accuracyM > FIX.wifiM &&
    at - surprisedAt < FIX.echoMs &&
    offStreet(belief) < 0.9;
  if (echoing) return outing;
  return {
    belief: normalise(belief),
    surprisedAt: surprising ? at : surprisedAt,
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
    (outing.belief.street[Street.driving] < 0.3 ||
      outing.routes.goals.map.stopsNear(fix, WATCH.clearDrivingM).length === 0);
  return isClear ? (outing.clearSince ?? at) : null;
}

export function takeFix(outing: Outing, fix: Sighting, at: number): Taken {
  const sensing = outing.senses.shake !== null;
  if (!(fix.ageMs <= FIX.maxAgeMs)) return { outing, run: [] };
  if (sensing && at - outing.heardAt < FIX.minGapMs) return { outing, run: [] };

  const near = outing.routes.goals.map.stopsNear(fix, WATCH.clearM);
  const within = near.filter(
    ({ station, distanceM }) => distanceM <= station.radiusM
  );
  const stationIds = [...new Set(within.map(({ station }) => station.id))];
  const { belief, surprisedAt } =
    sensing || stationIds.length === 0 || fix.accuracyM > FIX.vagueM
      ? weigh(outing, fix, stationIds, at)
      : {
          belief: anchor(outing, stationIds, at),
          surprisedAt: outing.surprisedAt,
        };
  const next = { ...outing, belief, surprisedAt, heardAt: at };
  next.clearSince = clearSince(next, fix, near, at);
  if (stationIds.length === 0 || fix.accuracyM > FIX.vagueM)
    return { outing: next, run: [] };

  const weights = weightByStation(belief);
  const stationId = stationIds.find(
    id => (weights.get(id) ?? 0) >= WATCH.agreed
  );
  if (stationId === undefined) return { outing: next, run: [] };
  const isNew = stationId !== outing.lastFix?.stationId;
  return {
    outing: {
      ...next,
      lastFix: { stationId, at },
      progressAt: isNew ? at : outing.progressAt,
    },
    run: (isNew && runTo(outing, stationId, at)) || [],
  };
}
