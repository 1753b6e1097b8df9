// GTFS as agencies publish it gives one pack. Broken GTFS gives a placed message.

import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { buildPacks } from '../buildPacks';
import {
  buildToy,
  edited,
  inFolder,
  jobFor,
  NORTH,
  packText,
  SOUTH,
  timetable,
  TOY,
  withRows,
  zipOf,
} from '../testing/toyFeed';

const eachFile = change =>
  Object.fromEntries(
    Object.entries(TOY).map(([name, text]) => [name, change(text)])
  );
const eachTable = change =>
  eachFile(text =>
    change(
      text
        .trim()
        .split('\n')
        .map(row => row.split(','))
    )
      .map(row => row.join(','))
      .join('\n')
  );
const eachCell = change => eachTable(rows => rows.map(row => row.map(change)));

describe('the same pack comes from', () => {
  let clean;
  beforeAll(async () => {
    clean = await packText(inFolder('toy', TOY));
  });

  test.each(
    Object.entries({
      'byte-order marks': eachFile(text => `\uFEFF${text}`),
      'UTF-16': eachFile(text => Buffer.from(`\uFEFF${text}`, 'utf16le')),
      CRLF: eachFile(text => text.replaceAll('\n', '\r\n')),
      'mixed line ends': eachFile(text => text.replace('\n', '\r\n')),
      'blank lines': eachFile(text => `\n${text.replaceAll('\n', '\n\n,,\n')}`),
      quotes: eachCell(cell => `"${cell}"`),
      padding: eachCell(cell => `  ${cell}\t`),
      'padding inside quotes': eachCell(cell => `" ${cell} "`),
      'another column order': eachTable(rows => rows.map(row => row.reverse())),
      'another row order': eachTable(([head, ...rows]) => [
        head,
        ...rows.reverse(),
      ]),
      'extra columns': eachTable(rows => rows.map(row => [...row, 'note'])),
      'degrees with an exponent': edited('stops.txt', '40.009', '4.0009E+01'),
      'hours of one digit': eachFile(text => text.replace(/,0(\d:)/g, ',$1')),
      'decomposed accents': eachFile(text => text.normalize('NFD')),
      'times past midnight': timetable(NORTH.replaceAll('@08', '@25'), SOUTH),
      'buses mixed in, even broken ones': {
        ...withRows('routes.txt', 'bus,3'),
        ...withRows('stops.txt', 'kerb,Alder,,,'),
        ...timetable(NORTH, 'bus never kerb@soon a@08:00:00', SOUTH),
      },
      "a replacement bus under the line's own route": {
        ...timetable(NORTH, SOUTH, 'r week a@08:00:00 c@08:20:00'),
        'trips.txt':
          'route_id,service_id,trip_id,trip_route_type\nr,week,t0,\nr,week,t1,\nr,week,t2,3',
      },
    })
  )('%s', async (_, changes) => {
    expect(await packText(inFolder('toy', { ...TOY, ...changes }))).toBe(clean);
  });

  test.each(
    Object.entries({
      'a zip': TOY,
      'a folder inside the zip': {
        ...inFolder('export', TOY),
        '__MACOSX/export/._stop_times.txt': 'junk',
      },
      'a zip inside the zip': {
        'metro.zip': zipOf(TOY),
        'rail.zip': zipOf({}),
      },
      'those inner zips unpacked': {
        ...inFolder('metro', TOY),
        'rail/stop_times.txt': '',
      },
    })
  )('%s', async (_, files) => {
    const facts = { innerZip: 'metro.zip' };
    expect(await packText({ 'toy.zip': zipOf(files) }, facts)).toBe(clean);
  });
});

test('a call where nobody may board or leave is not a stop', async () => {
  const pack = await buildToy({
    'stop_times.txt': TOY['stop_times.txt']
      .replace('stop_sequence', '$&,pickup_type,drop_off_type')
      .replace('b,2', '$&,1,1')
      .replace('d,4', '$&,1,0'),
  });
  expect(pack.patterns[0].stops).toEqual(['toy:a', 'toy:c', 'toy:d']);
});

