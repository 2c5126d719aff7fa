import { useState } from 'react';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListBand from '../../components/ListBand.js';
import ListPage from '../../components/ListPage.js';
import ListRow from '../../components/ListRow.js';
import { useTraceSearch } from '../../hooks/useSeasons.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

const PAGE = 50;
const ICONS = {
  harvestLot: 'barley',
  product: 'flask-outline',
  productLot: 'barcode',
  seedLot: 'seed-outline',
};

const TraceScreen = ({ navigation }) => {
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const names = useTraceSearch(text, limit);
  const browsing = !text.trim();
  return (
    <ListPage
      title={t('more_trace')}
      search={{ label: t('trace_search'), value: text, onChange: setText }}
    >
      {browsing && names?.length > 0 && <ListBand title={t('trace_latest')} />}
      <List
        data={names}
        keyExtractor={({ kind, key }) => `${kind} ${key}`}
        onEndReached={() => names.length === limit && setLimit(limit + PAGE)}
        empty={
          <EmptyState
            icon='source-branch'
            message={t(browsing ? 'trace_help' : 'trace_no_match')}
            action={
              browsing && { label: t('record_new'), onPress: () => navigation.navigate('FormFill') }
            }
          />
        }
        renderItem={({ item: { kind, key, name, at } }) => (
          <ListRow
            chevron
            icon={ICONS[kind]}
            title={name}
            detail={t(`trace_kind_${kind}`)}
            note={formatDate(at)}
            onPress={() => navigation.navigate('TraceResult', { traced: { kind, key, name } })}
          />
        )}
      />
    </ListPage>
  );
};

export default TraceScreen;
