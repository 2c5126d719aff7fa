import { isBlank } from '../../../rules/forms/answers.js';
import { isInput } from '../../../rules/forms/fields.js';
import { startFill } from '../../../rules/forms/fill.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import FieldNote from '../../components/FieldNote.js';
import PhotoStrip from '../../components/fields/PhotoStrip.js';
import SectionHeading from '../../components/fields/SectionHeading.js';
import Signature from '../../components/fields/Signature.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { describeAnswer, rowTitle } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';
import { describeViolation } from '../../i18n/violations.js';

const Answer = ({ field, answer, warning, photos, names }) => {
  const { label, type } = field;
  const context = { unitSystem: useUnitSystem(), names, withOriginal: true };
  if (type === 'section') return <SectionHeading frame={{ label }} />;
  if (type === 'photo') {
    return (
      <Detail label={label}>
        <PhotoStrip label={label} photos={photos.filter(({ id }) => answer.includes(id))} />
      </Detail>
    );
  }
  if (type === 'signature') {
    return (
      <Detail label={label}>
        <Signature label={label} value={answer} />
      </Detail>
    );
  }
  return (
    <>
      <Detail label={label} value={describeAnswer(field, answer, context)} />
      <FieldNote warning={warning && describeViolation(warning)} />
    </>
  );
};

/** A record's stored answers, under the fields of the version that it was filled on. */
const RecordAnswers = ({ record, version, photos, names }) => {
  const fill = startFill(version.fields, record.values, record);
  const list = (fields, values, prefix) => {
    const shown = ({ key }) => fill.stateOf(prefix + key).shown;
    const blank = ({ key }) => isBlank(values[key]);
    const skipped = fields.filter((field) => isInput(field) && shown(field) && blank(field));
    // A heading stands only over answers.
    const listed = fields
      .filter((field) => field.type === 'section' || !blank(field))
      .filter((field, i, all) => !blank(field) || (all[i + 1] && !blank(all[i + 1])));
    return (
      <>
        {listed.flatMap((field) => {
          const { key } = field;
          const answer = values[key];
          const { warning } = fill.stateOf(prefix + key);
          return field.type === 'group'
            ? answer.map((row, i) => (
                <Card key={key + rowTitle(field, i)} title={rowTitle(field, i)}>
                  {list(field.fields, row, `${key}.${i}.`)}
                </Card>
              ))
            : [<Answer key={key} {...{ field, answer, warning, photos, names }} />];
        })}
        {skipped.length > 0 && (
          <FieldNote
            hint={t('record_skipped', { labels: skipped.map(({ label }) => label).join(', ') })}
          />
        )}
      </>
    );
  };
  return list(version.fields, record.values, '');
};

export default RecordAnswers;
