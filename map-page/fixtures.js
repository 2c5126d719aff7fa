import { circle, control, divIcon, DomUtil, layerGroup, marker } from 'leaflet';
import colors from '../src/themes/mapColors.js';

/** The location dot with its accuracy, the scale bar and the crosshair. */
const createFixtures = (map, scene) => {
  const dot = marker([0, 0], {
    icon: divIcon({ className: 'me', iconSize: [20, 20] }),
    interactive: false,
    keyboard: false,
  });
  const accuracy = circle([0, 0], { radius: 1, color: colors.me, weight: 1, interactive: false });
  const me = layerGroup([accuracy, dot]);
  const crosshair = Object.assign(DomUtil.create('div', '', document.body), {
    id: 'crosshair',
    hidden: true,
  });
  let scaleBar;

  return {
    keys: ['location', 'crosshair', 'unitSystem'],
    update: (changes) => {
      crosshair.hidden = !scene.crosshair;
      if ('unitSystem' in changes) {
        const imperial = scene.unitSystem === 'imperial';
        scaleBar?.remove();
        scaleBar = control.scale({ imperial, metric: !imperial, maxWidth: 140 }).addTo(map);
      }
      if (scene.location) {
        const [lon, lat] = scene.location.position;
        dot.setLatLng([lat, lon]);
        accuracy.setLatLng([lat, lon]).setRadius(scene.location.accuracyM ?? 0);
        me.addTo(map);
      } else me.remove();
    },
    isBusy: () => false,
  };
};

export default createFixtures;
