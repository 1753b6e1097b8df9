// A title over an optional grey line: the text of most rows and cards.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LAYOUT } from '../theme';
import type { TypeVariant } from '../theme';
import AppText from './AppText';

export interface CaptionProps {
  title: string;
  detail?: string;
  variant?: TypeVariant;
}

export default function Caption({
  title,
  detail,
  variant = 'label',
}: CaptionProps): ReactElement {
  return (
    <View style={LAYOUT.fill}>
      <AppText variant={variant}>{title}</AppText>
      {detail && (
        <AppText variant="detail" tone="muted">
          {detail}
        </AppText>
      )}
    </View>
  );
}
