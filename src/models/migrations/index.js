import sync from './001-sync.js';
import assets from './002-assets.js';
import records from './003-records.js';
import seasons from './004-seasons.js';
import work from './005-work.js';
import summaries from './006-summaries.js';
import addedAssets from './007-added-assets.js';

// Each migration is a list of statements. Add new ones at the end; never edit a released one.
export default [sync, assets, records, seasons, work, summaries, addedAssets];
