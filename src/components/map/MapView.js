import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useLocalValue from '../../hooks/useLocalValue.js';
import useLocation from '../../hooks/useLocation.js';
import { useMapIndex, usePacks } from '../../hooks/useMapData.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import MapFrame from '../../platform/mapFrame.js';
import mapColors from '../../themes/mapColors.js';
import MapButtons from './MapButtons.js';
import useMapBridge from './useMapBridge.js';

const WORLD = { center: [0, 25], zoom: 1.5 };

/**
 * The map. It opens on `fit`, or else where the Map screen was left. Props not named here are
 * the scene that the page draws; docs/map.md lists them, with the events and the ref's methods.
 */
const MapView = ({
  ref,
  showAssets = true,
  controls = true,
  fit,
  location,
  onTap,
  onDrag,
  onViewChange,
  style,
  children,
  ...scene
}) => {
  const frame = useRef(null);
  const index = useMapIndex();
  const [lastView] = useLocalValue('mapView');
  const [layers] = useLocalValue('mapLayers');
  const packs = usePacks()?.filter(({ kept }) => kept);
  const { fix } = useLocation({ enabled: location === undefined });
  const bridge = useMapBridge(
    frame,
    {
      ...scene,
      assets: showAssets ? index?.text : null,
      imagery: layers?.imagery === false ? null : packs,
      location: location ?? fix,
      unitSystem: useUnitSystem(),
    },
    { tap: onTap, drag: onDrag, view: onViewChange },
  );

  // On iOS a drag from near the left edge would leave the screen, not move the map or a corner.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  const fitText = fit ? JSON.stringify(fit) : null;
  useEffect(() => {
    if (fitText) bridge.move({ bbox: JSON.parse(fitText) });
  }, [bridge, fitText]);

  useEffect(() => {
    if (bridge.hasCamera() || lastView === undefined) return;
    if (lastView) bridge.move(lastView);
    else if (index) bridge.move(index.bbox ? { bbox: index.bbox } : WORLD);
  }, [bridge, lastView, index]);

  useImperativeHandle(
    ref,
    () => ({
      fitTo: (bbox) => bridge.move({ bbox }),
      centreOn: (center) => bridge.move({ center }),
      view: bridge.view,
    }),
    [bridge],
  );

  return (
    <View style={[styles.map, style]}>
      <MapFrame ref={frame} title={t('map_title')} onMessage={bridge.receive} />
      {controls && <MapButtons move={bridge.move} everything={index?.bbox} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
});

export default MapView;
