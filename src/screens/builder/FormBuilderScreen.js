import { useState } from 'react';
import { newId } from '../../../rules/ids.js';
import { isAdmin } from '../../../rules/roles.js';
import EmptyState from '../../components/EmptyState.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import { useMe } from '../../hooks/useMembers.js';
import { useWorkingCopy } from '../../hooks/useTemplates.js';
import { t } from '../../i18n/i18n.js';
import Builder from './Builder.js';

const FormBuilderScreen = ({ route }) => {
  const [freshId] = useState(newId);
  const id = route.params?.templateId ?? freshId;
  const stored = useWorkingCopy(id);
  const allowed = isAdmin(useMe());
  if (allowed && stored !== undefined) return <Builder key={id} id={id} stored={stored} />;
  return (
    <Page title={t('builder_title')}>
      {allowed ? (
        <Loading />
      ) : (
        <EmptyState icon='lock-outline' message={t('builder_admins_only')} />
      )}
    </Page>
  );
};

export default FormBuilderScreen;
