// The model of a ride: how a rider moves between street, station and train in
// one step, before any evidence is weighed.

import type { Hop } from '../network/tracks';
import type { Belief } from './belief';
import {
  emptyBelief,
  InStation,
  inStation,
  onHop,
  putOnTrains,
  Street,
} from './belief';
import type { Routes } from './routes';
import { DWELL_STAGES, FIRST_RUN, LINGERING, stagesOf } from './stages';
import { CHANCE, RIDER, TRAIN } from './thresholds';

type Chances = typeof CHANCE;

/** With no shake to go by, nobody gets on or off and trains keep to time. */
const BY_TIMETABLE: Chances = {
  hold: 0,
  linger: 0,
  alightAtSaved: 0,
  alightElsewhere: 0,
  stepOn: 0,
  slipOn: 0,
  runOn: 0,
  leave: 0,
};

function advanceStreet([walking, standing, driving]: number[]): number[] {
  const { pause, resume, hail, park } = RIDER;
  return [
    walking * (1 - pause) + standing * resume + driving * park,
    standing * (1 - resume - hail) + walking * pause,
    driving * (1 - park) + standing * hail,
  ];
}

function advanceStation(
  next: Belief,
  stationId: string,
  [walking, waiting, steppingOn, aboard]: number[],
  routes: Routes,
  { stepOn, slipOn, runOn, leave }: Chances
): void {
  const { settle, stroll, sitDown, pullOut } = RIDER;
  const weights = inStation(next, stationId);
  weights[InStation.walking] +=
    walking * (1 - settle - runOn - leave) + waiting * stroll;
  weights[InStation.waiting] +=
    waiting * (1 - stroll - stepOn - slipOn) + walking * settle;
  weights[InStation.steppingOn] +=
    steppingOn * (1 - sitDown) + waiting * stepOn;
  weights[InStation.aboard] +=
    aboard * (1 - pullOut) +
    steppingOn * sitDown +
    waiting * slipOn +
    walking * runOn;
  next.street[Street.walking] += walking * leave;
  putOnTrains(next, routes.boarding(stationId), FIRST_RUN, aboard * pullOut);
}

function arrive(
  next: Belief,
  hop: Hop,
  weight: number,
  routes: Routes,
  chances: Chances
): void {
  const { id } = hop.to.station;
  const onward = routes.onward(hop);
  const choosing = routes.isSaved(id)
    ? chances.alightAtSaved
    : chances.alightElsewhere;
  const alighting = onward.length === 0 ? 1 : choosing;
  inStation(next, id)[InStation.walking] += weight * alighting;
  putOnTrains(next, onward, 0, weight * (1 - alighting));
}

function advanceTrain(
  next: Belief,
  hop: Hop,
  before: number[],
  routes: Routes,
  chances: Chances
): void {
  const { runs, dwellRate, runRate } = stagesOf(hop);
  const { hold, linger } = chances;
  const { release, depart } = TRAIN;
  const after = onHop(next, hop);

  // `moving` is the weight that leaves one stage for the next.
  let moving = 0;
  for (let i = 0; i < DWELL_STAGES; i++) {
    after[i] += moving + before[i] * (1 - dwellRate);
    moving = before[i] * dwellRate;
  }
  after[LINGERING] += moving * linger + before[LINGERING] * (1 - depart);
  moving = moving * (1 - linger) + before[LINGERING] * depart;
  for (let i = FIRST_RUN; i < FIRST_RUN + runs; i++) {
    const running = before[i] * (1 - hold);
    const held = before[i + runs];
    after[i] += moving + running * (1 - runRate) + held * release;
    after[i + runs] += held * (1 - release) + before[i] * hold;
    moving = running * runRate;
  }
  if (moving > 0) arrive(next, hop, moving, routes, chances);
}

/** Returns a new belief, one step later. */
export function advance(
  belief: Belief,
  routes: Routes,
  sensing: boolean
): Belief {
  const chances = sensing ? CHANCE : BY_TIMETABLE;
  const next = emptyBelief();
  next.street = advanceStreet(belief.street);
  belief.stations.forEach((weights, id) =>
    advanceStation(next, id, weights, routes, chances)
  );
  belief.trains.forEach((weights, hop) =>
    advanceTrain(next, hop, weights, routes, chances)
  );
  return next;
}

/** Adds the weight of a train that has just come in over a hop, in place. */
export function pullIn(
  belief: Belief,
  hop: Hop,
  weight: number,
  routes: Routes
): void {
  arrive(belief, hop, weight, routes, BY_TIMETABLE);
}
