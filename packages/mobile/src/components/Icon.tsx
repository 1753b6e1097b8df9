// The app's icons: single strokes on a 24-point grid. They are decoration, so
// the control around one carries the label.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../context/PaletteContext';
import { SIZE } from '../theme';
import type { Tone } from '../theme';

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const PATHS = {
  back: 'M15 4.5 7.5 12l7.5 7.5',
  forward: 'M9.5 6l6 6-6 6',
  close: 'M7 7l10 10M17 7 7 17',
  plus: 'M12 5v14M5 12h14',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  search: `${circle(10.5, 10.5, 6.5)}M15.5 15.5 20 20`,
  settings: `M3.5 7.5H13M18 7.5h2.5M3.5 16.5H6M11 16.5h9.5${circle(15.5, 7.5, 2.5)}${circle(8.5, 16.5, 2.5)}`,
  pin: `M12 21.5c-4.5-4-7-7.7-7-11.5a7 7 0 0 1 14 0c0 3.8-2.5 7.5-7 11.5z${circle(12, 10, 2.4)}`,
  transfer: 'M4 8h15M15.5 4.5 19 8l-3.5 3.5M20 16H5M8.5 12.5 5 16l3.5 3.5',
  bell: 'M4.5 17h15L18 14v-4.5a6 6 0 0 0-12 0V14zM10 20.5h4',
  motion: 'M2.5 12h4l3-7.5 5 15 3-7.5h4',
  train:
    'M8.5 3h7A3.5 3.5 0 0 1 19 6.5v8a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3v-8A3.5 3.5 0 0 1 8.5 3zM5 10.5h14M8.5 14h.5M15 14h.5M8.5 17.5 6.5 21M15.5 17.5l2 3.5',
  warning: 'M12 3.5 21.5 20h-19zM12 10v4M12 17v.1',
  info: `${circle(12, 12, 9)}M12 11.5v5M12 8v.1`,
};

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export default function Icon({
  name,
  tone = 'ink',
  size = SIZE.icon,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={PATHS[name]}
          fill="none"
          stroke={palette[tone]}
          strokeWidth={SIZE.stroke}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
