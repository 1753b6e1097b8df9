// Which train the rider probably takes. Nobody tells the app, but riders mostly
// travel to their saved stations, so trains that go there are favoured.

import type { Approach } from '../model';
import { distanceM } from '../network/distance';
import type { Hop, Tracks } from '../network/tracks';
import { tracksOf } from '../network/tracks';
import { sum } from './belief';
import { RIDER } from './thresholds';
import type { Goals } from './types';

export interface Choice {
  hop: Hop;
  chance: number;
}

/** A saved station down the line. Its time counts from the end of the hop. */
export interface Prospect extends Approach {
  chance: number;
}

export interface Routes {
  goals: Goals;
  tracks: Tracks;
  /** Where this ride began, then the saved stations it has been to. None draws the rider. */
  visited: readonly string[];
  isSaved(stationId: string): boolean;
  boarding(stationId: string): readonly Choice[];
  /** Empty at the end of the line. */
  onward(hop: Hop): readonly Choice[];
  prospects(hop: Hop): readonly Prospect[];
}

/** Rarer choices than this are dropped, to keep the belief small. */
const RARE = 0.003;

/** Remembers each answer. A line that loops back on itself meets `whileBusy`. */
function remembered<K, V>(whileBusy: V, compute: (key: K) => V): (key: K) => V {
  const answers = new Map<K, V>();
  return key => {
    const known = answers.get(key);
    if (known !== undefined) return known;
    answers.set(key, whileBusy);
    const answer = compute(key);
    answers.set(key, answer);
    return answer;
  };
}

function asChances(choices: Choice[]): Choice[] {
  const floor = sum(choices.map(({ chance }) => chance)) * RARE;
  const kept = choices.filter(({ chance }) => chance > floor);
  const total = sum(kept.map(({ chance }) => chance));
  return kept.map(({ hop, chance }) => ({ hop, chance: chance / total }));
}

export function chartRoutes(goals: Goals, visited: readonly string[]): Routes {
  const tracks = tracksOf(goals.map);
  const saved = new Set(goals.saved.map(({ stationId }) => stationId));

  const wanted = [...saved].filter(id => !visited.includes(id));

  /** For each wanted station, the share of a hop's trains that go on to it. */
  const serves: (hop: Hop) => number[] = remembered(
    wanted.map(() => 0),
    hop => {
      const trips = wanted.map(() => 0);
      // A plain loop: this recurses once per stop, and Hermes runs out of
      // stack when that goes through built-in methods.
      for (const [next, count] of hop.onward) {
        const shares = serves(next);
        shares.forEach((share, i) => (trips[i] += count * share));
      }
      return wanted.map((id, i) =>
        id === hop.to.station.id ? 1 : trips[i] / hop.trips
      );
    }
  );

  /** Riders seldom change trains to go back towards where they began. */
  function pull({ from }: Hop, stationId: string): number {
    const origin = goals.map.stations.get(visited[0]);
    const goal = goals.map.stations.get(stationId)!;
    return origin && distanceM(origin, goal) < distanceM(from.station, goal)
      ? RIDER.backtrack
      : 1;
  }

  /** Each wanted station draws the rider equally, however many lines serve it. */
  function choose(options: [Hop, number][]): Choice[] {
    const frequent = options.map(([, trips]) => trips ** RIDER.frequency);
    const service = wanted.map((_, i) =>
      sum(options.map(([hop], n) => frequent[n] * serves(hop)[i]))
    );
    // A station that only the odd train serves from here draws less.
    const poor = Math.max(...frequent) * RIDER.poorService;
    return asChances(
      options.map(([hop], n) => {
        const draw = sum(
          serves(hop).map(
            (share, i) => (share * pull(hop, wanted[i])) / (service[i] + poor)
          )
        );
        return {
          hop,
          chance: frequent[n] * (draw + RIDER.aimless / sum(frequent)),
        };
      })
    );
  }

  const onward = remembered<Hop, Choice[]>([], hop => choose([...hop.onward]));

  const prospects: (hop: Hop) => Prospect[] = remembered<Hop, Prospect[]>(
    [],
    hop => {
      const here = hop.to.station.id;
      const found: Prospect[] = saved.has(here)
        ? [{ stationId: here, stopsAway: 1, secondsAway: 0, chance: 1 }]
        : [];
      for (const next of onward(hop)) {
        for (const later of prospects(next.hop)) {
          const { stationId } = later;
          const stopsAway = later.stopsAway + 1;
          const chance = later.chance * next.chance;
          if (stationId === here || chance < RARE) continue;
          const twin = found.find(
            p => p.stationId === stationId && p.stopsAway === stopsAway
          );
          if (twin) twin.chance += chance;
          else {
            const secondsAway = later.secondsAway + next.hop.seconds;
            found.push({ stationId, stopsAway, secondsAway, chance });
          }
        }
      }
      return found;
    }
  );

  return {
    goals,
    tracks,
    visited,
    isSaved: stationId => saved.has(stationId),
    boarding: remembered<string, Choice[]>([], stationId =>
      choose((tracks.get(stationId) ?? []).map(hop => [hop, hop.trips]))
    ),
    onward,
    prospects,
  };
}
