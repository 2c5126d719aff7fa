import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView from '../../components/map/MapView.js';
import theme from '../../themes/theme.js';
import Guidance from './Guidance.js';
import Readout from './Readout.js';
import useGestures from './useGestures.js';
import useScene from './useScene.js';

/**
 * The map with its panel: at the foot, or at the side in landscape. The panel keeps its height, so
 * that the map never shifts under a finger. A drag redraws only this part of the screen.
 */
const Workbench = ({ editor, mapRef, fit, neighbours, saving, mainButton, toolbar }) => {
  const { width, height } = useWindowDimensions();
  const { drag, onTap, onDrag } = useGestures(editor, neighbours.snap);
  const { live, pieces, fault, scene } = useScene(editor, drag, saving.overlaps);
  const beside = width > height;
  return (
    <View style={[styles.bench, beside && styles.row]}>
      <MapView
        ref={mapRef}
        {...{ fit, onTap, onDrag, ...scene }}
        crosshair={scene.sketch.handles}
        onViewChange={neighbours.onViewChange}
      >
        <Guidance {...{ editor, fault, saving }} farOut={neighbours.farOut} />
      </MapView>
      <ScrollView style={beside ? styles.side : styles.foot}>
        <View style={styles.summary}>
          <Readout step={live} pieces={pieces} fault={fault} />
          {mainButton}
        </View>
        {toolbar}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  bench: { flex: 1 },
  row: { flexDirection: 'row' },
  foot: { flexGrow: 0, maxHeight: '50%', borderTopWidth: 1, borderColor: theme.colors.divider },
  side: { flexGrow: 0, width: 310, borderLeftWidth: 1, borderColor: theme.colors.divider },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
  },
});

export default Workbench;
