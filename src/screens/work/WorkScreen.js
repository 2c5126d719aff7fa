import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import { WORK_STATUSES } from '../../../rules/tables/work.js';
import { textMatcher } from '../../../rules/text.js';
import { isOpen, OPEN_STATUSES } from '../../../rules/timers.js';
import Button from '../../components/Button.js';
import Chips from '../../components/Chips.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListPage from '../../components/ListPage.js';
import SelectField from '../../components/SelectField.js';
import Sheet from '../../components/Sheet.js';
import { useMe, useMembers } from '../../hooks/useMembers.js';
import { useTimer, useWork } from '../../hooks/useWork.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import { activeOptions, worded } from './options.js';
import RunningTimer from './RunningTimer.js';
import TimerButton from './TimerButton.js';
import WorkRow from './WorkRow.js';

const NO_FILTER = { statuses: [], assigneeId: null };

/** My work (the member's own open items) and Work orders (all that they may see, with filters). */
const WorkScreen = ({ navigation }) => {
  const me = useMe();
  const members = useMembers();
  const timer = useTimer();
  const [view, setView] = useState(isManager(me) ? 'all' : 'mine');
  const [query, setQuery] = useState('');
  const [{ statuses, assigneeId }, setFilter] = useState(NO_FILTER);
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
      <List
        data={found}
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
        <Sheet
          title={t('filter')}
          onClose={() => setFiltering(false)}
          footer={
            <>
              <Button label={t('done')} onPress={() => setFiltering(false)} />
              <Button kind='text' label={t('clear')} onPress={() => setFilter(NO_FILTER)} />
            </>
          }
        >
          <Chips
            multiple
            label={t('work_status')}
            options={worded('work_status', WORK_STATUSES)}
            value={statuses}
            onChange={(chosen) => setFilter({ statuses: chosen, assigneeId })}
          />
          {isManager(me) && (
            <SelectField
              clearable
              label={t('work_assignee')}
              options={activeOptions(
                members,
                members.map(({ id }) => id),
              )}
              value={assigneeId}
              onChange={(chosen) => setFilter({ statuses, assigneeId: chosen })}
            />
          )}
        </Sheet>
      )}
    </ListPage>
  );
};

const styles = StyleSheet.create({
  top: { gap: theme.space.md, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
});

export default WorkScreen;
