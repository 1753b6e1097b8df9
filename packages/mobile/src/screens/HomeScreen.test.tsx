// Home: launching, switching on, warnings, and the ride card.

import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { COSTS } from '../config/permissions';
import {
  alarmSwitch,
  button,
  heading,
  hopSec,
  L_STOPS,
  launch,
  launchWith,
  named,
  phoneWith,
  press,
  rideFrom,
  switchOnAndAnswer,
  tap,
  wait,
} from '../testing/renderApp';

const [first, second, third, , , far] = L_STOPS.slice(8);

const comeToFront = () =>
  act(async () => {
    const [, listener] = AppState.addEventListener.mock.calls.findLast(
      ([event]) => event === 'change'
    );
    listener('active');
  });

test('each permission is explained before its prompt, in order', async () => {
  const { phone } = await launchWith([far]);
  const request = jest.spyOn(phone.ports.permissions, 'request');
  await press(alarmSwitch());

  for (const [title, step] of [
    ['Background location', 'location'],
    ['Notifications', 'notifications'],
    ['Motion and activity', 'motion'],
  ]) {
    expect(heading(title)).toBeVisible();
    expect(request).not.toHaveBeenCalledWith(step);
    await tap('Continue');
    expect(request).toHaveBeenLastCalledWith(step);
  }
  expect(alarmSwitch()).toBeChecked();
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('switching on again asks only for what is missing', async () => {
  const { phone } = await launchWith([far]);
  phone.setPermission('notifications', 'refuse');
  await switchOnAndAnswer();
  expect(
    screen.getByText(/No banner or lock-screen card can appear/)
  ).toBeVisible();

  await press(alarmSwitch());
  await press(alarmSwitch());
  expect(screen.getByText('Step 1 of 1')).toBeVisible();
  expect(heading('Notifications')).toBeVisible();
});

test('every obstacle is noticed on return, opens its own page, and clears', async () => {
  const { phone } = await launchWith([far], { on: true });
  const obstacles = Object.keys(COSTS);
  phone.setObstacles(obstacles);
  await comeToFront();
  for (const { cause } of Object.values(COSTS))
    await tap(new RegExp(`^${cause}\\.`));
  expect(phone.observe().openedSettings).toEqual(obstacles);

  phone.setObstacles([]);
  await comeToFront();
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('a switch that cannot be saved stays off and says so', async () => {
  const { phone } = await launchWith([far]);
  phone.failStorage({ writes: true });
  await press(alarmSwitch());

  expect(screen.getByText('Could not save')).toBeVisible();
  expect(alarmSwitch()).not.toBeChecked();
});

test('Home promises only the alerts that will come', async () => {
  const { phone } = await launchWith([far]);
  expect(screen.getByText(/^No alerts until/)).toBeVisible();

  phone.setPermission('location', 'refuse');
  await switchOnAndAnswer();
  expect(screen.queryByText(/^No alerts until|every ride/)).toBeNull();

  phone.setPermission('location', 'grant');
  await comeToFront();
  expect(screen.getByText('On for every ride')).toBeVisible();
});

test('Start ride now starts a watch', async () => {
  await launchWith([far], { on: true });
  await tap('Start ride now');
  expect(screen.getByText('Watching at station')).toBeVisible();
});

test('the ride card gives the same minutes as the lock screen', async () => {
  const { phone } = await launchWith([far], { on: true });
  await rideFrom(phone, first, second);
  const card = screen.getByLabelText(/^This ride/);
  expect(card).toHaveTextContent(second.name, { exact: false });
  expect(card).toHaveTextContent(far.name, { exact: false });
  expect(card).toHaveTextContent(/4 stops to go/);

  for (let i = 0; i < 8; i++) {
    const [minutes] = phone.observe().card.title.match(/\d+ min/);
    expect(screen.getByText(minutes)).toBeVisible();
    await wait(phone, 15);
  }
});

test('the ride card marks a transfer ahead, then says that it is here', async () => {
  const change = { ...third, label: 'Gym', role: 'transfer' };
  const { phone } = await launchWith([change], { on: true });
  const card = () => screen.getByLabelText(/^This ride/);
  await rideFrom(phone, first, second);
  expect(card()).toHaveTextContent(/Your train.*Gym · Transfer/);

  await wait(phone, hopSec(second, third));
  await act(() => phone.moveTo(third.platform));
  expect(card()).toHaveTextContent(`${third.name}Your stop`);
});

test('stations unreadable at launch come back once storage does', async () => {
  const phone = await phoneWith([far]);
  phone.failStorage({ reads: true });
  await launch(phone);
  expect(heading('Choose your network')).toBeVisible();

  phone.failStorage({ reads: false });
  await comeToFront();
  expect(button(named(far))).toBeVisible();
});
