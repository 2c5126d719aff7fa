import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import useLocalValue from '../../hooks/useLocalValue.js';
import { useSyncNow } from '../../hooks/useSync.js';
import { formatDateTime, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import Card from '../Card.js';
import Detail from '../Detail.js';
import Icon from '../Icon.js';
import ProblemBanner from '../ProblemBanner.js';
import ProgressBar from '../ProgressBar.js';
import Text from '../Text.js';
import TONES from '../tones.js';
import useSyncLook from './useSyncLook.js';

/** The state of sync, its last success and Sync now. `children` is a second button. */
const SyncCard = ({ style, children }) => {
  const look = useSyncLook();
  const [lastSyncAt] = useLocalValue('lastSyncAt');
  const syncing = useMutation({ mutationFn: useSyncNow() });
  if (!look) return null;
  return (
    <Card style={style}>
      <View role='status' style={styles.top}>
        <Icon name={look.icon} color={TONES[look.tone].ink} size={28} />
        <Text variant='strong' style={styles.headline}>
          {look.headline}
        </Text>
      </View>
      {look.progress !== null && <ProgressBar label={look.headline} progress={look.progress} />}
      <ProblemBanner error={look.online && look.problem} tone='warning' />
      <Detail inline label={t('sync_last')} value={formatDateTime(lastSyncAt)} />
      <Detail inline label={t('sync_waiting')} value={formatNumber(look.pending)} />
      <ButtonRow>
        <Button
          kind='outline'
          label={t('sync_now')}
          busy={syncing.isPending}
          onPress={() => syncing.mutate()}
        />
        {children}
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  headline: { flex: 1 },
});

export default SyncCard;
