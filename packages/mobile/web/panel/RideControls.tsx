// Chooses the ride's two stations, and its speed and signal, which also change
// while it plays.

import { searchStations } from '@stop-alarm/engine';
import type { Signal } from '@stop-alarm/simulator';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { count } from '../../src/helpers/format';
import { badgesOf, phrase } from '../../src/helpers/stationText';
import { player, usePlayer } from '../rig';
import Segmented from './Segmented';
import type { Trip } from './useTrip';

const SPEEDS = [1, 10, 60, 120].map((n): [number, string] => [n, `${n}×`]);

const SIGNALS: [Signal, string][] = [
  ['good', 'Good'],
  ['patchy', 'Patchy'],
  ['none', 'None'],
];

function summarise({ map, from, to, legs }: Trip): string {
  if (from === to) return 'Choose two different stations.';
  if (!legs) return 'No train joins these two stations.';
  return legs
    .map(({ pattern, calls, board, alight }, index) => {
      const { badge } = map.lines.get(pattern.lineId)!;
      const ride = `${count(alight - board, 'stop')} on the ${badge} line.`;
      return index ? `Change at ${calls[board].station.name}: ${ride}` : ride;
    })
    .join(' ');
}

function Stations(props: { trip: Trip; locked: boolean }): ReactElement {
  const { trip, locked } = props;
  const { map } = trip;
  const options = useMemo(
    () =>
      searchStations(map, '').map(station => {
        const badges = badgesOf(station, map).map(line => line.badge);
        return (
          <option key={station.id} value={station.id}>
            {`${phrase(station.name, station.hint)} (${badges.join(' ')})`}
          </option>
        );
      }),
    [map]
  );
  return (
    <>
      {(['from', 'to'] as const).map(end => (
        <label key={end} className="setting">
          {end === 'from' ? 'From' : 'To'}
          <select
            value={trip[end]}
            disabled={locked}
            onChange={event => trip.pick({ [end]: event.target.value })}
          >
            {options}
          </select>
        </label>
      ))}
      <p className={trip.legs ? 'muted' : 'danger'}>{summarise(trip)}</p>
    </>
  );
}

export default function RideControls(props: {
  trip: Trip | null;
}): ReactElement {
  const { speed, signal, ride } = usePlayer();
  return (
    <section className="card" aria-label="Ride">
      <h2 className="capitals">Ride</h2>
      {props.trip ? (
        <Stations trip={props.trip} locked={ride !== null} />
      ) : (
        <p className="muted">Choose a network in the app to pick stations.</p>
      )}
      <Segmented
        label="Speed"
        options={SPEEDS}
        value={speed}
        onChange={next => player.set({ speed: next })}
      />
      <Segmented
        label="Signal"
        options={SIGNALS}
        value={signal}
        onChange={next => player.set({ signal: next })}
      />
      <p className="muted">
        Signal is how many underground stations give a fix. Above ground there
        is always GPS.
      </p>
    </section>
  );
}
