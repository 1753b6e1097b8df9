// The one position and next saved station that the ride card shows. The belief
// wavers from step to step, so the estimate changes only for a clear reason.

import type { Approach } from '../model';
import type { Hop } from '../network/tracks';
import type { Belief } from './belief';
import { sum, weightByStation } from './belief';
import type { Outlook } from './decision';
import { approachOf } from './decision';
import { CARD } from './thresholds';

export interface Estimate {
  stationId: string;
  /** The station shown before this one. */
  leftId: string | null;
  /** The likeliest train from here. */
  hop: Hop | null;
  next: Approach | null;
}

export function likeliestStation(
  belief: Belief,
  shown: Estimate | null
): string | null {
  const weights = weightByStation(belief);
  let bestId = shown?.stationId ?? null;
  let best = Math.max(
    CARD.least,
    (weights.get(bestId ?? '') ?? 0) * CARD.loyalty
  );
  weights.forEach((weight, id) => {
    if (weight > best && (id !== shown?.leftId || weight >= CARD.goBack))
      [bestId, best] = [id, weight];
  });
  return bestId;
}

function likeliestHop({ trains }: Belief, stationId: string): Hop | null {
  let bestHop: Hop | null = null;
  let best = 0;
  trains.forEach((weights, hop) => {
    const weight = hop.from.station.id === stationId ? sum(weights) : 0;
    if (weight > best) [bestHop, best] = [hop, weight];
  });
  return bestHop;
}

function nextSaved(
  outlooks: Outlook[],
  shown: Approach | null
): Approach | null {
  let next: Approach | null = null;
  for (const outlook of outlooks) {
    const needed =
      outlook.stationId === shown?.stationId ? CARD.keep : CARD.show;
    if (outlook.bound < needed || outlook.byStops.length === 0) continue;
    const approach = approachOf(outlook);
    if (!next || approach.secondsAway < next.secondsAway) next = approach;
  }
  if (!next || next.stationId !== shown?.stationId) return next;
  // A countdown goes back up only for a real delay.
  const slip = next.secondsAway - shown.secondsAway;
  return slip > 0 && slip < CARD.delaySec
    ? { ...next, secondsAway: shown.secondsAway }
    : next;
}

export function updateEstimate(
  shown: Estimate | null,
  stationId: string,
  belief: Belief,
  outlooks: Outlook[]
): Estimate {
  const stays = stationId === shown?.stationId;
  const ahead = outlooks.filter(outlook => outlook.stationId !== stationId);
  return {
    stationId,
    leftId: stays ? shown.leftId : (shown?.stationId ?? null),
    hop: likeliestHop(belief, stationId),
    next: nextSaved(ahead, shown?.next ?? null),
  };
}
