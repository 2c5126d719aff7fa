import { suitsMeaning } from '../../../../rules/forms/faults.js';
import { MEANINGS } from '../../../../rules/seasons/meanings.js';
import SelectField from '../../../components/SelectField.js';
import { t } from '../../../i18n/i18n.js';

/** What the field's answer means to seasons, safety warnings and tracing. */
const MeaningSetting = ({ field, set }) => {
  const suitable = Object.keys(MEANINGS).filter((meaning) => suitsMeaning(field, meaning));
  const meanings = [...new Set([...suitable, field.meaning])].filter(Boolean);
  if (!meanings.length) return null;
  return (
    <SelectField
      clearable
      label={t('setting_meaning')}
      placeholder={t('none')}
      hint={t('builder_meaning_hint')}
      options={meanings.map((value) => ({
        value,
        label: t(`meaning_${value}`, { defaultValue: value }),
      }))}
      value={field.meaning}
      onChange={(meaning) => set({ meaning })}
    />
  );
};

export default MeaningSetting;
