import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { buildTree, levelTotals, treeRows } from '../../../rules/assetTree.js';
import { isManager } from '../../../rules/roles.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import ListPage from '../../components/ListPage.js';
import { useAssets } from '../../hooks/useAssets.js';
import { useMe, useUnitSystem } from '../../hooks/useMembers.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import AddAssetSheet from './AddAssetSheet.js';
import AssetMenu from './AssetMenu.js';
import LevelTotals from './LevelTotals.js';
import TreeRow from './TreeRow.js';

// Up to this many assets, the tree opens down to the fields; a larger one opens down to the farms.
const FEW = 60;

const AssetTreeScreen = ({ navigation }) => {
  const assets = useAssets();
  const manager = isManager(useMe());
  const unitSystem = useUnitSystem();
  const unsynced = useUnsynced('assets');
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState({});
  const [sheet, setSheet] = useState(null);
  const query = useDeferredValue(typed).trim();

  const roots = useMemo(() => assets && buildTree(assets), [assets]);
  const totals = useMemo(() => levelTotals(roots ?? []), [roots]);
  const rows = useMemo(() => {
    const levels = ['region', 'grower', assets?.length <= FEW && 'farm'];
    const isOpen = ({ id, level }) => opened[id] ?? (!query && levels.includes(level));
    return roots && treeRows(roots, isOpen, query);
  }, [assets, roots, opened, query]);

  const setOpen = (id, open) => setOpened((last) => ({ ...last, [id]: open }));
  const close = () => setSheet(null);
  const search = (text) => {
    setTyped(text);
    setOpened({});
  };
  const emptyMessage = t(manager ? 'asset_tree_empty' : 'asset_tree_empty_worker');

  return (
    <ListPage
      home
      title={t('tab_assets')}
      search={{ label: t('asset_search'), value: typed, onChange: search }}
      add={manager && { label: t('asset_add'), onPress: () => setSheet({}) }}
    >
      <List
        data={rows}
        extraData={[unsynced, unitSystem]}
        ListHeaderComponent={
          !query && totals.length ? (
            <Card role='group' aria-label={t('asset_totals')} style={styles.totals}>
              <LevelTotals totals={totals} />
            </Card>
          ) : null
        }
        renderItem={({ item }) => (
          <TreeRow
            row={item}
            unitSystem={unitSystem}
            syncState={unsynced?.get(item.id)}
            onToggle={() => setOpen(item.id, !item.open)}
            onOpen={() => navigation.navigate('AssetDetail', { assetId: item.id })}
            onMenu={() => setSheet({ asset: item.node })}
          />
        )}
        empty={<EmptyState icon='barn' message={query ? t('no_matches') : emptyMessage} />}
      />
      {sheet?.asset && (
        <AssetMenu
          asset={sheet.asset}
          onAdded={({ parentId }) => setOpen(parentId, true)}
          onClose={close}
        />
      )}
      {sheet && !sheet.asset && <AddAssetSheet onClose={close} />}
    </ListPage>
  );
};

const styles = StyleSheet.create({
  totals: {
    gap: 2,
    margin: theme.space.md,
    marginBottom: theme.space.xs,
    paddingVertical: theme.space.md,
  },
});

export default AssetTreeScreen;
