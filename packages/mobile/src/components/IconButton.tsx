// A button that shows only an icon.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE } from '../theme';
import type { Tone } from '../theme';
import Icon from './Icon';
import type { IconName } from './Icon';
import Tappable from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
}

export default function IconButton({
  icon,
  label,
  onPress,
  tone,
}: Props): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone={tone} size={SIZE.iconLarge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
