// A screen's frame: its header, a scrolling body, and a footer that stays in
// reach of the thumb and shows why a save was refused.

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { webOnly } from '../helpers/webOnly';
import { LAYOUT, SPACE } from '../theme';
import Note from './Note';

interface Props extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
  problem?: string | null;
}

export default function Page({
  header,
  footer,
  problem,
  children,
}: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const hasFooter = Boolean(footer || problem);
  return (
    <View style={LAYOUT.fill}>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.body,
          { paddingBottom: hasFooter ? SPACE.lg : SPACE.xxl + bottom },
        ]}
        {...webOnly({ tabIndex: 0 })}
      >
        {children}
      </ScrollView>
      {hasFooter && (
        <View
          style={[styles.footer, { paddingBottom: Math.max(bottom, SPACE.lg) }]}
        >
          {problem && <Note kind="error" text={problem} />}
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg, gap: SPACE.xl },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
});
