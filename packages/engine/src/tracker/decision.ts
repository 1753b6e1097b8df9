// The decision to alert. It waits for the stop before when the route is clear,
// and otherwise for the risk of being late to outweigh that of being wrong.

import type { Approach } from '../model';
import type { Belief } from './belief';
import { sum } from './belief';
import type { Routes } from './routes';
import { stagesOf } from './stages';
import { ALERT, RISK, RISK_BY_TIMETABLE } from './thresholds';

/** What the belief says about one saved station. */
export interface Outlook {
  stationId: string;
  /** The chance of being on a train that will stop there. */
  bound: number;
  /** Of that, so far off that a rider woken now would doze again. */
  distant: number;
  /** Of that, within the time it takes to get up. */
  urgent: number;
  /** Time to go, weighted by chance. */
  seconds: number;
  /** For trains at the estimated station, the chance of each count of stops to go. */
  byStops: number[];
}

/** The weight of the stages that are within some time of the hop's end. */
function weightWithin(
  weights: number[],
  secondsLeft: number[],
  seconds: number
): number {
  let total = 0;
  for (let i = 0; seconds > 0 && i < weights.length; i++)
    if (secondsLeft[i] <= seconds) total += weights[i];
  return total;
}

export function lookAhead(
  belief: Belief,
  routes: Routes,
  estimatedId: string | null
): Outlook[] {
  const { saved, leadStops } = routes.goals;
  const outlooks = saved.map(({ stationId }): Outlook => ({
    stationId,
    bound: 0,
    distant: 0,
    urgent: 0,
    seconds: 0,
    byStops: [],
  }));
  belief.trains.forEach((weights, hop) => {
    const prospects = routes.prospects(hop);
    if (prospects.length === 0) return;
    const { secondsLeft } = stagesOf(hop);
    const weight = sum(weights);
    let toNextStop = 0;
    for (let i = 0; i < weights.length; i++)
      toNextStop += weights[i] * secondsLeft[i];

    for (const { stationId, stopsAway, secondsAway, chance } of prospects) {
      const outlook = outlooks.find(each => each.stationId === stationId)!;
      const within = (seconds: number): number =>
        weightWithin(weights, secondsLeft, seconds - secondsAway);
      outlook.bound += chance * weight;
      if (stopsAway > leadStops + 1)
        outlook.distant += chance * (weight - within(ALERT.soonSec));
      outlook.urgent += chance * within(ALERT.getUpSec);
      outlook.seconds += chance * (weight * secondsAway + toNextStop);
      if (hop.from.station.id !== estimatedId) continue;
      while (outlook.byStops.length <= stopsAway) outlook.byStops.push(0);
      outlook.byStops[stopsAway] += chance * weight;
    }
  });
  return outlooks;
}

export function shouldAlert(
  { bound, distant, urgent, byStops }: Outlook,
  leadStops: number,
  sensing: boolean
): boolean {
  const risk = sensing ? RISK : RISK_BY_TIMETABLE;
  const bearable =
    risk.ifRight * bound + risk.ifEarly * distant + risk.ifFalse * (1 - bound);
  if (bound >= ALERT.likely && urgent >= bearable) return true;
  if (bound < ALERT.sure) return false;
  // While an express and a local both fit, only the clock may hurry the alert.
  const withinLead = sum(byStops.slice(0, leadStops + 1));
  return (
    withinLead >= bound / 2 && withinLead >= sum(byStops) * ALERT.sameRoute
  );
}

export const approachOf = ({
  stationId,
  bound,
  seconds,
  byStops,
}: Outlook): Approach => ({
  stationId,
  // When the estimate is on another route, only a train about to arrive matters.
  stopsAway: Math.max(1, byStops.indexOf(Math.max(...byStops))),
  secondsAway: Math.round(seconds / bound),
});
