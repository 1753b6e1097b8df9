import { reduceRide, reportRide } from './ride';
import { changes, commute, mapOf, outingIn, steps } from './testing/rides';

const toParkStreet = () => commute('boston', ['Davis', 'Park Street']);
const minutes = count => count * 60_000;

test('the same events give the same ride, and leave the old one untouched', () => {
  const ride = steps(toParkStreet(), ['Park Street']);
  ride.slice(1).forEach(({ event, goals, due, card }, n) => {
    const again = reduceRide(ride[n].ride, event, goals);
    expect(again.due).toEqual(due);
    expect(reportRide(again.ride, goals).card).toEqual(card);
  });
});

test('no coordinate of a fix is kept', () => {
  function numbersIn(value, seen = new Set()) {
    if (typeof value !== 'object' || value === null || seen.has(value))
      return [value];
    seen.add(value);
    return (
      value instanceof Map ? [...value.values()] : Object.values(value)
    ).flatMap(each => numbersIn(each, seen));
  }
  const { ride, event } = steps(toParkStreet(), ['Park Street']).findLast(
    step => step.event.type === 'fix'
  );
  const kept = numbersIn(ride);
  expect(kept).not.toContain(event.fix.lat);
  expect(kept).not.toContain(event.fix.lon);
});

test('a fix between stations neither starts a ride nor moves the estimate on', () => {
  const { ride, event, goals, state } = steps(
    outingIn('bart').walkIn('Fruitvale').wait(60),
    ['San Leandro']
  ).at(-1);
  const [here, there] = ['Fruitvale', 'Coliseum'].map(name =>
    mapOf('bart').pack.stations.find(station => station.name.startsWith(name))
  );
  const fix = {
    lat: (here.lat + there.lat) / 2,
    lon: (here.lon + there.lon) / 2,
    accuracyM: 10,
    ageMs: 0,
  };
  const after = reduceRide(
    ride,
    { type: 'fix', at: event.at + 4000, fix },
    goals
  );
  expect(state.status).toBe('atStation');
  expect(reportRide(after.ride, goals).state).toEqual(state);
});

test('a fix that is too old is ignored', () => {
  const { ride, event, goals } = steps(toParkStreet(), [
    'Park Street',
  ]).findLast(step => step.event.type === 'fix');
  const late = {
    ...event,
    at: event.at + 4000,
    fix: { ...event.fix, ageMs: minutes(2) },
  };
  expect(reduceRide(ride, late, goals).ignored).toBe(true);
});

test('the minutes on the card only count down on a punctual train', () => {
  const shown = changes(
    steps(toParkStreet(), ['Park Street']).map(({ card }) =>
      card?.next ? Math.ceil(card.next.secondsAway / 60) : null
    )
  );
  expect(shown.length).toBeGreaterThan(8);
  expect(shown).toEqual([...shown].sort((a, b) => b - a));
});

describe('after ticks go missing', () => {
  const tickAfter = gap => {
    const { ride, event, goals } = steps(
      commute('boston', ['Davis', 'Harvard']).hold(20),
      ['Charles/MGH']
    ).at(-1);
    return reduceRide(
      ride,
      { type: 'tick', at: event.at + gap, motion: 0.4 },
      goals
    );
  };

  test('an alert that fell due in the gap is raised', () => {
    expect(tickAfter(minutes(8)).due).toHaveLength(1);
  });

  test('one for a stop passed long ago is not', () => {
    expect(tickAfter(minutes(60)).due).toEqual([]);
  });
});

describe('a ride ends', () => {
  const statusAfter = outing =>
    steps(outing, ['Park Street']).at(-1).state.status;

  test('after three still minutes at a saved destination', () => {
    expect(statusAfter(toParkStreet().wait(10).lieStill(170))).not.toBe('idle');
    expect(statusAfter(toParkStreet().wait(10).lieStill(190))).toBe('idle');
  });

  test('when the rider walks away', () => {
    expect(
      statusAfter(commute('boston', ['Davis', 'Kendall/MIT']).walkOut(600))
    ).toBe('idle');
  });

  test('after 90 minutes with no progress', () => {
    const stuck = minutes =>
      commute('boston', ['Davis', 'Harvard'])
        .hold(20)
        .lieStill(minutes * 60);
    expect(statusAfter(stuck(80))).toBe('riding');
    expect(statusAfter(stuck(92))).toBe('idle');
  });
});
