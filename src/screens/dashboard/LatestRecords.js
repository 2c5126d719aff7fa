import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TABLES } from '../../../rules/tables/index.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Section from '../../components/Section.js';
import { useMe } from '../../hooks/useMembers.js';
import { useRecords } from '../../hooks/useRecords.js';
import useTextScale from '../../hooks/useTextScale.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import RecordRow from '../records/RecordRow.js';
import RecordTable from './RecordTable.js';

const [FIRST, MORE] = [10, 20];

/** The newest of a filter's `total` records. One opens for editing, or for reading if it is not the member's to edit. */
const LatestRecords = ({ filter, total }) => {
  const navigation = useNavigation();
  const me = useMe();
  const roomy = useWindowDimensions().width / useTextScale() >= theme.wideFrom;
  const [limit, setLimit] = useState(FIRST);
  const records = useRecords({ ...filter, status: 'submitted' }, limit);
  if (!records) return null;
  const open = (record) =>
    navigation.navigate(TABLES.records.canWrite(me, record) ? 'FormFill' : 'RecordDetail', {
      recordId: record.id,
    });
  const rows = roomy ? (
    <RecordTable records={records} onOpen={open} />
  ) : (
    <View>
      {records.map((record) => (
        <RecordRow key={record.id} flush dated record={record} onPress={() => open(record)} />
      ))}
    </View>
  );
  return (
    <Section title={t('dashboard_latest')}>
      {records.length ? (
        rows
      ) : (
        <EmptyState
          message={t('dashboard_latest_empty')}
          action={{ label: t('record_new'), onPress: () => navigation.navigate('FormFill') }}
        />
      )}
      {total > limit && (
        <Button kind='quiet' label={t('work_show_more')} onPress={() => setLimit(limit + MORE)} />
      )}
    </Section>
  );
};

export default LatestRecords;
