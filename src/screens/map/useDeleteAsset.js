import { confirm, showNotice, showProblem } from '../../components/notices.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { countBelow } from '../../models/assets.js';
import { deleteAsset } from '../../services/assets.js';
import { restoreDeletion } from '../../services/trash.js';

/** Counts by table as "3 assets, 12 records"; blank if all are zero. */
export const describeCounts = (counts) =>
  ['assets', 'records', 'workOrders']
    .filter((table) => counts[table])
    .map((table) => t(`count_${table}`, { count: counts[table] }))
    .join(', ');

const askAndDelete = async (workspace, { id, name }) => {
  const things = describeCounts(await countBelow(workspace.db, id));
  const message = [things && t('asset_delete_also', { things }), t('asset_delete_note')];
  const question = {
    title: t('asset_delete_title', { name }),
    message: message.filter(Boolean).join(' '),
    action: t('delete'),
  };
  if (!(await confirm(question))) return;
  const deletionId = await deleteAsset(workspace, id);
  showNotice(t('asset_deleted', { name }), {
    label: t('undo'),
    onPress: () => restoreDeletion(workspace, deletionId).catch(showProblem),
  });
};

/** A mutation that says what goes with an asset, asks, deletes it and offers to undo that. */
export const useDeleteAsset = (options) => useAction(askAndDelete, options);
