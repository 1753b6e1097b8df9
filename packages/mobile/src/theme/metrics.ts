// Spacing, shapes and type. Each weight of Inter is its own family, named after
// its file, because Android cannot pick a bundled weight by fontWeight.

import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { badge: 5, card: 10, button: 14, search: 16, full: 999 };

export const SIZE = {
  border: 1,
  stroke: 2,
  dot: 10,
  stop: 16,
  icon: 20,
  badge: 22,
  iconLarge: 24,
  switchThumb: 26,
  iconHero: 32,
  tile: 40,
  /** The least a thumb can hit. */
  target: 44,
  switchTrack: 50,
  control: 52,
  hero: 64,
  dialog: 340,
};

export const OPACITY = { pressed: 0.6, disabled: 0.5 };

const REGULAR = 'Inter-Regular';
const MEDIUM = 'Inter-Medium';
const SEMIBOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

export const TYPE = {
  display: {
    fontFamily: BOLD,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: SEMIBOLD,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  capitals: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  /** No line height: on iOS it pushes a field's text off centre. */
  input: { fontFamily: MEDIUM, fontSize: 16 },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;

/** Large type stops growing here, where one long word still fits a small phone. */
export const LARGE_TYPE_MAX_SCALE = 1.5;

/** Below this width, counted at the rider's text size, ornaments give way to words. */
export const ROOMY_WIDTH = 340;
