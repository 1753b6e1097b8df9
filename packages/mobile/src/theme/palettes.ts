// The app's colours, light and dark in one shape. Every ink keeps a contrast of
// 4.5 on the grounds it is used on.

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const LIGHT = {
  page: '#FCFCFC',
  card: WHITE,
  fill: '#F2F2F7',
  rule: '#D9D9D9',
  /** The edge of a field, a radio or a switch that is off. */
  outline: '#8E8E93',
  scrim: '#00000073',
  ink: '#1C1C1C',
  muted: '#636366',
  /** The blue as a ground. */
  brand: '#0761E0',
  onBrand: WHITE,
  /** The blue as an ink, which has to be lighter on a dark page. */
  accent: '#0761E0',
  accentTint: '#EAF2FE',
  good: '#17802B',
  warning: '#7A4E00',
  warningTint: '#FFF6DB',
  danger: '#C4261D',
  dangerTint: '#FDECEA',
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

const DARK: Palette = {
  ...LIGHT,
  page: '#1C1C1E',
  card: '#2C2C2E',
  fill: '#3A3A3C',
  rule: '#48484A',
  scrim: '#000000A6',
  ink: WHITE,
  muted: '#AEAEB2',
  accent: '#70B2FF',
  accentTint: '#1B2F4B',
  good: '#30D158',
  warning: '#FFD60A',
  warningTint: '#362F14',
  danger: '#FF8A80',
  dangerTint: '#43211F',
};

export const PALETTES = { light: LIGHT, dark: DARK };
