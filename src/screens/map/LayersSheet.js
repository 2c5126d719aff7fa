import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import Chips from '../../components/Chips.js';
import Sheet from '../../components/Sheet.js';
import Toggle from '../../components/Toggle.js';
import { t } from '../../i18n/i18n.js';

/** Chooses what the Map shows. `types` are the feature types that the organisation has. */
const LayersSheet = ({ layers, types, onChange, onClose }) => {
  const { navigate } = useNavigation();
  const openImagery = () => {
    onClose();
    navigate('TilePacks');
  };
  const set = (key) => (value) => onChange({ ...layers, [key]: value });
  return (
    <Sheet title={t('map_tool_layers')} onClose={onClose}>
      <Chips
        label={t('map_colour_by')}
        options={['type', 'crop'].map((value) => ({ value, label: t(`map_by_${value}`) }))}
        value={layers.colourBy}
        onChange={set('colourBy')}
      />
      {types.length > 0 && (
        <Chips
          multiple
          label={t('map_layer_shapes')}
          options={types.map((value) => ({ value, label: t(`type_${value}`) }))}
          value={types.filter((type) => !layers.hideTypes.includes(type))}
          onChange={(shown) => set('hideTypes')(types.filter((type) => !shown.includes(type)))}
        />
      )}
      <View>
        <Toggle label={t('map_layer_names')} value={layers.names} onChange={set('names')} />
        <Toggle label={t('map_layer_pins')} value={layers.pins} onChange={set('pins')} />
        <Toggle label={t('map_layer_imagery')} value={layers.imagery} onChange={set('imagery')} />
      </View>
      <Button
        kind='quiet'
        icon='satellite-variant'
        label={t('map_manage_imagery')}
        onPress={openImagery}
      />
    </Sheet>
  );
};

export default LayersSheet;
