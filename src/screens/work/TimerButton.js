import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ActionSheet from '../../components/ActionSheet.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import { useEquipment } from '../../hooks/useEquipment.js';
import { useTimer } from '../../hooks/useWork.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { startTimer } from '../../services/work.js';
import theme from '../../themes/theme.js';
import { namesOf } from './options.js';
import useStopTimer from './useStopTimer.js';

/** Starts or stops the timer on some work. The time counts for its machine; of several, it asks which. */
const TimerButton = ({ order: { id, title, equipmentIds }, compact }) => {
  const [asking, setAsking] = useState(false);
  const running = useTimer()?.workOrderId === id;
  const equipment = useEquipment();
  const [start, stop] = [useAction(startTimer), useStopTimer()];
  const startWith = (equipmentId) => start.mutate({ workOrderId: id, equipmentId });
  const onPress = () => {
    if (running) stop.mutate();
    else if (equipmentIds.length > 1) setAsking(true);
    else startWith(equipmentIds[0]);
  };
  const verb = running ? 'stop' : 'start';
  const control = {
    icon: running ? 'stop' : 'play',
    disabled: start.isPending || stop.isPending,
    onPress,
  };
  return (
    <>
      {compact ? (
        <IconButton
          {...control}
          active={running}
          label={t(`work_${verb}_named`, { title })}
          style={styles.compact}
        />
      ) : (
        <Button {...control} label={t(`work_${verb}`)} />
      )}
      {asking && (
        <ActionSheet
          title={t('work_which_equipment')}
          onClose={() => setAsking(false)}
          actions={[
            ...equipmentIds.map((each) => ({
              id: each,
              icon: 'tractor',
              title: namesOf(equipment, [each]),
              onPress: () => startWith(each),
            })),
            {
              icon: 'account-outline',
              title: t('work_no_equipment'),
              onPress: () => startWith(null),
            },
          ]}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  compact: {
    width: theme.control,
    height: theme.control,
    marginRight: theme.space.lg,
    borderWidth: 1.5,
    borderColor: theme.colors.text,
  },
});

export default TimerButton;
