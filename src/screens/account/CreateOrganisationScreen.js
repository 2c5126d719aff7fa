import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { organisationInput } from '../../../rules/accounts.js';
import { createOrganisation } from '../../api/accounts.js';
import Button from '../../components/Button.js';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Text from '../../components/Text.js';
import { useGainOrganisation, useSignOut } from '../../hooks/useAccount.js';
import { t } from '../../i18n/i18n.js';
import JoinButton from './JoinButton.js';
import OrganisationFields from './OrganisationFields.js';

const CreateOrganisationScreen = ({ navigation }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(organisationInput),
    defaultValues: { name: '', unitSystem: 'metric' },
  });
  const create = useGainOrganisation(createOrganisation);
  const signOut = useSignOut();
  const submit = handleSubmit((input) => create.mutate(input));
  const first = !navigation.canGoBack();
  return (
    <Page
      title={t('new_organisation')}
      action={first && { label: t('sign_out'), onPress: () => signOut.mutate() }}
      footer={
        <>
          <Button label={t('create_organisation')} busy={create.isPending} onPress={submit} />
          {first && <JoinButton />}
        </>
      }
    >
      <Text color='muted'>{t('new_organisation_lead')}</Text>
      <OrganisationFields control={control} onSubmit={submit} />
      <ProblemBanner error={create.error} />
    </Page>
  );
};

export default CreateOrganisationScreen;
