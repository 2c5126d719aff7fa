import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { joinInput } from '../../../rules/accounts.js';
import { joinOrganisation } from '../../api/accounts.js';
import Button from '../../components/Button.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import { useGainOrganisation } from '../../hooks/useAccount.js';
import { t } from '../../i18n/i18n.js';
import InviteCodeField from './InviteCodeField.js';

/** Lets a signed-in user join another organisation by invite code. */
const JoinButton = () => {
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinInput),
    defaultValues: { code: '' },
  });
  const join = useGainOrganisation(joinOrganisation);
  const submit = handleSubmit((input) => join.mutate(input));
  return (
    <>
      <Button kind='outline' label={t('use_invite_link')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={t('use_invite_action')}
          onClose={() => setOpen(false)}
          footer={<Button label={t('use_invite_action')} busy={join.isPending} onPress={submit} />}
        >
          <InviteCodeField autoFocus control={control} onSubmitEditing={submit} />
          <ProblemBanner error={join.error} />
        </Sheet>
      )}
    </>
  );
};

export default JoinButton;
