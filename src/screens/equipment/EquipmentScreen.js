import { useState } from 'react';
import { isManager } from '../../../rules/roles.js';
import { equipmentInput } from '../../../rules/workInputs.js';
import { dotted } from '../../components/assetLook.js';
import Badge from '../../components/Badge.js';
import Bound from '../../components/Bound.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListPage from '../../components/ListPage.js';
import ListRow from '../../components/ListRow.js';
import SyncBadge from '../../components/SyncBadge.js';
import Toggle from '../../components/Toggle.js';
import { useEquipment } from '../../hooks/useEquipment.js';
import { useMe } from '../../hooks/useMembers.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { t } from '../../i18n/i18n.js';
import { saveEquipment } from '../../services/equipment.js';
import FormSheet from '../work/FormSheet.js';

const BLANK = { name: '', kind: '', identifier: '', active: true };

const fields = ({ control }, stored) => (
  <>
    <Bound required control={control} name='name' label={t('name')} />
    <Bound
      control={control}
      name='kind'
      label={t('equipment_kind')}
      hint={t('equipment_kind_hint')}
    />
    <Bound
      control={control}
      name='identifier'
      label={t('equipment_identifier')}
      autoCorrect={false}
    />
    {stored && (
      <Bound
        as={Toggle}
        control={control}
        name='active'
        label={t('equipment_active')}
        hint={t('equipment_active_hint')}
      />
    )}
  </>
);

const EquipmentScreen = () => {
  const manager = isManager(useMe());
  const unsynced = useUnsynced('equipment');
  const [editing, setEditing] = useState(null);
  return (
    <ListPage
      title={t('work_equipment')}
      add={manager && { label: t('equipment_add'), onPress: () => setEditing(BLANK) }}
    >
      <List
        data={useEquipment()}
        empty={
          <EmptyState
            icon='tractor'
            message={t(manager ? 'equipment_empty' : 'equipment_empty_worker')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            icon='tractor'
            title={item.name}
            detail={dotted(item.kind, item.identifier)}
            onPress={manager ? () => setEditing(item) : undefined}
          >
            {!item.active && <Badge label={t('equipment_retired')} />}
            <SyncBadge state={unsynced?.get(item.id)} />
          </ListRow>
        )}
      />
      {editing && (
        <FormSheet
          title={editing.name || t('equipment_add')}
          schema={equipmentInput}
          values={editing}
          save={(workspace, input) => saveEquipment(workspace, { ...input, id: editing.id })}
          onClose={() => setEditing(null)}
        >
          {(form) => fields(form, Boolean(editing.id))}
        </FormSheet>
      )}
    </ListPage>
  );
};

export default EquipmentScreen;
