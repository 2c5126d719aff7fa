import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import { useMe } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import AssetMenu from './AssetMenu.js';

/** An asset's main button, with its shape editor and its menu beside it. */
const AssetActions = ({ asset, onMap, onDeleted }) => {
  const { navigate } = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const canEditShape = isManager(useMe()) && Boolean(asset.geometry);
  return (
    <View style={styles.row}>
      <Button
        label={t('asset_new_record')}
        style={styles.main}
        onPress={() => navigate('FormFill', { assetIds: [asset.id] })}
      />
      {canEditShape && (
        <IconButton
          icon='vector-square-edit'
          label={t('asset_edit_shape')}
          style={styles.square}
          onPress={() => navigate('ShapeEditor', { assetId: asset.id })}
        />
      )}
      <IconButton
        icon='dots-horizontal'
        label={t('asset_actions', { name: asset.name })}
        style={styles.square}
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && (
        <AssetMenu {...{ asset, onMap, onDeleted }} onClose={() => setMenuOpen(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.sm },
  main: { flex: 1 },
  square: { width: theme.control, backgroundColor: theme.colors.tint },
});

export default AssetActions;
