import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, Share, StyleSheet } from 'react-native';
import { createInvite } from '../../api/accounts.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import Text from '../../components/Text.js';
import { useApi } from '../../hooks/useApi.js';
import { useInviteAction } from '../../hooks/useInvites.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import RoleOptions from './RoleOptions.js';

/** Makes an invite code and shows it, for the one time that it can be shown. */
const InviteSheet = ({ onClose }) => {
  const { baseUrl } = useApi();
  const [role, setRole] = useState('worker');
  const {
    data: invite,
    mutate,
    isPending,
    error,
  } = useInviteAction(createInvite, { meta: { shownInPlace: true } });
  const copy = useMutation({ mutationFn: (text) => navigator.clipboard.writeText(text) });

  if (!invite) {
    return (
      <Sheet
        title={t('invite_member')}
        onClose={onClose}
        footer={<Button label={t('make_invite')} busy={isPending} onPress={() => mutate(role)} />}
      >
        <RoleOptions value={role} onChange={setRole} />
        <ProblemBanner error={error} />
      </Sheet>
    );
  }
  const message = t('invite_message', { code: invite.code, server: baseUrl });
  return (
    <Sheet
      title={t('invite_code')}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      <Card>
        <Text
          selectable
          maxFontSizeMultiplier={theme.growth.tools}
          variant='figure'
          style={styles.code}
        >
          {invite.code}
        </Text>
      </Card>
      <Detail label={t('server_address')} value={baseUrl} />
      <Text color='muted'>{t('invite_shown_once', { date: formatDate(invite.expiresAt) })}</Text>
      {Platform.OS === 'web' ? (
        <Button
          kind='outline'
          icon={copy.isSuccess ? 'check' : 'content-copy'}
          label={t(copy.isSuccess ? 'invite_copied' : 'invite_copy')}
          onPress={() => copy.mutate(message)}
        />
      ) : (
        <Button
          kind='outline'
          icon='share-variant'
          label={t('invite_send')}
          onPress={() => Share.share({ message })}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({ code: { textAlign: 'center' } });

export default InviteSheet;
