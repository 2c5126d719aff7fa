import { ownerWrites } from '../../../rules/tables/records.js';
import { dotted } from '../../components/assetLook.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import Detail from '../../components/Detail.js';
import EmptyState from '../../components/EmptyState.js';
import PhotoStrip from '../../components/fields/PhotoStrip.js';
import ListRow from '../../components/ListRow.js';
import Loading from '../../components/Loading.js';
import { confirm } from '../../components/notices.js';
import Page from '../../components/Page.js';
import RejectionBanner from '../../components/sync/RejectionBanner.js';
import useLocalValue from '../../hooks/useLocalValue.js';
import { useMe } from '../../hooks/useMembers.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { editKey } from '../../services/records.js';
import RecordSeason from '../seasons/RecordSeason.js';
import EditHistory from './EditHistory.js';
import RecordAnswers from './RecordAnswers.js';
import RecordBadges from './RecordBadges.js';
import RecordFacts from './RecordFacts.js';
import useDeleteRecord from './useDeleteRecord.js';

/** One record, as it was filled in. Edit controls show only to its author and to managers. */
const RecordDetailScreen = ({
  route: {
    params: { recordId },
  },
  navigation,
}) => {
  const me = useMe();
  const found = useRecord(recordId);
  const [unsavedEdit] = useLocalValue(editKey(recordId));
  const deleteRecord = useDeleteRecord();
  const remove = useAction(async () => {
    const question = { title: t('record_delete_title'), message: t('record_delete_message') };
    if (!(await confirm({ ...question, action: t('delete') }))) return;
    await deleteRecord(recordId, t('record_deleted'));
    navigation.goBack();
  });

  if (!found) {
    return (
      <Page title={t('record_title')}>
        {found === null && remove.isIdle ? (
          <EmptyState icon='delete-outline' message={t('record_missing')} />
        ) : (
          <Loading />
        )}
      </Page>
    );
  }
  const { record, version, photos, edits, names } = found;
  const { assetId, photoIds, notes } = record;
  const mayEdit = ownerWrites(me, record);
  const edit = () => navigation.navigate('FormFill', { recordId });

  return (
    <Page title={version.name} action={mayEdit && { label: t('edit'), onPress: edit }}>
      <RejectionBanner table='records' id={recordId} />
      {mayEdit && unsavedEdit && (
        <Banner
          tone='warning'
          message={t('record_edit_waiting')}
          action={{ label: t('record_continue'), onPress: edit }}
        />
      )}
      <ListRow
        flush
        icon={CATEGORY_ICONS[record.category]}
        title={names.get(assetId) ?? t('record_no_asset')}
        detail={dotted(t(`category_${record.category}`), formatDateTime(record.capturedAt))}
        chevron={Boolean(assetId)}
        onPress={assetId ? () => navigation.push('AssetDetail', { assetId }) : undefined}
      >
        <RecordBadges record={record} />
      </ListRow>
      <RecordAnswers {...found} />
      {photoIds.length > 0 && (
        <Detail label={t('record_photos')}>
          <PhotoStrip
            label={t('record_photos')}
            photos={photos.filter(({ id }) => photoIds.includes(id))}
          />
        </Detail>
      )}
      {notes && <Detail label={t('notes')} value={notes} />}
      <RecordSeason record={record} />
      <RecordFacts {...found} />
      {edits.length > 0 && <EditHistory {...found} />}
      {record.status === 'submitted' && (
        <Button
          kind='quiet'
          icon='repeat'
          label={t('record_repeat')}
          onPress={() => navigation.navigate('FormFill', { repeatRecordId: recordId })}
        />
      )}
      {mayEdit && (
        <Button
          kind='text'
          icon='delete-outline'
          label={t('record_delete')}
          onPress={() => remove.mutate()}
        />
      )}
    </Page>
  );
};

export default RecordDetailScreen;
