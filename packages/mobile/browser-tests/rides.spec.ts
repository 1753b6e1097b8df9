import { expect } from '@playwright/test';
import { BOSTON, CHICAGO, test } from './testing/rider';

test('the whole job: save, switch on, ride, alert, Got it, reload', async ({
  rider,
  page,
  context,
}) => {
  await expect(page).toHaveTitle('Subway Stop Alarm');
  await rider.tap(BOSTON);
  await rider.save('Park Street', { label: 'Work' });
  await rider.add('Davis', { label: 'Home' });
  await rider.switchOn();
  await expect(rider.status).toHaveText('Idle');

  await context.setOffline(true);
  await rider.ride('Davis', 'Park Street');
  await expect(rider.alert).toContainText('Next stop: Park Street');
  await expect(rider.alert).toContainText('Now at Charles/MGH');
  await expect(rider.status).toHaveText('Alerting');
  await expect(rider.lockScreen).toContainText('Next stop: Park Street');
  await expect(rider.lockScreen).toContainText(/Park Street in \d+ min/);
  await expect(rider.gauge('Last spoken')).toContainText('Park Street');
  await expect(rider.gauge('Location reads')).not.toHaveText('0');
  await expect(rider.gauge('Vibration pulses')).not.toHaveText(/^[01]$/);

  await rider.tap('Got it');
  await expect(rider.alert).toBeHidden();
  const pulses = await rider.gauge('Vibration pulses').textContent();
  await rider.finish();
  await expect(rider.gauge('Vibration pulses')).toHaveText(pulses);
  await expect(rider.status).toHaveText('Idle');
  await expect(rider.lockScreen).toContainText('No notifications');

  await context.setOffline(false);
  await page.reload();
  await expect(rider.cards).toHaveText([/Work.*Park Street/, /Home.*Davis/]);
  await expect(rider.alarmSwitch).toBeChecked();
  await expect(rider.button('Open Settings')).toBeHidden();
});

test('one click takes a newcomer to an alert', async ({ rider }) => {
  await rider.press('Play a sample ride');
  await expect(rider.cards).toHaveCount(1);
  await expect(rider.alert).toContainText('Next stop: Times Sq-42 St');
  await rider.lockScreen.getByRole('button', { name: 'Got it' }).click();
  await expect(rider.alert).toBeHidden();
});

test('the suggested ride ends at the saved station, and can be played again', async ({
  rider,
}) => {
  await rider.start('Harvard');
  await rider.set('Speed', '120×');
  await rider.press('Switch on and play');
  await expect(rider.alert).toContainText('Next stop: Harvard');
  await rider.press('End ride');
  await expect(rider.status).toHaveText('Idle');
  await rider.press('Play ride');
  await expect(rider.alert).toContainText('Next stop: Harvard');
});

test('a double tap on Got it leaves the alarm on', async ({ rider, page }) => {
  await rider.start('Harvard');
  const row = await rider.alarmSwitch.boundingBox();
  await rider.set('Speed', '120×');
  await rider.press('Switch on and play');
  const gotIt = await rider.button('Got it').boundingBox();
  // The switch comes back to this spot once the banner has gone.
  const y = gotIt.y + 4;
  expect(y).toBeGreaterThan(row.y);
  expect(y).toBeLessThan(row.y + row.height);

  await page.mouse.dblclick(gotIt.x + gotIt.width / 2, y);
  await rider.finish();
  await expect(rider.alarmSwitch).toBeChecked();
});

test('lead 2 alerts two stops before', async ({ rider }) => {
  await rider.start('Park Street');
  await rider.switchOn();
  await rider.tap('Settings');
  await rider.choose('2 stops before');
  await rider.tap('Back');
  await rider.ride('Davis', 'Park Street');
  await expect(rider.alert).toContainText('Now at Kendall/MIT');
  await expect(rider.alert).toContainText('2 stops to go');
});

test('a transfer alerts, and then the destination', async ({ rider }) => {
  await rider.start('Copley');
  await rider.add('Park Street', { role: 'Transfer' });
  await rider.switchOn();
  await rider.ride('Harvard', 'Copley');
  await expect(rider.alert).toContainText('Next stop: Park Street Transfer');
  await rider.tap('Got it');
  await expect(rider.alert).toContainText('Next stop: Copley');
  await expect(rider.alert).not.toContainText('Transfer');
});

test('with no signal and no earbuds, the alert is estimated and unspoken', async ({
  rider,
}) => {
  await rider.start('Central');
  await rider.switchOn();
  await rider.set('Signal', 'None');
  await rider.set('Sound', 'Speaker');
  await rider.ride('Davis', 'Central');
  await expect(rider.alert).toContainText(/Next stop:\sCentral.*estimated/);
  await expect(rider.gauge('Vibration pulses')).not.toHaveText(/^[01]$/);
  await expect(rider.gauge('Last spoken')).toHaveText('Nothing yet');
});

test('a held train does not alert until it has gone on', async ({
  rider,
  page,
}) => {
  const minutes = () =>
    page.evaluate('preview.phone.ports.clock.uptime() / 60000');
  await rider.start('Park Street');
  await rider.switchOn();
  await rider.plan('Harvard', 'Park Street');
  await rider.set('Speed', '1×');
  await rider.press('Play ride');
  await rider.press('Hold the train');
  await rider.set('Speed', '120×');
  await expect(rider.guide).toContainText('Held near Harvard');
  await expect.poll(minutes).toBeGreaterThan(Number(await minutes()) + 8);
  await expect(rider.gauge('Vibration pulses')).toHaveText('0');
  await rider.press('Release the train');
  await expect(rider.alert).toContainText('Next stop: Park Street');
});

test('a ride past unsaved stations raises no alert', async ({ rider }) => {
  await rider.start('Wonderland');
  await rider.switchOn();
  await rider.ride('Harvard', 'Park Street');
  await rider.finish();
  await expect(rider.gauge('Location reads')).not.toHaveText('0');
  await expect(rider.gauge('Vibration pulses')).toHaveText('0');
});

test('changing network ends the ride being played', async ({ rider }) => {
  await rider.start('Harvard');
  await rider.set('Speed', '10×');
  await rider.press('Switch on and play');
  await rider.press('Hold the train');
  await rider.tap('Settings');
  await rider.button(/^Network/).click();
  await rider.tap(CHICAGO);
  await rider.tap('Change network');
  await expect(rider.guide).toContainText('Play a sample ride');
});
