import { useLayoutEffect, useState } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { readOutlines } from '../../models/mapData.js';
import createMapBridge from '../../services/mapBridge.js';
import { readTile } from '../../services/tilePacks.js';
import { showProblem } from '../notices.js';

const ANSWERS = {
  outlines: ({ db }, { ids }) => readOutlines(db, ids),
  tile: readTile,
};

/** Keeps the page in `frame` showing `scene`, and passes its events to `listeners` by type. */
const useMapBridge = (frame, scene, listeners) => {
  const workspace = useWorkspace();
  const [bridge] = useState(() =>
    createMapBridge((name, input) => ANSWERS[name](workspace, input)),
  );
  useLayoutEffect(() => {
    const error = (problem) => frame.current && showProblem(problem);
    bridge.connect((message) => frame.current?.send(message), { ...listeners, error });
    bridge.setScene(scene);
  });
  return bridge;
};

export default useMapBridge;
