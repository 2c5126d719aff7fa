import { useState } from 'react';
import { changeMember } from '../../api/accounts.js';
import Button from '../../components/Button.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import Toggle from '../../components/Toggle.js';
import { useSyncNow } from '../../hooks/useSync.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import RoleOptions from './RoleOptions.js';

/** Changes a member's role or access. This needs the server, so that it takes effect at once. */
const MemberSheet = ({ member, onClose }) => {
  const syncNow = useSyncNow();
  const [role, setRole] = useState(member.role);
  const [active, setActive] = useState(member.active);
  const save = useAction(
    (workspace) => changeMember(workspace, member.id, { role, active }).then(() => syncNow()),
    {
      meta: { shownInPlace: true },
      onSuccess: onClose,
    },
  );
  return (
    <Sheet
      title={member.displayName}
      onClose={onClose}
      footer={<Button label={t('save')} busy={save.isPending} onPress={() => save.mutate()} />}
    >
      <RoleOptions value={role} onChange={setRole} />
      <Toggle
        label={t('member_has_access')}
        hint={t('member_has_access_hint')}
        value={active}
        onChange={setActive}
      />
      <ProblemBanner error={save.error} />
    </Sheet>
  );
};

export default MemberSheet;
