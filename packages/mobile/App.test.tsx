// The acceptance checks that name a screen, through the rendered app.

import { screen } from '@testing-library/react-native';
import {
  alarmSwitch,
  button,
  findInPicker,
  heading,
  hopSec,
  L_STOPS,
  launch,
  launchWith,
  named,
  press,
  rideFrom,
  switchOnAndAnswer,
  tap,
  wait,
  walkInto,
} from './src/testing/renderApp';

const [first, second, third, fourth] = L_STOPS.slice(8);

test('check 1: empty start', async () => {
  const { alarm } = await launch();
  expect(heading('Choose your network')).toBeVisible();
  expect(screen.getAllByRole('button')).toHaveLength(6);

  await tap(/Boston/);
  expect(alarm.getState().settings.networkId).toBe('boston');
  expect(heading('Choose a station')).toBeVisible();

  await tap('Back');
  expect(screen.getByText('Add a station to get alerts')).toBeVisible();
  expect(alarmSwitch()).toBeDisabled();
});

test('check 2: limit of five', async () => {
  await launchWith(L_STOPS.slice(0, 5));
  await tap('Add station');

  expect(
    screen.getByText('Up to five stations; remove one first.')
  ).toBeVisible();
  const rows = screen.getAllByRole('button', { name: /, lines? / });
  expect(rows.length).toBeGreaterThan(5);
  for (const row of rows) expect(row).toBeDisabled();
});

test('check 3: duplicate station', async () => {
  const { alarm } = await launchWith([first]);
  const row = await findInPicker(first);
  await press(row);

  expect(row).toHaveTextContent(/Already saved/);
  expect(heading('Choose a station')).toBeVisible();
  expect(alarm.getState().saved).toHaveLength(1);
});

test('check 4: permission refusal', async () => {
  const { phone } = await launchWith([first]);
  phone.setPermission('location', 'refuse');
  await switchOnAndAnswer();

  expect(alarmSwitch()).toBeChecked();
  expect(screen.getByText(/There is no automatic start/)).toBeVisible();
  await tap(/Open Settings/);
  expect(phone.observe().openedSettings).toEqual(['backgroundLocation']);
});

test('check 5: automatic start', async () => {
  const { phone } = await launchWith([second], { on: true });
  await wait(phone, 600);
  expect(screen.getByText('Idle')).toBeVisible();

  await walkInto(phone, first);
  expect(screen.getByText('Watching at station')).toBeVisible();
});

test('check 7: alert fires', async () => {
  const { phone } = await launchWith([fourth], { on: true });
  const banner = `Next stop: ${fourth.name}`;
  await rideFrom(phone, first, second);
  expect(screen.getByText('Riding')).toBeVisible();
  expect(screen.queryByText(banner)).toBeNull();

  await wait(phone, hopSec(second, third) + 10);
  expect(screen.getByText(banner)).toBeVisible();
  expect(screen.getByText('Alerting')).toBeVisible();
  expect(phone.observe().card.title).toContain(fourth.name);
  const { pulses } = phone.observe();
  await wait(phone, 15);
  expect(phone.observe().pulses).toBe(pulses + 3);
});

test('check 8: Got it', async () => {
  const { alarm, phone } = await launchWith([third], { on: true });
  await rideFrom(phone, first, second);
  await tap('Got it');

  const { pulses } = phone.observe();
  await wait(phone, 60);
  expect(phone.observe().pulses).toBe(pulses);
  expect(alarm.getState().alerts).toMatchObject([{ state: 'acknowledged' }]);
  expect(screen.queryByText(/Next stop/)).toBeNull();
  expect(button(named(third))).toBeVisible();
});
