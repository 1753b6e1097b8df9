// Anything a thumb can press: large enough to hit, and dimmed while held.

import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { admit } from '../helpers/doubleTap';
import { OPACITY, SIZE } from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export default function Tappable({
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={press => admit(press) && onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target },
  pressed: { opacity: OPACITY.pressed },
});
