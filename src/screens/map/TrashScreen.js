import { TABLES } from '../../../rules/tables/index.js';
import { dotted, iconOf, kindLabel } from '../../components/assetLook.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListPage from '../../components/ListPage.js';
import ListRow from '../../components/ListRow.js';
import { showNotice } from '../../components/notices.js';
import Text from '../../components/Text.js';
import { useMe } from '../../hooks/useMembers.js';
import { useAction, useLocalQuery } from '../../hooks/useWorkspace.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { listDeletions, TRASH_TABLES } from '../../models/trash.js';
import { restoreDeletion } from '../../services/trash.js';
import { describeCounts } from './useDeleteAsset.js';

const ICONS = {
  templates: 'form-select',
  equipment: 'tractor',
  sensors: 'access-point',
  sensorReadings: 'access-point',
  dailyWeather: 'weather-partly-cloudy',
  rapidSessions: 'map-marker-multiple-outline',
  rapidPoints: 'map-marker-outline',
  records: 'clipboard-text-outline',
  workOrders: 'briefcase-outline',
  timeEntries: 'timer-outline',
};

const kindOf = (table, row) =>
  table === 'assets' ? kindLabel(row) : t(`trash_kind_${row.status === 'draft' ? 'draft' : table}`);

const DeletionRow = ({ deletion: { id, table, row, counts } }) => {
  const allowed = TABLES[table].canWrite(useMe(), { ...row, deleted: false }, row);
  const name = row.heading ?? kindOf(table, row);
  const restore = useAction(restoreDeletion, {
    onSuccess: () => showNotice(t('trash_restored', { name })),
  });
  const things = describeCounts({ ...counts, [table]: counts[table] - 1 });
  const button = (
    <Button
      kind='text'
      label={t('restore')}
      aria-label={t('trash_restore', { name })}
      disabled={restore.isPending}
      onPress={() => restore.mutate(id)}
    />
  );
  return (
    <ListRow
      icon={ICONS[table] ?? iconOf(row)}
      title={name}
      detail={dotted(kindOf(table, row), row.assetName, formatDateTime(row.updatedAt))}
      trailing={allowed && button}
    >
      {Boolean(things) && <Text variant='small'>{t('trash_with', { things })}</Text>}
      {!allowed && <Text variant='small'>{t('trash_not_yours')}</Text>}
    </ListRow>
  );
};

const TrashScreen = () => (
  <ListPage title={t('trash_title')}>
    <List
      data={useLocalQuery(['trash'], TRASH_TABLES, listDeletions).data}
      renderItem={({ item }) => <DeletionRow deletion={item} />}
      empty={<EmptyState icon='trash-can-outline' message={t('trash_empty')} />}
    />
  </ListPage>
);

export default TrashScreen;
