import EmptyState from '../../components/EmptyState.js';
import Loading from '../../components/Loading.js';
import showOnMap from '../../components/map/showOnMap.js';
import Page from '../../components/Page.js';
import { useAssetsById } from '../../hooks/useAssets.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import ReentryBanner from '../seasons/ReentryBanner.js';
import AssetActions from './AssetActions.js';
import AssetFacts from './AssetFacts.js';
import AssetLinks from './AssetLinks.js';

const AssetDetailScreen = ({ navigation, route }) => {
  const { assetId } = route.params;
  const asset = useRow('assets', assetId);
  const successors = useAssetsById(asset?.successorIds ?? []);
  if (asset === undefined) return <Loading />;
  if (!asset || asset.deleted) {
    const action = { label: t('trash_title'), onPress: () => navigation.navigate('Trash') };
    return (
      <Page title={asset?.name}>
        <EmptyState icon='trash-can-outline' message={t('asset_gone')} action={action} />
      </Page>
    );
  }
  const current = !asset.successorIds;
  const onMap = { label: t('map_title'), onPress: () => showOnMap(navigation, { assetId }) };
  return (
    <Page
      title={asset.name}
      action={current && onMap}
      footer={current && <AssetActions asset={asset} onDeleted={() => navigation.goBack()} />}
    >
      <ReentryBanner assetId={assetId} />
      <AssetLinks title={t('asset_replaced')} assets={successors} />
      <AssetFacts asset={asset} />
    </Page>
  );
};

export default AssetDetailScreen;
