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
const ImportChoices = ({ file, drafts, choices, matched, parentError, onChange }) => {
  const { keys, types } = choices;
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
      <AssetPicker
        creatable
        clearable
        label={t('import_parent')}
        levels={levelsAbove(drafts, keys)}
        error={parentError || undefined}
        value={choices.parentId}
        onChange={(parentId) => onChange({ parentId })}
      />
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
      {columns.length > 0 && (
        <Section title={t('import_hierarchy')}>
          {columnField('grower', t('none'))}
          {columnField('farm', t('none'))}
        </Section>
      )}
    </>
  );
};

export default ImportChoices;
