import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import { useLastJob } from '../../hooks/useRecords.js';
import { t } from '../../i18n/i18n.js';

/**
 * Opens the user's last job, filled in, on `assetId` or else the field that they stand in. Nothing
 * until there is a job to repeat. `compact` is the icon alone.
 */
const RepeatLastButton = ({ assetId, compact, ...button }) => {
  const navigation = useNavigation();
  const job = useLastJob();
  if (!job) return null;
  const assetIds = assetId ? [assetId] : undefined;
  const props = {
    icon: 'repeat',
    label: t('record_repeat_named', { name: job.name }),
    onPress: () => navigation.navigate('FormFill', { repeatRecordId: job.id, assetIds }),
    ...button,
  };
  return compact ? <IconButton {...props} /> : <Button kind='quiet' {...props} />;
};

export default RepeatLastButton;
