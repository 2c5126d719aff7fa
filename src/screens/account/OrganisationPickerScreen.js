import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { listOrganisations } from '../../api/accounts.js';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import Page from '../../components/Page.js';
import { useSignOut } from '../../hooks/useAccount.js';
import { useApi } from '../../hooks/useApi.js';
import { t } from '../../i18n/i18n.js';
import { organisationChosen, organisationsListed } from '../../redux/account.js';
import JoinButton from './JoinButton.js';

const OrganisationPickerScreen = ({ navigation }) => {
  const api = useApi();
  const dispatch = useDispatch();
  const organisations = useSelector(({ account }) => account.organisations);
  const signOut = useSignOut();

  useEffect(() => {
    // With no signal, the list from the last visit serves.
    listOrganisations(api).then(
      (list) => dispatch(organisationsListed(list)),
      () => {},
    );
  }, [api, dispatch]);

  return (
    <Page
      flush
      title={t('choose_organisation')}
      action={{ label: t('sign_out'), onPress: () => signOut.mutate() }}
      footer={
        <>
          <Button
            kind='outline'
            label={t('new_organisation')}
            onPress={() => navigation.navigate('CreateOrganisation')}
          />
          <JoinButton />
        </>
      }
    >
      {organisations.map(({ id, name, role }) => (
        <ListRow
          key={id}
          chevron
          initials={name}
          title={name}
          detail={t(`role_${role}`)}
          onPress={() => dispatch(organisationChosen(id))}
        />
      ))}
    </Page>
  );
};

export default OrganisationPickerScreen;
