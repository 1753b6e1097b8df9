// One "Next stop" alert, large enough for someone just woken. It stays until
// Got it or until the engine expires it.

import type { WordedAlert } from '@stop-alarm/engine';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAlarm } from '../context/AlarmContext';
import { usePalette } from '../context/PaletteContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { LAYOUT, RADIUS, SIZE, SPACE } from '../theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface Props {
  alert: WordedAlert;
  /** Smaller, so that two alerts fit a small phone. */
  compact: boolean;
}

export default function AlertBanner({ alert, compact }: Props): ReactElement {
  const alarm = useAlarm();
  const { onBrand } = usePalette();
  useAnnouncement(`${alert.title}. ${alert.body}`);
  // An open keyboard could cover Got it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View role="alert" style={LAYOUT.stack}>
      <View style={LAYOUT.tightStack}>
        <AppText variant={compact ? 'title' : 'display'} tone="onBrand">
          {alert.title}
        </AppText>
        <AppText variant={compact ? 'detail' : 'label'} tone="onBrand">
          {alert.body}
        </AppText>
      </View>
      <Tappable
        vanishes
        onPress={() => alarm.gotIt(alert.stationId)}
        style={[
          styles.gotIt,
          compact && styles.compact,
          { backgroundColor: onBrand },
        ]}
      >
        <AppText variant="title" tone="brand">
          Got it
        </AppText>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  gotIt: {
    minHeight: SIZE.hero,
    padding: SPACE.xs,
    borderRadius: RADIUS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { minHeight: SIZE.control },
});
