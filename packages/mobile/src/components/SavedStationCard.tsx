// A saved station on Home. One that has left the timetable stays, marked, so it
// never goes quiet unnoticed.

import type { SavedStation } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NOT_SERVED, ROLE_NAMES } from '../config/wording';
import { useNetworkMap } from '../context/AlarmContext';
import { marksOf, phrase, readStation } from '../helpers/stationText';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import LineBadges from './LineBadges';
import Tappable from './Tappable';

interface Props {
  saved: SavedStation;
  onPress(): void;
}

export default function SavedStationCard({
  saved,
  onPress,
}: Props): ReactElement {
  const { stationId, label, role } = saved;
  const map = useNetworkMap();
  const { card } = useSurfaces();
  const station = map.stations.get(stationId);
  const overline = marksOf(saved);
  const icon = role === 'transfer' ? 'transfer' : 'pin';

  return (
    <Tappable
      aria-label={phrase(
        label,
        station ? readStation(station, map) : NOT_SERVED.title,
        ROLE_NAMES[role]
      )}
      onPress={onPress}
      style={[card, LAYOUT.row]}
    >
      <IconTile name={station ? icon : 'warning'} />
      <View style={[LAYOUT.fill, LAYOUT.tightStack]}>
        <View>
          {overline && (
            <AppText variant="detail" tone="muted">
              {overline}
            </AppText>
          )}
          <AppText variant="strong" tone={station ? 'ink' : 'danger'}>
            {station?.name ?? NOT_SERVED.title}
          </AppText>
        </View>
        {station ? (
          <LineBadges station={station} map={map} brief />
        ) : (
          <AppText variant="detail" tone="muted">
            {NOT_SERVED.detail}
          </AppText>
        )}
      </View>
      <Icon name="forward" tone="outline" />
    </Tappable>
  );
}
