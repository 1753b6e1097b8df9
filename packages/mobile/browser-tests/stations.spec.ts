import { expect } from '@playwright/test';
import { BOSTON, CHICAGO, test } from './testing/rider';

test('first run offers six networks, then an empty Home', async ({ rider }) => {
  await expect(rider.heading('Choose your network')).toBeVisible();
  await expect(rider.app.getByRole('button')).toHaveCount(6);
  await rider.tap(BOSTON);
  await rider.search('zzzz');
  await expect(rider.text('No station matches')).toBeVisible();
  await rider.tap('Back');
  await expect(rider.text('Add a station to get alerts')).toBeVisible();
  await expect(rider.alarmSwitch).toBeDisabled();
});

test('a station is added, edited and deleted', async ({ rider, page }) => {
  await rider.start('Harvard');
  await rider.add('Davis', { label: '  <b>Gym</b> 🏋️ ' });
  await expect(rider.cards.last()).toHaveAccessibleName(
    /^<b>Gym<\/b> 🏋️, Davis/
  );

  await rider.cards.last().click();
  await rider.labelField.fill('Pool');
  await rider.choose('Transfer');
  await rider.tap('Save');
  await expect(rider.cards.last()).toHaveAccessibleName(
    /^Pool, Davis.*Transfer$/
  );

  await rider.cards.first().click();
  await rider.tap('Delete');
  await rider.tap('Delete station');
  await expect(rider.cards).toHaveText([/Pool.*Davis/]);
  await page.reload();
  await expect(rider.cards).toHaveText([/Pool.*Davis/]);
});

test('a sixth station is blocked until one is removed', async ({ rider }) => {
  await rider.start('Harvard', 'Davis', 'Copley', 'Airport', 'Ashmont');
  await rider.tap('Add station');
  await expect(
    rider.text('Up to five stations; remove one first.')
  ).toBeVisible();
  await rider.search('Porter');
  await expect(rider.row('Porter')).toBeDisabled();

  await rider.tap('Back');
  await rider.cards.first().click();
  await rider.tap('Delete');
  await rider.tap('Delete station');
  await rider.add('Porter');
  await expect(rider.cards).toHaveCount(5);
});

test('a station cannot be saved twice', async ({ rider }) => {
  await rider.start('Harvard');
  await rider.tap('Add station');
  await rider.search('Harvard');
  await expect(rider.row('Harvard')).toContainText('Already saved');
  await expect(rider.row('Harvard')).toBeDisabled();
});

test('changing network clears the stations only once confirmed', async ({
  rider,
}) => {
  const askToChange = async () => {
    await rider.tap('Settings');
    await rider.button(/^Network/).click();
    await rider.tap(CHICAGO);
    await expect(rider.app.getByRole('alertdialog')).toContainText(
      '1 saved station'
    );
  };
  await rider.start('Harvard');
  await askToChange();
  await rider.tap('Cancel');
  await rider.tap('Back');
  await expect(rider.heading('Settings')).toBeVisible();
  await rider.tap('Back');
  await expect(rider.cards).toHaveText([/Harvard/]);

  await askToChange();
  await rider.tap('Change network');
  await rider.save('Howard');
  await expect(rider.cards).toHaveText([/Howard/]);
});

test('a double tap on a network does not answer its confirmation', async ({
  rider,
  page,
}) => {
  await rider.start('Harvard');
  await rider.tap('Settings');
  await rider.button(/^Network/).click();
  await rider.tap(CHICAGO);
  const yes = await rider.button('Change network').boundingBox();
  await rider.tap('Cancel');

  // Another network's card lies where that button comes up.
  await page.mouse.dblclick(yes.x + yes.width / 2, yes.y + yes.height - 4);
  await expect(rider.app.getByRole('alertdialog')).toBeVisible();
  await page.reload();
  await expect(rider.cards).toHaveText([/Harvard/]);
});

test('a failed save says so, and loses neither value', async ({
  rider,
  page,
}) => {
  const relabel = async label => {
    await rider.cards.click();
    await rider.labelField.fill(label);
    await rider.set('Storage', 'Fails');
    await rider.tap('Save');
    await expect(rider.text('Could not save')).toBeVisible();
    await expect(rider.labelField).toHaveValue(label);
  };
  await rider.tap(BOSTON);
  await rider.save('Harvard', { label: 'Old' });
  await relabel('Lost');
  await page.reload();
  await expect(rider.cards).toHaveText([/Old/]);

  await relabel('New');
  await rider.set('Storage', 'Works');
  await rider.tap('Save');
  await expect(rider.cards).toHaveText([/New/]);
});
