// A rider at the preview, who finds things by role and name. Every test that
// uses one fails on a page error, a missing file or a request to another origin.

import { test as base, expect } from '@playwright/test';

export const BOSTON = 'Boston subway';
export const CHICAGO = "Chicago 'L'";

function createRider(page) {
  const region = name => page.getByRole('region', { name, exact: true });
  const app = page.getByRole('main');
  const button = name => app.getByRole('button', { name });
  const exactly = name => app.getByRole('button', { name, exact: true });

  const rider = {
    app,
    button,
    lockScreen: region('Lock screen'),
    guide: region('Next step'),
    alert: app.getByRole('alert').filter({ hasText: 'Next stop' }),
    status: app.getByRole('status'),
    alarmSwitch: app.getByRole('switch', { name: 'Alarm' }),
    labelField: app.getByRole('textbox', { name: 'Label' }),
    /** The saved stations' cards on Home. */
    cards: button(/, (Destination|Transfer)$/),
    heading: name => app.getByRole('heading', { name, exact: true }),
    text: words => app.getByText(words).filter({ visible: true }),
    /** A row of the station picker. */
    row: name => button(new RegExp(`^${name},.* lines? `)),
    gauge: name =>
      page.getByRole('group', { name }).getByRole('paragraph').last(),
    tap: name => exactly(name).click(),
    choose: name => app.getByRole('radio', { name }).click(),
    search: query => app.getByRole('searchbox').fill(query),

    /** Sets one of the panel's rows of radio buttons. */
    set: (name, option) =>
      page
        .getByRole('radiogroup', { name, exact: true })
        .getByRole('radio', { name: option, exact: true })
        .check(),

    async pick(name) {
      await rider.search(name);
      await rider.row(name).click();
    },

    /** From the station picker to Home. */
    async save(name, { label = '', role = 'Destination' } = {}) {
      await rider.pick(name);
      await rider.labelField.fill(label);
      await rider.choose(role);
      await rider.tap('Save');
      await expect(rider.cards.filter({ hasText: name })).toBeVisible();
    },

    async add(name, fields = {}) {
      await rider.tap('Add station');
      await rider.save(name, fields);
    },

    /** From a fresh install to Home, with these Boston stations saved. */
    async start(first, ...others) {
      await rider.tap(BOSTON);
      await rider.save(first);
      for (const name of others) await rider.add(name);
    },

    async switchOn() {
      await rider.alarmSwitch.click();
      for (const step of [
        'Background location',
        'Notifications',
        'Motion and activity',
      ]) {
        await expect(rider.heading(step)).toBeVisible();
        await rider.tap('Continue');
      }
      await expect(rider.alarmSwitch).toBeChecked();
    },

    async plan(from, to) {
      for (const [end, name] of Object.entries({ From: from, To: to })) {
        const select = page.getByRole('combobox', { name: end });
        const label = await select
          .getByRole('option', { name: new RegExp(`^${name} \\(`) })
          .textContent();
        await select.selectOption({ label });
      }
    },

    press: name => rider.guide.getByRole('button', { name }).click(),

    async ride(from, to) {
      await rider.plan(from, to);
      await rider.set('Speed', '120×');
      await rider.press('Play ride');
      await expect(rider.guide).toContainText('Where you really are');
    },

    /** Waits until the rider has walked out and the phone has lain still. */
    finish: () =>
      expect(
        rider.guide.getByRole('button', { name: 'Play ride' })
      ).toBeVisible(),
  };
  return rider;
}

export const test = base.extend<{ rider: ReturnType<typeof createRider> }>({
  async rider({ page, baseURL }, use) {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('websocket', socket => faults.push(socket.url()));
    page.on('response', response => {
      if (response.status() >= 400) faults.push(`Missing: ${response.url()}`);
    });
    await page.route(
      url => url.origin !== new URL(baseURL).origin,
      route => {
        faults.push(`Another origin: ${route.request().url()}`);
        return route.abort();
      }
    );
    await page.goto('./');
    await use(createRider(page));
    expect(faults).toEqual([]);
  },
});
