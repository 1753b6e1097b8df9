// Chooses the network: the welcome when nothing is saved, and the way to change
// it from Settings.

import type { Network } from '@stop-alarm/engine';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import Intro from '../components/Intro';
import LinkCard from '../components/LinkCard';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import Section from '../components/Section';
import { APP_NAME } from '../config/wording';
import { useAlarm, useAlarmState } from '../context/AlarmContext';
import { useConfirm } from '../context/ConfirmContext';
import { count } from '../helpers/format';
import { useSave } from '../hooks/useSave';
import type { ScreenProps } from '../navigation/types';

export default function NetworkPickerScreen({
  navigation,
  route,
}: ScreenProps<'NetworkPicker'>): ReactElement {
  const alarm = useAlarm();
  const confirm = useConfirm();
  const { problem, save } = useSave();
  const currentId = useAlarmState(state => state.settings.networkId);
  const savedCount = useAlarmState(state => state.saved.length);
  const on = useAlarmState(state => state.settings.alarmEnabled);
  const changing = route.params?.changing;

  // Storage that could not be read at launch may give its stations back later.
  useEffect(() => {
    if (!changing && savedCount > 0) navigation.replace('Home');
  }, [changing, savedCount, navigation]);

  function choose(networkId: string): void {
    save(
      () => alarm.chooseNetwork(networkId),
      () =>
        navigation.reset({
          index: 1,
          routes: [{ name: 'Home' }, { name: 'StationPicker' }],
        })
    );
  }

  function handlePick({ id, name }: Pick<Network, 'id' | 'name'>): void {
    if (changing && id === currentId) navigation.goBack();
    else if (savedCount === 0) choose(id);
    else
      confirm(
        {
          title: `Change to ${name}?`,
          message: `This clears your ${count(savedCount, 'saved station')}${on ? ' and switches the alarm off' : ''}.`,
          confirmLabel: 'Change network',
        },
        () => choose(id)
      );
  }

  return (
    <Page header={changing && <PageHeader title="Network" />} problem={problem}>
      {!changing && (
        <Intro
          icon="train"
          title={APP_NAME}
          text="Read, listen or nap. Your phone vibrates before your stop, even underground."
        />
      )}
      <Section title="Choose your network">
        {alarm.networks.map(network => (
          <LinkCard
            key={network.id}
            title={network.name}
            detail={
              changing && network.id === currentId
                ? 'Current network'
                : undefined
            }
            onPress={() => handlePick(network)}
          />
        ))}
      </Section>
    </Page>
  );
}
