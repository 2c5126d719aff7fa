import { StyleSheet } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import { workOrders } from '../../../rules/tables/work.js';
import { isOpen, nextStatuses } from '../../../rules/timers.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Detail from '../../components/Detail.js';
import EmptyState from '../../components/EmptyState.js';
import ListRow from '../../components/ListRow.js';
import Loading from '../../components/Loading.js';
import { confirm } from '../../components/notices.js';
import Page from '../../components/Page.js';
import Text from '../../components/Text.js';
import { useEquipment } from '../../hooks/useEquipment.js';
import { useMe, useMembers } from '../../hooks/useMembers.js';
import useRemoval from '../../hooks/useRemoval.js';
import { useTimer } from '../../hooks/useWork.js';
import { useAction, useRow } from '../../hooks/useWorkspace.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { setWorkStatus } from '../../services/work.js';
import theme from '../../themes/theme.js';
import { namesOf } from './options.js';
import RunningTimer from './RunningTimer.js';
import TimeEntries from './TimeEntries.js';
import TimerButton from './TimerButton.js';
import WorkBadges from './WorkBadges.js';

const WorkOrderDetailScreen = ({ navigation, route }) => {
  const { workOrderId: id } = route.params;
  const [me, members, equipment, timer] = [useMe(), useMembers(), useEquipment(), useTimer()];
  const order = useRow('workOrders', id);
  const asset = useRow('assets', order?.assetId);
  const setStatus = useAction(setWorkStatus);
  const remove = useRemoval('workOrders');
  if (order === undefined) return <Loading />;
  if (!order || order.deleted || !workOrders.canRead(me, order)) {
    return (
      <Page title={t('tab_work')}>
        <EmptyState icon='clipboard-off-outline' message={t('problem_work_gone')} />
      </Page>
    );
  }

  const timing = timer?.workOrderId === id;
  const statuses = nextStatuses(me, order);
  const changeTo = async (status) => {
    // A worker cannot undo this, and a glove slips.
    const question = {
      title: t(`work_set_${status}`),
      message: t('work_only_manager_reopens'),
      action: t('yes'),
      cancel: t('no'),
    };
    if (isManager(me) || (await confirm(question))) setStatus.mutate({ id, status });
  };
  const onDelete = async () => {
    if (await remove(id, { title: order.title, message: t('work_delete_message') }))
      navigation.goBack();
  };
  return (
    <Page
      title={t(`work_kind_${order.kind}`)}
      action={
        isManager(me) && {
          label: t('edit'),
          onPress: () => navigation.navigate('WorkOrderEdit', { workOrderId: id }),
        }
      }
      footer={(isOpen(order) || timing) && <TimerButton order={order} />}
    >
      <Text role='heading' aria-level={2} variant='title'>
        {order.title}
      </Text>
      <WorkBadges order={order} />
      {timing && <RunningTimer timer={timer} />}
      {statuses.length > 0 && (
        <ButtonRow>
          {statuses.map((status) => (
            <Button
              key={status}
              kind={status === 'cancelled' ? 'quiet' : 'outline'}
              label={t(`work_set_${status}`)}
              disabled={setStatus.isPending}
              onPress={() => changeTo(status)}
              style={styles.status}
            />
          ))}
        </ButtonRow>
      )}
      {asset && (
        <ListRow
          flush
          chevron
          icon='map-marker-outline'
          title={asset.name}
          onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
        />
      )}
      {Boolean(order.notes) && <Detail label={t('notes')} value={order.notes} />}
      <ButtonRow>
        <Detail
          label={t('work_people')}
          value={namesOf(members, order.assigneeMemberIds) || t('work_unassigned')}
        />
        <Detail label={t('work_equipment')} value={namesOf(equipment, order.equipmentIds)} />
      </ButtonRow>
      <ButtonRow>
        <Detail label={t('work_due_date')} value={formatDate(order.dueDate)} />
        <Detail label={t('work_priority')} value={t(`work_priority_${order.priority}`)} />
      </ButtonRow>
      <TimeEntries order={order} />
      {isManager(me) && (
        <Button kind='text' icon='trash-can-outline' label={t('work_delete')} onPress={onDelete} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ status: { flexGrow: 1, minHeight: theme.control } });

export default WorkOrderDetailScreen;
