// The model of a ride: how a rider moves between street, station and train in
// one step.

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
import type { Onset } from './shakeFit';
import { NO_ONSET } from './shakeFit';
import { DWELL_STAGES, FIRST_RUN, LINGERING, stagesOf } from './stages';
import { CHANCE, RIDER, TRAIN } from './thresholds';

type Chances = typeof CHANCE;

/** What one step's moves depend on. */
interface Rules {
  routes: Routes;
  chances: Chances;
  /** Weighs each stop and start here, as afterwards they look like any other weight. */
  onset: Onset;
}

/** With no shake to go by, nobody gets on or off and trains keep to time. */
const BY_TIMETABLE: Chances = {
  hold: 0,
  crawl: 0,
  linger: 0,
  alightAtSaved: 0,
  alightElsewhere: 0,
  stepOn: 0,
  slipOn: 0,
  runOn: 0,
  leave: 0,
};

function advanceStreet(
  [walking, standing, driving]: number[],
  { onset }: Rules
): number[] {
  const { pause, resume, hail, park } = RIDER;
  return [
    walking * (1 - pause) + standing * resume + driving * park,
    standing * (1 - resume - hail) + walking * pause * onset.standing,
    driving * (1 - park) + standing * hail,
  ];
}

function advanceStation(
  next: Belief,
  stationId: string,
  [walking, waiting, steppingOn, aboard]: number[],
  { routes, chances, onset }: Rules
): void {
  const { stepOn, slipOn, runOn, leave } = chances;
  const { settle, stroll, sitDown, pullOut } = RIDER;
  const weights = inStation(next, stationId);
  weights[InStation.walking] +=
    walking * (1 - settle - runOn - leave) + waiting * stroll;
  weights[InStation.waiting] +=
    waiting * (1 - stroll - stepOn - slipOn) +
    walking * settle * onset.standing;
  weights[InStation.steppingOn] +=
    steppingOn * (1 - sitDown) + waiting * stepOn;
  weights[InStation.aboard] +=
    aboard * (1 - pullOut) +
    waiting * slipOn +
    (steppingOn * sitDown + walking * runOn) * onset.standing;
  next.street[Street.walking] += walking * leave;
  const leaving = aboard * pullOut * onset.running;
  putOnTrains(next, routes.boarding(stationId), FIRST_RUN, leaving);
}

function arrive(
  next: Belief,
  hop: Hop,
  weight: number,
  { routes, chances, onset }: Rules
): void {
  const { id } = hop.to.station;
  const onward = routes.onward(hop);
  const choosing = routes.isSaved(id)
    ? chances.alightAtSaved
    : chances.alightElsewhere;
  const alighting = onward.length === 0 ? 1 : choosing;
  inStation(next, id)[InStation.walking] += weight * alighting;
  putOnTrains(next, onward, 0, weight * (1 - alighting) * onset.standing);
}

function advanceTrain(
  next: Belief,
  hop: Hop,
  before: number[],
  rules: Rules
): void {
  const { runs, dwellRate, runRate } = stagesOf(hop);
  const { hold, crawl, linger } = rules.chances;
  const { standing: stopping, running: starting } = rules.onset;
  const { release, depart, pickUp } = TRAIN;
  const crawlRate = runRate * TRAIN.crawlPace;
  const after = onHop(next, hop);

  // `moving` is the weight that leaves one stage for the next, and `creeping`
  // the same at a crawl.
  let moving = 0;
  let creeping = 0;
  for (let i = 0; i < DWELL_STAGES; i++) {
    after[i] += moving + before[i] * (1 - dwellRate);
    moving = before[i] * dwellRate;
  }
  after[LINGERING] += moving * linger + before[LINGERING] * (1 - depart);
  moving = (moving * (1 - linger) + before[LINGERING] * depart) * starting;
  for (let run = FIRST_RUN; run < FIRST_RUN + runs; run++) {
    const slow = run + runs;
    const held = slow + runs;
    const running = before[run] * (1 - hold - crawl) + before[slow] * pickUp;
    const crawling = before[slow] * (1 - pickUp) + before[run] * crawl;
    after[run] +=
      moving + running * (1 - runRate) + before[held] * release * starting;
    after[slow] += creeping + crawling * (1 - crawlRate);
    after[held] += before[held] * (1 - release) + before[run] * hold * stopping;
    moving = running * runRate;
    creeping = crawling * crawlRate;
  }
  if (moving + creeping > 0) arrive(next, hop, moving + creeping, rules);
}

/** Returns a new belief, one step later. */
export function advance(
  belief: Belief,
  routes: Routes,
  sensing: boolean,
  onset = NO_ONSET
): Belief {
  const rules = { routes, chances: sensing ? CHANCE : BY_TIMETABLE, onset };
  const next = emptyBelief();
  next.street = advanceStreet(belief.street, rules);
  belief.stations.forEach((weights, id) =>
    advanceStation(next, id, weights, rules)
  );
  belief.trains.forEach((weights, hop) =>
    advanceTrain(next, hop, weights, rules)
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
  arrive(belief, hop, weight, {
    routes,
    chances: BY_TIMETABLE,
    onset: NO_ONSET,
  });
}
