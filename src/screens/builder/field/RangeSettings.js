import { unitsOf } from '../../../../rules/forms/fields.js';
import { convert } from '../../../../rules/units.js';
import ButtonRow from '../../../components/ButtonRow.js';
import FieldNote from '../../../components/FieldNote.js';
import Section from '../../../components/Section.js';
import { sentence } from '../../../i18n/formSentences.js';
import { t } from '../../../i18n/i18n.js';
import NumberSetting from './NumberSetting.js';

/** The range outside which a number is refused, and the one outside which it is only queried. */
const RangeSettings = ({ field, type }) => {
  const limit = (name) => (
    <NumberSetting
      label={t(`setting_${name}`)}
      unit={field.unit}
      value={field[name]}
      onChange={type(name)}
    />
  );
  const unlimited = unitsOf(field).filter((unit) => convert(1, unit, field.unit) === null);
  return (
    <Section title={t('builder_range')}>
      <ButtonRow>
        {limit('min')}
        {limit('max')}
      </ButtonRow>
      <ButtonRow>
        {limit('warnMin')}
        {limit('warnMax')}
      </ButtonRow>
      <FieldNote hint={t('builder_range_hint')} />
      {unlimited.length > 0 && (
        <FieldNote hint={sentence('builder_range_other_units', { units: unlimited.join(', ') })} />
      )}
    </Section>
  );
};

export default RangeSettings;
