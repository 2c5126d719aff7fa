import AssetPicker from '../../components/AssetPicker.js';
import ButtonRow from '../../components/ButtonRow.js';
import Chips from '../../components/Chips.js';
import DateField from '../../components/DateField.js';
import PersonAnswer from '../../components/fields/PersonAnswer.js';
import SeasonPicker from '../../components/SeasonPicker.js';
import SelectField from '../../components/SelectField.js';
import { useTemplates } from '../../hooks/useTemplates.js';
import { t } from '../../i18n/i18n.js';

const STATUSES = ['submitted', 'draft', 'pending', 'rejected'];
const ALL = ['assetId', 'templateId', 'seasonId', 'dates', 'authorId', 'status'];

/** The pickers of a record filter. `names` chooses among them. */
const FilterFields = ({ filter, onChange, names = ALL }) => {
  const templates = useTemplates({ archived: true }) ?? [];
  const has = (name) => names.includes(name);
  const bind = (name, label) => ({
    label: t(label),
    placeholder: t('records_any'),
    value: filter[name] ?? null,
    onChange: (value) => onChange({ ...filter, [name]: value }),
  });
  return (
    <>
      {has('status') && (
        <Chips
          clearable
          {...bind('status', 'record_status')}
          options={STATUSES.map((value) => ({ value, label: t(`record_status_${value}`) }))}
        />
      )}
      {has('assetId') && <AssetPicker clearable {...bind('assetId', 'record_asset')} />}
      {has('templateId') && (
        <SelectField
          clearable
          {...bind('templateId', 'record_form')}
          options={templates.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {has('seasonId') && (
        <SeasonPicker assetId={filter.assetId} {...bind('seasonId', 'record_season')} />
      )}
      {has('dates') && (
        <ButtonRow>
          <DateField {...bind('from', 'records_from')} />
          <DateField
            {...bind('to', 'records_to')}
            error={
              filter.from && filter.to && filter.to < filter.from && t('records_dates_crossed')
            }
          />
        </ButtonRow>
      )}
      {has('authorId') && <PersonAnswer everyone {...bind('authorId', 'record_author')} />}
    </>
  );
};

export default FilterFields;
