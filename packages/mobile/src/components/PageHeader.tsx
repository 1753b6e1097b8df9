// A back mark and a centred title over a hairline.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT, SIZE, SPACE } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

export default function PageHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const { ruled } = useSurfaces();
  return (
    <View style={[ruled, styles.header]}>
      <IconButton icon="back" label="Back" onPress={navigation.goBack} />
      <AppText
        variant="heading"
        level={1}
        style={[LAYOUT.fill, LAYOUT.centredText]}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.xs,
    // Balances the back mark, so the title sits in the middle.
    paddingRight: SPACE.xs + SIZE.target,
  },
});
