import { useState } from 'react';
import { View } from 'react-native';
import { KINDS_OF_TYPE } from '../../../rules/geometry/validity.js';
import { parentLevels } from '../../../rules/hierarchy.js';
import { KINDS } from '../../../rules/shapeFiles/shapes.js';
import { FEATURE_TYPES, LEVELS } from '../../../rules/tables/assets.js';
import AssetPicker from '../../components/AssetPicker.js';
import Chips from '../../components/Chips.js';
import Section from '../../components/Section.js';
import SelectField from '../../components/SelectField.js';
import Toggle from '../../components/Toggle.js';
import { t } from '../../i18n/i18n.js';
import { columnLabel } from '../../i18n/importReport.js';

const ON_MATCH = ['skip', 'update', 'add'];
const NAMES_SHOWN = 3;
const LONGEST_SAMPLE = 40;

const sampleOf = (values) => values.map((value) => value.slice(0, LONGEST_SAMPLE)).join(', ');

const typeOptions = (kind, optional) => [
  ...FEATURE_TYPES.filter((type) => KINDS_OF_TYPE[type].includes(kind)).map((value) => ({
    value,
    label: t(`type_${value}`),
  })),
  ...(optional ? [{ value: null, label: t('import_leave_out') }] : []),
];

const levelsAbove = (drafts, { farm, grower }) => {
  const highest = LEVELS.find((level) => drafts.some((draft) => draft.level === level)) ?? 'field';
  return [...new Set([...(farm || grower ? ['region'] : []), ...parentLevels(highest)])];
};

/** The form of an import. `onChange` is given the choices that changed. */
const ImportChoices = ({ file, drafts, choices, matched, parentError, parentRef, onChange }) => {
  const { keys, types } = choices;
  const namesOwners = Boolean(keys.grower || keys.farm);
  // Growers and farms that were found in the file come before the parent, which they stand in for.
  const [ownersFirst] = useState(namesOwners);
  const kinds = KINDS.filter((kind) =>
    [file.shapes, file.skipped].some((list) => list.some((shape) => shape.kind === kind)),
  );
  const columns = file.columns.map((column) => ({
    value: column.key,
    label: columnLabel(column),
    detail: sampleOf(column.samples),
  }));
  const columnField = (role, unset) => (
    <SelectField
      label={t(`import_${role}_from`)}
      hint={sampleOf(
        [...new Set(drafts.map((draft) => draft[role]))].filter(Boolean).slice(0, NAMES_SHOWN),
      )}
      options={[...columns, { value: null, label: unset }]}
      value={keys[role]}
      onChange={(key) => onChange({ keys: { ...keys, [role]: key } })}
    />
  );
  const owners = columns.length > 0 && (
    <>
      {columnField('grower', t('none'))}
      {columnField('farm', t('none'))}
    </>
  );
  return (
    <>
      {matched > 0 && (
        <Chips
          label={t('import_matches', { count: matched })}
          hint={t(`import_match_${choices.onMatch}_hint`)}
          options={ON_MATCH.map((value) => ({ value, label: t(`import_match_${value}`) }))}
          value={choices.onMatch}
          onChange={(onMatch) => onChange({ onMatch })}
        />
      )}
      {columnField('name', t('import_numbered'))}
      {ownersFirst && owners}
      <View ref={parentRef} collapsable={false}>
        <AssetPicker
          creatable
          clearable
          label={t('import_parent')}
          hint={namesOwners ? t('import_parent_hint') : undefined}
          levels={levelsAbove(drafts, keys)}
          error={parentError || undefined}
          value={choices.parentId}
          onChange={(parentId) => onChange({ parentId })}
        />
      </View>
      {kinds.map((kind) => (
        <Chips
          key={kind}
          label={t(`import_type_${kind}`)}
          options={typeOptions(kind, kinds.length > 1)}
          value={types[kind]}
          onChange={(type) => onChange({ types: { ...types, [kind]: type } })}
        />
      ))}
      {drafts.some(({ level }) => level !== 'field') && (
        <Toggle
          label={t('import_into_fields')}
          hint={t('import_into_fields_hint')}
          value={choices.intoFields}
          onChange={(intoFields) => onChange({ intoFields })}
        />
      )}
      {!ownersFirst && owners && <Section title={t('import_hierarchy')}>{owners}</Section>}
    </>
  );
};

export default ImportChoices;
