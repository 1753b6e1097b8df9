// Hands the screens the light or dark palette, following the system.

import { createContext, useContext } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../theme';
import type { Palette } from '../theme';

const PaletteContext = createContext(PALETTES.light);

export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
