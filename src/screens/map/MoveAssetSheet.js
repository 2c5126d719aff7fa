import { canSitUnder, parentLevels } from '../../../rules/hierarchy.js';
import { useAssetOptions } from '../../components/AssetPicker.js';
import { showNotice } from '../../components/notices.js';
import OptionSheet from '../../components/OptionSheet.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { moveAsset } from '../../services/assets.js';

/** Offers the parents that an asset may have, and moves it to the one chosen. */
const MoveAssetSheet = ({ asset: { id, name, level, parentId }, onClose }) => {
  const parents = useAssetOptions(parentLevels(level));
  const move = useAction(moveAsset, { onSuccess: () => showNotice(t('asset_moved', { name })) });
  const top = canSitUnder(level, null) ? [{ value: null, label: t('asset_move_top') }] : [];
  return (
    parents && (
      <OptionSheet
        title={t('asset_move_title', { name })}
        options={[...top, ...parents]}
        value={parentId}
        onChange={(chosen) => chosen !== parentId && move.mutate({ id, level, parentId: chosen })}
        onClose={onClose}
      />
    )
  );
};

export default MoveAssetSheet;
