// Which train the rider probably takes. Nobody tells the app, but riders mostly
// travel to their saved stations, so trains that go there are favoured.

import type { Approach } from '../model';
import type { Hop, Tracks } from '../network/tracks';
import { tracksOf } from '../network/tracks';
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
  /** Saved stations this ride has been to, which no longer draw the rider. */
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
  const sum = (list: Choice[]): number =>
    list.reduce((total, { chance }) => total + chance, 0);
  const floor = sum(choices) * RARE;
  const kept = choices.filter(({ chance }) => chance > floor);
  const total = sum(kept);
  return kept.map(({ hop, chance }) => ({ hop, chance: chance / total }));
}

export function chartRoutes(goals: Goals, visited: readonly string[]): Routes {
  const tracks = tracksOf(goals.map);
  const saved = new Set(goals.saved.map(({ stationId }) => stationId));

  /** The share of a hop's trains that go on to a station the rider may want. */
  const useful: (hop: Hop) => number = remembered(0, hop => {
    const { id } = hop.to.station;
    if (saved.has(id) && !visited.includes(id)) return 1;
    let trips = 0;
    hop.onward.forEach((count, next) => (trips += count * useful(next)));
    return trips / hop.trips;
  });

  const choice = (hop: Hop, trips: number): Choice => ({
    hop,
    chance: trips ** RIDER.frequency * (RIDER.aimless + useful(hop)),
  });

  const onward = remembered<Hop, Choice[]>([], hop =>
    asChances([...hop.onward].map(([next, trips]) => choice(next, trips)))
  );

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
      asChances(
        (tracks.get(stationId) ?? []).map(hop => choice(hop, hop.trips))
      )
    ),
    onward,
    prospects,
  };
}
