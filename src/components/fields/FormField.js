import { memo, useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { isTreatedArea } from '../../../rules/records/areas.js';
import { t } from '../../i18n/i18n.js';
import { describeViolation } from '../../i18n/violations.js';
import BoundAnswer from './BoundAnswer.js';
import CalculatedAnswer from './CalculatedAnswer.js';
import SectionHeading from './SectionHeading.js';

const READ_ONLY = { calculated: CalculatedAnswer, section: SectionHeading };

/** One field, which follows its own state in the engine. `prefix` is the path of a group's row. */
const FormField = ({ form, field, siblings, prefix = '', look, kept, as }) => {
  const path = prefix + field.key;
  const { fill, views } = form;
  const state = useSyncExternalStore(
    useCallback((listener) => fill.subscribe(path, listener), [fill, path]),
    () => fill.stateOf(path),
  );
  if (!state.shown) return null;

  const shared = look.sharedArea && isTreatedArea(field);
  const Control = as ?? READ_ONLY[shared ? 'calculated' : field.type] ?? BoundAnswer;
  const help = shared ? t('fill_area_shared') : !look.compact && field.help;
  const frame = {
    label: field.label,
    required: state.required,
    hint: kept && state.value !== null ? t('fill_kept') : help,
    error: look.tried && state.error && describeViolation(state.error),
    warning: state.warning && describeViolation(state.warning),
  };
  const anchor = (view) => {
    if (view) views.set(path, view);
  };
  return (
    <View ref={anchor} collapsable={false}>
      <Control {...{ form, field, siblings, prefix, look, frame }} worked={state.value} />
    </View>
  );
};

export default memo(FormField);
