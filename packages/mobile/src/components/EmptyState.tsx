// Says that a list is empty, and what to do about it.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACE } from '../theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';

interface Props {
  icon: IconName;
  title: string;
  advice: string;
}

export default function EmptyState({
  icon,
  title,
  advice,
}: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <IconTile name={icon} hero />
      <AppText variant="heading" style={LAYOUT.centredText}>
        {title}
      </AppText>
      <AppText variant="detail" tone="muted" style={LAYOUT.centredText}>
        {advice}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.xl,
    paddingHorizontal: SPACE.lg,
  },
});
