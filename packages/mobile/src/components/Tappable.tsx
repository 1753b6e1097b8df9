// Anything a thumb can press: large enough to hit, and dimmed while held.

import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  ViewStyle,
} from 'react-native';
import { guardSpot, isRepeat } from '../helpers/doubleTap';
import { OPACITY, SIZE } from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  /** It goes when pressed, and what takes its place must not get a second tap. */
  vanishes?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Tappable({
  onPress,
  vanishes,
  style,
  ...rest
}: Props): ReactElement {
  function handlePress(press: GestureResponderEvent): void {
    const repeat = isRepeat(press);
    if (vanishes || repeat) guardSpot(press);
    if (!repeat) onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target },
  pressed: { opacity: OPACITY.pressed },
});
