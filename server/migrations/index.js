import accounts from './001-accounts.js';
import sync from './002-sync.js';

// Add new migrations at the end; never edit a released one.
export default { '001-accounts': accounts, '002-sync': sync };
