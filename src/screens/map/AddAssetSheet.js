import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { canSitUnder } from '../../../rules/hierarchy.js';
import { iconOf } from '../../components/assetLook.js';
import AssetNameSheet from '../../components/AssetNameSheet.js';
import ListRow from '../../components/ListRow.js';
import Sheet from '../../components/Sheet.js';
import { t } from '../../i18n/i18n.js';

const DRAWN = {
  polygon: 'vector-polygon',
  line: 'vector-polyline',
  point: 'map-marker-plus-outline',
};

/** Adds an asset under `parent`, or at the top: by name alone, by drawing or from a file. */
const AddAssetSheet = ({ parent, onAdded, onClose }) => {
  const { navigate } = useNavigation();
  const [level, setLevel] = useState(null);
  const parentId = parent?.id;
  if (level)
    return <AssetNameSheet levels={[level]} {...{ parentId, onClose }} onSaved={onAdded} />;

  const open = (route, params) => () => {
    onClose();
    navigate(route, { parentId, ...params });
  };
  const named = ['region', 'grower', 'farm', 'field', 'zone'].filter(
    (option) =>
      canSitUnder(option, parent?.level) && (option !== 'zone' || parent?.level === 'field'),
  );
  return (
    <Sheet
      flush
      title={parent ? t('asset_add_to', { name: parent.name }) : t('asset_add')}
      onClose={onClose}
    >
      {named.map((option) => (
        <ListRow
          key={option}
          icon={iconOf({ level: option })}
          title={t(`asset_add_${option}`)}
          detail={['field', 'zone'].includes(option) && t('asset_add_no_shape')}
          onPress={() => setLevel(option)}
        />
      ))}
      {Object.entries(DRAWN).map(([kind, icon]) => (
        <ListRow
          key={kind}
          icon={icon}
          title={t(`map_tool_${kind}_name`)}
          onPress={open('ShapeEditor', { kind })}
        />
      ))}
      <ListRow
        icon='file-import-outline'
        title={t('map_tool_import_name')}
        onPress={open('ImportShapes')}
      />
    </Sheet>
  );
};

export default AddAssetSheet;
