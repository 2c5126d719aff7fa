import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../rules/roles.js';
import ToolButton from '../../components/map/ToolButton.js';
import { useMe } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

const Tool = ({ name, ...props }) => (
  <ToolButton
    title={t(`map_tool_${name}`)}
    aria-label={t(`map_tool_${name}_name`)}
    style={styles.tool}
    {...props}
  />
);

/** The Map's tools. Drawing and importing are for managers. */
const MapToolbar = ({ selecting, onSelect, onLayers, style }) => {
  const { navigate } = useNavigation();
  const draw = (kind) => () => navigate('ShapeEditor', { kind });
  return (
    <View style={[styles.bar, style]}>
      {isManager(useMe()) && (
        <>
          <Tool name='polygon' icon='vector-polygon' onPress={draw('polygon')} />
          <Tool name='line' icon='vector-polyline' onPress={draw('line')} />
          <Tool name='point' icon='map-marker-plus-outline' onPress={draw('point')} />
          <Tool name='import' icon='file-import-outline' onPress={() => navigate('ImportShapes')} />
        </>
      )}
      <Tool
        name='select'
        icon='checkbox-multiple-marked-outline'
        active={selecting}
        aria-pressed={selecting}
        onPress={onSelect}
      />
      <Tool name='layers' icon='layers-outline' onPress={onLayers} />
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
});

export default MapToolbar;
