// Adds a station, or edits or deletes a saved one: its label and its role.

import type { Role } from '@stop-alarm/engine';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ChoiceGroup from '../components/ChoiceGroup';
import type { Choice } from '../components/ChoiceGroup';
import LabelField, { isTooLong } from '../components/LabelField';
import LineBadges from '../components/LineBadges';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import { NOT_SERVED, ROLE_NAMES } from '../config/wording';
import { useAlarm, useNetworkMap } from '../context/AlarmContext';
import { useConfirm } from '../context/ConfirmContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSave } from '../hooks/useSave';
import type { ScreenProps } from '../navigation/types';
import { LAYOUT } from '../theme';

const ROLES: Choice<Role>[] = [
  {
    value: 'destination',
    title: ROLE_NAMES.destination,
    detail: 'I get off here',
  },
  {
    value: 'transfer',
    title: ROLE_NAMES.transfer,
    detail: 'I change trains here',
  },
];

export default function StationDetailScreen({
  navigation,
  route,
}: ScreenProps<'StationDetail'>): ReactElement {
  const { stationId } = route.params;
  const alarm = useAlarm();
  const map = useNetworkMap();
  const confirm = useConfirm();
  const { problem, save } = useSave();
  const station = map.stations.get(stationId);

  // Read once, so the screen keeps its mode while it slides away after a save.
  const [original] = useState(() =>
    alarm.getState().saved.find(saved => saved.stationId === stationId)
  );
  const firstLabel = original?.label ?? '';
  const firstRole = original?.role ?? 'destination';
  const [label, setLabel] = useState(firstLabel);
  const [role, setRole] = useState(firstRole);
  const liftGuard = useDiscardGuard(
    label.trim() !== firstLabel || role !== firstRole
  );

  function finish(): void {
    liftGuard();
    navigation.popTo('Home');
  }

  function handleSave(): void {
    save(
      () =>
        original
          ? alarm.editStation(original.id, { label, role })
          : alarm.addStation(stationId, { label, role }),
      finish
    );
  }

  function handleDelete(id: string): void {
    const { saved, settings } = alarm.getState();
    const stopsAlarm = settings.alarmEnabled && saved.length === 1;
    confirm(
      {
        title: `Delete ${station?.name ?? 'this station'}?`,
        message: stopsAlarm
          ? 'It is your only station, so the alarm switches off.'
          : 'You will get no more alerts for it.',
        confirmLabel: 'Delete station',
      },
      () => save(() => alarm.removeStation(id), finish)
    );
  }

  return (
    <Page
      header={<PageHeader title={original ? 'Edit station' : 'Add station'} />}
      problem={problem}
      footer={
        station && (
          <Button
            label="Save"
            disabled={isTooLong(label)}
            onPress={handleSave}
          />
        )
      }
    >
      <View style={LAYOUT.stack}>
        <AppText variant="display" level={2}>
          {station?.name ?? NOT_SERVED.title}
        </AppText>
        {station ? (
          <LineBadges station={station} map={map} />
        ) : (
          <AppText tone="muted">{NOT_SERVED.detail}</AppText>
        )}
      </View>
      {station && (
        <>
          <LabelField label={label} onChange={setLabel} />
          <ChoiceGroup
            title="Role"
            choices={ROLES}
            chosen={role}
            onChoose={setRole}
          />
        </>
      )}
      {original && (
        <Button
          label="Delete"
          look="danger"
          onPress={() => handleDelete(original.id)}
        />
      )}
    </Page>
  );
}
