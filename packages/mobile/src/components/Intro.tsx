// The head of a page that explains itself: an icon, a large title and a reason.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export default function Intro({ icon, title, text }: Props): ReactElement {
  return (
    <View style={styles.intro}>
      <IconTile name={icon} hero />
      <AppText variant="display" level={1}>
        {title}
      </AppText>
      <AppText tone="muted">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACE.sm, paddingTop: SPACE.lg },
});
