import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Header from '../../components/Header.js';
import List from '../../components/List.js';
import Loading from '../../components/Loading.js';
import showOnMap from '../../components/map/showOnMap.js';
import { confirm, showNotice } from '../../components/notices.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useJob, useMatches } from '../../hooks/useImports.js';
import useLocalValue from '../../hooks/useLocalValue.js';
import { useAction, useWorkspace } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { countImportRecords, LAST_IMPORT } from '../../models/imports.js';
import { openSkipped, proposeRepairs } from '../../services/import/importShapes.js';
import undoImport from '../../services/import/undo.js';
import theme from '../../themes/theme.js';
import JobProgress from './JobProgress.js';
import RepairSheet from './RepairSheet.js';
import ReportTotals from './ReportTotals.js';
import SkippedRow from './SkippedRow.js';

const ImportReportScreen = ({ navigation }) => {
  const { db } = useWorkspace();
  const [report] = useLocalValue(LAST_IMPORT);
  const job = useJob();
  const [repairs, setRepairs] = useState(null);
  const skipped = useMemo(() => report?.skipped ?? [], [report]);
  const mended = useMatches(skipped);
  const repairable = skipped.filter(({ id, geometry }) => geometry && !mended.has(id));

  const undo = useAction(undoImport, {
    onSuccess: ({ kept }) => {
      showNotice(t('import_undone', { count: kept }));
      navigation.goBack();
    },
  });
  const edit = useAction(openSkipped, {
    onSuccess: (params) => navigation.navigate('ShapeEditor', params),
  });
  const askToUndo = async () => {
    const count = await countImportRecords(db, report.importId);
    const question = {
      title: t('import_undo_title'),
      message: t('import_undo_message', { count }),
    };
    if (await confirm({ ...question, action: t('import_undo') })) undo.mutate(report.importId);
  };
  const repair = async () => setRepairs(await job.run((pace) => proposeRepairs(repairable, pace)));
  const done = () =>
    report.bbox ? showOnMap(navigation, { bbox: report.bbox }) : navigation.goBack();

  const action =
    report?.created || report?.updated
      ? { label: t('undo'), onPress: askToUndo, busy: undo.isPending, disabled: job.busy }
      : undefined;
  const header = <Header narrow title={t('import_report')} action={action} />;
  if (!report) {
    return (
      <Screen header={header}>
        <Loading />
      </Screen>
    );
  }

  const footer = job.busy ? (
    <JobProgress job={job} label={t('import_repairing')} />
  ) : (
    <Button label={t('done')} onPress={done} />
  );
  const top = (
    <View style={styles.top}>
      <ReportTotals report={report} />
      <ProblemBanner error={job.error} />
      {skipped.length > 0 && (
        <Section title={t('import_skipped', { count: skipped.length })}>
          {repairable.length > 0 && (
            <Button
              kind='outline'
              icon='auto-fix'
              label={t('import_repair', { count: repairable.length })}
              disabled={job.busy}
              onPress={repair}
            />
          )}
        </Section>
      )}
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={styles.column}>
        <List
          data={skipped}
          extraData={mended}
          ListHeaderComponent={top}
          renderItem={({ item }) => (
            <SkippedRow
              shape={item}
              mended={mended.has(item.id)}
              onEdit={() => edit.mutate({ importId: report.importId, shape: item })}
            />
          )}
        />
      </View>
      {repairs && (
        <RepairSheet
          importId={report.importId}
          repairs={repairs}
          failed={repairable.length - repairs.length}
          onClose={() => setRepairs(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: { ...theme.column, flex: 1 },
  top: { gap: theme.space.lg, padding: theme.space.lg, paddingBottom: theme.space.sm },
});

export default ImportReportScreen;
