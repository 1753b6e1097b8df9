// Arrangements that many parts share.

import { StyleSheet } from 'react-native';
import { SPACE } from './metrics';

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  /** An icon level with the first line of the text beside it. */
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  /** Items at either end, which stack when large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  stack: { gap: SPACE.md },
  tightStack: { gap: SPACE.xs },
  centredText: { textAlign: 'center' },
});
