// The one thing to do next, with the button that does it.

import type { AlarmState } from '@stop-alarm/engine';
import { findJourney } from '@stop-alarm/simulator';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { alarm, player, useAlarmNow, usePlayer } from '../rig';
import { setUpAlarm } from '../trips';
import TrainPosition from './TrainPosition';
import { suggestEnds } from './useTrip';
import type { Trip } from './useTrip';

interface Props {
  trip: Trip | null;
  /** The preview has set the alarm up on the rider's behalf. */
  onSetUp(): void;
}

interface Advice {
  title: string;
  text: string;
  action: string;
}

function adviseBefore(state: AlarmState, trip: Trip | null): Advice {
  if (!trip || !state.saved.length)
    return {
      title: 'See an alert',
      text: 'One click saves a station, switches the alarm on and boards a train. Or set up the app yourself.',
      action: 'Play a sample ride',
    };
  if (!state.settings.alarmEnabled)
    return {
      title: 'Switch the alarm on',
      text: 'Use the switch in the app, or let the preview do it.',
      action: 'Switch on and play',
    };
  const { name } = trip.map.stations.get(trip.to)!;
  const isSaved = state.saved.some(each => each.stationId === trip.to);
  return {
    title: `Ride to ${name}`,
    text: isSaved
      ? 'The alarm starts by itself when you walk into the station.'
      : 'It is not a saved station, so it gets no alert.',
    action: 'Play ride',
  };
}

function adviseDuring(state: AlarmState, arrived: boolean): string {
  if (!state.settings.alarmEnabled) return 'The alarm is off.';
  if (state.ride.status === 'alerting')
    return 'Tap Got it. Until then, time runs at its real speed.';
  if (arrived) return 'Location reads stop once the phone lies still.';
  if (
    state.ride.status === 'idle' &&
    state.obstacles.includes('backgroundLocation')
  )
    return 'There is no automatic start. Tap “Start ride now” in the app.';
  return 'The app is not told any of this. It has only fixes and motion.';
}

export default function Guide({ trip, onSetUp }: Props): ReactElement {
  const state = useAlarmNow();
  const { ride, held } = usePlayer();
  const [failed, setFailed] = useState(false);

  async function handlePlay(): Promise<void> {
    const wasOn = state.settings.alarmEnabled && state.saved.length > 0;
    const isOn = await setUpAlarm(alarm, trip?.to);
    setFailed(!isOn);
    if (!isOn) return;
    if (!wasOn) onSetUp();
    const map = alarm.getMap()!;
    const { from, to } = trip ?? suggestEnds(map, alarm.getState().saved);
    const legs = findJourney(map, from, to);
    if (legs) player.play(map, legs);
  }

  if (ride)
    return (
      <section className="card guide" aria-label="Next step">
        <TrainPosition {...ride} />
        <p className="muted">{adviseDuring(state, ride.arrived)}</p>
        <div className="buttons">
          <button
            className={held ? 'primary' : undefined}
            disabled={ride.arrived}
            onClick={() => player.set({ held: !held })}
          >
            {held ? 'Release the train' : 'Hold the train'}
          </button>
          <button onClick={player.stop}>End ride</button>
        </div>
      </section>
    );

  const { title, text, action } = adviseBefore(state, trip);
  return (
    <section className="card guide" aria-label="Next step">
      <h2>{title}</h2>
      <p className="muted">{text}</p>
      {failed && (
        <p className="danger" role="alert">
          The alarm could not save. Set Storage to Works and try again.
        </p>
      )}
      <div className="buttons">
        <button
          className="primary"
          disabled={trip?.legs === null}
          onClick={handlePlay}
        >
          {action}
        </button>
      </div>
    </section>
  );
}
