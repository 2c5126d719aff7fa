import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useRecords } from '../../hooks/useRecords.js';
import { t } from '../../i18n/i18n.js';
import RecordRow from './RecordRow.js';

const SHOWN = 5;

/** The latest records on an asset and on all that lies under it. */
const RecentRecords = ({ assetId }) => {
  const navigation = useNavigation();
  const records = useRecords({ assetId }, SHOWN);
  const all = {
    label: t('records_all'),
    onPress: () => navigation.push('RecordList', { assetId }),
  };
  return (
    <Section title={t('records_recent')} action={records?.length > 0 && all}>
      {records?.length === 0 && <Text color='muted'>{t('records_none_here')}</Text>}
      <View>
        {records?.map((record) => (
          <RecordRow dated flush key={record.id} record={record} />
        ))}
      </View>
    </Section>
  );
};

export default RecentRecords;
