import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { BOSTON, CHICAGO, test } from './testing/rider';

/** Waits for what marks a screen, then has axe look at the whole page. */
async function audit(mark) {
  await expect(mark).toBeVisible();
  const { violations } = await new AxeBuilder({ page: mark.page() }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`)
  );
  expect.soft(found, `axe, at ${mark}`).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('while saving stations, on a small phone', async ({ rider, page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await page.goto('./?bare');
      await audit(rider.heading('Choose your network'));
      await rider.tap(BOSTON);
      await audit(rider.row('Airport'));
      await rider.search('zzzz');
      await audit(rider.text('No station matches'));
      await rider.tap('Back');
      await audit(rider.text('Add a station to get alerts'));
      await rider.tap('Add station');
      await rider.pick('Park Street');
      await rider.labelField.fill('A label that runs on for too long');
      await audit(rider.text('at most 20'));
      await rider.labelField.fill('Work');
      await rider.tap('Save');
      for (const name of ['Airport', 'Davis', 'Copley', 'Ashmont'])
        await rider.add(name);
      await audit(rider.cards.last());
      await rider.tap('Add station');
      await audit(rider.text('Up to five stations'));
      await rider.tap('Back');
      await rider.cards.first().click();
      await audit(rider.heading('Edit station'));
      await rider.tap('Delete');
      await audit(rider.button('Delete station'));
    });

    test('in Settings, with a test alert', async ({ rider }) => {
      await rider.start('Harvard');
      await rider.tap('Settings');
      await rider.set('Storage', 'Fails');
      await rider.choose('2 stops before');
      await audit(rider.text('Could not save'));
      await rider.tap('About and privacy');
      await audit(rider.heading('About'));
      await rider.tap('Back');
      await rider.button(/^Network/).click();
      await audit(rider.text('Current network'));
      await rider.tap(CHICAGO);
      await audit(rider.button('Change network'));
      await rider.tap('Cancel');
      await rider.tap('Back');
      await rider.tap('Test alert');
      await audit(rider.alert);
    });

    test('from switching on to an alert', async ({ rider }) => {
      await rider.set('Motion', 'Refuse');
      await rider.start('Park Street');
      await rider.alarmSwitch.click();
      for (const step of [1, 2, 3]) {
        await audit(rider.text(`Step ${step} of 3`));
        await rider.tap('Continue');
      }
      await audit(rider.button('Open Settings'));
      await rider.ride('Harvard', 'Park Street');
      await audit(rider.alert);
    });
  });
}
