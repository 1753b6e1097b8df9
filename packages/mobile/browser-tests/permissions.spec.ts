import { expect } from '@playwright/test';
import { test } from './testing/rider';

async function refuse(rider, permission) {
  await rider.set(permission, 'Refuse');
  await rider.start('Park Street');
  await rider.switchOn();
  await expect(rider.button('Open Settings')).toHaveCount(1);
}

test('without background location, a ride has to be started by hand', async ({
  rider,
}) => {
  await refuse(rider, 'Background location');
  await expect(rider.button('no automatic start')).toBeVisible();
  await rider.ride('Harvard', 'Park Street');
  await rider.finish();
  await expect(rider.gauge('Vibration pulses')).toHaveText('0');

  await rider.tap('Start ride now');
  await rider.press('Play ride');
  await expect(rider.alert).toContainText('Next stop: Park Street');
});

test('without notifications, the phone still vibrates', async ({ rider }) => {
  await refuse(rider, 'Notifications');
  await expect(rider.button('No banner or lock-screen card')).toBeVisible();
  await rider.ride('Harvard', 'Park Street');
  await expect(rider.alert).toContainText('Next stop: Park Street');
  await expect(rider.gauge('Vibration pulses')).not.toHaveText('0');
  await expect(rider.lockScreen).toContainText('No notifications');
});

test('a refusal of motion is shown until it is granted in Settings', async ({
  rider,
  page,
}) => {
  await refuse(rider, 'Motion');
  await rider.button('Motion is not allowed').click();
  await expect(
    page.getByRole('region', { name: 'Phone settings' })
  ).toBeFocused();
  await rider.set('Motion', 'Grant');
  await expect(rider.button('Open Settings')).toBeHidden();
});
