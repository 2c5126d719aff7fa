import { useState } from 'react';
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
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { pickFile } from '../../platform/documents.js';
import { uploadPack } from '../../services/tilePacks.js';
import PackRow from './PackRow.js';

const TilePacksScreen = ({ navigation }) => {
  const packs = usePacks();
  const manager = isManager(useMe());
  const syncNow = useSyncNow();
  const [progress, setProgress] = useState(0);
  const upload = useAction(
    async (workspace) => {
      const file = await pickFile();
      if (!file) return;
      setProgress(0);
      await uploadPack(workspace, { file, onProgress: setProgress });
      await syncNow();
    },
    { meta: { shownInPlace: true } },
  );
  const footer = manager && (
    <>
      <ProblemBanner error={upload.error} />
      {upload.isPending && <ProgressBar label={t('pack_add')} progress={progress} />}
      <Text variant='small' color='muted'>
        {t('pack_formats')}
      </Text>
      <Button
        icon='plus'
        label={t('pack_add')}
        busy={upload.isPending}
        onPress={() => upload.mutate()}
      />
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
