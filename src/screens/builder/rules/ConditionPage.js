import { useState } from 'react';
import { answerOf } from '../../../../rules/forms/build.js';
import { valueAt, withValueAt } from '../../../../rules/forms/building/edits.js';
import { testFault } from '../../../../rules/forms/faults.js';
import { kindsOfField } from '../../../../rules/forms/infer.js';
import { LIMITS } from '../../../../rules/forms/schema.js';
import Button from '../../../components/Button.js';
import Chips from '../../../components/Chips.js';
import EmptyState from '../../../components/EmptyState.js';
import { t } from '../../../i18n/i18n.js';
import DraftPage from '../DraftPage.js';
import Sentence from '../Sentence.js';
import TextSetting from '../TextSetting.js';
import { useDraft } from '../useDraft.js';
import useDraftField from '../useDraftField.js';
import { describeRule } from '../words.js';
import TestCard from './TestCard.js';
import TestSheet from './TestSheet.js';

const chipsOf = (prefix, values) =>
  values.map((value) => ({ value, label: t(`${prefix}_${value}`) }));

/** One condition or check, at `place` in a field, as tests that are each picked from menus. */
const ConditionPage = ({ route, navigation }) => {
  const { key, place } = route.params;
  const { fieldOf, editField } = useDraft();
  const { field } = useDraftField(key);
  const rule = valueAt(field, place);
  const tests = rule?.tests ?? [];
  const isCheck = place[0] === 'checks';
  // A check on a number or a date is nearly always about that answer itself.
  const fresh = () =>
    isCheck && kindsOfField(field).length
      ? { index: tests.length, part: 'is', test: { left: answerOf(key) } }
      : { index: tests.length, part: 'left', test: {} };
  const [asked, setAsked] = useState(() => (rule ? null : fresh()));
  if (!field) return null;

  const put = (path, value, tag) =>
    editField(key, (now) => withValueAt(now, [...place, ...path], value), tag);
  const removeRule = () => {
    navigation.goBack();
    put([], undefined);
  };
  const putTest = (index, test) =>
    rule ? put(['tests', index], test) : put([], { match: 'all', tests: [test] });
  const openFormula = (index, side) =>
    navigation.push('BuilderFormula', {
      key,
      place: [...place, 'tests', index, side],
      brackets: [],
    });

  return (
    <DraftPage title={t(`setting_${place[0]}`)}>
      {rule ? (
        <Sentence {...describeRule(rule, place, fieldOf)} />
      ) : (
        <EmptyState message={t(`builder_about_${place[0]}`)} />
      )}
      {tests.length > 1 && (
        <Chips
          hideLabel
          label={t('builder_match')}
          options={chipsOf('builder_match', ['all', 'any'])}
          value={rule.match}
          onChange={(match) => put(['match'], match)}
        />
      )}
      {tests.map((test, index) => (
        <TestCard
          // eslint-disable-next-line react/no-array-index-key -- a test has no identity but its place.
          key={index}
          test={test}
          mood={isCheck ? 'must' : 'is'}
          fault={testFault(test, fieldOf)}
          onAsk={(part) =>
            test[part]?.of ? openFormula(index, part) : setAsked({ index, part, test })
          }
          onRemove={tests.length > 1 && (() => put(['tests', index], undefined))}
        />
      ))}
      <Button
        kind='quiet'
        icon='plus'
        label={t(rule ? 'builder_add_test' : 'builder_first_test')}
        onPress={() => setAsked(fresh())}
      />
      {isCheck && rule && (
        <>
          <Chips
            label={t('builder_if_not')}
            options={chipsOf('builder_warn', [false, true])}
            value={Boolean(rule.warn)}
            onChange={(warn) => put(['warn'], warn)}
          />
          <TextSetting
            label={t('builder_message')}
            hint={t('builder_message_hint')}
            maxLength={LIMITS.label}
            value={rule.message}
            onChange={(message) => put(['message'], message, `${key}.${place}`)}
          />
        </>
      )}
      {rule && <Button kind='text' label={t('builder_remove_rule')} onPress={removeRule} />}
      {asked && (
        <TestSheet
          fieldKey={key}
          self={isCheck}
          start={asked}
          onClose={() => setAsked(null)}
          onDone={(test, calculatedSide) => {
            setAsked(null);
            if (putTest(asked.index, test) && calculatedSide)
              openFormula(asked.index, calculatedSide);
          }}
        />
      )}
    </DraftPage>
  );
};

export default ConditionPage;
