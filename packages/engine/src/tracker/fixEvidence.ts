// What a fix says. Each function weighs a belief in place, and the fix goes no
// further than this.

import type { NetworkMap } from '../network/networkMap';
import type { Hop } from '../network/tracks';
import type { Belief } from './belief';
import { InStation, scale, Street } from './belief';
import type { FixFit } from './fixFit';
import type { Routes } from './routes';
import { FIRST_RUN, stagesOf } from './stages';
import { FIX } from './thresholds';

const inTunnel = ({ from, to }: Hop): boolean =>
  from.platform.underground && to.platform.underground;

/** A hop with one end underground is taken to surface a little way from it. */
const isBuried = (hop: Hop, along: number): boolean =>
  inTunnel(hop) ||
  (hop.from.platform.underground && along < FIX.portal) ||
  (hop.to.platform.underground && along > 1 - FIX.portal);

export interface Reception {
  /** How likely a fix like this is in a tunnel, against the open air. */
  tunnel: number;
  /** The fit of any place at all, as the fix may be stale or wild. */
  floor: number;
  /** The fit of someone on the street who has not moved since the last fix. */
  stayed: number;
  /** No ride has begun, the phone is quiet, and its fixes have long been at this station. */
  settled: boolean;
}

/** Weighs a fix within a station's radius against every place. */
export function weighStationFix(
  belief: Belief,
  fit: FixFit,
  { tunnel, floor, stayed, settled }: Reception,
  map: NetworkMap
): void {
  // A car waiting at the lights over a station fits as well as a train below.
  belief.street[Street.driving] *= Math.max(1, stayed);
  const loitering = Math.max(1, stayed * FIX.loitering);
  scale(belief.street, loitering, 0, Street.driving);
  // A desk by the track gives the same fixes as a train just out of the station.
  const most = settled ? loitering * FIX.settledTrain : Infinity;
  belief.stations.forEach((weights, id) =>
    scale(weights, floor + fit.station(map.stations.get(id)!))
  );
  belief.trains.forEach((weights, hop) => {
    const { runs, firstCrawl, firstHeld, along } = stagesOf(hop);
    scale(weights, floor + fit.platform(hop.from.platform), 0, FIRST_RUN);
    for (let i = 0; i < runs; i++) {
      const heard = isBuried(hop, along[i]) ? tunnel : 1;
      const byPlatform = i === 0 || i === runs - 1;
      const here = fit.hop(hop, along[i], hop.lengthM / runs / 2);
      const factor = Math.min(
        most,
        floor + here * (byPlatform ? heard ** FIX.mouth : heard)
      );
      weights[FIRST_RUN + i] *= factor;
      weights[firstCrawl + i] *= factor;
      // Someone sitting by the track gives the same fixes as a train held there.
      weights[firstHeld + i] *= Math.min(factor, floor + Math.max(1, stayed));
    }
  });
}

/**
 * Weighs a fix outside every station. It only counts against: trains in a
 * tunnel, on another track or already past it, and the stations those trains
 * leave from. So it never starts a ride or moves one forward.
 */
export function weighStreetFix(
  belief: Belief,
  fit: FixFit,
  { tunnel, floor }: Reception,
  routes: Routes
): void {
  function fitAhead(hop: Hop, hops = FIX.hopsAhead): number {
    let best = Math.min(1, fit.track(hop)) * (inTunnel(hop) ? tunnel : 1);
    if (hops === 0 || best >= 1) return best;
    for (const next of routes.onward(hop))
      best = Math.max(best, fitAhead(next.hop, hops - 1));
    return best;
  }
  const against = (best: number): number =>
    Math.min(1, floor + best * FIX.benefitOfDoubt);

  belief.trains.forEach((weights, hop) => {
    const best = Math.max(fit.platform(hop.from.platform), fitAhead(hop));
    scale(weights, against(best));
  });
  belief.stations.forEach((weights, id) => {
    const here = fit.station(routes.goals.map.stations.get(id)!);
    const leaving = routes.boarding(id).map(({ hop }) => fitAhead(hop));
    weights[InStation.walking] *= against(here);
    scale(weights, against(Math.max(here, ...leaving)), InStation.waiting);
  });
}
