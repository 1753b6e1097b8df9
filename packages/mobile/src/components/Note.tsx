// A short message on a tint. An error is also announced.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { LAYOUT, RADIUS, SPACE } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const KINDS = {
  info: { icon: 'info', ground: 'fill', ink: 'ink' },
  error: { icon: 'warning', ground: 'dangerTint', ink: 'danger' },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  text: string;
}

export default function Note({ kind, text }: Props): ReactElement {
  const palette = usePalette();
  const { icon, ground, ink } = KINDS[kind];
  const urgent = kind === 'error';
  useAnnouncement(urgent ? text : null);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[LAYOUT.topRow, styles.note, { backgroundColor: palette[ground] }]}
    >
      <Icon name={icon} tone={ink} />
      <AppText
        variant={urgent ? 'detailStrong' : 'detail'}
        tone={ink}
        style={LAYOUT.fill}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACE.md, borderRadius: RADIUS.card },
});
