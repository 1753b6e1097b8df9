// A caption and a switch. The whole row is the control, so it is easy to hit on
// a moving train.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { LAYOUT, OPACITY } from '../theme';
import Caption from './Caption';
import type { CaptionProps } from './Caption';
import Tappable from './Tappable';
import Toggle from './Toggle';

interface Props extends CaptionProps {
  on: boolean;
  onChange(on: boolean): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function SwitchRow({
  on,
  onChange,
  disabled,
  style,
  ...caption
}: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={caption.title}
      accessibilityHint={caption.detail}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={[LAYOUT.row, style]}
    >
      <Caption {...caption} />
      <View aria-hidden style={[styles.picture, disabled && styles.disabled]}>
        <Toggle on={on} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  disabled: { opacity: OPACITY.disabled },
});
