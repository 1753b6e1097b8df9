// What the lack of a fix says. Fixes come every few seconds under open sky and
// every half minute on a platform with signal, so silence counts against both.

import type { Hop } from '../network/tracks';
import type { Belief } from './belief';
import { InStation, scale, Street } from './belief';
import { DWELL_STAGES, FIRST_RUN, stagesOf } from './stages';
import type { Routes } from './routes';
import type { Coverage, Trip } from './state';
import { SILENCE } from './thresholds';

const inTheOpen = ({ from, to }: Hop): boolean =>
  !from.platform.underground && !to.platform.underground;

const isUnderground = ({ goals }: Routes, stationId: string): boolean =>
  goals.map.stations
    .get(stationId)!
    .platforms.some(({ underground }) => underground);

/** Counts the underground stops of a run, of which only the last gave a fix. */
export function noteCoverage(
  { heard, passed }: Coverage,
  run: Hop[]
): Coverage {
  const buried = run.map(hop => hop.to.platform.underground);
  return {
    heard: heard + Number(buried[buried.length - 1]),
    passed: passed + buried.filter(Boolean).length,
  };
}

/** On an open platform, even a short gap in its fixes suggests the train has left. */
export function weighAbsence(
  belief: Belief,
  { heard, lastFix, routes }: Trip,
  at: number
): void {
  const absentMs = at - (lastFix?.at ?? at);
  if (
    !lastFix ||
    heard.roofed ||
    absentMs < SILENCE.awayMs ||
    absentMs > SILENCE.openUntilMs
  )
    return;
  const { stationId } = lastFix;
  if (isUnderground(routes, stationId)) return;
  scale(belief.street, SILENCE.away, Street.standing);
  scale(belief.stations.get(stationId) ?? [], SILENCE.away, InStation.waiting);
  belief.trains.forEach((weights, hop) => {
    if (hop.from.station.id !== stationId) return;
    scale(weights, SILENCE.away, 0, FIRST_RUN);
    // Or a quiet phone on a desk nearby would pass for a train held just outside.
    scale(weights, SILENCE.away, stagesOf(hop).firstHeld);
  });
}

/** Weighs a belief in place. */
export function weighSilence(
  belief: Belief,
  { heard, coverage, routes }: Trip,
  at: number
): void {
  const silentMs = at - heard.signalAt;
  if (silentMs < SILENCE.openMs) return;
  scale(belief.street, SILENCE.street);

  // On the railway only for a while: a steel car can block the sky as well.
  const skyLost = silentMs <= SILENCE.openUntilMs;
  const hadSignal = heard.standing >= SILENCE.fixesForSignal;
  const lostAtId =
    hadSignal &&
    silentMs >= SILENCE.platformMs &&
    silentMs <= SILENCE.platformUntilMs
      ? heard.stationId
      : null;
  // Where most stops give a fix, a train with none has probably not reached one.
  const start =
    SILENCE.hope +
    Number(
      hadSignal &&
        heard.stationId !== null &&
        isUnderground(routes, heard.stationId)
    );
  const share =
    (coverage.heard + start) / (coverage.passed + start + SILENCE.doubtStops);
  const unheard =
    1 - SILENCE.stop * share * Math.exp(-silentMs / SILENCE.fadeMs);

  belief.stations.forEach((weights, id) => {
    if (skyLost && !isUnderground(routes, id)) scale(weights, SILENCE.open);
    else if (id === lostAtId) scale(weights, SILENCE.platform);
  });
  belief.trains.forEach((weights, hop) => {
    const { id } = hop.from.station;
    if (skyLost && inTheOpen(hop)) scale(weights, SILENCE.open);
    else if (id === lostAtId) scale(weights, SILENCE.platform, 0, FIRST_RUN);
    else if (id !== heard.stationId) scale(weights, unheard, 0, DWELL_STAGES);
  });
}
