// The in-app alert.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  alarmSwitch,
  button,
  hopSec,
  L_STOPS,
  launchWith,
  press,
  rideFrom,
  tap,
  wait,
} from '../testing/renderApp';

const [first, second, third, fourth] = L_STOPS.slice(8);

test('a transfer says so, above any screen, and is announced once', async () => {
  const { phone } = await launchWith([{ ...third, role: 'transfer' }], {
    on: true,
  });
  await tap('Settings');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await rideFrom(phone, first, second);
  await wait(phone, hopSec(second, third) + 30);

  const title = `Next stop: ${third.name} · Transfer`;
  expect(
    screen.getByText(`Next stop:\n${third.name}\nTransfer`, {
      normalizer: text => text,
    })
  ).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringContaining(title)],
  ]);
});

async function raiseTwo() {
  const { phone } = await launchWith([third, fourth], { on: true });
  await rideFrom(phone, first, second);
  await wait(phone, hopSec(second, third));
  await act(() => phone.moveTo(third.platform));
  return screen.getAllByRole('button', { name: 'Got it' });
}

const touch = (element, timeStamp, pageY = 120) =>
  act(async () =>
    fireEvent.press(element, { timeStamp, nativeEvent: { pageX: 200, pageY } })
  );

test('two alerts both show, each with its own Got it', async () => {
  const gotIts = await raiseTwo();
  expect(gotIts).toHaveLength(2);

  await press(gotIts[0]);
  expect(screen.getByText(/Next stop: ./)).toHaveTextContent(
    `Next stop: ${fourth.name}`
  );
});

test('drumming on Got it answers one alert, and the next after a pause', async () => {
  const [top] = await raiseTwo();
  await touch(top, 10_000);
  await touch(button('Got it'), 10_400, 130);
  await touch(button('Got it'), 10_800);
  expect(screen.getByText(`Next stop: ${fourth.name}`)).toBeVisible();

  await touch(button('Got it'), 11_500);
  expect(screen.queryByText(/Next stop/)).toBeNull();
});

test('just after Got it, only a tap on the same spot is ignored', async () => {
  const { phone } = await launchWith([third], { on: true });
  await rideFrom(phone, first, second);
  await touch(button('Got it'), 20_000);
  await touch(alarmSwitch(), 20_200);
  expect(alarmSwitch()).toBeChecked();

  await touch(alarmSwitch(), 20_400, 200);
  expect(alarmSwitch()).not.toBeChecked();
});
