// What a fix says, and what the lack of one says. The fix is weighed here and
// goes no further.

import type { NetworkMap } from '../network/networkMap';
import type { Station } from '../network/pack';
import type { Hop } from '../network/tracks';
import type { Belief } from './belief';
import { scale } from './belief';
import type { FixFit } from './fixFit';
import type { Routes } from './routes';
import { FIRST_RUN, stagesOf } from './stages';
import { FIX } from './thresholds';

const inTunnel = ({ from, to }: Hop): boolean =>
  from.platform.underground && to.platform.underground;

const isBuried = ({ platforms }: Station): boolean =>
  platforms.every(({ underground }) => underground);

export interface Reception {
  /** How likely a fix like this is on an underground platform, and in a tunnel. */
  platform: number;
  tunnel: number;
  /** The fit of any place at all, as the fix may be stale or wild. */
  floor: number;
}

/** Weighs a fix within a station's radius against every place, in place. */
export function weighStationFix(
  belief: Belief,
  fit: FixFit,
  { platform, tunnel, floor }: Reception,
  map: NetworkMap
): void {
  belief.stations.forEach((weights, id) => {
    const station = map.stations.get(id)!;
    const here = fit.station(station);
    weights[0] *= floor + here;
    scale(weights, floor + here * (isBuried(station) ? platform : 1), 1);
  });
  belief.trains.forEach((weights, hop) => {
    const { runs, along } = stagesOf(hop);
    const start = hop.from.platform;
    const stopped = fit.platform(start) * (start.underground ? platform : 1);
    scale(weights, floor + stopped, 0, FIRST_RUN);
    const buried = inTunnel(hop);
    for (let i = 0; i < runs; i++) {
      const atEnd = i === 0 || i === runs - 1;
      const heard = buried
        ? atEnd
          ? Math.sqrt(platform * tunnel)
          : tunnel
        : 1;
      const factor =
        floor + heard * fit.hop(hop, along[i], hop.lengthM / runs / 2);
      weights[FIRST_RUN + i] *= factor;
      weights[FIRST_RUN + runs + i] *= factor;
    }
  });
}

/** How far down the line a fix may be without counting against a train. */
const HOPS_AHEAD = 2;

/**
 * Weighs a fix outside every station, in place. It only counts against: trains
 * in a tunnel, on another track or already past it, and the stations those
 * trains leave from. So it never starts a ride or moves one forward.
 */
export function weighStreetFix(
  belief: Belief,
  fit: FixFit,
  { tunnel, floor }: Reception,
  routes: Routes
): void {
  function fitAhead(hop: Hop, hops: number): number {
    let best = fit.track(hop) * (inTunnel(hop) ? tunnel : 1);
    if (hops === 0 || best >= 1) return best;
    for (const next of routes.onward(hop))
      best = Math.max(best, fitAhead(next.hop, hops - 1));
    return best;
  }
  belief.trains.forEach((weights, hop) => {
    const best = Math.max(
      fit.platform(hop.from.platform),
      fitAhead(hop, HOPS_AHEAD)
    );
    scale(weights, Math.min(1, floor + best));
  });
  belief.stations.forEach((weights, id) => {
    const here = fit.station(routes.goals.map.stations.get(id)!);
    const leaving = routes
      .boarding(id)
      .map(({ hop }) => fitAhead(hop, HOPS_AHEAD));
    weights[0] *= Math.min(1, floor + here);
    scale(weights, Math.min(1, floor + Math.max(here, ...leaving)), 1);
  });
}

/** Under open sky a fix comes every few seconds, so silence means a roof. */
export function weighSilence(
  belief: Belief,
  silentMs: number,
  map: NetworkMap
): void {
  if (silentMs < FIX.silenceMs) return;
  scale(belief.street, FIX.silentStreet);
  // Only for a while on the railway: a steel car can block the sky as well.
  if (silentMs > FIX.silenceCountsMs) return;
  belief.stations.forEach((weights, id) => {
    const { platforms } = map.stations.get(id)!;
    if (!platforms.some(({ underground }) => underground))
      scale(weights, FIX.silentSurface);
  });
  belief.trains.forEach((weights, { from, to }) => {
    if (!from.platform.underground && !to.platform.underground)
      scale(weights, FIX.silentSurface);
  });
}
