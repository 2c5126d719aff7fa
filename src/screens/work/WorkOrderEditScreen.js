import Loading from '../../components/Loading.js';
import { useRow } from '../../hooks/useWorkspace.js';
import WorkOrderForm from './WorkOrderForm.js';

const BLANK = {
  title: '',
  kind: 'workOrder',
  equipmentIds: [],
  dueDate: null,
  priority: 'normal',
  notes: '',
};

const WorkOrderEditScreen = ({ route }) => {
  const { workOrderId, assetId = null, assigneeId } = route.params ?? {};
  const stored = useRow('workOrders', workOrderId);
  if (stored === undefined) return <Loading />;
  const assigneeMemberIds = assigneeId ? [assigneeId] : [];
  return <WorkOrderForm order={stored ?? { ...BLANK, assetId, assigneeMemberIds }} />;
};

export default WorkOrderEditScreen;
