import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../components/assetLook.js';
import ListRow from '../../components/ListRow.js';
import { useMembers } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { namesOf } from './options.js';
import WorkBadges from './WorkBadges.js';

const WorkRow = ({ order, ...row }) => {
  const navigation = useNavigation();
  const people = namesOf(useMembers(), order.assigneeMemberIds) || t('work_unassigned');
  return (
    <ListRow
      title={order.title}
      detail={dotted(
        order.kind === 'actionItem' && t('work_kind_actionItem'),
        order.assetName,
        people,
      )}
      onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: order.id })}
      {...row}
    >
      <WorkBadges order={order} />
    </ListRow>
  );
};

export default WorkRow;
