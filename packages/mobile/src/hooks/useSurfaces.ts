// The two surfaces that rows and cards share, in the current palette.

import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SIZE, SPACE } from '../theme';

interface Surfaces {
  /** A white card with a thin border. */
  card: StyleProp<ViewStyle>;
  /** A list row with a hairline beneath. */
  ruled: StyleProp<ViewStyle>;
}

export function useSurfaces(): Surfaces {
  const { card, rule } = usePalette();
  return {
    card: [styles.card, { backgroundColor: card, borderColor: rule }],
    ruled: [styles.ruled, { borderColor: rule }],
  };
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
  },
  ruled: {
    paddingVertical: SPACE.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
