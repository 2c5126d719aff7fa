import Problem from '../problem.js';
import { convert } from '../units.js';
import { dayFault } from '../weather/days.js';
import { isPossible } from '../weather/metrics.js';
import { namesDayOfYear, statedOffset, statedUnit, unitIn } from './columns.js';
import { joinTime, readTime } from './dates.js';
import { findDecimalMark, isMissing, readNumber } from './numbers.js';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];
// No time zone is further ahead of UTC than this.
const AHEAD_MS = 14 * 3_600_000;

const fits = ({ days }, order) => !Number.isNaN(days[order]);

// The order is settled only when the file's own dates leave one reading. It is never guessed.
const findDateOrder = (entries) => {
  const open = entries.filter(
    ({ time }) => time && 'dmy' in time.days && DATE_ORDERS.some((order) => fits(time, order)),
  );
  const orders = DATE_ORDERS.filter((order) => open.every(({ time }) => fits(time, order)));
  const doubtful = orders.length
    ? open.find(({ time }) => orders.some((order) => time.days[order] !== time.days[orders[0]]))
    : open[0];
  if (!doubtful) return orders[0];
  throw new Problem('table_date_order', { row: doubtful.row.number, text: doubtful.text });
};

const valueFault = (cell, { value, unit: suffix }, unit) => {
  if (isMissing(cell)) return 'no_value';
  if (!Number.isFinite(value)) return 'bad_number';
  return unit && suffix && unitIn(suffix) !== unit ? 'other_unit' : null;
};

/** Each row as `{ row, text, midnight, clockMs, offset, values }`, or `{ row, text, reason }` if unusable. */
const readRows = (table, columns, { time: timeColumns, unit, dateOrder, decimalMark }) => {
  for (const column of columns) {
    const stated = statedUnit(table, column);
    if (unit && stated && stated !== unit)
      throw new Problem('table_other_unit', { name: table.columns[column], unit: stated });
  }
  const dayOfYear = timeColumns.length === 2 || namesDayOfYear(table.columns[timeColumns[1]] ?? '');
  const entries = table.rows.map((row) => {
    const text = joinTime(
      timeColumns.map((column) => row.cells[column] ?? ''),
      { dayOfYear },
    );
    return { row, text, time: readTime(text) };
  });
  const order = dateOrder ?? findDateOrder(entries);
  const mark = decimalMark ?? findDecimalMark(table, columns);

  return entries.map(({ row: { number: row, cells }, text, time }) => {
    // An unquoted delimiter inside a cell has moved the cells after it to the wrong columns.
    if (cells.slice(table.columns.length).some(Boolean))
      return { row, text, reason: 'extra_cells' };
    const midnight = time && (time.days.any ?? time.days[order]);
    if (!Number.isFinite(midnight)) return { row, text, reason: 'bad_date' };
    const values = [];
    for (const cell of columns.map((column) => cells[column] ?? '')) {
      const number = readNumber(cell, mark);
      const reason = valueFault(cell, number, unit);
      if (reason) return { row, text: cell || text, reason };
      values.push(number.value);
    }
    return { row, text, midnight, clockMs: time.clockMs, offset: time.offset, values };
  });
};

/** Keeps the first item for each key, in key order. `make(entry)` gives `{ key, item, reason }`. */
const collect = (entries, make) => {
  const kept = new Map();
  const skipped = [];
  for (const entry of entries) {
    const { key, item, reason } = entry.reason ? entry : make(entry);
    const earlier = kept.get(key);
    const repeat =
      earlier && (`${earlier.values}` === `${entry.values}` ? 'repeated' : 'conflicting');
    if (reason || repeat)
      skipped.push({ row: entry.row, reason: reason || repeat, text: entry.text });
    else kept.set(key, { item, values: entry.values });
  }
  return { items: [...kept.keys()].sort().map((key) => kept.get(key).item), skipped };
};

/**
 * A table's daily temperatures: `{ days: [{ date, tMaxC, tMinC }], skipped: [{ row, reason, text }] }`.
 * `choice` holds the columns (`time`, a list; `max`; `min`), the `unit`, and any answer to a question
 * that an earlier call threw (`dateOrder`, `decimalMark`).
 */
export const readDays = (table, choice, now) => {
  if (choice.max === choice.min) throw new Problem('table_same_column');
  const clocks = new Map();
  const entries = readRows(table, [choice.max, choice.min], choice);
  const { items, skipped } = collect(entries, ({ row, midnight, clockMs, values }) => {
    if (clocks.has(midnight) && clocks.get(midnight) !== clockMs)
      throw new Problem('table_not_daily', { row });
    clocks.set(midnight, clockMs);
    const date = new Date(midnight).toISOString().slice(0, 10);
    const [tMaxC, tMinC] = values.map((value) => convert(value, choice.unit, '°C'));
    const item = { date, tMaxC, tMinC };
    return { key: date, item, reason: midnight > now + AHEAD_MS ? 'future' : dayFault(item) };
  });
  return { days: items, skipped };
};

const instantOf = (wallMs, offset) => {
  if (Number.isFinite(offset)) return wallMs - offset * 60_000;
  const wall = new Date(wallMs);
  const day = [wall.getUTCFullYear(), wall.getUTCMonth(), wall.getUTCDate()];
  return new Date(...day, 0, 0, 0, wallMs - Date.UTC(...day)).getTime();
};

/**
 * A table's sensor readings: `{ readings: [{ at, value }], skipped }`. `choice` is as for `readDays`,
 * with one `value` column. A time is in its own zone, or else `choice.offset` (minutes east of UTC),
 * the one that the file states, or this device's. Given a `sensor`, values are converted to its unit.
 */
export const readReadings = (table, choice, now, sensor) => {
  const fileOffset = choice.offset ?? statedOffset(table, choice.time);
  const entries = readRows(table, [choice.value], choice);
  const { items, skipped } = collect(
    entries,
    ({ midnight, clockMs = 0, offset, values: [read] }) => {
      const time = instantOf(midnight + clockMs, offset ?? fileOffset);
      const value = sensor && choice.unit ? convert(read, choice.unit, sensor.unit) : read;
      if (time > now + AHEAD_MS) return { reason: 'future' };
      if (sensor && !isPossible(sensor.metric, value, sensor.unit)) return { reason: 'impossible' };
      const at = new Date(time).toISOString();
      return { key: at, item: { at, value } };
    },
  );
  return { readings: items, skipped };
};
