import ListRow from '../../components/ListRow.js';
import Text from '../../components/Text.js';
import { describeAmount, sentence, titleOf } from '../../i18n/formSentences.js';
import { t } from '../../i18n/i18n.js';
import { summaryOf } from './words.js';

const MARKS = {
  added: { icon: 'plus', iconColor: 'success' },
  removed: { icon: 'minus', iconColor: 'action' },
  order: { icon: 'swap-vertical' },
};

const WORDED = {
  type: 'field_type',
  result: 'field_type',
  meaning: 'meaning',
  category: 'category',
};
const NAMED_ONLY = [
  'group',
  'help',
  'defaultFrom',
  'default',
  'formula',
  'showWhen',
  'requiredWhen',
  'checks',
];

const shown = (name, value) => {
  if (value === undefined) return t('none');
  if (WORDED[name]) return t(`${WORDED[name]}_${value}`, { defaultValue: value });
  return typeof value === 'number' ? describeAmount(value) : [value].flat().join(', ');
};

const describeOptions = (before = [], after = []) => {
  const only = (list, other, key) => {
    const choices = list.filter((option) => !other.includes(option)).join(', ');
    return choices ? [sentence(key, { choices })] : [];
  };
  const lines = [
    ...only(after, before, 'builder_choices_added'),
    ...only(before, after, 'builder_choices_removed'),
  ];
  return lines.join('\n') || t('builder_choices_reordered');
};

const describeSetting = (name, from, to) => {
  if (name === 'options') return describeOptions(from, to);
  const setting = t(`setting_${name}`);
  if (typeof (from ?? to) === 'boolean' && name !== 'default')
    return `${setting}: ${t(to ? 'yes' : 'no')}`;
  if (!NAMED_ONLY.includes(name)) return `${setting}: ${shown(name, from)} → ${shown(name, to)}`;
  if ((from === undefined) === (to === undefined)) return t('builder_setting_changed', { setting });
  return t(to === undefined ? 'builder_setting_removed' : 'builder_setting_added', { setting });
};

const linesOf = ({ kind, field, before, settings, from, to }) => {
  if (settings) return settings.map((name) => describeSetting(name, before[name], field[name]));
  if (field) return [`${t(`builder_change_${kind}`)} · ${summaryOf(field)}`];
  return kind === 'order' ? [] : [`${shown(kind, from)} → ${shown(kind, to)}`];
};

/** One difference between a working copy and its last version. */
const ChangeRow = ({ change }) => (
  <ListRow
    flush
    icon='pencil-outline'
    {...MARKS[change.kind]}
    title={change.field ? titleOf(change.field) : t(`builder_${change.kind}`)}
  >
    {linesOf(change).map((line) => (
      <Text key={line} variant='small' color='muted'>
        {line}
      </Text>
    ))}
  </ListRow>
);

export default ChangeRow;
