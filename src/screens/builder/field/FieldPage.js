import { useRef } from 'react';
import { canKeep } from '../../../../rules/forms/defaults.js';
import { answerType, isChoice, isInput } from '../../../../rules/forms/fields.js';
import { LIMITS } from '../../../../rules/forms/schema.js';
import Section from '../../../components/Section.js';
import Toggle from '../../../components/Toggle.js';
import { t } from '../../../i18n/i18n.js';
import DraftPage from '../DraftPage.js';
import TextSetting from '../TextSetting.js';
import { useDraft } from '../useDraft.js';
import useDraftField from '../useDraftField.js';
import CalculationSettings from './CalculationSettings.js';
import ChoiceSettings from './ChoiceSettings.js';
import DefaultSetting from './DefaultSetting.js';
import MeaningSetting from './MeaningSetting.js';
import RangeSettings from './RangeSettings.js';
import RuleList from './RuleList.js';
import UnitSettings from './UnitSettings.js';

// A new field has these until it is filled in, which its page already asks for.
const EXPECTED = ['no_label', 'no_options', 'no_formula', 'empty_group'];

const HINTED = ['group', 'section', 'calculated', 'sensor'];

/** All the settings of one field. */
const FieldPage = ({ route }) => {
  const { faults } = useDraft();
  const editor = useDraftField(route.params.key);
  const scrollRef = useRef(null);
  const { field, set, type } = editor;
  if (!field) return null;

  const toggle = (name, hint) => (
    <Toggle
      label={t(`setting_${name}`)}
      hint={hint}
      value={field[name]}
      onChange={(on) => set({ [name]: on, ...(name === 'required' && { requiredWhen: null }) })}
    />
  );
  const text = (name, props) => (
    <TextSetting
      label={t(`setting_${name}`)}
      value={field[name]}
      maxLength={LIMITS.label}
      onChange={type(name)}
      {...props}
    />
  );

  return (
    <DraftPage
      title={t(`field_type_${field.type}`)}
      scrollRef={scrollRef}
      fault={faults.find(({ key, code }) => key === field.key && !EXPECTED.includes(code))}
    >
      {text('label', {
        required: true,
        autoFocus: !field.label,
        hint: HINTED.includes(field.type) && t(`builder_about_${field.type}`),
      })}
      {field.type === 'group' && text('itemLabel', { hint: t('builder_item_label_hint') })}
      {field.type === 'calculated' && <CalculationSettings {...editor} />}
      {(field.type === 'number' || field.type === 'sensor') && <UnitSettings {...editor} />}
      {isChoice(field) && <ChoiceSettings {...editor} scrollRef={scrollRef} />}
      {isInput(field) && toggle('required', field.type === 'group' && t('builder_one_row'))}
      {answerType(field) === 'number' && (isInput(field) || field.formula) && (
        <RangeSettings {...editor} />
      )}
      <RuleList field={field} />
      <Section title={t('builder_more')} />
      {text('help', { multiline: true, maxLength: LIMITS.help })}
      <DefaultSetting {...editor} />
      <MeaningSetting {...editor} />
      {canKeep(field) && toggle('keepLast', t('builder_keep_last_hint'))}
      {field.type === 'text' && toggle('multiline')}
      {field.type === 'number' && toggle('integer')}
      {isChoice(field) && toggle('allowOther')}
    </DraftPage>
  );
};

export default FieldPage;
