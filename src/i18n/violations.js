import { LIMITS } from '../../rules/forms/schema.js';
import { capitalised, describeAmount, describeCondition, sentence } from './formSentences.js';
import { t } from './i18n.js';

/** A range in words, such as "from 0 to 14 kg". Either end may be missing. */
export const describeRange = (min, max, unit) => {
  if (!Number.isFinite(max)) return sentence('form_at_least', { min: describeAmount(min, unit) });
  if (!Number.isFinite(min)) return sentence('form_at_most', { max: describeAmount(max, unit) });
  return sentence('form_between', { min: describeAmount(min), max: describeAmount(max, unit) });
};

/** Words one of the form engine's violations, for the place beside its field. */
export const describeViolation = ({ code, warn, min, max, unit, check, named }) => {
  if (code === 'range') {
    const range = describeRange(min, max, unit);
    return sentence(warn ? 'violation_unusual' : 'violation_range', { range });
  }
  if (code !== 'check') return t(`violation_${code}`, LIMITS);
  const mood = warn ? 'should' : 'must';
  const rule = describeCondition(check, (key) => named.find((field) => field.key === key), mood);
  return check.message || `${capitalised(rule)}.`;
};
