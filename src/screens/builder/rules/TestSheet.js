import { useState } from 'react';
import { View } from 'react-native';
import { isQuantity, testsOnOffer } from '../../../../rules/forms/building/offers.js';
import { COMPARISONS } from '../../../../rules/forms/schema.js';
import OptionRow from '../../../components/OptionRow.js';
import Sheet from '../../../components/Sheet.js';
import { describeFormula, describeTest, sentence, wordingOf } from '../../../i18n/formSentences.js';
import { t } from '../../../i18n/i18n.js';
import { useDraft } from '../useDraft.js';
import OptionChooser from './OptionChooser.js';
import TermChooser from './TermChooser.js';

const operandOf = (is) => {
  if (COMPARISONS.includes(is)) return 'right';
  return is === 'oneOf' || is === 'noneOf' ? 'options' : null;
};

/**
 * Asks for a test's parts in the order of its sentence, from `start.part` on, keeping the later
 * ones that still fit. `onDone(test, side)` names the side, if any, that begins a calculation.
 */
const TestSheet = ({ fieldKey, self, start, onDone, onClose }) => {
  const { fieldOf, labelOf } = useDraft();
  const [{ part, test, side }, setStage] = useState(start);
  const mood = self ? 'must' : 'is';

  const chooseIs = (is, { left, right, options }, calculatedSide) => {
    const operand = operandOf(is);
    const kept = { options, right: right && isQuantity(right, fieldOf, left) && right }[operand];
    if (operand && !kept) setStage({ part: operand, test: { left, is }, side: calculatedSide });
    else onDone({ left, is, ...(kept && { [operand]: kept }) }, calculatedSide);
  };
  const chooseLeft = (left, calculated) => {
    const next = { left, right: test.right };
    const offers = testsOnOffer(left, fieldOf);
    const usual = offers.includes('oneOf') && fieldOf(left.key).options && 'oneOf';
    const is = offers.includes(test.is) ? test.is : usual;
    if (is) chooseIs(is, next, calculated && 'left');
    else setStage({ part: 'is', test: next, side: calculated && 'left' });
  };

  const titleOf = () => {
    if (part === 'left') return t('builder_choose_subject');
    if (part === 'is') {
      return sentence(`form_${mood}`, { subject: describeFormula(test.left, labelOf), state: '…' });
    }
    return describeTest({ left: test.left, is: test.is, options: ['…'] }, fieldOf, mood);
  };

  return (
    <Sheet title={titleOf()} onClose={onClose}>
      {part === 'left' && (
        <TermChooser subject nestable {...{ fieldKey, self }} onChoose={chooseLeft} />
      )}
      {part === 'is' && (
        <View>
          {testsOnOffer(test.left, fieldOf).map((is) => (
            <OptionRow
              key={is}
              flush
              role='radio'
              label={t(`builder_is_${wordingOf({ ...test, is }, fieldOf)}`)}
              checked={is === test.is}
              onPress={() => chooseIs(is, test, side)}
            />
          ))}
        </View>
      )}
      {part === 'right' && (
        <TermChooser
          {...{ fieldKey, self }}
          comparedWith={side ? undefined : test.left}
          current={test.right}
          nestable
          onChoose={(right, calculated) =>
            onDone({ ...test, right }, side || (calculated && 'right'))
          }
        />
      )}
      {part === 'options' && (
        <OptionChooser
          source={fieldOf(test.left.key)}
          current={test.options}
          onChoose={(options) => onDone({ ...test, options })}
        />
      )}
    </Sheet>
  );
};

export default TestSheet;
