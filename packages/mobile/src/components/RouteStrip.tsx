// A piece of line diagram: a filled dot where the train is, and a ring where
// the rider gets off. It runs down the page, so long names have room.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { LAYOUT, RADIUS, SIZE, SPACE, TYPE } from '../theme';
import Caption from './Caption';
import type { CaptionProps } from './Caption';

interface Props {
  from: CaptionProps;
  to: CaptionProps | null;
}

export default function RouteStrip({ from, to }: Props): ReactElement {
  const { accent, outline } = usePalette();
  const { fontScale } = useWindowDimensions();
  // Each dot sits level with the first line of its name.
  const lead = { height: (TYPE.strong.lineHeight * fontScale - SIZE.stop) / 2 };
  const track = [styles.track, { backgroundColor: outline }];
  const ring = [styles.stop, { borderColor: accent }];

  return (
    <View>
      <View style={styles.leg}>
        <View style={styles.rail}>
          <View style={lead} />
          <View style={[ring, { backgroundColor: accent }]} />
          {to && <View style={[track, LAYOUT.fill]} />}
        </View>
        <View style={[styles.leg, LAYOUT.fill, to && styles.run]}>
          <Caption {...from} />
        </View>
      </View>
      {to && (
        <View style={styles.leg}>
          <View style={styles.rail}>
            <View style={[track, lead]} />
            <View style={ring} />
          </View>
          <Caption {...to} variant="strong" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leg: { flexDirection: 'row', gap: SPACE.md },
  run: { paddingBottom: SPACE.lg },
  rail: { alignItems: 'center' },
  track: { width: SIZE.stroke },
  stop: {
    width: SIZE.stop,
    height: SIZE.stop,
    borderRadius: RADIUS.full,
    borderWidth: SPACE.xs,
  },
});
