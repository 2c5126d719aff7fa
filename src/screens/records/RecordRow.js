import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { answerType } from '../../../rules/forms/fields.js';
import { headlinesOf } from '../../../rules/records/summary.js';
import { dotted } from '../../components/assetLook.js';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import ListRow from '../../components/ListRow.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { describeAnswer } from '../../i18n/answers.js';
import { formatDate, formatTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import RecordBadges from './RecordBadges.js';

/** A record’s main answers in one line. */
export const summaryOf = ({ version, values }, unitSystem) =>
  headlinesOf(version.fields, values)
    .map(({ field, answer }) => {
      const text = describeAnswer(field, answer, { unitSystem });
      return answerType(field) === 'number' && !field.meaning ? `${field.label} ${text}` : text;
    })
    .join(', ');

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
