// What tells a station from its namesakes: its lines, as tags in their colours,
// then its hint. The tags are square because agencies' bullets are their marks.

import type { NetworkMap, Station } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { inkOn } from '../helpers/contrast';
import { badgesOf } from '../helpers/stationText';
import { RADIUS, SIZE, SPACE, TYPE } from '../theme';
import AppText from './AppText';

interface Props {
  station: Station;
  map: NetworkMap;
}

export default function LineBadges({ station, map }: Props): ReactElement {
  return (
    <View style={styles.badges}>
      {badgesOf(station, map).map(({ id, badge, color }) => (
        <View key={id} style={[styles.badge, { backgroundColor: color }]}>
          <Text style={[TYPE.badge, { color: inkOn(color) }]}>{badge}</Text>
        </View>
      ))}
      {station.hint && (
        <AppText variant="detail" tone="muted" style={styles.hint}>
          {station.hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  badge: {
    minWidth: SIZE.badge,
    minHeight: SIZE.badge,
    paddingHorizontal: SPACE.xs + SIZE.stroke,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { flexShrink: 1, marginLeft: SIZE.stroke },
});
