import { map as leafletMap } from 'leaflet';
import colors from '../src/themes/mapColors.js';
import createAssetLayer from './assetLayer.js';
import createCamera, { MAX_ZOOM } from './camera.js';
import createFixtures from './fixtures.js';
import watchGestures from './gestures.js';
import createGround from './ground.js';
import createImagery from './imagery.js';
import createMarkLayer from './markLayer.js';
import createSketchLayer from './sketch.js';

const OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  // Two quick taps place two vertices.
  doubleClickZoom: false,
  // Leaflet's own keys pan too far to aim with, and drop a press made during the last pan.
  keyboard: false,
  trackResize: false,
  zoomSnap: 0,
  wheelPxPerZoomLevel: 40,
  minZoom: 1,
  maxZoom: MAX_ZOOM,
  maxBounds: [
    [-85, -200],
    [85, 200],
  ],
  maxBoundsViscosity: 1,
};

/** Starts the map in `container`. It draws what `receive` is given, and reports through `send`. */
const createMap = (container, worldText, send) => {
  for (const name of ['land', 'page', 'text', 'action', 'scrim', 'me']) {
    document.documentElement.style.setProperty(`--${name}`, colors[name]);
  }
  const map = leafletMap(container, OPTIONS).setView([20, 0], 2);
  const scene = {};
  const questions = new Map();
  let lastQuestion = 0;
  const ask = (name, input) =>
    new Promise((resolve) => {
      lastQuestion += 1;
      questions.set(lastQuestion, resolve);
      send({ type: 'ask', id: lastQuestion, name, input });
    });

  const ground = createGround(map, worldText);
  const assets = createAssetLayer(map, scene, ask);
  const [sketch, marks] = [createSketchLayer(map, scene), createMarkLayer(map, scene, assets)];
  const layers = [
    assets,
    sketch,
    marks,
    createImagery(map, scene, ask),
    createFixtures(map, scene),
  ];
  const camera = createCamera(map, scene, send);
  const parts = [...layers, ground, camera, watchGestures(map, [sketch, marks], send)];

  const handlers = {
    scene: ({ changes }) => {
      Object.assign(scene, changes);
      for (const { keys, update } of layers)
        if (keys.some((key) => key in changes)) update(changes);
    },
    camera: camera.move,
    answer: ({ id, value }) => {
      questions.get(id)?.(value);
      questions.delete(id);
    },
  };

  return {
    receive: ({ type, ...message }) => handlers[type](message),
    /** What is on show, and whether any of it is still being drawn. */
    inspect: () => ({
      ...scene,
      view: camera.view(),
      names: assets.names,
      assetCount: assets.count,
      busy: parts.some((part) => part.isBusy()),
    }),
  };
};

export default createMap;
