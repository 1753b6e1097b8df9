// The pack's version, and the dates and origin of each timetable in it.

import type { Pack } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../helpers/format';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT } from '../theme';
import AppText from './AppText';

export default function TimetableCard({ pack }: { pack: Pack }): ReactElement {
  const { card } = useSurfaces();
  return (
    <View style={[card, LAYOUT.stack]}>
      {pack.timetables.map(({ feed, agency, from, to, assembled }) => (
        <View key={feed} accessible>
          <AppText variant="label">{agency}</AppText>
          <AppText variant="detail">
            {formatDay(from)} to {formatDay(to)}
          </AppText>
          <AppText variant="detail" tone="muted">
            {assembled
              ? 'Assembled from published times, not the agency’s own feed'
              : 'From the agency’s own feed'}
          </AppText>
        </View>
      ))}
      <AppText variant="detail" tone="muted">
        Timetable version {pack.network.timetableVersion}
      </AppText>
    </View>
  );
}
