// What surrounds every screen: the safe area, room for the keyboard, and the
// active alerts, which push the screen down so that they hide nothing.

import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAlarmState } from '../context/AlarmContext';
import { ConfirmProvider } from '../context/ConfirmContext';
import { usePalette } from '../context/PaletteContext';
import { LAYOUT, PALETTES, SPACE } from '../theme';
import AlertBanner from './AlertBanner';

export default function AppFrame({
  children,
}: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const alerts = useAlarmState(state => state.alerts).filter(
    alert => alert.state === 'active'
  );
  const alerting = alerts.length > 0;
  const darkTop = alerting || palette === PALETTES.dark;
  const sides = { paddingLeft: left, paddingRight: right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[LAYOUT.fill, { backgroundColor: palette.page }]}
    >
      <StatusBar barStyle={darkTop ? 'light-content' : 'dark-content'} />
      {alerting && (
        <View
          style={[
            styles.alerts,
            sides,
            { paddingTop: top, backgroundColor: palette.brand },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.alertList}
          >
            {alerts.map(alert => (
              <AlertBanner
                key={alert.stationId}
                alert={alert}
                compact={alerts.length > 1}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <View style={styles.stage}>
        <ConfirmProvider>
          <View style={[LAYOUT.fill, sides, !alerting && { paddingTop: top }]}>
            {children}
          </View>
        </ConfirmProvider>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // With very large text the alerts may take the whole screen, then scroll.
  alerts: { flexShrink: 1 },
  alertList: { padding: SPACE.lg, gap: SPACE.xl },
  stage: { flex: 1, overflow: 'hidden' },
});
