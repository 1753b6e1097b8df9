// A phone's switch drawn for the browser, whose own would put a second control
// inside the SwitchRow.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SIZE } from '../theme';

export default function Toggle({ on }: { on: boolean }): ReactElement {
  const { brand, onBrand, outline } = usePalette();
  return (
    <View
      style={[
        styles.track,
        on && styles.on,
        { backgroundColor: on ? brand : outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: onBrand }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: SIZE.switchTrack,
    padding: SIZE.stroke,
    borderRadius: RADIUS.full,
  },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: SIZE.switchThumb,
    height: SIZE.switchThumb,
    borderRadius: RADIUS.full,
  },
});
