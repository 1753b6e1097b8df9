// WCAG contrast between #RRGGBB colours, and the ink that reads on a line's
// colour.

import { BLACK, WHITE } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;

function luminance(colour: string): number {
  const [red, green, blue] = [1, 3, 5].map(at => {
    const part = parseInt(colour.slice(at, at + 2), 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Wherever white falls short, pure black reaches at least 4.66. */
export function inkOn(ground: string): string {
  return contrast(WHITE, ground) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}
