import { useState } from 'react';
import { dotted } from '../../components/assetLook.js';
import Badge from '../../components/Badge.js';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListPage from '../../components/ListPage.js';
import ListRow from '../../components/ListRow.js';
import { useSessions } from '../../hooks/useRapid.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

const PAGE = 50;

const RapidSessionsScreen = ({ navigation }) => {
  const [limit, setLimit] = useState(PAGE);
  const sessions = useSessions(limit);
  const add = { label: t('rapid_new'), onPress: () => navigation.navigate('RapidStart') };
  return (
    <ListPage title={t('more_rapid')} add={add}>
      <List
        data={sessions}
        onEndReached={() => sessions.length === limit && setLimit(limit + PAGE)}
        empty={<EmptyState icon='map-marker-multiple-outline' message={t('rapid_none')} />}
        renderItem={({ item }) => (
          <ListRow
            icon={CATEGORY_ICONS[item.mode === 'soil' ? 'soil' : 'scouting']}
            title={item.assetName}
            detail={dotted(item.form, formatDate(item.startedAt))}
            note={t('rapid_point_count', { count: item.done })}
            onPress={() => navigation.navigate('RapidSession', { sessionId: item.id })}
          >
            {!item.endedAt && <Badge tone='warning' icon='play' label={t('rapid_unfinished')} />}
          </ListRow>
        )}
      />
    </ListPage>
  );
};

export default RapidSessionsScreen;
