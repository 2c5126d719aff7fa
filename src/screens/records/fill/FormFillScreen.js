import { useId, useState } from 'react';
import Loading from '../../../components/Loading.js';
import Page from '../../../components/Page.js';
import ProblemBanner from '../../../components/ProblemBanner.js';
import { useLocalQuery, useWorkspace } from '../../../hooks/useWorkspace.js';
import { t } from '../../../i18n/i18n.js';
import { openForm } from '../../../services/recordForms.js';
import FillForm from './FillForm.js';
import FormChooser from './FormChooser.js';
import Submitted from './Submitted.js';

const Filling = ({ params }) => {
  const workspace = useWorkspace();
  const [records, setRecords] = useState(null);
  // Read once: from here on the form is ahead of what is stored.
  const { data: opened, error } = useLocalQuery(
    ['openForm', useId()],
    [],
    () => openForm(workspace, params),
    { throwOnError: false, gcTime: 0 },
  );
  if (records) return <Submitted records={records} version={opened.version} />;
  if (opened) return <FillForm opened={opened} onSubmitted={setRecords} />;
  return (
    <Page title={t('record_title')}>{error ? <ProblemBanner error={error} /> : <Loading />}</Page>
  );
};

/** Form Fill: choose a form unless one is given, fill it in, and see that it was submitted. */
const FormFillScreen = ({ route: { params = {} }, navigation }) => {
  const { templateId, recordId, repeatRecordId } = params;
  const subject = recordId ?? repeatRecordId ?? templateId;
  return subject ? (
    <Filling key={subject} params={params} />
  ) : (
    <FormChooser assetIds={params.assetIds} onChoose={navigation.setParams} />
  );
};

export default FormFillScreen;
