import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { PRIORITIES, WORK_KINDS } from '../../../rules/tables/work.js';
import { workOrderInput } from '../../../rules/workInputs.js';
import AssetPicker from '../../components/AssetPicker.js';
import Bound from '../../components/Bound.js';
import Button from '../../components/Button.js';
import Chips from '../../components/Chips.js';
import DateField from '../../components/DateField.js';
import { showNotice } from '../../components/notices.js';
import Page from '../../components/Page.js';
import SelectField from '../../components/SelectField.js';
import { useEquipment } from '../../hooks/useEquipment.js';
import useLeaveGuard from '../../hooks/useLeaveGuard.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { saveWorkOrder } from '../../services/work.js';
import { activeOptions, worded } from './options.js';

const WorkOrderForm = ({ order }) => {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(workOrderInput),
    defaultValues: order,
  });
  const leave = useLeaveGuard(formState.isDirty);
  const people = activeOptions(useMembers(), order.assigneeMemberIds);
  const machines = activeOptions(useEquipment(), order.equipmentIds);
  const save = useAction(saveWorkOrder, {
    onSuccess: () => {
      leave();
      showNotice(t('saved'));
    },
  });
  const submit = handleSubmit((input) => save.mutate({ ...input, id: order.id }));
  return (
    <Page
      title={t(order.id ? 'work_edit' : 'work_new')}
      footer={<Button label={t('save')} busy={save.isPending} onPress={submit} />}
    >
      <Bound required control={control} name='title' label={t('work_title')} />
      <Bound
        as={Chips}
        control={control}
        name='kind'
        label={t('work_kind')}
        options={worded('work_kind', WORK_KINDS)}
      />
      <Bound as={AssetPicker} clearable control={control} name='assetId' label={t('work_asset')} />
      <Bound
        as={SelectField}
        multiple
        control={control}
        name='assigneeMemberIds'
        label={t('work_people')}
        options={people}
      />
      <Bound
        as={SelectField}
        multiple
        control={control}
        name='equipmentIds'
        label={t('work_equipment')}
        options={machines}
        emptyMessage={t('work_no_equipment_yet')}
      />
      <Bound as={DateField} control={control} name='dueDate' label={t('work_due_date')} />
      <Bound
        as={Chips}
        control={control}
        name='priority'
        label={t('work_priority')}
        options={worded('work_priority', PRIORITIES)}
      />
      <Bound multiline control={control} name='notes' label={t('notes')} />
    </Page>
  );
};

export default WorkOrderForm;
