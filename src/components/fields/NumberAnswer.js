import { unitsOf } from '../../../rules/forms/fields.js';
import { convert } from '../../../rules/units.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import NumberField from '../NumberField.js';
import UnitButton from './UnitButton.js';

/** A number with its unit. While a treated area is blank, the asset's own stands in for it. */
const NumberAnswer = ({ field, worked, value, onChange, hint, ...frame }) => {
  const given = value?.auto ? null : value;
  const unit = given?.unit ?? field.unit ?? null;
  const units = [...new Set([...unitsOf(field), unit])];
  const whole = worked?.auto && convert(worked.value, worked.unit, unit);
  return (
    <NumberField
      {...frame}
      {...(units.length > 1 && {
        suffix: (
          <UnitButton
            label={frame.label}
            units={units}
            value={unit}
            onChange={(chosen) => onChange({ value: null, ...given, unit: chosen })}
          />
        ),
      })}
      unit={unit}
      signed={!(field.min >= 0)}
      placeholder={formatNumber(whole, whole < 1 ? 4 : 2)}
      hint={worked?.auto ? t('fill_area_whole') : hint}
      initialText={given?.text}
      value={given?.text ? NaN : given?.value}
      onChange={(number, text) =>
        onChange(Number.isNaN(number) ? { value: null, unit, text } : { value: number, unit })
      }
    />
  );
};

export default NumberAnswer;
