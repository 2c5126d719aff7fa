import { StyleSheet, View } from 'react-native';
import { dotted, iconOf, kindLabel, sizeLabel } from '../../components/assetLook.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import SyncBadge from '../../components/SyncBadge.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import mapColors from '../../themes/mapColors.js';
import theme from '../../themes/theme.js';

const INDENT = 14;

const Branch = ({ row: { node, depth, open }, onToggle }) => (
  <View style={[styles.branch, { marginLeft: depth * INDENT }]}>
    {node.children.length > 0 ? (
      <IconButton
        icon={open ? 'chevron-down' : 'chevron-right'}
        label={t(open ? 'asset_collapse' : 'asset_expand', { name: node.name })}
        aria-expanded={open}
        onPress={onToggle}
      />
    ) : (
      <Icon name={iconOf(node)} color={mapColors.types[node.featureType] ?? 'muted'} />
    )}
  </View>
);

/** One row of the asset tree. A farm, grower or region shows the total of its fields. */
const TreeRow = ({ row, unitSystem, syncState, onToggle, onOpen, onMenu }) => {
  const { node } = row;
  const { name, level, fieldCount, fieldHa } = node;
  const fields = level !== 'field' && fieldCount > 0 && t('count_field', { count: fieldCount });
  const size = fieldHa ? formatArea(fieldHa, unitSystem) : sizeLabel(node, unitSystem);
  return (
    <ListRow
      flush
      title={name}
      detail={dotted(kindLabel(node), fields, size)}
      leading={<Branch row={row} onToggle={onToggle} />}
      trailing={
        <IconButton
          icon='dots-vertical'
          color='muted'
          label={t('asset_actions', { name })}
          onPress={onMenu}
        />
      }
      onPress={onOpen}
    >
      <SyncBadge state={syncState} />
    </ListRow>
  );
};

const styles = StyleSheet.create({ branch: { width: theme.touch, alignItems: 'center' } });

export default TreeRow;
