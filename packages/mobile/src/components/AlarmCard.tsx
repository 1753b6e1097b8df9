// The alarm's switch and its status line.

import type { RideState } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlarm, useAlarmState } from '../context/AlarmContext';
import { usePalette } from '../context/PaletteContext';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT, RADIUS, SIZE, SPACE } from '../theme';
import type { Tone } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Note from './Note';
import SwitchRow from './SwitchRow';

const STATUSES: Record<RideState['status'], { name: string; dot: Tone }> = {
  idle: { name: 'Idle', dot: 'outline' },
  atStation: { name: 'Watching at station', dot: 'accent' },
  riding: { name: 'Riding', dot: 'good' },
  alerting: { name: 'Alerting', dot: 'danger' },
};

interface Props {
  onSwitch(on: boolean): void;
}

export default function AlarmCard({ onSwitch }: Props): ReactElement {
  const alarm = useAlarm();
  const palette = usePalette();
  const { card, ruled } = useSurfaces();
  const empty = useAlarmState(state => state.saved.length === 0);
  const on = useAlarmState(state => state.settings.alarmEnabled);
  const status = useAlarmState(state => state.ride.status);
  const unhindered = useAlarmState(state => state.obstacles.length === 0);
  const { name, dot } = STATUSES[status];
  const armed = on && status === 'idle';
  // A warning below may say that rides do not start by themselves.
  const whenOn = unhindered ? 'On for every ride' : 'On';

  return (
    <View style={[card, LAYOUT.stack, styles.card]}>
      <SwitchRow
        title="Alarm"
        variant="title"
        detail={on ? whenOn : 'Off'}
        on={on}
        disabled={empty}
        onChange={onSwitch}
        style={ruled}
      />
      <View role="status" aria-live="polite" style={LAYOUT.row}>
        <View style={[styles.dot, { backgroundColor: palette[dot] }]} />
        <AppText variant="label" style={LAYOUT.fill}>
          {name}
        </AppText>
      </View>
      {!on && !empty && (
        <Note kind="info" text="No alerts until you switch the alarm on." />
      )}
      {armed && unhindered && (
        <AppText variant="detail" tone="muted">
          Starts by itself when you walk into a station.
        </AppText>
      )}
      {armed && (
        <Button
          label="Start ride now"
          look="tinted"
          onPress={() => alarm.startRide()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  dot: { width: SIZE.dot, height: SIZE.dot, borderRadius: RADIUS.full },
});
