// A full-width button. A screen has at most one primary.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SIZE, SPACE } from '../theme';
import type { Tone } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './Icon';
import Tappable from './Tappable';

const LOOKS = {
  primary: { ground: 'brand', ink: 'onBrand' },
  tinted: { ground: 'accentTint', ink: 'accent' },
  neutral: { ground: 'fill', ink: 'ink' },
  danger: { ground: 'dangerTint', ink: 'danger' },
} satisfies Record<string, { ground: Tone; ink: Tone }>;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
}

export default function Button({
  label,
  look = 'primary',
  icon,
  ...press
}: Props): ReactElement {
  const palette = usePalette();
  const { ground, ink } = press.disabled
    ? ({ ground: 'fill', ink: 'muted' } as const)
    : LOOKS[look];
  return (
    <Tappable
      {...press}
      style={[styles.button, { backgroundColor: palette[ground] }]}
    >
      {icon && <Icon name={icon} tone={ink} />}
      <AppText variant="strong" tone={ink} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
