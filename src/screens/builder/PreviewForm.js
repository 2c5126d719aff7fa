import { memo, useEffect, useMemo, useState } from 'react';
import { keptAnswers, startingAnswers } from '../../../rules/forms/defaults.js';
import { groupOf } from '../../../rules/forms/fields.js';
import { convert, SYSTEM_UNITS } from '../../../rules/units.js';
import Button from '../../components/Button.js';
import FieldNote from '../../components/FieldNote.js';
import FormFields from '../../components/fields/FormFields.js';
import useAnswers from '../../components/fields/useAnswers.js';
import { showNotice } from '../../components/notices.js';
import useFillContext from '../../hooks/useFillContext.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatArea } from '../../i18n/format.js';
import { titleOf } from '../../i18n/formSentences.js';
import { t } from '../../i18n/i18n.js';

const TRIAL_AREA = 10;
// Beside the builder the form is drawn afresh after each edit, so a long one is shown in part.
const [LONG_FROM, NEARBY] = [40, 6];

const partNear = (fields, key) => {
  const start = Math.max(0, fields.findIndex((field) => field.key === key) - NEARBY);
  return fields.slice(start, start + 2 * NEARBY);
};

const labelled = (fields) =>
  fields.map((field) => ({
    ...field,
    label: titleOf(field),
    ...(field.fields && { fields: labelled(field.fields) }),
  }));

/**
 * Form Fill's own controls on a trial asset. Answers go into `tried`, and nowhere else. Given a
 * `nearKey`, or null for the top, it follows that field.
 */
const PreviewForm = ({ fields, nearKey, tried, scrollRef }) => {
  const fillContext = useFillContext();
  const unitSystem = useUnitSystem();
  const [start] = useState(() => {
    const context = fillContext();
    const { now, utcOffsetMin } = context;
    const areaHa = convert(TRIAL_AREA, SYSTEM_UNITS[unitSystem].area, 'ha');
    return {
      fields: labelled(fields),
      values: {
        ...startingAnswers(fields, context),
        ...keptAnswers(fields, tried.values),
      },
      record: { areaHa, capturedAt: new Date(now).toISOString(), utcOffsetMin },
    };
  });
  const form = useAnswers({
    ...start,
    scrollRef,
    onChange: (path) => {
      const [key] = path.split('.');
      Object.assign(tried.values, { [key]: form.read().values[key] });
    },
  });
  // Errors that were on show stay on show through the next edit.
  useEffect(() => {
    if (tried.checked) form.formControl.handleSubmit(() => {})();
  }, [form, tried]);
  const near = groupOf(fields, nearKey)?.key ?? nearKey;
  const [whole, setWhole] = useState(nearKey === undefined || fields.length < LONG_FROM);
  const shown = useMemo(
    () => (whole ? form.fields : partNear(form.fields, near)),
    [whole, form, near],
  );
  useEffect(() => form.places.reveal(near), [form, near]);
  const check = async () => {
    setWhole(true);
    Object.assign(tried, { checked: true });
    if (await form.check()) showNotice(t('builder_preview_passed'));
  };
  return (
    <>
      <FieldNote
        hint={t('builder_preview_hint', { area: formatArea(start.record.areaHa, unitSystem) })}
      />
      <FormFields form={form} fields={shown} />
      {!whole && (
        <Button kind='quiet' label={t('builder_preview_whole')} onPress={() => setWhole(true)} />
      )}
      <Button kind='outline' label={t('builder_preview_check')} onPress={check} />
    </>
  );
};

export default memo(PreviewForm);
