// A seeded mix of outings on any network, for scoring without a ride file.

import type { NetworkMap } from '@stop-alarm/engine';
import type { KnownRide } from '../scoring/truth';
import { findJourney } from './journey';
import { Outing } from './outing';
import { createRandom } from './random';
import type { Random } from './random';
import { callsOf, routesOf } from './routes';
import type { Leg } from './routes';
import type { Signal } from './senses';

const SIGNALS: Signal[] = ['good', 'good', 'good', 'patchy', 'patchy', 'none'];
const PACE = [0.85, 1.25] as const;
const HOLD_SEC = [120, 480] as const;
const WAKE_DELAY_SEC = [5, 70] as const;
const LEAD_STOPS = [1, 1, 1, 2] as const;
/** Long enough for a ride to end and the still phone to be noticed. */
const REST_SEC = 600;
const DESK_SEC = 1800;

interface Draw {
  map: NetworkMap;
  random: Random;
  outing: Outing;
}

/** Scripts an outing, and returns the station ids its rider has saved. */
type Kind = (draw: Draw) => { saved: string[]; transfers?: string[] };

const idsOf = (leg: Leg): string[] => callsOf(leg).map(call => call.station.id);
const endOf = (leg: Leg): string => leg.calls[leg.alight].station.id;

/** A leg of about this many hops that passes no station twice. */
function drawLeg(draw: Draw, fewest: number, most: number): Leg {
  const { map, random } = draw;
  const route = random.pick(routesOf(map));
  const hops = Math.floor(random.between(fewest, most + 1));
  const board = Math.floor(random.between(0, route.calls.length - hops));
  const leg = { ...route, board, alight: board + hops };
  const fits = board >= 0 && new Set(idsOf(leg)).size === hops + 1;
  return fits ? leg : drawLeg(draw, fewest, most);
}

function commute(
  { outing, random }: Draw,
  legs: Leg[],
  holds?: Record<string, number>
): ReturnType<Kind> {
  const pace = random.between(...PACE);
  outing.travel(legs, { pace, holds }).walkOut().lieStill(REST_SEC);
  const ends = legs.map(endOf);
  return { saved: ends.slice(-1), transfers: ends.slice(0, -1) };
}

const plain: Kind = draw => commute(draw, [drawLeg(draw, 3, 12)]);

const KINDS: Record<string, Kind> = {
  plain,
  short: draw => commute(draw, [drawLeg(draw, 1, 2)]),
  held(draw) {
    const leg = drawLeg(draw, 3, 12);
    const before = draw.random.pick(idsOf(leg).slice(1));
    return commute(draw, [leg], { [before]: draw.random.between(...HOLD_SEC) });
  },
  transfer(draw) {
    const [from, to] = [0, 1].map(() => endOf(drawLeg(draw, 1, 1)));
    const legs = findJourney(draw.map, from, to);
    return legs?.length === 2 ? commute(draw, legs) : KINDS.transfer(draw);
  },
  'round-trip'(draw) {
    const out = drawLeg(draw, 3, 10);
    const saved = [idsOf(out)[0], endOf(out)];
    const back = findJourney(draw.map, saved[1], saved[0]);
    if (back?.length !== 1) return KINDS['round-trip'](draw);
    commute(draw, [out]);
    commute(draw, back);
    return { saved };
  },
  'leave-early'(draw) {
    const leg = drawLeg(draw, 6, 12);
    commute(draw, [{ ...leg, alight: leg.alight - 4 }]);
    return { saved: [endOf(leg)] };
  },
  walk(draw) {
    const [from, to] = idsOf(drawLeg(draw, 1, 1));
    draw.outing.startAt(from, 400).walk(from).walk(to, 250).lieStill(REST_SEC);
    return { saved: [to] };
  },
  road(draw) {
    const stops = idsOf(drawLeg(draw, 3, 6));
    draw.outing.drive(stops).walkOut().lieStill(REST_SEC);
    return { saved: stops.slice(-1) };
  },
  desk(draw) {
    const [near, next] = idsOf(drawLeg(draw, 1, 1));
    draw.outing.startAt(near, 400).walk(near, 80).lieStill(DESK_SEC);
    draw.outing.sit(DESK_SEC).lieStill(DESK_SEC);
    return { saved: [next] };
  },
};

/** Plain rides are the commonest. */
const DECK = [...Object.keys(KINDS), 'plain', 'plain', 'plain', 'plain'];

/** The same map and seed always give the same ride. */
export function drawRide(map: NetworkMap, seed: number): KnownRide {
  const random = createRandom(Math.imul(seed, 7919));
  const kind = random.pick(DECK);
  const signal = random.pick(SIGNALS);
  const outing = new Outing(map, { seed, signal, badFixes: true });
  const stations = KINDS[kind]({ map, random, outing });
  return outing.record({
    ...stations,
    kind,
    leadStops: random.pick(LEAD_STOPS),
    wakeDelaySec: Math.round(random.between(...WAKE_DELAY_SEC)),
  });
}
