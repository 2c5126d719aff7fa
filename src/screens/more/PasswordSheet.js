import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { passwordInput } from '../../../rules/accounts.js';
import { changePassword } from '../../api/accounts.js';
import Bound from '../../components/Bound.js';
import Button from '../../components/Button.js';
import { showNotice } from '../../components/notices.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';

const PasswordSheet = ({ onClose }) => {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordInput),
    defaultValues: { password: '', newPassword: '' },
  });
  const change = useAction(({ api }, input) => changePassword(api, input), {
    meta: { shownInPlace: true },
    onSuccess: () => {
      onClose();
      showNotice(t('password_changed'));
    },
    onError: ({ details }) =>
      Object.entries(details?.fields ?? {}).forEach(([name, message]) =>
        setError(name, { message }),
      ),
  });
  const submit = handleSubmit((input) => change.mutate(input));
  return (
    <Sheet
      title={t('change_password')}
      onClose={onClose}
      footer={<Button label={t('save')} busy={change.isPending} onPress={submit} />}
    >
      <Bound
        secret
        autoFocus
        control={control}
        name='password'
        label={t('current_password')}
        autoComplete='current-password'
      />
      <Bound
        secret
        control={control}
        name='newPassword'
        label={t('new_password')}
        hint={t('password_hint')}
        autoComplete='new-password'
      />
      {change.error?.code !== 'invalid' && <ProblemBanner error={change.error} />}
    </Sheet>
  );
};

export default PasswordSheet;
