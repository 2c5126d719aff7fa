import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import { textMatcher } from '../../../rules/text.js';
import { isOpen, OPEN_STATUSES } from '../../../rules/timers.js';
import Chips from '../../components/Chips.js';
import EmptyState from '../../components/EmptyState.js';
import ListPage from '../../components/ListPage.js';
import { useMe } from '../../hooks/useMembers.js';
import { useTimer, useWork } from '../../hooks/useWork.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import BandedList from './BandedList.js';
import { worded } from './options.js';
import RunningTimer from './RunningTimer.js';
import TimerButton from './TimerButton.js';
import WorkFilterSheet, { NO_FILTER } from './WorkFilterSheet.js';
import WorkRow from './WorkRow.js';

/** My work (the member's own open items) and Work orders (all that they may see, with filters). */
const WorkScreen = ({ navigation }) => {
  const me = useMe();
  const timer = useTimer();
  const [view, setView] = useState(isManager(me) ? 'all' : 'mine');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const { statuses, assigneeId } = filter;
  const [filtering, setFiltering] = useState(false);
  const mine = view === 'mine';
  const work = useWork(
    mine
      ? { statuses: OPEN_STATUSES, assigneeId: me.id }
      : { statuses: statuses.length ? statuses : null, assigneeId },
  );
  const found = useMemo(() => {
    const matches = textMatcher(query);
    return work?.filter(({ title, assetName }) => matches(`${title} ${assetName ?? ''}`));
  }, [work, query]);
  const filtered = !mine && Boolean(statuses.length || assigneeId);
  const emptyText = `work_empty_${isManager(me) ? view : 'worker'}`;
  const openFilter = () => {
    setView('all');
    setFiltering(true);
  };
  const add = () => navigation.navigate('WorkOrderEdit', { assigneeId: mine ? me.id : undefined });

  return (
    <ListPage
      home
      title={t('tab_work')}
      search={{ value: query, onChange: setQuery }}
      filter={{ active: filtered, onPress: openFilter }}
      add={isManager(me) && { label: t('work_new'), onPress: add }}
    >
      <BandedList
        data={found}
        bandOf={(order) => !isOpen(order) && t('work_finished')}
        ListHeaderComponent={
          <View style={styles.top}>
            <Chips
              hideLabel
              label={t('tab_work')}
              options={worded('work_view', ['mine', 'all'])}
              value={view}
              onChange={setView}
            />
            {timer && <RunningTimer stoppable timer={timer} />}
          </View>
        }
        renderItem={({ item }) => (
          <WorkRow order={item} trailing={isOpen(item) && <TimerButton compact order={item} />} />
        )}
        empty={
          <EmptyState
            icon='clipboard-check-outline'
            message={t(query || filtered ? 'no_matches' : emptyText)}
          />
        }
      />
      {filtering && (
        <WorkFilterSheet filter={filter} onChange={setFilter} onClose={() => setFiltering(false)} />
      )}
    </ListPage>
  );
};

const styles = StyleSheet.create({
  top: { gap: theme.space.md, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
});

export default WorkScreen;
