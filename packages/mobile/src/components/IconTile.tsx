// An icon on a square tile: grey beside a card's text, or large and blue at the
// head of a page. It gives way to the words when they need the room.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useRoomy } from '../hooks/useRoomy';
import { RADIUS, SIZE, SPACE } from '../theme';
import Icon from './Icon';
import type { IconName } from './Icon';

interface Props {
  name: IconName;
  hero?: boolean;
}

export default function IconTile({ name, hero }: Props): ReactElement | null {
  const palette = usePalette();
  if (!useRoomy()) return null;

  const backgroundColor = hero ? palette.accentTint : palette.fill;
  return (
    <View style={[styles.tile, hero && styles.hero, { backgroundColor }]}>
      <Icon
        name={name}
        tone={hero ? 'accent' : 'ink'}
        size={hero ? SIZE.iconHero : SIZE.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hero: {
    width: SIZE.hero,
    height: SIZE.hero,
    borderRadius: RADIUS.search,
    marginBottom: SPACE.md,
  },
});
