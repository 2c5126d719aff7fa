import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import ToolButton from '../../components/map/ToolButton.js';
import { useMe } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

/** The Map's tools. Drawing and importing are for managers. */
const MapToolbar = ({ selecting, onSelect, onLayers, spaced, style }) => {
  const { navigate } = useNavigation();
  const draw = (kind) => () => navigate('ShapeEditor', { kind });
  const drawing = [
    { name: 'polygon', icon: 'vector-polygon', onPress: draw('polygon') },
    { name: 'line', icon: 'vector-polyline', onPress: draw('line') },
    { name: 'point', icon: 'map-marker-plus-outline', onPress: draw('point') },
    { name: 'import', icon: 'file-import-outline', onPress: () => navigate('ImportShapes') },
  ];
  const tools = [
    ...(isManager(useMe()) ? drawing : []),
    {
      name: 'select',
      icon: 'checkbox-multiple-marked-outline',
      active: selecting,
      onPress: onSelect,
    },
    { name: 'layers', icon: 'layers-outline', onPress: onLayers },
  ];
  return (
    <View style={[styles.bar, style]}>
      {tools.map(({ name, ...tool }) => (
        <ToolButton
          key={name}
          {...tool}
          title={t(`map_tool_${name}`)}
          aria-label={t(`map_tool_${name}_name`)}
          aria-pressed={tool.active}
          style={[styles.tool, spaced && styles.spaced]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: theme.radius,
    backgroundColor: theme.colors.page,
  },
  tool: { flexGrow: 1, paddingHorizontal: 1 },
  spaced: { minWidth: 60 },
});

export default MapToolbar;
