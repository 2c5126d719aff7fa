import { statedOffset } from '../../../rules/tableFiles/columns.js';
import Chips from '../../components/Chips.js';
import SelectField from '../../components/SelectField.js';
import { t } from '../../i18n/i18n.js';
import { worded } from '../work/options.js';

const DEVICE_ZONE = 'device';
const OFFSETS = [
  ...Array.from({ length: 27 }, (_, i) => (i - 12) * 60),
  -210,
  -150,
  210,
  270,
  330,
  345,
  570,
  630,
];

const offsetLabel = (minutes) =>
  `UTC${minutes < 0 ? '−' : '+'}${new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16)}`;

const zoneOptions = (stated) => [
  {
    value: DEVICE_ZONE,
    label:
      stated === undefined
        ? t('table_device_zone')
        : t('table_stated_zone', { zone: offsetLabel(stated) }),
  },
  ...[...OFFSETS].sort((a, b) => a - b).map((value) => ({ value, label: offsetLabel(value) })),
];

/**
 * What the user confirms about a file: its columns, its unit and its time zone. The `question` that
 * the reader raised, if any, adds the order of day and month or the decimal mark.
 */
const TableChoices = ({ table, valueKeys, units, choice, question, onChange }) => {
  const bind = (key) => ({
    label: t(`table_${key}`),
    value: choice[key],
    onChange: (value) => onChange({ ...choice, [key]: value }),
  });
  const columns = table.columns.map((name, value) => ({
    value,
    label: name || t('table_unnamed', { number: value + 1 }),
    detail: table.rows
      .slice(0, 3)
      .map(({ cells }) => cells[value])
      .filter(Boolean)
      .join(' · '),
  }));
  const asks = (key, code) => choice[key] || question?.code === code;
  return (
    <>
      <SelectField multiple {...bind('time')} options={columns} hint={t('table_time_hint')} />
      {valueKeys.map((key) => (
        <SelectField key={key} {...bind(key)} options={columns} />
      ))}
      {units.length > 1 && (
        <Chips {...bind('unit')} options={units.map((value) => ({ value, label: value }))} />
      )}
      {valueKeys.includes('value') && (
        <SelectField
          label={t('table_offset')}
          options={zoneOptions(statedOffset(table, choice.time))}
          value={choice.offset ?? DEVICE_ZONE}
          onChange={(zone) =>
            onChange({ ...choice, offset: zone === DEVICE_ZONE ? undefined : zone })
          }
        />
      )}
      {asks('dateOrder', 'table_date_order') && (
        <Chips {...bind('dateOrder')} options={worded('table_order', ['dmy', 'mdy', 'ymd'])} />
      )}
      {asks('decimalMark', 'table_decimal_mark') && (
        <Chips
          {...bind('decimalMark')}
          options={[
            { value: '.', label: t('table_point') },
            { value: ',', label: t('table_comma') },
          ]}
        />
      )}
    </>
  );
};

export default TableChoices;
