// What tells a station from its namesakes: its lines, as tags in their colours,
// then its hint and other names. The tags are square because agencies' bullets
// are their marks.

import type { NetworkMap, Station } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { badgeColours } from '../helpers/contrast';
import { badgesOf, includedNames } from '../helpers/stationText';
import { LAYOUT, RADIUS, SIZE, SPACE, TYPE } from '../theme';
import AppText from './AppText';

interface Props {
  station: Station;
  map: NetworkMap;
  /** Without the other names, which matter only while choosing. */
  brief?: boolean;
}

export default function LineBadges({
  station,
  map,
  brief,
}: Props): ReactElement {
  const notes = [station.hint, !brief && includedNames(station)].filter(
    Boolean
  );
  return (
    <View style={LAYOUT.tightStack}>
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
      {notes.length > 0 && (
        <AppText variant="detail" tone="muted">
          {notes.join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
  },
  badge: {
    minWidth: SIZE.badge,
    minHeight: SIZE.badge,
    paddingHorizontal: SPACE.xs + SIZE.border,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
