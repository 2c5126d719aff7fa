import { showNotice, showProblem } from '../../components/notices.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { deleteRecord } from '../../services/records.js';

/** A function that moves a record to the trash, and says so with an Undo. */
const useDeleteRecord = () => {
  const workspace = useWorkspace();
  return async (recordId, message) => {
    const deletionId = await deleteRecord(workspace, recordId);
    const undo = () => workspace.write((tx) => tx.restore(deletionId)).catch(showProblem);
    if (deletionId) showNotice(message, { label: t('undo'), onPress: undo });
  };
};

export default useDeleteRecord;
