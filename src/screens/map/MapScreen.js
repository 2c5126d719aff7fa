import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pinMarkers } from '../../../rules/pins.js';
import ActionSheet from '../../components/ActionSheet.js';
import { dotted, iconOf, kindLabel, sizeLabel } from '../../components/assetLook.js';
import MapPanel from '../../components/map/MapPanel.js';
import MapView from '../../components/map/MapView.js';
import Screen from '../../components/Screen.js';
import { TextGrowth } from '../../components/Text.js';
import { usePins } from '../../hooks/useMapData.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import RepeatLastButton from '../records/RepeatLastButton.js';
import LayersSheet from './LayersSheet.js';
import Legend from './Legend.js';
import MapHeader from './MapHeader.js';
import MapNotices from './MapNotices.js';
import useChoicePanel from './useChoicePanel.js';
import useLayers from './useLayers.js';
import useMapChoice from './useMapChoice.js';
import useRememberedView from './useRememberedView.js';

const MapScreen = ({ route }) => {
  const map = useRef(null);
  const unitSystem = useUnitSystem();
  const [view, onViewChange] = useRememberedView(map);
  const [choosingLayers, setChoosingLayers] = useState(false);
  const { layers, types, keep, legend, scene } = useLayers();
  const pins = usePins(layers.pins ? view : null);
  const choice = useMapChoice(map, pins, layers.hideTypes);
  const { assetId, fieldIds, candidates, setChoice, choose, show } = choice;
  const panel = useChoicePanel(choice);
  const panelOpen = panel.open ?? true;
  const markers = useMemo(() => pinMarkers(pins), [pins]);

  const focus = route.params?.focus;
  useEffect(() => {
    if (focus) setChoice({});
    if (focus?.assetId) show(focus.assetId);
    else if (focus?.bbox) map.current.fitTo(focus.bbox);
  }, [focus, show, setChoice]);

  const header = (
    <MapHeader
      selecting={Boolean(fieldIds)}
      onSelect={() => setChoice(fieldIds ? {} : { fieldIds: [] })}
      onLayers={() => setChoosingLayers(true)}
      onFind={(id) => {
        setChoice({});
        show(id);
      }}
    />
  );
  const mapView = (
    <MapView
      ref={map}
      {...scene}
      markers={fieldIds ? null : markers}
      selectedIds={fieldIds ?? (assetId && [assetId])}
      onTap={choice.onTap}
      onViewChange={onViewChange}
    >
      <MapNotices map={map} brief={panelOpen} />
      <TextGrowth value={theme.growth.overMap}>
        <View style={styles.corner}>
          {!panelOpen && <RepeatLastButton style={theme.shadow} />}
          {!panelOpen && legend.length > 0 && <Legend entries={legend} />}
        </View>
      </TextGrowth>
    </MapView>
  );

  return (
    <Screen header={header}>
      <MapPanel map={mapView} {...panel} />
      {choosingLayers && (
        <LayersSheet
          {...{ layers, types }}
          onChange={keep}
          onClose={() => setChoosingLayers(false)}
        />
      )}
      {candidates && (
        <ActionSheet
          title={t('map_which')}
          actions={candidates.map((asset) => ({
            id: asset.id,
            icon: iconOf(asset),
            title: asset.name,
            detail: dotted(kindLabel(asset), sizeLabel(asset, unitSystem)),
            onPress: () => choose(asset.id),
          }))}
          onClose={() => setChoice((last) => ({ ...last, candidates: null }))}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  // Above the page's scale bar, and clear of the buttons.
  corner: {
    position: 'absolute',
    left: theme.space.sm,
    right: 72,
    bottom: 36,
    alignItems: 'flex-start',
    gap: theme.space.sm,
    pointerEvents: 'box-none',
  },
});

export default MapScreen;
