// A group under a small capital heading.

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { LAYOUT } from '../theme';
import AppText from './AppText';

interface Props extends PropsWithChildren {
  title: string;
  /** A count, at the far end of the heading. */
  aside?: string;
}

export default function Section({
  title,
  aside,
  children,
}: Props): ReactElement {
  return (
    <View style={LAYOUT.stack}>
      <View style={LAYOUT.spread}>
        <AppText variant="capitals" tone="muted" level={2}>
          {title}
        </AppText>
        {aside && (
          <AppText variant="detail" tone="muted">
            {aside}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
