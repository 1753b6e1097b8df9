// Launches the whole app on a local phone, with the real engine and packs, and
// acts on it as a rider would.

import { createAlarm } from '@stop-alarm/engine';
import { createLocalPhone } from '@stop-alarm/simulator';
import { shelf } from '@stop-alarm/timetables';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';

const nyc = shelf.load('nyc');

/** The L train's stops, in order. */
export const L_STOPS = nyc.patterns
  .filter(pattern => pattern.lineId === lineId('L'))
  .sort((a, b) => b.stops.length - a.stops.length)[0]
  .stops.map(id => {
    const has = platform => platform.ids.includes(id);
    const station = nyc.stations.find(each => each.platforms.some(has));
    return { ...station, platform: station.platforms.find(has) };
  });

function lineId(badge) {
  return nyc.lines.find(line => line.badge === badge).id;
}

export async function launch(phone = createLocalPhone(), packs = shelf) {
  const alarm = createAlarm(phone.ports, packs);
  render(<App alarm={alarm} />);
  await act(() => alarm.ready);
  await act(() => phone.advance(0));
  return { alarm, phone };
}

/** A phone on which an earlier launch saved New York stations. */
export async function phoneWith(stations, { on = false } = {}) {
  const phone = createLocalPhone();
  const alarm = createAlarm(phone.ports, shelf);
  await alarm.chooseNetwork('nyc');
  for (const { id, label = null, role = 'destination' } of stations)
    await alarm.addStation(id, { label, role });
  if (on) {
    for (const step of ['location', 'notifications', 'motion'])
      await alarm.requestPermission(step);
    await alarm.changeSettings({ alarmEnabled: true });
  }
  phone.kill();
  return phone;
}

export const launchWith = async (...setup) => launch(await phoneWith(...setup));

export const button = name => screen.getByRole('button', { name });
export const heading = name => screen.getByRole('heading', { name });
export const alarmSwitch = () => screen.getByRole('switch', { name: 'Alarm' });

/** Matches the name of a row or card for a station. */
export const named = ({ name }) =>
  new RegExp(`(^|, )${name.replace(/[^\w ]/g, '\\$&')}, `);

export const press = element => act(async () => fireEvent.press(element));
export const tap = name => press(button(name));
export const type = (label, text) =>
  act(async () =>
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text)
  );

export async function findInPicker(station) {
  await tap('Add station');
  await type('Search stations', `${station.name} L`);
  return screen.getAllByRole('button', { name: named(station) })[0];
}

export async function switchOnAndAnswer() {
  await press(alarmSwitch());
  while (screen.queryByText('Continue')) await tap('Continue');
}

export const wait = (phone, seconds) => act(() => phone.advance(seconds));

export async function walkInto(phone, stop) {
  phone.setMotion('moving');
  await act(() => phone.moveTo(stop.platform));
  // No fix is read until the wake has felt movement, so offer one again.
  await wait(phone, 15);
  await act(() => phone.moveTo(stop.platform));
}

/** Boards at one stop and gets a fix at the next, on time. */
export async function rideFrom(phone, from, to) {
  await walkInto(phone, from);
  await wait(phone, hopSec(from, to));
  await act(() => phone.moveTo(to.platform));
}

export const hopSec = (from, to) =>
  nyc.segments.find(
    hop => hop.fromStationId === from.id && hop.toStationId === to.id
  ).medianSec;
