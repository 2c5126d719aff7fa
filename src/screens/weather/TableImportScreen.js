import { useMemo, useRef, useState } from 'react';
import Problem from '../../../rules/problem.js';
import { guessColumns, statedUnit } from '../../../rules/tableFiles/columns.js';
import { checkTableSize, readTable } from '../../../rules/tableFiles/table.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import EmptyState from '../../components/EmptyState.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import PickerField from '../../components/PickerField.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useAction, useRow } from '../../hooks/useWorkspace.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { pickFile } from '../../platform/documents.js';
import { sensorTarget, stationTarget } from './importTargets.js';
import TableChoices from './TableChoices.js';
import TablePreview from './TablePreview.js';

const IN_PLACE = { meta: { shownInPlace: true } };

// A unit that the file does not state is left for the user: 60 °F would pass for 60 °C.
const firstChoice = (table, { metric, valueKeys, units }) => {
  const columns = guessColumns(table, metric);
  const stated = statedUnit(table, columns[valueKeys[0]]);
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
  const scroll = useRef(null);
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
        <EmptyState icon='check' message={t('table_imported', { name: file.name })} />
        <Card>
          {Object.entries({ ...save.data, skipped: result.skipped.length }).map(([key, count]) => (
            <Detail key={key} inline label={t(`table_rows_${key}`)} value={formatNumber(count)} />
          ))}
        </Card>
      </Page>
    );
  }
  if (!file) {
    return (
      // The preview takes over this page's scroll view, whose ref a browser sets only once.
      <Page title={title} scrollRef={scroll} footer={<Button {...choose} />}>
        <ProblemBanner error={open.error} />
        <EmptyState icon='file-delimited-outline' message={t(target.lead)} />
      </Page>
    );
  }
  const onImport = () => {
    if (result.items) return save.mutate(result.items);
    setFile({ ...file, pressed: true });
    return scroll.current.scrollToEnd();
  };
  return (
    <Page
      title={title}
      scrollRef={scroll}
      footer={
        <>
          <ProblemBanner error={open.error ?? save.error} />
          <Button
            label={t('table_confirm')}
            disabled={result.items?.length === 0}
            busy={save.isPending}
            onPress={onImport}
          />
        </>
      }
    >
      <PickerField
        icon='file-replace-outline'
        label={t('table_file')}
        text={file.name}
        onPress={choose.onPress}
      />
      <TableChoices
        {...file}
        valueKeys={target.valueKeys}
        units={target.units}
        question={result.question}
        onChange={(choice) => setFile({ ...file, choice, pressed: false })}
      />
      <ProblemBanner tone={file.pressed ? 'error' : 'warning'} error={result.question} />
      {result.items && <TablePreview {...result} describe={target.describe} />}
    </Page>
  );
};

export default TableImportScreen;
