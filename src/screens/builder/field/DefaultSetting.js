import { isChoice } from '../../../../rules/forms/fields.js';
import { isDate } from '../../../../rules/forms/kinds.js';
import { LIMITS } from '../../../../rules/forms/schema.js';
import { dimensionOf } from '../../../../rules/units.js';
import Chips from '../../../components/Chips.js';
import DateField from '../../../components/DateField.js';
import SelectField from '../../../components/SelectField.js';
import Toggle from '../../../components/Toggle.js';
import { t } from '../../../i18n/i18n.js';
import TextSetting from '../TextSetting.js';
import NumberSetting from './NumberSetting.js';

const sourceFor = ({ type, unit }) => {
  if (isDate(type)) return 'now';
  if (type === 'person') return 'me';
  return type === 'number' && dimensionOf(unit) === 'area' ? 'area' : null;
};

const fixedDefault = (field, onChange) => {
  const props = { label: t('setting_default'), value: field.default ?? null, onChange };
  if (field.type === 'text') return <TextSetting {...props} maxLength={LIMITS.text} />;
  if (isDate(field.type)) return <DateField {...props} withTime={field.type === 'dateTime'} />;
  if (isChoice(field)) {
    const options = (field.options ?? []).map((value) => ({ value, label: value }));
    return (
      <SelectField {...props} clearable multiple={field.type === 'multiChoice'} options={options} />
    );
  }
  if (field.type === 'yesNo') {
    const options = [true, false].map((value) => ({ value, label: t(value ? 'yes' : 'no') }));
    return <Chips {...props} clearable options={options} />;
  }
  if (field.type !== 'number') return null;
  const unit = field.default?.unit ?? field.unit ?? null;
  return (
    <NumberSetting
      {...props}
      unit={unit}
      value={field.default?.value}
      onChange={(value) => onChange(value === null ? null : { value, unit })}
    />
  );
};

/** What a field starts with: a fixed answer, or the time, the author or the asset's area. */
const DefaultSetting = ({ field, set, type }) => {
  const source = sourceFor(field);
  return (
    <>
      {source && (
        <Toggle
          label={t(`builder_default_${field.type}`)}
          value={Boolean(field.defaultFrom)}
          onChange={(on) => set({ defaultFrom: on && source, default: null, keepLast: false })}
        />
      )}
      {!field.defaultFrom && fixedDefault(field, type('default'))}
    </>
  );
};

export default DefaultSetting;
