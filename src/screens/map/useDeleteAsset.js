import useRemoval from '../../hooks/useRemoval.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { countBelow } from '../../models/assets.js';

/** Counts by table as "3 assets, 12 records"; blank if all are zero. */
export const describeCounts = (counts) =>
  ['assets', 'records', 'workOrders']
    .filter((table) => counts[table])
    .map((table) => t(`count_${table}`, { count: counts[table] }))
    .join(', ');

/** A mutation that says what goes with an asset, asks, and gives whether it was deleted. */
export const useDeleteAsset = (options) => {
  const remove = useRemoval('assets');
  return useAction(async ({ db }, { id, name }) => {
    const things = describeCounts(await countBelow(db, id));
    const message = [things && t('asset_delete_also', { things }), t('asset_delete_note')];
    return remove(
      id,
      { title: t('asset_delete_title', { name }), message: message.filter(Boolean).join(' ') },
      t('asset_deleted', { name }),
    );
  }, options);
};
