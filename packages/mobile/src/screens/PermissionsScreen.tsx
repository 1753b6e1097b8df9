// Explains each permission, then shows the system's prompt for it. Whatever the
// answer, the flow goes on and Home says what a refusal costs.

import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Intro from '../components/Intro';
import Note from '../components/Note';
import Page from '../components/Page';
import { EXPLANATIONS } from '../config/permissions';
import { useAlarm } from '../context/AlarmContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ScreenProps } from '../navigation/types';
import { SPACE } from '../theme';

// Google Play wants a way to decline before the prompt; Apple wants only Continue.
const CAN_SKIP = Platform.OS === 'android';

export default function PermissionsScreen({
  navigation,
  route,
}: ScreenProps<'Permissions'>): ReactElement {
  const { steps } = route.params;
  const alarm = useAlarm();
  const [index, setIndex] = useState(0);
  const [asking, setAsking] = useState(false);
  const { icon, title, why, answer } = EXPLANATIONS[steps[index]];
  const progress = `Step ${index + 1} of ${steps.length}`;
  useAnnouncement(`${progress}: ${title}`);

  function advance(): void {
    if (index + 1 === steps.length) navigation.popTo('Home');
    else setIndex(index + 1);
  }

  async function handleContinue(): Promise<void> {
    setAsking(true);
    await alarm.requestPermission(steps[index]);
    setAsking(false);
    advance();
  }

  return (
    <Page
      key={index}
      header={
        <AppText variant="capitals" tone="muted" style={styles.progress}>
          {progress}
        </AppText>
      }
      footer={
        <>
          <Button label="Continue" disabled={asking} onPress={handleContinue} />
          {CAN_SKIP && (
            <Button
              label="Not now"
              look="neutral"
              disabled={asking}
              onPress={advance}
            />
          )}
        </>
      }
    >
      <Intro icon={icon} title={title} text={why} />
      <Note kind="info" text={answer} />
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xl },
});
