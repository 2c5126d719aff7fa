import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { elapsedMs, isLong } from '../../../rules/timers.js';
import Badge from '../../components/Badge.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Text from '../../components/Text.js';
import { useOnShow } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import useStopTimer from './useStopTimer.js';

const clockText = (ms) =>
  `${Math.floor(ms / 3_600_000)}${new Date(ms).toISOString().slice(13, 19)}`;

/** The timer that is running. Only its start is stored, so it keeps time while the app is closed. */
const RunningTimer = ({ timer, stoppable }) => {
  const [now, setNow] = useState(Date.now);
  const onShow = useOnShow();
  const stop = useStopTimer();
  useEffect(() => {
    const ticking = onShow && setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, [onShow]);
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant='small' color='muted' numberOfLines={2}>
          {t('work_timing', { title: timer.title ?? t('work_reassigned') })}
        </Text>
        <Text role='timer' variant='figure' style={styles.clock}>
          {clockText(elapsedMs(timer, now))}
        </Text>
        {isLong(timer, now) && <Badge tone='warning' icon='alert' label={t('work_long')} />}
      </View>
      {stoppable && (
        <Button icon='stop' label={t('work_stop_short')} onPress={() => stop.mutate()} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: theme.space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: theme.withText(130) },
  clock: { fontVariant: ['tabular-nums'] },
});

export default RunningTimer;
