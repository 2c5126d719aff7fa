import AssetDetailScreen from './AssetDetailScreen.js';
import AssetTreeScreen from './AssetTreeScreen.js';
import MapScreen from './MapScreen.js';
import TilePacksScreen from './TilePacksScreen.js';
import TrashScreen from './TrashScreen.js';

export default {
  homes: { Map: MapScreen, Assets: AssetTreeScreen },
  details: { AssetDetail: AssetDetailScreen, TilePacks: TilePacksScreen, Trash: TrashScreen },
  flows: {},
};
