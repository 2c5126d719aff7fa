import moment from 'moment';
import { isManager } from '../../../rules/roles.js';
import { endingAt, isLong } from '../../../rules/timers.js';
import { timeEntryInput } from '../../../rules/workInputs.js';
import Banner from '../../components/Banner.js';
import Bound from '../../components/Bound.js';
import DateField from '../../components/DateField.js';
import SelectField from '../../components/SelectField.js';
import { useEquipment } from '../../hooks/useEquipment.js';
import { useMe, useMembers } from '../../hooks/useMembers.js';
import useRemoval from '../../hooks/useRemoval.js';
import { t } from '../../i18n/i18n.js';
import { formatMinutes } from '../../i18n/measures.js';
import { saveTimeEntry } from '../../services/work.js';
import FormSheet from './FormSheet.js';
import { activeOptions } from './options.js';

// A slip of a day or of AM and PM shows at once in the length.
const lengthNote = ({ start, end }) => {
  if (!start || !end || end <= start) return {};
  const time = formatMinutes(endingAt({ start }, end).minutes);
  return isLong({ start, end })
    ? { warning: t('work_length_long', { time }) }
    : { hint: t('work_length', { time }) };
};

/** Adds time to a work order by hand, or corrects an `entry`. Managers may do so for anyone. */
const TimeEntrySheet = ({ order, entry, onClose }) => {
  const me = useMe();
  const remove = useRemoval('timeEntries');
  const people = activeOptions(useMembers(), [entry.memberId]);
  const machines = activeOptions(useEquipment(), [entry.equipmentId, ...order.equipmentIds]);
  const now = moment().startOf('minute');
  const values = {
    memberId: me.id,
    equipmentId: order.equipmentIds[0] ?? null,
    start: now.clone().subtract(1, 'hour').toISOString(),
    ...entry,
    end: entry.end ?? now.toISOString(),
  };
  return (
    <FormSheet
      title={t(entry.id ? 'work_edit_time' : 'work_add_time')}
      schema={timeEntryInput(Date.now)}
      values={values}
      save={(workspace, input) =>
        saveTimeEntry(workspace, { ...input, id: entry.id, workOrderId: order.id })
      }
      onDelete={entry.id && (() => remove(entry.id))}
      onClose={onClose}
    >
      {({ control, watch }) => (
        <>
          {entry.id && !entry.end && <Banner message={t('work_saving_stops')} />}
          {isManager(me) && !entry.id && (
            <Bound
              as={SelectField}
              control={control}
              name='memberId'
              label={t('work_person')}
              options={people}
            />
          )}
          <Bound
            as={DateField}
            withTime
            control={control}
            name='start'
            label={t('work_time_start')}
          />
          <Bound
            as={DateField}
            withTime
            control={control}
            name='end'
            label={t('work_time_end')}
            {...lengthNote(watch())}
          />
          {machines.length > 0 && (
            <Bound
              as={SelectField}
              clearable
              control={control}
              name='equipmentId'
              label={t('work_equipment')}
              options={machines}
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

export default TimeEntrySheet;
