import AssetDetailScreen from './AssetDetailScreen.js';
import AssetTreeScreen from './AssetTreeScreen.js';
import MapScreen from './MapScreen.js';
import TrashScreen from './TrashScreen.js';

export default {
  homes: { Map: MapScreen, Assets: AssetTreeScreen },
  details: { AssetDetail: AssetDetailScreen, Trash: TrashScreen },
  flows: {},
};
