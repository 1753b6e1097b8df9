// The one stack of screens. It opens on Home, or on the network picker when
// nothing is saved.

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useAlarm } from '../context/AlarmContext';
import { usePalette } from '../context/PaletteContext';
import {
  AboutScreen,
  HomeScreen,
  NetworkPickerScreen,
  PermissionsScreen,
  PreferencesScreen,
  StationDetailScreen,
  StationPickerScreen,
} from '../screens';
import { PALETTES } from '../theme';
import type { Routes } from './types';

const Stack = createNativeStackNavigator<Routes>();

export default function RootStack(): ReactElement {
  const alarm = useAlarm();
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === PALETTES.dark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette]
  );
  const setUp = alarm.getState().saved.length > 0;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={setUp ? 'Home' : 'NetworkPicker'}
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        <Stack.Screen name="NetworkPicker" component={NetworkPickerScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="StationPicker" component={StationPickerScreen} />
        <Stack.Screen name="StationDetail" component={StationDetailScreen} />
        <Stack.Screen
          name="Permissions"
          component={PermissionsScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Preferences" component={PreferencesScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
