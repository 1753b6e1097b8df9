// The alarm at a glance: its switch and status, the ride in progress, anything
// that stands in its way, and the saved stations.

import { MAX_SAVED } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ActiveRideCard from '../components/ActiveRideCard';
import AlarmCard from '../components/AlarmCard';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import ObstacleBanner from '../components/ObstacleBanner';
import Page from '../components/Page';
import SavedStationCard from '../components/SavedStationCard';
import Section from '../components/Section';
import { stepsToAsk } from '../config/permissions';
import { APP_NAME } from '../config/wording';
import {
  useAlarm,
  useAlarmState,
  useNetworkMap,
} from '../context/AlarmContext';
import { useRoomy } from '../hooks/useRoomy';
import { useSave } from '../hooks/useSave';
import { useSurfaces } from '../hooks/useSurfaces';
import type { ScreenProps } from '../navigation/types';
import { LAYOUT, SPACE } from '../theme';

export default function HomeScreen({
  navigation,
}: ScreenProps<'Home'>): ReactElement {
  const alarm = useAlarm();
  const { network } = useNetworkMap().pack;
  const roomy = useRoomy();
  const { ruled } = useSurfaces();
  const { problem, save } = useSave();
  const saved = useAlarmState(state => state.saved);
  const obstacles = useAlarmState(state => state.obstacles);
  const on = useAlarmState(state => state.settings.alarmEnabled);
  const empty = saved.length === 0;

  function askPermissions(): void {
    const steps = stepsToAsk(alarm.getState().obstacles);
    if (steps.length > 0) navigation.navigate('Permissions', { steps });
  }

  function handleSwitch(alarmEnabled: boolean): void {
    save(
      () => alarm.changeSettings({ alarmEnabled }),
      alarmEnabled ? askPermissions : undefined
    );
  }

  const header = (
    <View style={[ruled, LAYOUT.row, styles.header]}>
      <View style={LAYOUT.fill}>
        <AppText variant="title" level={1}>
          {APP_NAME}
        </AppText>
        {roomy && (
          <AppText variant="detail" tone="muted">
            {network.name}
          </AppText>
        )}
      </View>
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Preferences')}
      />
    </View>
  );

  const addButton = (
    <Button
      label="Add station"
      icon="plus"
      look={empty ? 'primary' : 'neutral'}
      onPress={() => navigation.navigate('StationPicker')}
    />
  );

  return (
    <Page header={header} footer={empty && addButton} problem={problem}>
      <View style={LAYOUT.stack}>
        <AlarmCard onSwitch={handleSwitch} />
        <ActiveRideCard />
        {on &&
          obstacles.map(obstacle => (
            <ObstacleBanner key={obstacle} obstacle={obstacle} />
          ))}
      </View>
      {empty ? (
        <EmptyState
          icon="pin"
          title="Add a station to get alerts"
          advice="Save where you get off or change trains, such as home and work. You only do this once."
        />
      ) : (
        <Section
          title="Saved stations"
          aside={`${saved.length} of ${MAX_SAVED}`}
        >
          {saved.map(entry => (
            <SavedStationCard
              key={entry.id}
              saved={entry}
              onPress={() =>
                navigation.navigate('StationDetail', {
                  stationId: entry.stationId,
                })
              }
            />
          ))}
          {addButton}
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
});
