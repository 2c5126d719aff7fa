import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../components/assetLook.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import useLocalValue from '../../hooks/useLocalValue.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { LAST_IMPORT } from '../../models/imports.js';

/** The way back to the last report, with its undo and its skipped shapes. */
const LastImport = () => {
  const navigation = useNavigation();
  const [report] = useLocalValue(LAST_IMPORT);
  if (!report) return null;
  return (
    <Section title={t('import_last')}>
      <ListRow
        flush
        chevron
        icon='history'
        title={report.fileName}
        detail={dotted(t('import_created', { count: report.created }), formatDateTime(report.at))}
        onPress={() => navigation.navigate('ImportReport')}
      />
    </Section>
  );
};

export default LastImport;
