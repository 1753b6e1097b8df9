// The decision to alert. It waits for the stop before when the route is clear,
// and settles for a lower chance once waiting longer would be too late.

import type { Approach } from '../model';
import type { Belief } from './belief';
import { sum } from './belief';
import type { Routes } from './routes';
import { stagesOf } from './stages';
import { ALERT } from './thresholds';

/** The chances for one saved station. Each is part of `bound`. */
export interface Outlook {
  stationId: string;
  /** On a train that will stop there. */
  bound: number;
  /** At or past the stop where the alert is due. */
  due: number;
  /** Due, or close enough that an alert would not be a nuisance. */
  soon: number;
  /** Within the time it takes to get up. */
  urgent: number;
  /** Sums over `bound`, for the expected distance and time. */
  stops: number;
  seconds: number;
}

export function lookAhead(belief: Belief, routes: Routes): Outlook[] {
  const { saved, leadStops } = routes.goals;
  const outlooks = saved.map(({ stationId }) => ({
    stationId,
    bound: 0,
    due: 0,
    soon: 0,
    urgent: 0,
    stops: 0,
    seconds: 0,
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
      const within = (seconds: number): number => {
        let total = 0;
        for (let i = 0; secondsAway < seconds && i < weights.length; i++) {
          if (secondsAway + secondsLeft[i] <= seconds) total += weights[i];
        }
        return total;
      };
      const urgent = within(ALERT.getUpSec);
      outlook.soon +=
        chance * (stopsAway <= leadStops ? weight : within(ALERT.soonSec));
      outlook.bound += chance * weight;
      outlook.due += chance * (stopsAway <= leadStops ? weight : urgent);
      outlook.urgent += chance * urgent;
      outlook.stops += chance * weight * stopsAway;
      outlook.seconds += chance * (weight * secondsAway + toNextStop);
    }
  });
  return outlooks;
}

export function shouldAlert({ bound, due, soon, urgent }: Outlook): boolean {
  if (soon >= ALERT.likely && urgent >= soon * ALERT.risk) return true;
  return (
    bound >= ALERT.sure &&
    (due >= bound * ALERT.reached || urgent >= bound * ALERT.riskIfSure)
  );
}

export const approachOf = ({
  stationId,
  bound,
  stops,
  seconds,
}: Outlook): Approach => ({
  stationId,
  stopsAway: Math.round(stops / bound),
  secondsAway: Math.round(seconds / bound),
});
