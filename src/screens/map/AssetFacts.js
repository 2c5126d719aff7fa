import { StyleSheet, View } from 'react-native';
import Detail from '../../components/Detail.js';
import FoldingSection from '../../components/FoldingSection.js';
import SyncBadge from '../../components/SyncBadge.js';
import { useAssetsBelow, useParentChain } from '../../hooks/useAssets.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import EarlierShapes from '../editor/EarlierShapes.js';
import RecentRecords from '../records/RecentRecords.js';
import SeasonPanel from '../seasons/SeasonPanel.js';
import GddPanel from '../weather/GddPanel.js';
import OpenWork from '../work/OpenWork.js';
import AssetFigures from './AssetFigures.js';
import AssetLinks from './AssetLinks.js';

const MOST_PROPERTIES = 50;

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

/** All that is known about an asset. It fills both Asset Detail and the map's panel. */
const AssetFacts = ({ asset }) => {
  const below = useAssetsBelow(asset.id);
  const parents = useParentChain(asset.id);
  const unsynced = useUnsynced('assets');
  const properties = Object.entries(asset.properties ?? {})
    .filter(([, value]) => value !== null && value !== '')
    .slice(0, MOST_PROPERTIES);
  return (
    <View style={styles.facts}>
      <SyncBadge state={unsynced?.get(asset.id)} />
      <AssetFigures asset={asset} below={below} />
      <SeasonPanel asset={asset} />
      <RecentRecords assetId={asset.id} />
      <OpenWork assetId={asset.id} />
      <GddPanel asset={asset} />
      <AssetLinks
        title={t('asset_children')}
        assets={below?.filter(({ parentId }) => parentId === asset.id)}
      />
      <AssetLinks title={t('asset_parents')} assets={parents} />
      <EarlierShapes asset={asset} />
      {properties.length > 0 && (
        <FoldingSection title={t('asset_properties')}>
          {properties.map(([name, value]) => (
            <Detail key={name} label={name} value={asText(value)} />
          ))}
        </FoldingSection>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ facts: { gap: theme.space.lg } });

export default AssetFacts;
