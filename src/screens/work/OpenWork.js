import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import { OPEN_STATUSES } from '../../../rules/timers.js';
import Button from '../../components/Button.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useMe } from '../../hooks/useMembers.js';
import { useWork } from '../../hooks/useWork.js';
import { t } from '../../i18n/i18n.js';
import WorkRow from './WorkRow.js';

/** The work still to do on an asset and on everything under it. */
const OpenWork = ({ assetId }) => {
  const navigation = useNavigation();
  const work = useWork({ assetId, statuses: OPEN_STATUSES });
  const [limit, setLimit] = useState(5);
  const add = {
    label: t('work_new'),
    onPress: () => navigation.navigate('WorkOrderEdit', { assetId }),
  };
  return (
    <Section title={t('work_open_here')} action={isManager(useMe()) && add}>
      <View>
        {work?.length === 0 && <Text color='muted'>{t('work_none_here')}</Text>}
        {work?.slice(0, limit).map((order) => (
          <WorkRow key={order.id} flush order={order} />
        ))}
        {work?.length > limit && (
          <Button kind='text' label={t('work_show_more')} onPress={() => setLimit(limit + 20)} />
        )}
      </View>
    </Section>
  );
};

export default OpenWork;
