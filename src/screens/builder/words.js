import { unitsOf } from '../../../rules/forms/fields.js';
import {
  capitalised,
  describeCondition,
  describeFormula,
  sentence,
} from '../../i18n/formSentences.js';
import { formatUnit } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { describeRange } from '../../i18n/violations.js';

/** Words a fault that stops a template from being published. */
export const describeFault = ({ code, chain, other = '', option = '', value = '', unit = '' }) =>
  sentence(`fault_${code}`, { chain: chain?.join(' → '), other, option, value, unit });

/** A field's type and main settings, in a line. */
export const summaryOf = (field) =>
  [
    t(`field_type_${field.type}`),
    unitsOf(field).map(formatUnit).join(', '),
    field.options && t('builder_choice_count', { count: field.options.length }),
    (field.min ?? field.max) !== undefined && describeRange(field.min, field.max),
    field.required && t('builder_required'),
  ]
    .filter(Boolean)
    .join(' · ');

/** The icon of each kind of rule. */
export const RULE_ICONS = {
  showWhen: 'eye-outline',
  requiredWhen: 'asterisk',
  checks: 'shield-check-outline',
};

/** The condition or check at a `place` in a field, as an `icon` and a sentence. */
export const describeRule = (rule, place, fieldOf) => {
  const [setting] = place;
  if (setting !== 'checks') {
    const condition = describeCondition(rule, fieldOf);
    const text = sentence(`builder_rule_${setting}`, { condition });
    return { place, icon: RULE_ICONS[setting], text };
  }
  const condition = describeCondition(rule, fieldOf, rule.warn ? 'should' : 'must');
  const text = capitalised(condition);
  return { place, icon: rule.warn ? 'alert-outline' : RULE_ICONS.checks, text };
};

/** Each of a field's conditions and checks in words. */
export const rulesOf = (field, fieldOf) => [
  ...['showWhen', 'requiredWhen']
    .filter((setting) => field[setting])
    .map((setting) => describeRule(field[setting], [setting], fieldOf)),
  ...(field.checks ?? []).map((check, i) => describeRule(check, ['checks', i], fieldOf)),
];

/** A calculation as an icon and words. */
export const describeCalculation = (formula, labelOf) => ({
  place: ['formula'],
  icon: 'equal',
  text: describeFormula(formula, labelOf),
});

const nameOfPart = (part, count) => {
  const slug = part.normalize('NFKD').replace('%', 'percent').replace('Δ', 'delta_');
  return t(`unit_${slug.replace(/\W/g, '').toLowerCase()}`, { count, defaultValue: '' });
};

/** A unit in words, such as "litres per hectare"; blank for a farm's own. */
export const nameOfUnit = (unit) => {
  const names = unit.split('/').map((part, index) => nameOfPart(part, index ? 1 : 2));
  return names.every(Boolean) ? names.join(` ${t('builder_per')} `) : '';
};
