import assets from './assets.js';
import dailyWeather from './dailyWeather.js';
import earlierShapes from './earlierShapes.js';
import partOf from './partOf.js';
import records from './records.js';
import templateVersions from './templateVersions.js';
import timeEntries from './timeEntries.js';
import workOrders from './workOrders.js';

/**
 * Each table's own rule, run on a pushed row that has passed its schema, role, author and link
 * checks and is about to be stored, whether new, edited, deleted or restored.
 *
 * A rule takes `{ row, stored, member, store, now, changed }`. It throws a Problem to refuse the
 * row, returns another row to store in its place, or returns nothing. `store` has `get`, `where`
 * and `amend` (see ledger.js); `changed(...fields)` is true for a new row.
 */
export default {
  assets,
  earlierShapes,
  templateVersions,
  records,
  rapidPoints: partOf('rapidSessions', 'sessionId'),
  recordEdits: partOf('records', 'recordId'),
  photos: partOf('records', 'recordId'),
  dailyWeather,
  workOrders,
  timeEntries,
};
