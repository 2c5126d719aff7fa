import { StyleSheet, View } from 'react-native';
import { dotted, iconOf, kindLabel, sizeLabel } from '../../components/assetLook.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import SyncBadge from '../../components/SyncBadge.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import mapColors from '../../themes/mapColors.js';
import theme from '../../themes/theme.js';

const INDENT = 14;

/** One row of the asset tree. A farm, grower or region shows the total of its fields. */
const TreeRow = ({
  row: { node, depth, open },
  unitSystem,
  syncState,
  onToggle,
  onOpen,
  onMenu,
}) => {
  const { name, level, featureType, children, fieldCount, fieldHa } = node;
  const holdsFields = level !== 'field' && fieldCount > 0;
  const size = fieldHa ? formatArea(fieldHa, unitSystem) : sizeLabel(node, unitSystem);
  return (
    <View style={[styles.row, { paddingLeft: depth * INDENT }]}>
      {children.length > 0 ? (
        <IconButton
          icon={open ? 'chevron-down' : 'chevron-right'}
          label={t(open ? 'asset_collapse' : 'asset_expand', { name })}
          aria-expanded={open}
          onPress={onToggle}
        />
      ) : (
        <View style={styles.leaf}>
          <Icon name={iconOf(node)} color={mapColors.types[featureType] ?? 'muted'} />
        </View>
      )}
      <Touchable style={styles.words} onPress={onOpen}>
        <Text variant='strong' numberOfLines={2}>
          {name}
        </Text>
        <Text variant='small' color='muted'>
          {dotted(kindLabel(node), holdsFields && t('count_field', { count: fieldCount }), size)}
        </Text>
        <SyncBadge state={syncState} />
      </Touchable>
      <IconButton
        icon='dots-vertical'
        color='muted'
        label={t('asset_actions', { name })}
        onPress={onMenu}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  leaf: { width: theme.touch, alignItems: 'center' },
  words: { flex: 1, gap: 2, paddingVertical: theme.space.sm },
});

export default TreeRow;