describe('trips a week', () => {
  const northbound = async changes =>
    (await buildToy(changes)).patterns[0].tripsPerWeek;
  const dates = rows => ({
    'calendar_dates.txt': `service_id,date,exception_type\n${rows}`,
  });

  test('add up over services', async () => {
    const sunday = NORTH.replace('week', 'sun');
    expect(await northbound(timetable(NORTH, NORTH, sunday))).toBe(11);
  });

  test('follow added and removed days', async () => {
    expect(await northbound(dates('week,20260105,2\nweek,20260106,2'))).toBe(
      4.5
    );
    expect(await northbound(dates('week,20260110,1\nweek,20260117,1'))).toBe(
      5.5
    );
    expect(await northbound(dates('week,20260105,1\nweek,20260110,2'))).toBe(5);
  });

  test('come from calendar_dates.txt alone', async () => {
    const pack = await buildToy({
      'calendar.txt': null,
      ...dates('week,20260302,1\nweek,20260303,1'),
    });
    expect(pack.patterns[0].tripsPerWeek).toBe(2);
    expect(pack.timetables).toMatchObject([
      { from: '2026-03-02', to: '2026-03-03', assembled: false },
    ]);
  });

  test('hold for a calendar with no real end', async () => {
    expect(
      await northbound(edited('calendar.txt', '20260201', '99991231'))
    ).toBe(5);
  });

  test('count each departure in frequencies.txt', async () => {
    const frequencies =
      'trip_id,start_time,end_time,headway_secs\nt0,06:00:00,07:00:00,600\nt0,23:00:00,25:00:00,1800';
    expect(await northbound({ 'frequencies.txt': frequencies })).toBe(50);
  });
});

describe('an assembled feed', () => {
  const assembled = {
    service: 'sample',
    from: '2025-01-01',
    to: '2025-06-30',
    weekdayTripsColumn: 'x_trips',
  };
  const sample = NORTH.replace('week', 'sample');

  test('has the recorded dates and no invented frequency', async () => {
    const pack = await buildToy(timetable(sample), { assembled });
    expect(pack.timetables).toMatchObject([
      { from: '2025-01-01', assembled: true },
    ]);
    expect(pack.patterns[0].tripsPerWeek).toBeNull();
  });

  test('counts a pattern once, however many samples it has', async () => {
    const pack = await buildToy(
      {
        ...timetable(sample, sample),
        'trips.txt':
          'route_id,service_id,trip_id,x_trips\nr,sample,t0,40\nr,sample,t1,40',
      },
      { assembled }
    );
    expect(pack.patterns[0].tripsPerWeek).toBe(200);
  });

  test("gives way to the agency's own with no change of data", async () => {
    expect(await buildToy({}, { assembled })).toEqual(await buildToy());
  });
});

