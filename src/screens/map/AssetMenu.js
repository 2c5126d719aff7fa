import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { boundsOf } from '../../../rules/hierarchy.js';
import { isManager } from '../../../rules/roles.js';
import AssetNameSheet from '../../components/AssetNameSheet.js';
import ListRow from '../../components/ListRow.js';
import showOnMap from '../../components/map/showOnMap.js';
import Sheet from '../../components/Sheet.js';
import { useMe } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import AddAssetSheet from './AddAssetSheet.js';
import MoveAssetSheet from './MoveAssetSheet.js';
import { useDeleteAsset } from './useDeleteAsset.js';

/** All that the user's role may do with an asset. `onMap` leaves out the way to the map. */
const AssetMenu = ({ asset, onMap, onAdded, onDeleted, onClose }) => {
  const navigation = useNavigation();
  const manager = isManager(useMe());
  const [step, setStep] = useState(null);
  const remove = useDeleteAsset({
    onSuccess: (deleted) => deleted && onDeleted?.(),
    onSettled: onClose,
  });

  if (step === 'add') return <AddAssetSheet parent={asset} onAdded={onAdded} onClose={onClose} />;
  if (step === 'rename') return <AssetNameSheet asset={asset} onClose={onClose} />;
  if (step === 'move') return <MoveAssetSheet asset={asset} onClose={onClose} />;

  const { id: assetId, level } = asset;
  const leave = (go) => () => {
    onClose();
    go();
  };
  const open = (route, params = { assetId }) => leave(() => navigation.navigate(route, params));
  const shaped = Boolean(boundsOf(asset));
  const onGround = ['field', 'zone', 'feature'].includes(level);
  const rows = [
    !onMap && ['map-outline', 'asset_show_on_map', leave(() => showOnMap(navigation, { assetId }))],
    asset.areaHa > 0 && ['map-marker-multiple-outline', 'asset_rapid', open('RapidStart')],
    manager && ['briefcase-plus-outline', 'asset_new_work', open('WorkOrderEdit')],
    ['export-variant', 'asset_export', open('Export', { filter: { assetId } })],
    manager &&
      onGround && [
        'vector-square-edit',
        shaped ? 'asset_edit_shape' : 'asset_draw_shape',
        open('ShapeEditor'),
      ],
    manager && level !== 'feature' && ['plus', 'asset_add_child', () => setStep('add')],
    manager && ['pencil-outline', 'asset_rename', () => setStep('rename')],
    manager && level !== 'region' && ['file-move-outline', 'asset_move', () => setStep('move')],
    manager && ['trash-can-outline', 'delete', () => remove.mutate(asset), 'action'],
  ];
  return (
    <Sheet flush title={asset.name} onClose={onClose}>
      {rows.filter(Boolean).map(([icon, words, onPress, iconColor]) => (
        <ListRow key={words} title={t(words)} {...{ icon, iconColor, onPress }} />
      ))}
    </Sheet>
  );
};

export default AssetMenu;
