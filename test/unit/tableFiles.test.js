import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guessColumns } from '../../rules/tableFiles/columns.js';
import { readDays, readReadings } from '../../rules/tableFiles/series.js';
import { readTable } from '../../rules/tableFiles/table.js';

const NOW = Date.parse('2026-08-01');
const tableOf = (text) => readTable(Buffer.from(text));
const days = (text, choice) => {
  const table = tableOf(text);
  return readDays(table, { ...guessColumns(table), unit: '°C', ...choice }, NOW);
};
const readings = (text, choice, sensor) => {
  const table = tableOf(text);
  return readReadings(table, { ...guessColumns(table, 'airTemperature'), ...choice }, NOW, sensor);
};

const CLEAN = [
  { date: '2024-05-12', tMaxC: 28.5, tMinC: 12 },
  { date: '2024-05-13', tMaxC: 9, tMinC: -2.25 },
];
const withDates = (first, second) => `Date,Max,Min\n"${first}",28.5,12\n"${second}",9,-2.25`;

const SAME_DAYS = {
  'a byte-order mark, CRLF and blank rows':
    '\uFEFFdate,TMAX,TMIN\r\n\r\n2024-05-12,28.5,12\r\n,,\r\n2024-05-13,9,-2.25\r\n',
  'semicolons and decimal commas': 'Datum;Tmax;Tmin\n12.05.2024;28,5;12\n13.05.2024;9;-2,25',
  'tabs and units in the cells':
    'Day\tHigh\tLow\n2024/5/12\t28.5 °C\t12 °C\n2024/5/13\t9 °C\t−2.25 °C',
  'padded cells':
    'ID; DATUM; T_MAX; T_ERDB_MIN; T_MIN\n 1;20240512;  28.5; 3;  12\n 1;20240513;   9; -9; -2.25',
  'lines above the headings':
    'Hill station,,\nExported,2024-06-01,\nLatitude,41.2,\n\nDate,Max,Min\n2024-05-12,28.5,12\n2024-05-13,9,-2.25',
  'a small table above the real one':
    'latitude,longitude,elevation\n52.5,13.4,38\n\ntime,temperature_2m_max,temperature_2m_min\n2024-05-12,28.5,12\n2024-05-13,9,-2.25',
  'a year and a day of the year':
    'YEAR,DOY,T2M_MAX,T2M_MIN\n2024,133,28.5,12\n2024.0,134.0,9,-2.25',
  'a year, a month and a day': 'Year,Month,Day,Max,Min\n2024,5,12,28.5,12\n2024,5,13,9,-2.25',
  'rows of units under the headings':
    'TOA5,Hill,CR1000\nTIMESTAMP,RECORD,AirTC_Max,AirTC_Min\nTS,RN,Deg C,Deg C\n,,Max,Min\n2024-05-12,1,28.5,12\n2024-05-13,2,9,-2.25',
  'newest first': 'Date,Min,Max\n2024-05-13,-2.25,9\n2024-05-12,12,28.5',
  'month first': withDates('5/12/24', '5/13/24'),
  'month names': withDates('Sunday, May 12th, 2024', '13-MAY-24'),
  'Spanish month names': withDates('12 de mayo de 2024', '13 may. 2024'),
  'spreadsheet day counts': withDates(45424, 45425),
  'a time and zone after the date': withDates('2024-05-12T23:00:00-07:00', '2024-05-13 00:00'),
};

for (const [name, text] of Object.entries(SAME_DAYS)) {
  test(`a file with ${name} reads like a clean one`, () => {
    assert.deepEqual(days(text), { days: CLEAN, skipped: [] });
  });
}

test('a day and month that could be swapped are asked about, never guessed', () => {
  const text = withDates('01/02/2024', '01/03/2024');
  assert.throws(() => days(text), {
    code: 'table_date_order',
    details: { row: 2, text: '01/02/2024' },
  });
  assert.equal(days(text, { dateOrder: 'dmy' }).days[1].date, '2024-03-01');
  assert.equal(days(text, { dateOrder: 'mdy' }).days[1].date, '2024-01-03');
  assert.throws(() => days(withDates('13/01/2024', '01/14/2024')), { code: 'table_date_order' });
  assert.throws(() => days(withDates('24-05-13', '24-05-14')), { code: 'table_date_order' });
});

