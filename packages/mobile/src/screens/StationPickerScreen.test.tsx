// Searching the picker.

import { screen } from '@testing-library/react-native';
import { L_STOPS, launchWith, tap, type } from '../testing/renderApp';

const rowNames = () =>
  screen
    .queryAllByRole('button', { name: /, lines? / })
    .map(row => row.props.accessibilityLabel);

beforeEach(async () => {
  await launchWith([L_STOPS[0]]);
  await tap('Add station');
});

test('a line with a name puts that station first', async () => {
  await type('Search stations', '86 q');
  expect(rowNames()[0]).toMatch(/^86 St, .+, lines? .*Q/);
});

test('a row found by another name in its complex shows that name', async () => {
  await type('Search stations', 'bleecker');
  expect(screen.getByText('Includes Bleecker St')).toBeVisible();
  expect(rowNames()[0]).toMatch(/^Broadway-Lafayette St, .*Bleecker St/);

  await type('Search stations', 'new utrecht');
  expect(rowNames()).toEqual([expect.not.stringContaining('Includes')]);
});

test('a search with no match says so, and clearing it brings the list back', async () => {
  const all = rowNames();
  await type('Search stations', 'xylophone');
  expect(screen.getByText('No station matches')).toBeVisible();
  expect(rowNames()).toEqual([]);

  await tap('Clear search');
  expect(rowNames()).toEqual(all);
});
