import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isAdmin, isManager } from '../../../rules/roles.js';
import { dotted } from '../../components/assetLook.js';
import Button from '../../components/Button.js';
import Dropdown from '../../components/Dropdown.js';
import ListRow from '../../components/ListRow.js';
import { confirm } from '../../components/notices.js';
import Page from '../../components/Page.js';
import Section from '../../components/Section.js';
import SyncSummary from '../../components/SyncSummary.js';
import { useSignOut } from '../../hooks/useAccount.js';
import { useMe, useOrganisation, useUser } from '../../hooks/useMembers.js';
import { usePendingCount } from '../../hooks/useSync.js';
import { LANGUAGES, t } from '../../i18n/i18n.js';
import { organisationChosen } from '../../redux/account.js';
import { settingsChanged } from '../../redux/settings.js';
import PasswordSheet from './PasswordSheet.js';

const SettingsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const [me, user, organisation] = [useMe(), useUser(), useOrganisation()];
  const language = useSelector(({ settings }) => settings.language);
  const pending = usePendingCount();
  const signOut = useSignOut();
  const [changingPassword, setChangingPassword] = useState(false);

  // Only the open organisation syncs, so leaving it leaves its pending work waiting too.
  const leaving = (action, leave) => async () => {
    const question = {
      title: t('pending_title', { count: pending }),
      message: t('pending_stays'),
      action,
    };
    if (!pending || (await confirm(question))) leave();
  };
  const open = (route) => ({ chevron: true, onPress: () => navigation.navigate(route) });
  const languages = [
    { value: 'device', label: t('language_device') },
    ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
  ];

  return (
    <Page title={t('more_settings')}>
      <SyncSummary />
      <Section title={t('organisation')}>
        <View>
          <ListRow
            flush
            icon='domain'
            title={organisation.name}
            detail={`${t('units')}: ${t(`units_${organisation.unitSystem}`)}`}
            {...(isAdmin(me) && open('OrganisationSettings'))}
          />
          {isManager(me) && (
            <ListRow
              flush
              icon='thermometer'
              title={t('settings_gdd')}
              detail={t('settings_gdd_detail')}
              {...open('GddSettings')}
            />
          )}
          <ListRow
            flush
            icon='swap-horizontal'
            title={t('switch_organisation')}
            onPress={leaving(t('switch_organisation'), () => dispatch(organisationChosen(null)))}
          />
        </View>
      </Section>
      <Section title={t('this_device')}>
        <Dropdown
          label={t('language')}
          hint={t('language_hint')}
          options={languages}
          value={language}
          onChange={(chosen) => dispatch(settingsChanged({ language: chosen }))}
        />
        <ListRow flush icon='help-circle-outline' title={t('tour_replay')} {...open('Tour')} />
      </Section>
      <Section title={t('account')}>
        <View>
          <ListRow
            flush
            initials={me.displayName}
            title={me.displayName}
            detail={dotted(t(`role_${me.role}`), user.email)}
          />
          <ListRow
            flush
            icon='key-outline'
            title={t('change_password')}
            onPress={() => setChangingPassword(true)}
          />
        </View>
      </Section>
      <Button
        kind='outline'
        label={t('sign_out')}
        busy={signOut.isPending}
        onPress={leaving(t('sign_out'), signOut.mutate)}
      />
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Page>
  );
};

export default SettingsScreen;
