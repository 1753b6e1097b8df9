// One "Next stop" alert, large enough for someone just woken. It stays until
// Got it or until the engine expires it.

import type { WordedAlert } from '@stop-alarm/engine';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAlarm } from '../context/AlarmContext';
import { usePalette } from '../context/PaletteContext';
import { ignoreRepeats } from '../helpers/doubleTap';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { LARGE_TYPE_MAX_SCALE, LAYOUT, RADIUS, SIZE, SPACE } from '../theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface Props {
  alert: WordedAlert;
  /** Smaller, so that two alerts fit a small phone. */
  compact: boolean;
}

/** The title with the station on its own line, so that its name is read whole. */
function Title({ alert, compact }: Props): ReactElement {
  const [opening, station, transfer] = alert.title.split(/: | · /);
  const lesser = (text: string): ReactElement => (
    <AppText variant="heading" tone="onBrand">
      {text}
    </AppText>
  );
  return (
    <AppText variant={compact ? 'title' : 'display'} tone="onBrand">
      {lesser(`${opening}:`)}
      {`\n${station}`}
      {transfer && '\n'}
      {transfer && lesser(transfer)}
    </AppText>
  );
}

export default function AlertBanner({ alert, compact }: Props): ReactElement {
  const alarm = useAlarm();
  const { onBrand } = usePalette();
  // Once, though the second line follows the train.
  const [firstWords] = useState(`${alert.title}. ${alert.body}`);
  useAnnouncement(firstWords);
  // An open keyboard could cover Got it.
  useEffect(() => Keyboard.dismiss(), []);

  function handleGotIt(): void {
    ignoreRepeats();
    alarm.gotIt(alert.stationId);
  }

  return (
    <View role="alert" style={LAYOUT.stack}>
      <View style={LAYOUT.tightStack}>
        <Title alert={alert} compact={compact} />
        <AppText
          variant={compact ? 'detail' : 'label'}
          tone="onBrand"
          // Any larger, and it would push Got it off a small phone.
          maxFontSizeMultiplier={LARGE_TYPE_MAX_SCALE}
        >
          {alert.body}
        </AppText>
      </View>
      <Tappable
        onPress={handleGotIt}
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
