// The system's switch, as the picture in a SwitchRow, which takes the presses.

import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '../context/PaletteContext';

export default function Toggle({ on }: { on: boolean }): ReactElement {
  const { brand, onBrand, outline } = usePalette();
  return (
    <Switch
      value={on}
      focusable={false}
      thumbColor={onBrand}
      trackColor={{ true: brand, false: outline }}
    />
  );
}
