import { StyleSheet, View } from 'react-native';
import { isBlank } from '../../../rules/forms/answers.js';
import { isInput } from '../../../rules/forms/fields.js';
import { startFill } from '../../../rules/forms/fill.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import FieldNote from '../../components/FieldNote.js';
import PhotoStrip from '../../components/fields/PhotoStrip.js';
import SectionHeading from '../../components/fields/SectionHeading.js';
import Signature from '../../components/fields/Signature.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { describeAnswer, rowTitle } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';
import { describeViolation } from '../../i18n/violations.js';
import theme from '../../themes/theme.js';
import DetailGrid, { DetailCell } from './DetailGrid.js';

const Answer = ({ field, answer, warning, photos, names, inline }) => {
  const { label, type } = field;
  const context = { unitSystem: useUnitSystem(), names, withOriginal: true };
  if (type === 'section')
    return (
      <DetailCell>
        <SectionHeading frame={{ label }} />
      </DetailCell>
    );
  if (type === 'photo' || type === 'signature') {
    return (
      <DetailCell>
        <Detail label={label}>
          {type === 'photo' ? (
            <PhotoStrip label={label} photos={photos.filter(({ id }) => answer.includes(id))} />
          ) : (
            <Signature label={label} value={answer} />
          )}
        </Detail>
      </DetailCell>
    );
  }
  const value = describeAnswer(field, answer, context);
  return (
    <DetailCell text={!inline && !warning && value}>
      <Detail {...{ label, value, inline }} />
      <FieldNote warning={warning && describeViolation(warning)} />
    </DetailCell>
  );
};

/**
 * A record's stored answers, under the fields of the version that it was filled on. What the form
 * worked out comes first, in a card.
 */
const RecordAnswers = ({ record, version, photos, names }) => {
  const fill = startFill(version.fields, record.values, record);
  const answerOf = (field, values, prefix, inline) => (
    <Answer
      key={field.key}
      {...{ field, photos, names, inline }}
      answer={values[field.key]}
      warning={fill.stateOf(prefix + field.key).warning}
    />
  );
  const list = (fields, values, prefix) => {
    const shown = ({ key }) => fill.stateOf(prefix + key).shown;
    const blank = ({ key }) => isBlank(values[key]);
    const skipped = fields.filter((field) => isInput(field) && shown(field) && blank(field));
    // A heading stands only over answers.
    const listed = fields
      .filter((field) => field.type === 'section' || !blank(field))
      .filter((field, i, all) => !blank(field) || (all[i + 1] && !blank(all[i + 1])));
    const rowsOf = (group) =>
      values[group.key].map((row, i) => (
        <View key={group.key + rowTitle(group, i)} style={styles.row}>
          <Text role='heading' aria-level={2} variant='strong'>
            {rowTitle(group, i)}
          </Text>
          {list(group.fields, row, `${group.key}.${i}.`)}
        </View>
      ));
    return (
      <DetailGrid>
        {listed.flatMap((field) =>
          field.fields ? rowsOf(field) : answerOf(field, values, prefix),
        )}
        {skipped.length > 0 && (
          <DetailCell>
            <FieldNote
              hint={t('record_skipped', { labels: skipped.map(({ label }) => label).join(', ') })}
            />
          </DetailCell>
        )}
      </DetailGrid>
    );
  };
  const isResult = ({ key, type }) => type === 'calculated' && !isBlank(record.values[key]);
  const results = version.fields.filter(isResult);
  const answered = version.fields.filter((field) => !isResult(field));
  return (
    <>
      {results.length > 0 && (
        <Card>{results.map((field) => answerOf(field, record.values, '', true))}</Card>
      )}
      {list(answered, record.values, '')}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    width: '100%',
    gap: theme.space.sm,
    padding: theme.space.md,
    borderWidth: 1,
    borderColor: theme.colors.band,
    borderRadius: theme.radius,
  },
});

export default RecordAnswers;
