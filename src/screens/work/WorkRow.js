import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow.js';
import { useMembers } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { namesOf } from './options.js';
import WorkBadges from './WorkBadges.js';

const ICONS = { actionItem: 'checkbox-marked-circle-outline', workOrder: 'clipboard-text-outline' };

const WorkRow = ({ order, ...row }) => {
  const navigation = useNavigation();
  const people = namesOf(useMembers(), order.assigneeMemberIds) || t('work_unassigned');
  return (
    <ListRow
      icon={ICONS[order.kind]}
      title={order.title}
      detail={[order.assetName, people].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: order.id })}
      {...row}
    >
      <WorkBadges order={order} />
    </ListRow>
  );
};

export default WorkRow;
