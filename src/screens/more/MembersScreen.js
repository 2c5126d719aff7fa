import { useState } from 'react';
import { revokeInvite } from '../../api/accounts.js';
import Badge from '../../components/Badge.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import ListBand from '../../components/ListBand.js';
import ListRow from '../../components/ListRow.js';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import { useInviteAction, useInvites } from '../../hooks/useInvites.js';
import { useMembers } from '../../hooks/useMembers.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import InviteSheet from './InviteSheet.js';
import MemberSheet from './MemberSheet.js';

const MembersScreen = () => {
  const members = useMembers();
  const { data: invites = [], error, refetch } = useInvites();
  const revoke = useInviteAction(revokeInvite);
  const [editing, setEditing] = useState(null);
  const [inviting, setInviting] = useState(false);
  return (
    <Page
      flush
      title={t('more_members')}
      footer={<Button icon='plus' label={t('invite_member')} onPress={() => setInviting(true)} />}
    >
      <ProblemBanner error={error} action={{ label: t('retry'), onPress: () => refetch() }} />
      {members.map((member) => (
        <ListRow
          key={member.id}
          chevron
          initials={member.displayName}
          title={member.displayName}
          detail={t(`role_${member.role}`)}
          onPress={() => setEditing(member)}
        >
          {!member.active && <Badge tone='warning' label={t('member_deactivated')} />}
        </ListRow>
      ))}
      {invites.length > 0 && <ListBand title={t('open_invites')} />}
      {invites.map(({ id, role, expiresAt }) => (
        <ListRow
          key={id}
          icon='ticket-outline'
          title={t(`role_${role}`)}
          detail={t('invite_expires', { date: formatDate(expiresAt) })}
          trailing={
            <Button kind='text' label={t('invite_withdraw')} onPress={() => revoke.mutate(id)} />
          }
        />
      ))}
      {members.length + invites.length === 1 && (
        <EmptyState icon='account-multiple-plus-outline' message={t('members_alone')} />
      )}
      {editing && <MemberSheet member={editing} onClose={() => setEditing(null)} />}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Page>
  );
};

export default MembersScreen;
