import { useNavigation } from '@react-navigation/native';
import { resultUnits, withUnits } from '../../../../rules/forms/building/results.js';
import { unitsOf } from '../../../../rules/forms/fields.js';
import { kindsOf } from '../../../../rules/forms/infer.js';
import { isDate, scaleOf } from '../../../../rules/forms/kinds.js';
import Button from '../../../components/Button.js';
import Chips from '../../../components/Chips.js';
import SelectField from '../../../components/SelectField.js';
import { useUnitSystem } from '../../../hooks/useMembers.js';
import { formatUnit } from '../../../i18n/format.js';
import { t } from '../../../i18n/i18n.js';
import Sentence from '../Sentence.js';
import { useDraft } from '../useDraft.js';
import { describeCalculation, nameOfUnit } from '../words.js';

const PLACES = [0, 1, 2, 3, 4, 5, 6];

/** A calculated field's formula, and what its result is given in. */
const CalculationSettings = ({ field, set }) => {
  const { fieldOf, labelOf, editField } = useDraft();
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const { key, formula } = field;
  const open = () => navigation.push('BuilderFormula', { key, place: ['formula'], brackets: [] });
  if (!formula) {
    return (
      <Button
        kind='quiet'
        icon='calculator-variant-outline'
        label={t('builder_set_formula')}
        onPress={open}
      />
    );
  }

  const kinds = kindsOf(formula, fieldOf);
  const dates = { date: ['date'], dateTime: ['dateTime', 'date'] }[kinds[0]];
  const amounts = kinds.filter((kind) => !isDate(kind));
  const unitOf = (kind) => unitsOf(field).find((unit) => scaleOf(unit).kind === kind) ?? null;
  const setUnit = (kind, unit) => {
    const units = amounts.map((each) => (each === kind ? unit : unitOf(each)));
    editField(key, (now) => withUnits(now, units));
  };
  const optionsFor = (kind) =>
    [
      ...new Set([
        ...resultUnits(formula, kind, fieldOf, unitSystem),
        ...[unitOf(kind) ?? []].flat(),
      ]),
    ].map((unit) => ({
      value: unit,
      label: formatUnit(unit) || t('builder_no_unit'),
      detail: unit && nameOfUnit(unit),
    }));

  return (
    <>
      <Sentence {...describeCalculation(formula, labelOf)} onPress={open} />
      {dates && (
        <Chips
          label={t('setting_result')}
          options={dates.map((value) => ({ value, label: t(`field_type_${value}`) }))}
          value={field.result}
          onChange={(result) => set({ result })}
        />
      )}
      {amounts.map((kind, index) => (
        <SelectField
          key={kind}
          label={t(index ? 'builder_other_result_unit' : 'builder_result_unit')}
          hint={index > 0 && index === amounts.length - 1 && t('builder_result_units_hint')}
          options={optionsFor(kind)}
          value={unitOf(kind)}
          onChange={(unit) => setUnit(kind, unit)}
        />
      ))}
      {!dates && (
        <SelectField
          clearable
          label={t('setting_decimals')}
          placeholder={t('builder_automatic')}
          options={PLACES.map((value) => ({ value, label: String(value) }))}
          value={field.decimals}
          onChange={(decimals) => set({ decimals })}
        />
      )}
    </>
  );
};

export default CalculationSettings;
