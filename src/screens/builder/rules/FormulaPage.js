import { useState } from 'react';
import { valueAt, withValueAt } from '../../../../rules/forms/building/edits.js';
import { withFormula } from '../../../../rules/forms/building/results.js';
import {
  bracketAt,
  formulaOf,
  stepsOf,
  withBracketAt,
} from '../../../../rules/forms/building/steps.js';
import { formulaFault } from '../../../../rules/forms/faults.js';
import { CHAINS, FUNCTIONS } from '../../../../rules/forms/schema.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import Section from '../../../components/Section.js';
import Sheet from '../../../components/Sheet.js';
import { useUnitSystem } from '../../../hooks/useMembers.js';
import { t } from '../../../i18n/i18n.js';
import DraftPage from '../DraftPage.js';
import Sentence from '../Sentence.js';
import Tiles from '../Tiles.js';
import { useDraft } from '../useDraft.js';
import useDraftField from '../useDraftField.js';
import { describeCalculation } from '../words.js';
import { OPERATION_ICONS } from './operationIcons.js';
import StepRow from './StepRow.js';
import TermChooser from './TermChooser.js';

const ARITHMETIC = CHAINS.slice(0, 4);
const SCALING = ['multiply', 'divide'];

/** The formula at `place` in a field, or what is in its `brackets`, as steps taken from the top down. */
const FormulaPage = ({ route, navigation }) => {
  const { key, place, brackets } = route.params;
  const { fieldOf, labelOf, editField } = useDraft();
  const { field } = useDraftField(key);
  const unitSystem = useUnitSystem();
  const whole = valueAt(field, place);
  const formula = bracketAt(whole, brackets);
  const steps = stepsOf(formula);
  const isResult = place[0] === 'formula';
  const [asked, setAsked] = useState(formula ? null : { index: 0 });
  const [moreShown, setMoreShown] = useState(false);
  if (!field) return null;
  const title = t(brackets.length ? 'builder_brackets' : 'setting_formula');
  if (!formula && (brackets.length || !isResult)) {
    return (
      <DraftPage title={title}>
        <EmptyState message={t('builder_step_undone')} />
      </DraftPage>
    );
  }

  const putStep = (index, step) => {
    const next = withBracketAt(whole, brackets, formulaOf(withValueAt(steps, [index], step)));
    return editField(key, (now) =>
      isResult ? withFormula(now, next, fieldOf, unitSystem) : withValueAt(now, place, next),
    );
  };
  const openBracket = (index) =>
    navigation.push('BuilderFormula', { key, place, brackets: [...brackets, index] });
  const tilesOf = (ops, onPress) =>
    ops.map((op) => ({
      icon: OPERATION_ICONS[op],
      label: t(`builder_op_${op}`),
      onPress: () => onPress(op),
    }));
  const addStep = (op) =>
    FUNCTIONS.includes(op) ? putStep(steps.length, { op }) : setAsked({ index: steps.length, op });
  const close = () => setAsked(null);

  return (
    <DraftPage title={title} fault={formula && formulaFault(formula, fieldOf)}>
      {formula && <Sentence {...describeCalculation(formula, labelOf)} />}
      {steps.map(({ op, term }, index) => (
        <StepRow
          // eslint-disable-next-line react/no-array-index-key -- a step has no identity but its place.
          key={index}
          {...{ op, term }}
          onTerm={() => (term.of ? openBracket(index) : setAsked({ index, op, term }))}
          onOperation={() => setAsked({ index, term, operationOnly: true })}
          onRemove={
            (index > 0 || steps.some((step, i) => i && step.term)) &&
            (() => putStep(index, undefined))
          }
        />
      ))}
      {formula ? (
        <Section
          title={t('builder_then')}
          action={!moreShown && { label: t('builder_more'), onPress: () => setMoreShown(true) }}
        >
          <Tiles tiles={tilesOf(moreShown ? [...CHAINS, ...FUNCTIONS] : ARITHMETIC, addStep)} />
        </Section>
      ) : (
        <Button kind='quiet' label={t('builder_op_start')} onPress={() => setAsked({ index: 0 })} />
      )}
      {asked?.operationOnly && (
        <Sheet title={t('builder_operation')} onClose={close}>
          <Tiles
            tiles={tilesOf(CHAINS, (op) => {
              close();
              putStep(asked.index, { op, term: asked.term });
            })}
          />
        </Sheet>
      )}
      {asked && !asked.operationOnly && (
        <Sheet title={`${t(`builder_op_${asked.op ?? 'start'}`)}…`} onClose={close}>
          <TermChooser
            fieldKey={key}
            self={place[0] === 'checks'}
            current={asked.term}
            beside={SCALING.includes(asked.op) ? undefined : formulaOf(steps.slice(0, asked.index))}
            nestable={asked.index > 0}
            onChoose={(term, nested) => {
              close();
              if (putStep(asked.index, { op: asked.op, term }) && nested) openBracket(asked.index);
            }}
          />
        </Sheet>
      )}
    </DraftPage>
  );
};

export default FormulaPage;
