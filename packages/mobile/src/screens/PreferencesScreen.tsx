// Settings: when and how the alert comes, a test of it, the network and the
// dates of its timetables.

import type { Settings } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ChoiceGroup from '../components/ChoiceGroup';
import type { Choice } from '../components/ChoiceGroup';
import LinkCard from '../components/LinkCard';
import Note from '../components/Note';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import Section from '../components/Section';
import SwitchRow from '../components/SwitchRow';
import TimetableCard from '../components/TimetableCard';
import { INDEPENDENCE } from '../config/wording';
import {
  useAlarm,
  useAlarmState,
  useNetworkMap,
} from '../context/AlarmContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSave } from '../hooks/useSave';
import { useSurfaces } from '../hooks/useSurfaces';
import type { ScreenProps } from '../navigation/types';

const LEADS: Choice<Settings['leadStops']>[] = [
  { value: 1, title: '1 stop before' },
  { value: 2, title: '2 stops before' },
];

const TEST_COMING = 'Lock your phone now. The test alert is on its way.';

export default function PreferencesScreen({
  navigation,
}: ScreenProps<'Preferences'>): ReactElement {
  const alarm = useAlarm();
  const { pack } = useNetworkMap();
  const { card } = useSurfaces();
  const { problem, save } = useSave();
  const settings = useAlarmState(state => state.settings);
  const testPending = useAlarmState(state => state.testPending);
  useAnnouncement(testPending ? TEST_COMING : null);

  return (
    <Page header={<PageHeader title="Settings" />} problem={problem}>
      <ChoiceGroup
        title="Lead time"
        choices={LEADS}
        chosen={settings.leadStops}
        onChoose={leadStops => save(() => alarm.changeSettings({ leadStops }))}
      />
      <Section title="Alert">
        <SwitchRow
          title="Voice in earbuds"
          detail="Says the station’s name. Never through the loudspeaker."
          on={settings.voiceInEarbuds}
          onChange={voiceInEarbuds =>
            save(() => alarm.changeSettings({ voiceInEarbuds }))
          }
          style={card}
        />
        <Button
          label="Test alert"
          look="tinted"
          icon="bell"
          disabled={testPending}
          onPress={() => alarm.testAlert()}
        />
        {testPending && <Note kind="info" text={TEST_COMING} />}
      </Section>
      <Section title="Network and timetable">
        <LinkCard
          title="Network"
          detail={pack.network.name}
          onPress={() =>
            navigation.navigate('NetworkPicker', { changing: true })
          }
        />
        <TimetableCard pack={pack} />
      </Section>
      <Section title="This app">
        <LinkCard
          title="About and privacy"
          onPress={() => navigation.navigate('About')}
        />
        <AppText variant="detail" tone="muted">
          {INDEPENDENCE}
        </AppText>
      </Section>
    </Page>
  );
}
