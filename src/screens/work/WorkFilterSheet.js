import { isManager } from '../../../rules/roles.js';
import { WORK_STATUSES } from '../../../rules/tables/work.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Chips from '../../components/Chips.js';
import SelectField from '../../components/SelectField.js';
import Sheet from '../../components/Sheet.js';
import { useMe, useMembers } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { worded } from './options.js';

export const NO_FILTER = { statuses: [], assigneeId: null };

/** Narrows the work by status and, for a manager, by assignee, past members included. */
const WorkFilterSheet = ({ filter, onChange, onClose }) => {
  const [me, members] = [useMe(), useMembers()];
  return (
    <Sheet
      title={t('filter')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button kind='outline' label={t('clear')} onPress={() => onChange(NO_FILTER)} />
          <Button label={t('done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <Chips
        multiple
        label={t('work_status')}
        options={worded('work_status', WORK_STATUSES)}
        value={filter.statuses}
        onChange={(statuses) => onChange({ ...filter, statuses })}
      />
      {isManager(me) && (
        <SelectField
          clearable
          label={t('work_assignee')}
          placeholder={t('records_any')}
          options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={filter.assigneeId}
          onChange={(assigneeId) => onChange({ ...filter, assigneeId })}
        />
      )}
    </Sheet>
  );
};

export default WorkFilterSheet;
