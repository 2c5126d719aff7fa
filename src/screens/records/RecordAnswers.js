import { Fragment } from 'react';
import { isBlank } from '../../../rules/forms/answers.js';
import { startFill } from '../../../rules/forms/fill.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import FieldNote from '../../components/FieldNote.js';
import PhotoStrip from '../../components/fields/PhotoStrip.js';
import SectionHeading from '../../components/fields/SectionHeading.js';
import Signature from '../../components/fields/Signature.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { describeAnswer, rowTitle } from '../../i18n/answers.js';
import { describeViolation } from '../../i18n/violations.js';

const Answer = ({ field, answer, warning, photos, names }) => {
  const { label, type } = field;
  const context = { unitSystem: useUnitSystem(), names, withOriginal: true };
  if (type === 'section') return <SectionHeading frame={{ label }} />;
  if (type === 'photo' && answer) {
    return (
      <Detail label={label}>
        <PhotoStrip label={label} photos={photos.filter(({ id }) => answer.includes(id))} />
      </Detail>
    );
  }
  if (type === 'signature' && answer) {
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
  const list = (fields, values, prefix) =>
    fields.map((field) => {
      const { key } = field;
      const { shown, warning } = fill.stateOf(prefix + key);
      const answer = values[key];
      if (!shown && isBlank(answer)) return null;
      if (field.type !== 'group' || isBlank(answer)) {
        return <Answer key={key} {...{ field, answer, warning, photos, names }} />;
      }
      return (
        <Fragment key={key}>
          {answer.map((row, i) => (
            <Card key={rowTitle(field, i)} title={rowTitle(field, i)}>
              {list(field.fields, row, `${key}.${i}.`)}
            </Card>
          ))}
        </Fragment>
      );
    });
  return list(version.fields, record.values, '');
};

export default RecordAnswers;
