// What tells a station from its namesakes: its lines, as tags in their colours,
// then its hint. The tags are square because agencies' bullets are their marks.

import type { NetworkMap, Station } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { badgeColours } from '../helpers/contrast';
import { badgesOf } from '../helpers/stationText';
import { RADIUS, SIZE, SPACE, TYPE } from '../theme';
import AppText from './AppText';

interface Props {
  station: Station;
  map: NetworkMap;
}

export default function LineBadges({ station, map }: Props): ReactElement {
  return (
    <View style={[styles.wrap, styles.marks]}>
      <View style={styles.wrap}>
        {badgesOf(station, map).map(({ id, badge, color }) => {
          const { ground, ink } = badgeColours(color);
          return (
            <View key={id} style={[styles.badge, { backgroundColor: ground }]}>
              <Text style={[TYPE.badge, { color: ink }]}>{badge}</Text>
            </View>
          );
        })}
      </View>
      {station.hint && (
        <AppText variant="detail" tone="muted">
          {station.hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  marks: { columnGap: SPACE.sm },
  badge: {
    minWidth: SIZE.badge,
    minHeight: SIZE.badge,
    paddingHorizontal: SPACE.xs + SIZE.border,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
