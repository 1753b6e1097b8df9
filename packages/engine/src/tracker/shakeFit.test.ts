import { fitShake, usualLevels } from './shakeFit';

const fit = (shake, lastShake) => fitShake(shake, lastShake, usualLevels());

test.each([
  ['standing', 0.06],
  ['running', 0.3],
  ['walking', 1.7],
])('a steady shake fits %s best at %d m/s²', (activity, shake) => {
  const { standing, running, walking, [activity]: best } = fit(shake, shake);
  expect(best).toBe(Math.max(standing, running, walking));
});

test('only a sudden change suggests a stop or a start', () => {
  expect(fit(0.06, 0.5).onset.standing).toBeGreaterThan(1);
  expect(fit(0.06, 0.06).onset.standing).toBeLessThan(1);
  expect(fit(0.4, 0.05).onset.running).toBeGreaterThan(1);
  expect(fit(0.4, 0.4).onset.running).toBeLessThan(1);
});
