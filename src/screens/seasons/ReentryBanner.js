import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner.js';
import { useReentryList } from '../../hooks/useSeasons.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

/** Says when an asset under a re-entry interval clears, and leads to the record that closed it. */
const ReentryBanner = ({ assetId }) => {
  const navigation = useNavigation();
  const closed = useReentryList()?.find((one) => one.assetId === assetId);
  if (!closed) return null;
  return (
    <Banner
      tone='error'
      icon='hand-back-left'
      message={t('safety_keep_out', { time: formatDateTime(closed.clearsAt) })}
      action={{
        label: t('safety_why'),
        onPress: () => navigation.navigate('RecordDetail', { recordId: closed.recordId }),
      }}
    />
  );
};

export default ReentryBanner;
