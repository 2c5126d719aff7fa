import { useState } from 'react';
import { Platform } from 'react-native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Chips from '../../components/Chips.js';
import Page from '../../components/Page.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import ProgressBar from '../../components/ProgressBar.js';
import Text from '../../components/Text.js';
import Toggle from '../../components/Toggle.js';
import { useRecordCounts } from '../../hooks/useDashboard.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { totalOf } from '../../i18n/dashboardCards.js';
import { decimalMark, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { shareExport } from '../../services/export/share.js';
import { SUMMARY_RECORDS } from '../../services/export/summary.js';
import { FILTERS } from '../dashboard/DashboardFilter.js';
import FilterFields from '../records/FilterFields.js';
import { worded } from '../work/options.js';

const ExportScreen = ({ route }) => {
  const [filter, setFilter] = useState(() =>
    Object.fromEntries(FILTERS.map((name) => [name, route.params?.filter?.[name]])),
  );
  const [format, setFormat] = useState('csv');
  const [style, setStyle] = useState(decimalMark() === ',' ? 'comma' : 'point');
  const [withRecords, setWithRecords] = useState(true);
  const [progress, setProgress] = useState(0);
  const counts = useRecordCounts(filter);
  const count = counts && totalOf(counts);
  const share = useAction(shareExport, {
    meta: { shownInPlace: true },
    onSettled: () => setProgress(0),
  });
  // A browser makes its PDFs in the print window.
  const printed = format === 'pdf' && Platform.OS === 'web';
  const about = format === 'pdf' && count > SUMMARY_RECORDS ? 'pdf_part' : format;
  const onExport = () =>
    share.mutate({
      format,
      filter,
      withRecords,
      decimalComma: style === 'comma',
      onProgress: setProgress,
    });
  return (
    <Page
      title={t('export_title')}
      footer={
        <>
          <ProblemBanner error={share.error} />
          {progress > 0 && <ProgressBar label={t('export_progress')} progress={progress} />}
          <Button
            icon={printed ? 'printer-outline' : 'export-variant'}
            label={t(printed ? 'export_print' : 'export_title')}
            busy={share.isPending}
            onPress={onExport}
          />
        </>
      }
    >
      <Chips
        label={t('export_format')}
        options={worded('export_format', ['csv', 'geojson', 'pdf'])}
        value={format}
        onChange={setFormat}
      />
      <Card
        title={counts ? t('export_count', { count, number: formatNumber(count) }) : t('loading')}
      >
        <Text variant='small'>{t(`export_about_${about}`, { limit: SUMMARY_RECORDS })}</Text>
      </Card>
      {printed && <Banner icon='printer-outline' message={t('export_print_hint')} />}
      <FilterFields names={FILTERS} filter={filter} onChange={setFilter} />
      {format === 'csv' && (
        <Chips
          label={t('export_style')}
          hint={t('export_style_hint')}
          options={worded('table', ['point', 'comma'])}
          value={style}
          onChange={setStyle}
        />
      )}
      {format === 'geojson' && (
        <Toggle
          label={t('export_with_records')}
          hint={t('export_with_records_hint')}
          value={withRecords}
          onChange={setWithRecords}
        />
      )}
    </Page>
  );
};

export default ExportScreen;
