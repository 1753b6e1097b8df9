// Text in one of the theme's type styles and inks.

import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { webOnly } from '../helpers/webOnly';
import { LARGE_TYPE_MAX_SCALE, TYPE } from '../theme';
import type { Tone, TypeVariant } from '../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  /** Makes it a heading of that level. */
  level?: 1 | 2;
}

export default function AppText({
  variant = 'body',
  tone = 'ink',
  level,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const large = TYPE[variant].fontSize > TYPE.body.fontSize;
  return (
    <Text
      role={level && 'heading'}
      {...webOnly({ 'aria-level': level })}
      maxFontSizeMultiplier={large ? LARGE_TYPE_MAX_SCALE : undefined}
      style={[styles.text, TYPE[variant], { color: palette[tone] }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // In a row, text would otherwise run off the edge instead of wrapping.
  text: { maxWidth: '100%' },
});
