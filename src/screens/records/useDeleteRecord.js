import { showNotice } from '../../components/notices.js';
import { useAction, useWorkspace } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { deleteRecord } from '../../services/records.js';
import { restoreDeletion } from '../../services/trash.js';

/** A function that moves a record to the trash, and says so with an Undo. */
const useDeleteRecord = () => {
  const workspace = useWorkspace();
  const restore = useAction(restoreDeletion);
  return async (recordId, message) => {
    const deletionId = await deleteRecord(workspace, recordId);
    const undo = () => restore.mutate(deletionId);
    if (deletionId) showNotice(message, { label: t('undo'), onPress: undo });
  };
};

export default useDeleteRecord;
