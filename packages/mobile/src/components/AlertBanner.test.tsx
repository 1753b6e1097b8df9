// The in-app alert.

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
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
  expect(screen.getByText(title)).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringContaining(title)],
  ]);
});

test('two alerts both show, each with its own Got it', async () => {
  const { phone } = await launchWith([third, fourth], { on: true });
  await rideFrom(phone, first, second);
  await wait(phone, hopSec(second, third));
  await act(() => phone.moveTo(third.platform));
  const gotIts = screen.getAllByRole('button', { name: 'Got it' });
  expect(gotIts).toHaveLength(2);

  await press(gotIts[0]);
  expect(screen.getByText(/Next stop/)).toHaveTextContent(
    `Next stop: ${fourth.name}`
  );
});
