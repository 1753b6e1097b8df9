// A question before something is lost, over a dimmed screen.

import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../context/PaletteContext';
import { webOnly } from '../helpers/webOnly';
import { useSurfaces } from '../hooks/useSurfaces';
import { LAYOUT, RADIUS, SIZE, SPACE } from '../theme';
import AppText from './AppText';
import Button from './Button';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Props extends Question {
  onConfirm(): void;
  onCancel(): void;
}

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { scrim } = usePalette();
  const { card } = useSurfaces();
  const { top, bottom } = useSafeAreaInsets();
  const words = useRef<View>(null);

  useEffect(() => {
    if (words.current)
      AccessibilityInfo.sendAccessibilityEvent(words.current, 'focus');
  }, []);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      return true;
    });
    return () => back.remove();
  }, [onCancel]);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      contentContainerStyle={[
        styles.centre,
        { paddingVertical: Math.max(top, bottom, SPACE.lg) },
      ]}
    >
      <View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={onCancel}
        style={[card, styles.dialog]}
      >
        <View
          ref={words}
          accessible
          {...webOnly({ tabIndex: -1 })}
          style={[LAYOUT.tightStack, styles.words]}
        >
          <AppText variant="title" level={1}>
            {title}
          </AppText>
          <AppText tone="muted">{message}</AppText>
        </View>
        <Button label={confirmLabel} look="danger" onPress={onConfirm} />
        <Button label={cancelLabel} look="neutral" onPress={onCancel} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: SIZE.dialog,
    gap: SPACE.sm,
    borderRadius: RADIUS.search,
  },
  words: {
    padding: SPACE.xs,
    marginBottom: SPACE.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
