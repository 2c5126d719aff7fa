import { StyleSheet, View } from 'react-native';
import { allFields } from '../../../rules/forms/fields.js';
import { dotted } from '../../components/assetLook.js';
import Detail from '../../components/Detail.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { describeAnswer, describeWeather } from '../../i18n/answers.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import { labelOf } from './labels.js';

// Each detail of a record is worded as the type of answer that it resembles.
const DETAIL_TYPES = {
  asset: 'asset',
  time: 'dateTime',
  position: 'location',
  notes: 'text',
  photos: 'photo',
};

const placeOf = (fields, { path, detail }) => {
  if (detail) return { field: { type: DETAIL_TYPES[detail], label: t(`record_${detail}`) } };
  const [first, row, key] = path.split('.');
  const find = (wanted) => allFields(fields).find((field) => field.key === wanted);
  return key ? { field: find(key), group: find(first), row: Number(row) } : { field: find(first) };
};

/** Who changed what in a submitted record, and when. */
const EditHistory = ({ edits, version, names }) => {
  const unitSystem = useUnitSystem();
  const describe = (change) => {
    const place = placeOf(version.fields, change);
    const word = (value) =>
      (change.detail === 'weather'
        ? describeWeather(value, unitSystem)
        : describeAnswer(place.field, value, { unitSystem, names })) || t('record_blank');
    const [from, to] = [word(change.from), word(change.to)];
    const value = from === to ? t('record_replaced', { value: to }) : `${from} → ${to}`;
    return <Detail key={change.path ?? `.${change.detail}`} label={labelOf(place)} value={value} />;
  };
  return (
    <Section title={t('record_history')}>
      {edits.map(({ id, authorId, editedAt, changes }) => (
        <View key={id} style={styles.edit}>
          <Text variant='smallStrong'>{dotted(names.get(authorId), formatDateTime(editedAt))}</Text>
          {changes.length ? changes.map(describe) : <Text>{t('record_given_back')}</Text>}
        </View>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  edit: {
    gap: theme.space.sm,
    paddingLeft: theme.space.md,
    borderLeftWidth: 3,
    borderColor: theme.colors.band,
  },
});

export default EditHistory;
