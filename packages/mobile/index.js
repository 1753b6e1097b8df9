// The phone's entry point. A fence can start the process with no screen, so the
// alarm is made here and the screens, if they ever mount, are handed it.

import { createAlarm } from '@stop-alarm/engine';
import { shelf } from '@stop-alarm/timetables';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createPhonePorts } from './src/services';

const alarm = createAlarm(createPhonePorts(), shelf);

// Android's RideService starts this task and finishes it too. While it runs,
// React Native keeps working with the screen off.
AppRegistry.registerHeadlessTask('Ride', () => () => new Promise(() => {}));

AppRegistry.registerComponent(name, () => {
  // Loaded late, so that a background wake does not pay for the screens.
  const App = require('./App').default;
  return () => createElement(App, { alarm });
});
