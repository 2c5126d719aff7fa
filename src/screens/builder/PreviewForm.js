import { memo, useEffect, useState } from 'react';
import { titleOf } from '../../i18n/formSentences.js';
import { keptAnswers, startingAnswers } from '../../../rules/forms/defaults.js';
import { convert, SYSTEM_UNITS } from '../../../rules/units.js';
import Button from '../../components/Button.js';
import FieldNote from '../../components/FieldNote.js';
import FormFields from '../../components/fields/FormFields.js';
import useAnswers from '../../components/fields/useAnswers.js';
import { showNotice } from '../../components/notices.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

const TRIAL_AREA = 10;

const labelled = (fields) =>
  fields.map((field) => ({
    ...field,
    label: titleOf(field),
    ...(field.fields && { fields: labelled(field.fields) }),
  }));

/** Form Fill's own controls on a trial asset. Answers go into `tried`, and nowhere else. */
const PreviewForm = ({ fields, tried, scrollRef }) => {
  const { now: clock, memberId } = useWorkspace();
  const unitSystem = useUnitSystem();
  const [start] = useState(() => {
    const now = clock();
    const utcOffsetMin = -new Date(now).getTimezoneOffset();
    const areaHa = convert(TRIAL_AREA, SYSTEM_UNITS[unitSystem].area, 'ha');
    return {
      fields: labelled(fields),
      values: {
        ...startingAnswers(fields, { now, utcOffsetMin, memberId }),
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
  const check = async () => {
    Object.assign(tried, { checked: true });
    if (await form.check()) showNotice(t('builder_preview_passed'));
  };
  return (
    <>
      <FieldNote
        hint={t('builder_preview_hint', { area: formatArea(start.record.areaHa, unitSystem) })}
      />
      <FormFields form={form} />
      <Button kind='outline' label={t('builder_preview_check')} onPress={check} />
    </>
  );
};

export default memo(PreviewForm);
