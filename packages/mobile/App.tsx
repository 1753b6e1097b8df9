// The app's screens around an alarm that is already running. The phone, the
// browser preview and the tests each bring their own.

import type { Alarm } from '@stop-alarm/engine';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame';
import { AlarmContext, useAlarmState } from './src/context/AlarmContext';
import { PaletteProvider } from './src/context/PaletteContext';
import { useRecheckOnReturn } from './src/hooks/useRecheckOnReturn';
import RootStack from './src/navigation/RootStack';

function Screens(): ReactElement {
  const loaded = useAlarmState(state => state.loaded);
  useRecheckOnReturn();
  // The first screen depends on what is stored, so the page is blank until then.
  return <AppFrame>{loaded && <RootStack />}</AppFrame>;
}

export default function App({ alarm }: { alarm: Alarm }): ReactElement {
  return (
    <AlarmContext value={alarm}>
      <PaletteProvider>
        <SafeAreaProvider>
          <Screens />
        </SafeAreaProvider>
      </PaletteProvider>
    </AlarmContext>
  );
}
