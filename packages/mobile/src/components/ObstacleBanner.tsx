// Says what one of the phone's settings costs the rider, and opens the page
// that changes it.

import type { Obstacle } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COSTS } from '../config/permissions';
import { useAlarm } from '../context/AlarmContext';
import { usePalette } from '../context/PaletteContext';
import { LAYOUT, RADIUS, SPACE } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

interface Props {
  obstacle: Obstacle;
}

export default function ObstacleBanner({ obstacle }: Props): ReactElement {
  const alarm = useAlarm();
  const { warningTint } = usePalette();
  const { cause, cost } = COSTS[obstacle];
  return (
    <Tappable
      aria-label={`${cause}. ${cost} Open Settings`}
      onPress={() => alarm.openSettings(obstacle)}
      style={[LAYOUT.topRow, styles.banner, { backgroundColor: warningTint }]}
    >
      <Icon name="warning" tone="warning" />
      <View style={[LAYOUT.fill, LAYOUT.tightStack]}>
        <AppText variant="detailStrong">{cause}</AppText>
        <AppText variant="detail">{cost}</AppText>
        <AppText variant="detailStrong" tone="accent">
          Open Settings
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.lg, borderRadius: RADIUS.card },
});
