import { isManager } from '../../../rules/roles.js';
import { dotted } from '../../components/assetLook.js';
import Badge from '../../components/Badge.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import { confirm } from '../../components/notices.js';
import ProgressBar from '../../components/ProgressBar.js';
import { useMe } from '../../hooks/useMembers.js';
import { useSyncNow } from '../../hooks/useSync.js';
import useTransfer from '../../hooks/useTransfer.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { formatQuantity } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { deletePack, downloadPack, removePack } from '../../services/tilePacks.js';

/** One tile pack, with the ways to get it onto this device and off again. */
const PackRow = ({ pack, onShow }) => {
  const { id, name, bytes, minZoom, maxZoom, kept, deleted } = pack;
  const syncNow = useSyncNow();
  const canDelete = isManager(useMe()) && !deleted;
  const download = useTransfer(id, (workspace, watch) =>
    downloadPack(workspace, { pack, ...watch }),
  );
  const remove = useAction(removePack);
  const destroy = useAction(deletePack, { onSuccess: () => syncNow() });
  const ask = async (words, action, mutation) => {
    const question = { title: t(words, { name }), message: t(`${words}_note`), action: t(action) };
    if (await confirm(question)) mutation.mutate(id);
  };
  const choices = [
    !kept && ['download', 'pack_download', download.start],
    kept && ['cellphone-remove', 'pack_remove', () => ask('pack_remove', 'remove', remove)],
    canDelete && ['trash-can-outline', 'pack_delete', () => ask('pack_delete', 'delete', destroy)],
  ];
  const buttons = download.running ? [['close', 'pack_cancel', download.cancel]] : choices;
  return (
    <ListRow
      title={name}
      detail={dotted(
        formatQuantity(Math.max(0.1, bytes / 1e6), 'MB', 1),
        t('pack_zooms', { minZoom, maxZoom }),
      )}
      onPress={onShow}
      trailing={buttons.filter(Boolean).map(([icon, words, onPress]) => (
        <IconButton key={words} label={t(words, { name })} {...{ icon, onPress }} />
      ))}
    >
      {download.running && (
        <ProgressBar label={t('pack_download', { name })} progress={download.progress} />
      )}
      {kept && (
        <Badge tone='success' icon='check' label={t(deleted ? 'pack_only_here' : 'pack_kept')} />
      )}
    </ListRow>
  );
};

export default PackRow;
