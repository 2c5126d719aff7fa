import { useDispatch } from 'react-redux';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import { t } from '../../i18n/i18n.js';
import { organisationChosen } from '../../redux/account.js';

/** Shown when this device's database cannot be opened. Nothing in it is changed. */
const OpenFailedScreen = ({ error }) => {
  const dispatch = useDispatch();
  return (
    <Page title={t('app_name')} onBack={() => dispatch(organisationChosen(null))}>
      <ProblemBanner error={error} />
    </Page>
  );
};

export default OpenFailedScreen;
