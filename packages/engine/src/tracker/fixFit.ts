// How well a fix fits a place, where 1 is as well as "somewhere on the street".

import { clamp } from '../clamp';
import { METRES_PER_DEGREE, metresPerDegreeEast } from '../network/distance';
import type { Point, Station } from '../network/pack';
import type { Hop } from '../network/tracks';
import { FIX } from './thresholds';
import type { Sighting } from './types';

export interface FixFit {
  platform(platform: Point): number;
  station(station: Station): number;
  /** A train this share of the way along a hop, give or take `slackM`. */
  hop(hop: Hop, along: number, slackM: number): number;
  /** Anywhere along a hop. */
  track(hop: Hop): number;
}

export function fitFix(fix: Sighting): FixFit {
  const eastScale = metresPerDegreeEast(fix.lat);
  const east = (point: Point): number => (point.lon - fix.lon) * eastScale;
  const north = (point: Point): number =>
    (point.lat - fix.lat) * METRES_PER_DEGREE;
  const noise = (fix.accuracyM * FIX.accuracyToSpread) ** 2;

  // A bell with a long tail, since phones often overstate their accuracy.
  function fit(x: number, y: number, slackM: number): number {
    const variance = noise + slackM * slackM;
    const falloff = 1 + (x * x + y * y) / (FIX.tail * variance);
    return (1 + FIX.streetM ** 2 / variance) / falloff ** (1 + FIX.tail / 2);
  }

  const platform = (point: Point): number =>
    fit(east(point), north(point), FIX.platformM);

  function hop(
    { from, to, lengthM }: Hop,
    along: number,
    slackM: number
  ): number {
    const x = east(from.platform) * (1 - along) + east(to.platform) * along;
    const y = north(from.platform) * (1 - along) + north(to.platform) * along;
    // Packs hold no track shapes, and a curve strays most in mid-hop.
    const bendM = 4 * along * (1 - along) * lengthM * FIX.bend;
    return fit(x, y, Math.hypot(FIX.trackM, bendM, slackM));
  }

  return {
    platform,
    station: ({ platforms }) => Math.max(...platforms.map(platform)),
    hop,
    track(track) {
      const x = east(track.from.platform);
      const y = north(track.from.platform);
      const dx = east(track.to.platform) - x;
      const dy = north(track.to.platform) - y;
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
      return hop(track, clamp(along, 0, 1), 0);
    },
  };
}
