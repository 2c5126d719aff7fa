import { isManager } from '../../../rules/roles.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import showOnMap from '../../components/map/showOnMap.js';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import ProgressBar from '../../components/ProgressBar.js';
import Text from '../../components/Text.js';
import { usePacks } from '../../hooks/useMapData.js';
import { useMe } from '../../hooks/useMembers.js';
import { useSyncNow } from '../../hooks/useSync.js';
import useTransfer from '../../hooks/useTransfer.js';
import { t } from '../../i18n/i18n.js';
import { pickFile } from '../../platform/documents.js';
import { uploadPack } from '../../services/tilePacks.js';
import PackRow from './PackRow.js';

const TilePacksScreen = ({ navigation }) => {
  const packs = usePacks();
  const manager = isManager(useMe());
  const syncNow = useSyncNow();
  const upload = useTransfer(
    'upload',
    async (workspace, watch) => {
      const file = await pickFile();
      if (!file) return;
      await uploadPack(workspace, { file, ...watch });
      await syncNow();
    },
    { meta: { shownInPlace: true } },
  );
  // Once all of it is sent, the server adds the pack whether or not anyone waits.
  const cancellable = upload.running && upload.progress !== 1;
  const footer = manager && (
    <>
      <ProblemBanner error={upload.error} />
      {upload.running && <ProgressBar label={t('pack_add')} progress={upload.progress} />}
      <Text variant='small' color='muted'>
        {t('pack_formats')}
      </Text>
      {cancellable ? (
        <Button kind='outline' label={t('cancel')} onPress={upload.cancel} />
      ) : (
        <Button icon='plus' label={t('pack_add')} busy={upload.running} onPress={upload.start} />
      )}
    </>
  );
  return (
    <Page flush title={t('map_layer_imagery')} footer={footer}>
      {packs?.length === 0 && <EmptyState icon='satellite-variant' message={t('pack_empty')} />}
      {packs?.map((pack) => (
        <PackRow
          key={pack.id}
          pack={pack}
          onShow={() => showOnMap(navigation, { bbox: pack.bounds })}
        />
      ))}
    </Page>
  );
};

export default TilePacksScreen;
