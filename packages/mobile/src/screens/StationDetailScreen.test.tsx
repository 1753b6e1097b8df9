// Adding, editing and deleting a station, and what happens when that fails.

import { shelf } from '@stop-alarm/timetables';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  alarmSwitch,
  button,
  findInPicker,
  heading,
  L_STOPS,
  launch,
  launchWith,
  named,
  phoneWith,
  press,
  tap,
  type,
} from '../testing/renderApp';

const [home, work] = L_STOPS.slice(8);
const LABEL = 'Label (optional)';

async function startAdding() {
  const app = await launchWith([home]);
  await press(await findInPicker(work));
  return app;
}

test('a saved station appears on Home, trimmed, with its role', async () => {
  const { alarm } = await startAdding();
  expect(screen.queryByText('Delete')).toBeNull();
  await type(LABEL, '  Work ');
  await press(screen.getByRole('radio', { name: /Transfer/ }));
  await tap('Save');

  expect(button(named(work))).toHaveTextContent(/Work · Transfer/);
  expect(alarm.getState().saved[1]).toMatchObject({
    stationId: work.id,
    label: 'Work',
    role: 'transfer',
  });
});

test('a double tap on Save saves once and shows no error', async () => {
  const { alarm } = await startAdding();
  const save = button('Save');
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });

  expect(alarm.getState().saved).toHaveLength(2);
  expect(screen.queryByText('Already saved')).toBeNull();
  expect(heading('Saved stations')).toBeVisible();
});

test('a label holds 20 characters as a person counts them', async () => {
  const { alarm } = await startAdding();
  const family = '👨‍👩‍👧';
  await type(LABEL, family.repeat(21));
  expect(screen.getByText('Use at most 20 characters.')).toBeVisible();
  expect(button('Save')).toBeDisabled();

  await type(LABEL, family.repeat(20));
  await tap('Save');
  expect(alarm.getState().saved[1].label).toBe(family.repeat(20));
});

test('a failed save says so, keeps what was typed, and can be retried', async () => {
  const { alarm, phone } = await launchWith([{ ...home, label: 'Home' }]);
  await tap(named(home));
  await type(LABEL, 'Flat');
  phone.failStorage({ writes: true });
  await tap('Save');

  expect(screen.getByText('Could not save')).toBeVisible();
  expect(screen.getByDisplayValue('Flat')).toBeVisible();
  expect(alarm.getState().saved[0].label).toBe('Home');

  phone.failStorage({ writes: false });
  await tap('Save');
  expect(button(named(home))).toHaveTextContent(/Flat/);
});

test('typed text is not dropped without a question', async () => {
  await startAdding();
  await type(LABEL, 'Work');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Work')).toBeVisible();

  await tap('Back');
  await tap('Discard');
  expect(heading('Choose a station')).toBeVisible();
});

test('deleting asks first, and deleting the last station stops the alarm', async () => {
  const { alarm, phone } = await launchWith([home], { on: true });
  await tap(named(home));
  await tap('Delete');
  expect(screen.getByText(/the alarm switches off/)).toBeVisible();
  await tap('Cancel');
  expect(alarm.getState().saved).toHaveLength(1);

  await tap('Delete');
  await tap('Delete station');
  expect(screen.getByText('Add a station to get alerts')).toBeVisible();
  expect(alarmSwitch()).not.toBeChecked();
  expect(phone.observe().fences).toEqual([]);
});

test('a station that a later pack drops is marked, and can be deleted', async () => {
  const phone = await phoneWith([{ ...home, label: 'Home' }, work]);
  const renamed = JSON.stringify(shelf.load('nyc')).replaceAll(
    `"${home.id}"`,
    '"elsewhere"'
  );
  const { alarm } = await launch(phone, {
    ...shelf,
    load: () => JSON.parse(renamed),
  });

  await tap(/Home, No longer served/);
  await tap('Delete');
  await tap('Delete station');
  expect(alarm.getState().saved).toMatchObject([{ stationId: work.id }]);
});
