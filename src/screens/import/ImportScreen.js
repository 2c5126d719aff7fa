import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../rules/shapeFiles/limits.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import { showProblem } from '../../components/notices.js';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Text from '../../components/Text.js';
import { useJob } from '../../hooks/useImports.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { pickFile } from '../../platform/documents.js';
import { readPickedFile } from '../../services/import/importShapes.js';
import JobProgress from './JobProgress.js';
import LastImport from './LastImport.js';
import Preview from './Preview.js';
import SystemForm from './SystemForm.js';

const ImportScreen = ({ route }) => {
  const parent = useRow('assets', route.params?.parentId);
  const job = useJob();
  // The picked file, with the `system` and `encoding` that the user has given for it.
  const [source, setSource] = useState(null);
  const [file, setFile] = useState(null);

  const read = async (next) => {
    setSource(next);
    setFile(null);
    setFile(await job.run((pace) => readPickedFile(next.picked, { ...next, ...pace })));
  };
  const choose = () =>
    pickFile()
      .then((picked) => picked && read({ picked }))
      .catch(showProblem);

  if (file && parent !== undefined) {
    return (
      <Preview
        {...{ file, parent, source }}
        onOtherFile={choose}
        onEncoding={(encoding) => read({ ...source, encoding })}
        onChangeSystem={() => setFile(null)}
      />
    );
  }

  const progress = job.busy && (
    <JobProgress job={job} label={t('import_reading', { name: source.picked.name })} />
  );
  const refusal = job.error && (
    <>
      <Text variant='strong'>{source.picked.name}</Text>
      <ProblemBanner error={job.error} />
    </>
  );
  if (job.error ? job.error.code?.startsWith('import_system') : source?.system) {
    return (
      <SystemForm
        progress={progress}
        onChoose={(system) => read({ ...source, system })}
        onOtherFile={choose}
      >
        {refusal}
      </SystemForm>
    );
  }
  const footer = progress || (
    <Button icon='file-outline' label={t('import_choose_file')} onPress={choose} />
  );
  return (
    <Page title={t('import_title')} footer={footer}>
      {refusal}
      <EmptyState icon='map-plus' message={t('import_intro')}>
        <Text variant='small' color='muted' style={styles.centred}>
          {t('import_limits', { size: LIMITS.fileMb, features: formatNumber(LIMITS.features) })}
        </Text>
      </EmptyState>
      {!job.busy && <LastImport />}
    </Page>
  );
};

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });

export default ImportScreen;
