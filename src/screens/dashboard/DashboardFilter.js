import { useState } from 'react';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import PickerField from '../../components/PickerField.js';
import Sheet from '../../components/Sheet.js';
import useWide from '../../hooks/useWide.js';
import { t } from '../../i18n/i18n.js';
import FilterFields from '../records/FilterFields.js';

/** The filters that the dashboard and the export share. */
export const FILTERS = ['assetId', 'seasonId', 'templateId'];

/** The filters side by side or, on a phone, as one field with their `name` that opens a sheet. */
const DashboardFilter = ({ name, ...fields }) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (useWide()) {
    return (
      <ButtonRow>
        {FILTERS.map((each) => (
          <FilterFields key={each} names={[each]} {...fields} />
        ))}
      </ButtonRow>
    );
  }
  return (
    <>
      <PickerField
        icon='tune-variant'
        label={t('filter')}
        text={name}
        placeholder={t('dashboard_everything')}
        onPress={() => setOpen(true)}
        onClear={() => fields.onChange({})}
      />
      {open && (
        <Sheet
          title={t('filter')}
          onClose={close}
          footer={<Button label={t('done')} onPress={close} />}
        >
          <FilterFields names={FILTERS} {...fields} />
        </Sheet>
      )}
    </>
  );
};

export default DashboardFilter;
