import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListBand from '../../components/ListBand.js';
import ListPage from '../../components/ListPage.js';
import Sheet from '../../components/Sheet.js';
import { useRecords, useSearchIndexing } from '../../hooks/useRecords.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import { withDateBands } from './bands.js';
import FilterFields from './FilterFields.js';
import RecordRow from './RecordRow.js';
import RepeatLastButton from './RepeatLastButton.js';

const PAGE = 50;
const TYPING_PAUSE_MS = 200;

const kindOf = ({ band }) => (band ? 'band' : 'record');
const renderItem = ({ item }) =>
  item.band ? <ListBand title={item.band} /> : <RecordRow record={item} />;

/** The Records tab, and with an `assetId` or `seasonId` the records of that. */
const RecordsScreen = ({ route: { name, params: scope = {} }, navigation }) => {
  const [typed, setTyped] = useState('');
  const [{ filter, search, limit }, setView] = useState({ filter: scope, search: '', limit: PAGE });
  const [filtering, setFiltering] = useState(false);
  const setFilter = (next) => setView({ filter: next, search, limit: PAGE });
  useEffect(() => {
    const apply = (view) =>
      view.search === typed ? view : { ...view, search: typed, limit: PAGE };
    const timer = setTimeout(() => setView(apply), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  useSearchIndexing();

  const records = useRecords({ ...filter, search }, limit);
  const rows = useMemo(() => records && withDateBands(records), [records]);
  const asset = useRow('assets', filter.assetId);
  const count = Object.keys(filter).filter(
    (key) => filter[key] && filter[key] !== scope[key],
  ).length;
  const assetIds = asset ? [asset.id] : undefined;
  const add = {
    label: t('record_new'),
    onPress: () => navigation.navigate('FormFill', { assetIds }),
  };
  const home = name === 'Records';
  const narrowed = count > 0 || Boolean(search);

  return (
    <ListPage
      home={home}
      title={(!home && asset?.name) || t('tab_records')}
      right={home && <RepeatLastButton compact />}
      search={{ label: t('records_search'), value: typed, onChange: setTyped }}
      filter={{ active: count > 0, onPress: () => setFiltering(true) }}
      add={add}
    >
      {count > 0 && (
        <Banner
          icon='tune-variant'
          message={t('records_filtered', { count })}
          action={{ label: t('records_clear_filters'), onPress: () => setFilter(scope) }}
          style={styles.filtered}
        />
      )}
      <List
        key={JSON.stringify([filter, search])}
        data={rows}
        getItemType={kindOf}
        renderItem={renderItem}
        onEndReachedThreshold={2}
        onEndReached={() =>
          records.length === limit && setView({ filter, search, limit: limit * 2 })
        }
        empty={
          <EmptyState
            icon={narrowed ? 'magnify' : 'clipboard-text-outline'}
            message={t(narrowed ? 'no_matches' : 'records_empty')}
          />
        }
      />
      {filtering && (
        <Sheet
          title={t('filter')}
          onClose={() => setFiltering(false)}
          footer={
            <ButtonRow>
              <Button kind='outline' label={t('clear')} onPress={() => setFilter(scope)} />
              <Button label={t('records_show')} onPress={() => setFiltering(false)} />
            </ButtonRow>
          }
        >
          <FilterFields filter={filter} onChange={setFilter} />
        </Sheet>
      )}
    </ListPage>
  );
};

const styles = StyleSheet.create({ filtered: { margin: theme.space.sm } });

export default RecordsScreen;
