import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { organisationInput } from '../../../rules/accounts.js';
import Button from '../../components/Button.js';
import { showNotice } from '../../components/notices.js';
import Page from '../../components/Page.js';
import useLeaveGuard from '../../hooks/useLeaveGuard.js';
import { useOrganisation } from '../../hooks/useMembers.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import OrganisationFields from '../account/OrganisationFields.js';

const saveOrganisation = ({ write, orgId }, input) =>
  write((tx) => tx.save('organisations', { ...input, id: orgId }));

const OrganisationSettingsScreen = () => {
  const { name, unitSystem } = useOrganisation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(organisationInput),
    defaultValues: { name, unitSystem },
  });
  const leave = useLeaveGuard(formState.isDirty);
  const save = useAction(saveOrganisation, {
    onSuccess: () => {
      showNotice(t('saved'));
      leave();
    },
  });
  const submit = handleSubmit((input) => save.mutate(input));
  return (
    <Page
      title={t('organisation')}
      footer={<Button label={t('save')} busy={save.isPending} onPress={submit} />}
    >
      <OrganisationFields control={control} onSubmit={submit} />
    </Page>
  );
};

export default OrganisationSettingsScreen;
