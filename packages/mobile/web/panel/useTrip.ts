// The two ends of the next ride. They follow the saved stations until the user
// picks others.

import type { NetworkMap, SavedStation } from '@stop-alarm/engine';
import { findJourney } from '@stop-alarm/simulator';
import type { Leg } from '@stop-alarm/simulator';
import { useMemo, useState } from 'react';
import { alarm, useAlarmNow } from '../rig';
import { hubOf, originFor } from '../trips';

export interface Ends {
  from: string;
  to: string;
}

export interface Trip extends Ends {
  map: NetworkMap;
  legs: Leg[] | null;
  pick(change: Partial<Ends>): void;
}

/** Ends at the newest saved destination, unless that was picked. */
export function suggestEnds(
  map: NetworkMap,
  saved: SavedStation[],
  picked: Partial<Ends> = {}
): Ends {
  const served = saved.filter(each => map.stations.has(each.stationId));
  const goal =
    served.findLast(each => each.role === 'destination') ?? served.at(-1);
  const to = picked.to ?? goal?.stationId ?? hubOf(map).id;
  return { from: picked.from ?? originFor(map, to), to };
}

/** Null until a network is chosen. */
export function useTrip(): Trip | null {
  const { saved } = useAlarmNow();
  const map = alarm.getMap();
  const [picks, setPicks] = useState({ map, ends: {} as Partial<Ends> });

  return useMemo(() => {
    if (!map) return null;
    const picked = picks.map === map ? picks.ends : {};
    const { from, to } = suggestEnds(map, saved, picked);
    return {
      map,
      from,
      to,
      legs: findJourney(map, from, to),
      pick: change => setPicks({ map, ends: { ...picked, ...change } }),
    };
  }, [map, saved, picks]);
}
