import { useMemo, useState } from 'react';
import Problem from '../../../rules/problem.js';
import { guessColumns, unitIn } from '../../../rules/tableFiles/columns.js';
import { checkTableSize, readTable } from '../../../rules/tableFiles/table.js';
import Button from '../../components/Button.js';
import Detail from '../../components/Detail.js';
import EmptyState from '../../components/EmptyState.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useAction, useRow } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { pickFile } from '../../platform/documents.js';
import { sensorTarget, stationTarget } from './importTargets.js';
import TableChoices from './TableChoices.js';
import TablePreview from './TablePreview.js';

const IN_PLACE = { meta: { shownInPlace: true } };

// A unit that the file does not state is left for the user: 60 °F would pass for 60 °C.
const firstChoice = (table, { metric, valueKeys, units }) => {
  const columns = guessColumns(table, metric);
  const stated = unitIn(table.columns[columns[valueKeys[0]]] ?? '');
  return { ...columns, unit: units.find((unit) => unit === stated || units.length === 1) };
};

const preview = (table, choice, { valueKeys, units, read }) => {
  if (!choice.time.length || valueKeys.some((key) => choice[key] === null))
    return { question: new Problem('table_choose_columns') };
  if (units.length && !choice.unit) return { question: new Problem('table_choose_unit') };
  try {
    return read(table, choice);
  } catch (question) {
    return { question };
  }
};

/** Imports a CSV file into a station (`stationId`) or a sensor (`sensorId`), after a preview. */
const TableImportScreen = ({ navigation, route }) => {
  const { stationId, sensorId } = route.params;
  const [sensor, unitSystem] = [useRow('sensors', sensorId), useUnitSystem()];
  const target = useMemo(
    () => (sensor ? sensorTarget(sensor) : stationTarget(stationId, unitSystem)),
    [sensor, stationId, unitSystem],
  );
  const [file, setFile] = useState(null);
  const result = useMemo(() => file && preview(file.table, file.choice, target), [file, target]);
  const save = useAction(target.save, IN_PLACE);
  const open = useAction(async () => {
    const picked = await pickFile();
    if (!picked) return;
    checkTableSize(picked.size);
    const table = readTable(await picked.readBytes());
    setFile({ name: picked.name, table, choice: firstChoice(table, target) });
  }, IN_PLACE);
  if (sensor === undefined) return <Loading />;

  const title = t('table_import_into', { name: target.name });
  const choose = {
    label: t('table_choose_file'),
    busy: open.isPending,
    onPress: () => open.mutate(),
  };
  if (save.isSuccess) {
    return (
      <Page title={title} footer={<Button label={t('done')} onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon='check'
          message={t('table_imported', { ...save.data, skipped: result.skipped.length })}
        />
      </Page>
    );
  }
  if (!file) {
    return (
      <Page title={title} footer={<Button {...choose} />}>
        <ProblemBanner error={open.error} />
        <EmptyState icon='file-delimited-outline' message={t(target.lead)} />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      action={{ ...choose, label: t('table_other_file') }}
      footer={
        <>
          <ProblemBanner tone='warning' error={result.question} />
          <ProblemBanner error={open.error ?? save.error} />
          <Button
            label={t('table_confirm')}
            disabled={!result.items?.length}
            busy={save.isPending}
            onPress={() => save.mutate(result.items)}
          />
        </>
      }
    >
      <Detail label={t('table_file')} value={file.name} />
      <TableChoices
        {...file}
        valueKeys={target.valueKeys}
        units={target.units}
        question={result.question}
        onChange={(choice) => setFile({ ...file, choice })}
      />
      {result.items && <TablePreview {...result} describe={target.describe} />}
    </Page>
  );
};

export default TableImportScreen;
