import { memo, useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { isInput } from '../../../rules/forms/fields.js';
import { isTreatedArea } from '../../../rules/records/areas.js';
import { t } from '../../i18n/i18n.js';
import { describeViolation } from '../../i18n/violations.js';
import BoundAnswer from './BoundAnswer.js';
import CalculatedAnswer from './CalculatedAnswer.js';
import { cellOf, joinsCard } from './cells.js';
import SectionHeading from './SectionHeading.js';

const READ_ONLY = { calculated: CalculatedAnswer, section: SectionHeading };

const isTyped = (field) => field?.type === 'number' || field?.type === 'text';

// The keyboard's Next key, where the next question is typed too.
const nextKey = (form, later, prefix) =>
  isTyped(later.find(isInput)) && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => {
      const next = later.find((one) => isInput(one) && form.fill.stateOf(prefix + one.key).shown);
      if (!next || !form.places.focus(prefix + next.key)) Keyboard.dismiss();
    },
  };

/** The field at `index` of its `siblings`, which follows its own state in the engine. */
const FormField = ({ form, field, siblings, index, prefix = '', look, kept, as }) => {
  const path = prefix + field.key;
  const { fill, places } = form;
  const { shown, required, value, error, warning } = useSyncExternalStore(
    useCallback((listener) => fill.subscribe(path, listener), [fill, path]),
    () => fill.stateOf(path),
  );
  const view = useRef(null);
  const input = useRef(null);
  const [typing, setTyping] = useState(false);
  useEffect(() => (shown ? places.add(path, { view, input }) : undefined), [places, path, shown]);
  if (!shown) return null;

  const shared = look.sharedArea && isTreatedArea(field);
  const Control = as ?? READ_ONLY[shared ? 'calculated' : field.type] ?? BoundAnswer;
  const help = shared ? t('fill_area_shared') : !look.compact && field.help;
  // A wrong answer is pointed out once it is finished; a missing one not until Submit.
  const finished = Control === BoundAnswer && value !== null && !typing;
  const frame = {
    label: field.label,
    required,
    hint: kept && value !== null ? t('fill_kept') : help,
    error: (look.tried || finished) && error && describeViolation(error),
    warning: warning && describeViolation(warning),
  };
  const keyboard = isTyped(field) && {
    ref: input,
    ...(!field.multiline && nextKey(form, siblings.slice(index + 1), prefix)),
  };
  const focus = keyboard && {
    onFocus: () => setTyping(!frame.error),
    onBlur: () => setTyping(false),
  };
  return (
    <View ref={view} collapsable={false} style={cellOf(field, look)} {...focus}>
      <Control
        {...{ form, field, siblings, prefix, look, frame, keyboard }}
        worked={value}
        joined={joinsCard(field, siblings[index - 1])}
      />
    </View>
  );
};

export default memo(FormField);
