import builder from '../screens/builder/routes.js';
import editor from '../screens/editor/routes.js';
import importing from '../screens/import/routes.js';
import map from '../screens/map/routes.js';
import more from '../screens/more/routes.js';
import records from '../screens/records/routes.js';
import seasons from '../screens/seasons/routes.js';
import sync from '../screens/sync/routes.js';
import work from '../screens/work/routes.js';

const AREAS = [map, editor, importing, builder, records, seasons, work, sync, more];

const gather = (kind) => Object.assign({}, ...AREAS.map((area) => area[kind]));

/** The first screen of each tab, by the tab's name. */
export const HOMES = gather('homes');
/** Screens that open within any tab, and keep the tab bar. */
export const DETAILS = gather('details');
/** Capture flows, which hide the tab bar. */
export const FLOWS = gather('flows');
