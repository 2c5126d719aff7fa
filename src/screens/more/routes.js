import MoreScreen from './MoreScreen.js';

export default { homes: { More: MoreScreen }, details: {} };
