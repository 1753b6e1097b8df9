// Text keeps a contrast of 4.5, on the theme's grounds and on every line's colour.

import { shelf } from '@stop-alarm/timetables';
import { PALETTES } from '../theme';
import { badgeColours, contrast } from './contrast';

const PLAIN = ['page', 'card'];
const GROUNDS_OF = {
  ink: [...PLAIN, 'fill', 'warningTint'],
  muted: [...PLAIN, 'fill'],
  accent: [...PLAIN, 'accentTint', 'warningTint'],
  good: PLAIN,
  warning: ['warningTint'],
  danger: [...PLAIN, 'dangerTint'],
  onBrand: ['brand'],
};

test('contrast gives WCAG’s figures', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each(Object.entries(PALETTES))(
  'every %s ink reads on its grounds',
  (_, palette) => {
    const faint = Object.entries(GROUNDS_OF).flatMap(([ink, grounds]) =>
      grounds
        .filter(ground => contrast(palette[ink], palette[ground]) < 4.5)
        .map(ground => `${ink} on ${ground}`)
    );
    expect(faint).toEqual([]);
  }
);

test.each(shelf.networks)('every badge in $id reads', ({ id }) => {
  for (const { color } of shelf.load(id).lines) {
    const { ground, ink } = badgeColours(color);
    expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
    // Still recognisably the line's colour.
    expect(contrast(color, ground)).toBeLessThan(1.4);
  }
});
