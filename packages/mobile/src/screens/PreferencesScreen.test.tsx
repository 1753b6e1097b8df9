// Settings, and the network picker and About behind it.

import { screen } from '@testing-library/react-native';
import {
  heading,
  L_STOPS,
  launch,
  launchWith,
  press,
  tap,
  wait,
} from '../testing/renderApp';

async function openSettings() {
  const app = await launchWith(L_STOPS.slice(0, 2));
  await tap('Settings');
  return app;
}

async function openSettingsIn(network) {
  await launch();
  await tap(network);
  await tap('Back');
  await tap('Settings');
}

test('lead time and voice are saved', async () => {
  const { alarm } = await openSettings();
  expect(screen.getByRole('radio', { name: '1 stop before' })).toBeChecked();
  await press(screen.getByRole('radio', { name: '2 stops before' }));
  await press(screen.getByRole('switch', { name: 'Voice in earbuds' }));

  expect(alarm.getState().settings).toMatchObject({
    leadStops: 2,
    voiceInEarbuds: false,
  });
});

test('a change of network clears the stations only after a confirmation', async () => {
  const { alarm } = await openSettings();
  await tap(/^Network/);
  await tap(/Chicago/);
  expect(screen.getByText('This clears your 2 saved stations.')).toBeVisible();
  await tap('Cancel');
  expect(alarm.getState().saved).toHaveLength(2);

  await tap(/Chicago/);
  await tap('Change network');
  expect(heading('Choose a station')).toBeVisible();
  expect(alarm.getState()).toMatchObject({
    saved: [],
    settings: { networkId: 'chicago' },
  });
});

test('a change of network warns that the alarm will be off', async () => {
  await launchWith([L_STOPS[0]], { on: true });
  await tap('Settings');
  await tap(/^Network/);
  await tap(/Chicago/);
  expect(screen.getByText(/switches the alarm off/)).toBeVisible();
});

test('choosing the current network again loses nothing', async () => {
  const { alarm } = await openSettings();
  await tap(/^Network/);
  await tap(/Current network/);
  expect(heading('Settings')).toBeVisible();
  expect(alarm.getState().saved).toHaveLength(2);
});

test('a timetable from an agency gives its true dates', async () => {
  await openSettingsIn(/Bay Area/);
  expect(screen.getByText('Jan 13, 2025 to Aug 10, 2025')).toBeVisible();
  expect(screen.queryByText(/Assembled/)).toBeNull();
});

test('an assembled timetable says so', async () => {
  await openSettingsIn(/Chicago/);
  expect(screen.getByText(/Assembled/)).toBeVisible();
});

test('a test alert waits, then shows above a confirmation', async () => {
  const { phone } = await openSettings();
  await tap('Test alert');
  expect(screen.getByText(/Lock your phone/)).toBeVisible();
  expect(screen.queryByText(/Next stop/)).toBeNull();

  await tap(/^Network/);
  await tap(/Chicago/);
  await wait(phone, 30);
  await tap('Got it');
  expect(screen.queryByText(/Next stop/)).toBeNull();
  expect(heading(/Change to Chicago/)).toBeVisible();
});

test('About explains the location indicator', async () => {
  await openSettings();
  await tap('About and privacy');
  expect(screen.getByText(/location indicator stays on/)).toBeVisible();
});
