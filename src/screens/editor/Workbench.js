import { ScrollView, StyleSheet, View } from 'react-native';
import MapView from '../../components/map/MapView.js';
import { TextGrowth } from '../../components/Text.js';
import useLandscape from '../../hooks/useLandscape.js';
import theme from '../../themes/theme.js';
import Guidance from './Guidance.js';
import Readout from './Readout.js';
import useGestures from './useGestures.js';
import useScene from './useScene.js';

/**
 * The map with its panel: at the foot, or at the side in landscape. The panel keeps its height, so
 * that the map never shifts under a finger. A drag redraws only this part of the screen.
 */
const Workbench = ({ editor, mapRef, fit, neighbours, overlaps, saving, mainButton, toolbar }) => {
  const { drag, onTap, onDrag } = useGestures(editor, neighbours.snap);
  const { live, pieces, fault, scene } = useScene(editor, drag, drag ? undefined : overlaps);
  const beside = useLandscape();
  return (
    <View style={[styles.bench, beside && styles.row]}>
      <MapView
        ref={mapRef}
        {...{ fit, onTap, onDrag, ...scene }}
        crosshair={scene.sketch.handles}
        onViewChange={neighbours.onViewChange}
      >
        <Guidance {...{ editor, fault, overlaps, saving }} farOut={neighbours.farOut} />
      </MapView>
      <ScrollView style={beside ? styles.side : styles.foot}>
        <TextGrowth value={theme.growth.bar}>
          <View style={styles.summary}>
            <Readout step={live} pieces={pieces} fault={fault} />
            {mainButton}
          </View>
        </TextGrowth>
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