test('1,013 is asked about unless another cell shows the decimal mark', () => {
  const text = 'Time;Pressure\n2024-05-12 10:00Z;1,013\n';
  assert.throws(() => readings(text), { code: 'table_decimal_mark' });
  assert.equal(readings(text, { decimalMark: '.' }).readings[0].value, 1013);
  assert.equal(readings(`${text}2024-05-12 11:00Z;0,9`).readings[0].value, 1.013);
});

test('each unusable row is reported with its number and reason', () => {
  const rows = [
    '01,20,-999',
    '02,M,5',
    '32,20,5',
    '04,warm,5',
    '05,5,20',
    '06,99,5',
    '07,20,5',
    '07,20,5',
    '07,21,5',
    '08,20,5,5',
    '09,68 °F,5',
  ];
  const result = days(
    `Date,Max,Min\n${rows.map((row) => `2024-05-${row}\n`).join('')}2030-01-01,9,2`,
  );
  assert.deepEqual(result.days, [{ date: '2024-05-07', tMaxC: 20, tMinC: 5 }]);
  assert.equal(
    result.skipped.map(({ row, reason }) => `${row} ${reason}`).join(', '),
    '2 no_value, 3 no_value, 4 bad_date, 5 bad_number, 6 min_above_max, 7 impossible, 9 repeated, 10 conflicting, 11 extra_cells, 12 other_unit, 13 future',
  );
});

test('Fahrenheit is converted, and a heading that names another unit is not overruled', () => {
  const text = 'Date,Max (°F),Min (°F)\n2024-05-12,59,50';
  assert.deepEqual(days(text, { unit: '°F' }).days, [{ date: '2024-05-12', tMaxC: 15, tMinC: 10 }]);
  assert.throws(() => days(text), { code: 'table_other_unit' });
});

test('a unit or time zone in a row under the headings counts as stated', () => {
  for (const unit of ['F', '°F', 'deg F'])
    assert.throws(() => days(`Date,Max,Min\n,${unit},${unit}\n2024-05-12,59,50`), {
      code: 'table_other_unit',
    });
  const {
    readings: [{ at }],
    skipped,
  } = readings('Time,Temp\nUTC+02:00,C\n2024-05-12 10:00,20');
  assert.deepEqual([at, skipped], ['2024-05-12T08:00:00.000Z', []]);
});

test("a logger's times follow the offset in its heading, and its values the sensor's unit", () => {
  const text =
    '"Plot Title: shed"\n"#","Date Time, GMT-04:00","Temp, °F"\n1,06/21/16 12:05:13 AM,50\n2,06/21/16 12:30:00 PM,\n3,06/21/16 01:00:00 PM,68';
  assert.deepEqual(
    readings(text, { unit: '°F' }, { metric: 'airTemperature', unit: '°C' }).readings,
    [
      { at: '2016-06-21T04:05:13.000Z', value: 10 },
      { at: '2016-06-21T17:00:00.000Z', value: 20 },
    ],
  );
});

test("times with no zone are the device's, in summer and winter, unless an offset is chosen", (t) => {
  const { TZ = '' } = process.env;
  t.after(() => Object.assign(process.env, { TZ }));
  process.env.TZ = 'Europe/London';
  const text = 'Date,Time,Temp\n2024-01-15,24:00,1\n2024-07-15,930,2';
  const times = (choice) => readings(text, choice).readings.map(({ at }) => at.slice(0, 16));
  assert.deepEqual(times(), ['2024-01-16T00:00', '2024-07-15T08:30']);
  assert.deepEqual(times({ offset: 330 }), ['2024-01-15T18:30', '2024-07-15T04:00']);
});

test('a file that cannot be used is refused with its cause', () => {
  const refusals = {
    table_no_headings: '2024-05-12,28,12\n2024-05-13,9,2',
    table_empty: ' \n,,\n',
    table_not_text: 'PK\u0003\u0004\u0014\0\0',
    table_open_quote: 'Date,Max,Min\n2024-05-12,"28,12\n2024-05-13,9,2',
    table_not_daily: withDates('2024-05-12 10:00', '2024-05-12 11:00'),
    table_too_long: `Date,Max,Min\n${'1,2,3\n'.repeat(120_001)}`,
    table_too_large: ' '.repeat(10 * 2 ** 20 + 1),
  };
  for (const [code, text] of Object.entries(refusals)) assert.throws(() => days(text), { code });
});
