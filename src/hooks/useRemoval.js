import { confirm, showNotice } from '../components/notices.js';
import { t } from '../i18n/i18n.js';
import { restoreDeletion } from '../services/trash.js';
import { useAction } from './useWorkspace.js';

/**
 * A function that deletes one row of a table and offers Undo. It asks first if given a `question`
 * (`{ title, message }`), shows `notice`, and resolves to whether the row was deleted.
 */
const useRemoval = (table) => {
  const remove = useAction(({ write }, id) => write((tx) => tx.remove(table, [id])));
  const restore = useAction(restoreDeletion);
  return async (id, question, notice = t('work_deleted')) => {
    if (question && !(await confirm({ ...question, action: t('delete') }))) return false;
    const deletionId = await remove.mutateAsync(id).catch(() => null);
    if (deletionId)
      showNotice(notice, {
        label: t('undo'),
        onPress: () => restore.mutate(deletionId),
      });
    return Boolean(deletionId);
  };
};

export default useRemoval;
