import { useNavigation } from '@react-navigation/native';
import { dotted, kindLabel, sizeLabel } from '../../components/assetLook.js';
import AssetPicker from '../../components/AssetPicker.js';
import Button from '../../components/Button.js';
import { useAssetsById } from '../../hooks/useAssets.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import ReentryBanner from '../seasons/ReentryBanner.js';
import AssetActions from './AssetActions.js';
import AssetFacts from './AssetFacts.js';
import PinRecords from './PinRecords.js';

const [NO_IDS, FIELDS] = [[], ['field']];

/** MapPanel's props for what is chosen on the map: several fields, an asset, or a pin alone. */
const useChoicePanel = ({ assetId, pin, fieldIds, setChoice }) => {
  const { navigate } = useNavigation();
  const unitSystem = useUnitSystem();
  const asset = useRow('assets', assetId);
  const parent = useRow('assets', asset?.parentId);
  const fields = useAssetsById(fieldIds ?? NO_IDS) ?? NO_IDS;
  const onClose = () => setChoice({});

  if (fieldIds) {
    const count = fields.length;
    const areaHa = fields.reduce((sum, field) => sum + (field.areaHa ?? 0), 0);
    const record = () => {
      onClose();
      navigate('FormFill', { assetIds: fields.map(({ id }) => id) });
    };
    return {
      onClose,
      title: count
        ? dotted(t('count_field', { count }), formatArea(areaHa, unitSystem))
        : t('map_select_none'),
      subtitle: t('map_select_hint'),
      summary: <Button label={t('asset_new_record')} disabled={!count} onPress={record} />,
      children: (
        <AssetPicker
          multiple
          label={t('map_select_list')}
          levels={FIELDS}
          value={fieldIds}
          onChange={(ids) => setChoice({ fieldIds: ids })}
        />
      ),
    };
  }
  if (asset && !asset.deleted && !asset.successorIds) {
    return {
      onClose,
      title: asset.name,
      subtitle: dotted(kindLabel(asset), sizeLabel(asset, unitSystem), parent?.name),
      summary: (
        <>
          <ReentryBanner assetId={asset.id} />
          <AssetActions asset={asset} onMap />
          {pin && <PinRecords key={String(pin.position)} titled pin={pin} />}
        </>
      ),
      children: <AssetFacts key={asset.id} asset={asset} />,
    };
  }
  if (pin && !assetId) {
    const title = t('map_pin_records', { count: pin.count });
    return { onClose, title, summary: <PinRecords key={String(pin.position)} pin={pin} /> };
  }
  // The panel stays up while the next asset is read, so that the map does not jump.
  return { onClose, open: asset === undefined };
};

export default useChoicePanel;
