// WCAG contrast between #RRGGBB colours, and the colours of a line's badge.

import { BLACK, WHITE } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;
/** From here up, black text looks muddy and white needs only a slightly deeper ground. */
const NEARLY_ENOUGH = 3.6;
const DEEPEN_STEP = 0.97;

const channels = (colour: string): number[] =>
  [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));

function luminance(colour: string): number {
  const [red, green, blue] = channels(colour).map(channel => {
    const part = channel / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function deepen(colour: string): string {
  const parts = channels(colour).map(channel =>
    Math.floor(channel * DEEPEN_STEP)
      .toString(16)
      .padStart(2, '0')
  );
  return `#${parts.join('')}`;
}

/** Black on a pale line, and otherwise white on its colour, deepened if need be. */
export function badgeColours(line: string): { ground: string; ink: string } {
  if (contrast(WHITE, line) < NEARLY_ENOUGH)
    return { ground: line, ink: BLACK };
  let ground = line;
  while (contrast(WHITE, ground) < MIN_TEXT_CONTRAST) ground = deepen(ground);
  return { ground, ink: WHITE };
}
