import Button from '../../components/Button.js';
import ProgressBar from '../../components/ProgressBar.js';
import Text from '../../components/Text.js';
import { t } from '../../i18n/i18n.js';

/** Stands in for a page's main button while its job runs. */
const JobProgress = ({ job, label }) => (
  <>
    <Text numberOfLines={2}>{label}</Text>
    <ProgressBar label={label} progress={job.progress} />
    <Button kind='outline' label={t('cancel')} onPress={job.cancel} />
  </>
);

export default JobProgress;