describe('a broken feed is refused', () => {
  const calls = (from, to) => edited('stop_times.txt', from, to);

  test.each([
    [
      'stop_times.txt, line 3: arrival_time "8.02" must be a time',
      calls('08:02:00', '8.02'),
    ],
    [
      'stop_times.txt, line 3: stop_id "zz" is not in stops.txt',
      calls(',b,', ',zz,'),
    ],
    [
      'stop_times.txt, line 2: trip_id "t9" is not in trips.txt',
      calls('t0', 't9'),
    ],
    [
      'stop_times.txt, line 3: stop_sequence 1 appears twice',
      calls('b,2', 'b,1'),
    ],
    [
      'stop_times.txt, line 4: time runs backwards',
      calls('08:04:00', '00:04:00'),
    ],
    [
      'stop_times.txt, line 9: stop_id "" must not be blank',
      calls(',a,4\n', ''),
    ],
    [
      'stop_times.txt, line 1: the column stop_id is missing',
      calls('stop_id', 'stop'),
    ],
    ['stop_times.txt, line 3: it is not valid CSV', calls(',b,', ',"b,')],
    ['stop_times.txt, line 4: it is not valid CSV', calls('\n', '\n\n\n"')],
    [
      'stop_times.txt: it has no row for 1 of 2 trains, such as the one on line 3 of trips.txt',
      calls(/\nt1.*/s, ''),
    ],
    ['line 2: stop_id "a\\u001b" is not', calls(',a,', ',a\u001b,')],
    ['stop_times.txt: the file is empty', { 'stop_times.txt': '' }],
    [
      'calendar.txt: no train runs on Red Line',
      edited('calendar.txt', '1,1,1,1,1', '0,0,0,0,0'),
    ],
    ['trips.txt: no train runs on Red Line', timetable()],
    [
      'calendar.txt, line 3: service_id "week" appears twice',
      edited('calendar.txt', 'sun,', 'week,'),
    ],
    ['toy: stop_times.txt is missing', { 'stop_times.txt': null }],
    ['stops.txt: the file is missing', { 'stops.txt': null }],
    [
      'stops.txt, line 3: stop_lat "140.009" must be within',
      edited('stops.txt', '40.009', '140.009'),
    ],
    [
      'stops.txt, line 3: stop_lat "" must be degrees',
      edited('stops.txt', '40.009', ''),
    ],
    [
      'stops.txt: its positions are rounded to two decimals',
      edited('stops.txt', /(40\.\d\d)\d/g, '$1'),
    ],
    [
      'stops.txt, line 2: parent_station "P" is not',
      edited('stops.txt', '-75.0,', '-75.0,P'),
    ],
    [
      'stops.txt, line 6: stop_id "a" is already on line 2',
      withRows('stops.txt', 'a,Ash,41,-75,'),
    ],
    [
      'stops.txt, line 6: it has more values',
      withRows('stops.txt', 'e,Elm, East,41,-75,P'),
    ],
    [
      'stops.txt, line 5: stop_name "Pe��n" is not UTF-8',
      { 'stops.txt': Buffer.from(TOY['stops.txt'], 'latin1') },
    ],
    [
      'routes.txt: there is no route_id "r" for Red Line',
      edited('routes.txt', 'r,1', 'x,1'),
    ],
    [
      'trips.txt, line 3: trip_id "t0" appears twice',
      edited('trips.txt', 't1', 't0'),
    ],
    [
      'trips.txt, line 2: route_id "x" is not in routes.txt',
      edited('trips.txt', 'r,week', 'x,week'),
    ],
    [
      'trips.txt, line 2: service_id "fete" is in neither',
      edited('trips.txt', 'week', 'fete'),
    ],
    [
      'calendar.txt, line 2: end_date "20260230" is not a day',
      edited('calendar.txt', '20260201', '20260230'),
    ],
    [
      'calendar.txt: neither it nor calendar_dates.txt',
      { 'calendar.txt': null },
    ],
  ])('%s', async (message, changes) => {
    await expect(buildToy(changes)).rejects.toThrow(message);
  });

  test('a download cut short', async () => {
    await expect(
      packText({ 'toy.zip': zipOf(TOY).subarray(0, 300) })
    ).rejects.toThrow('toy.zip: it is not a whole zip file');
  });

  test('a zip with one digit flipped', async () => {
    const zip = zipOf(TOY, 0);
    zip.write('8', zip.indexOf('40.009') + 5);
    await expect(packText({ 'toy.zip': zip })).rejects.toThrow(
      'toy.zip/stops.txt: the zip is damaged'
    );
  });

  test('a zip of two feeds', async () => {
    const zip = zipOf({ ...inFolder('old', TOY), ...inFolder('new', TOY) });
    await expect(packText({ 'toy.zip': zip })).rejects.toThrow('several feeds');
  });

  test('an inner zip beside its unpacked copy, which may be edited', async () => {
    const files = {
      ...inFolder('toy/metro', TOY),
      'toy/metro.zip': zipOf(TOY),
    };
    await expect(packText(files, { innerZip: 'metro.zip' })).rejects.toThrow(
      'toy: it has metro and metro.zip. Keep one.'
    );
  });

  test('a table over the limit, before it is read', async () => {
    const job = jobFor(inFolder('toy', TOY));
    truncateSync(join(job.feedsDir, 'toy/stop_times.txt'), 2e9 + 1);
    await expect(buildPacks(job)).rejects.toThrow(
      'stop_times.txt: it is over the limit of 2 GB'
    );
  });
});
