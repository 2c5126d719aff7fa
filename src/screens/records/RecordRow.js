import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { dotted } from '../../components/assetLook.js';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import ListRow from '../../components/ListRow.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { formatDate, formatTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { describeRecord } from '../../i18n/summaries.js';
import RecordBadges from './RecordBadges.js';

/** The main answers of a row from `listRecords`, in one line. */
export const summaryOf = ({ version, values }, unitSystem) =>
  describeRecord(version.fields, values, unitSystem);

const placeOf = ({ assetName: name, batch }) =>
  batch ? t('record_several_assets', { name, count: batch.length - 1 }) : name;

/** A row from `listRecords`. It opens the record, or the user's own draft. `dated` shows the day. */
const RecordRow = ({ record, dated, ...row }) => {
  const navigation = useNavigation();
  const { memberId } = useWorkspace();
  const summary = summaryOf(record, useUnitSystem());
  const draft = record.status === 'draft';
  const screen = draft && record.authorId === memberId ? 'FormFill' : 'RecordDetail';
  return (
    <ListRow
      icon={CATEGORY_ICONS[record.version.category]}
      title={record.version.name}
      detail={dotted(placeOf(record), record.authorName)}
      note={(dated ? formatDate : formatTime)(record.capturedAt)}
      onPress={() => navigation.navigate(screen, { recordId: record.id })}
      {...row}
    >
      {Boolean(summary) && (
        <Text variant='small' numberOfLines={1}>
          {summary}
        </Text>
      )}
      <RecordBadges record={record} />
    </ListRow>
  );
};

export default memo(RecordRow);
