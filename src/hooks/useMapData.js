import { useMemo } from 'react';
import { clusterCells, pinGrid } from '../../rules/pins.js';
import { readMapIndex } from '../models/mapData.js';
import { countPins, listPinRecords } from '../models/pins.js';
import { listPacks, PACK_TABLES } from '../models/tilePacks.js';
import { useLocalQuery } from './useWorkspace.js';

/** Every shape's name and bounds, as `readMapIndex` gives them; undefined while they load. */
export const useMapIndex = () => useLocalQuery(['mapIndex'], ['assets'], readMapIndex).data;

const NO_PINS = [];

/** The clustered record pins around a view; none for no view. */
export const usePins = (view) => {
  const grid = view && pinGrid(view);
  const { data } = useLocalQuery(
    ['pins', grid],
    ['records', 'assets'],
    (db) => countPins(db, grid),
    {
      enabled: Boolean(grid),
      structuralSharing: false,
      placeholderData: (last) => last,
    },
  );
  const zoom = view?.zoom;
  return useMemo(() => (data && zoom ? clusterCells(data, zoom) : NO_PINS), [data, zoom]);
};

/** The newest records behind a pin. */
export const usePinRecords = (pin, limit) =>
  useLocalQuery(
    ['pinRecords', pin.boxes, limit],
    ['records'],
    (db) => listPinRecords(db, pin, limit),
    {
      placeholderData: (last) => last,
    },
  ).data;

/** The organisation's tile packs, each saying whether it is `kept` on this device. */
export const usePacks = () => useLocalQuery(['tilePacks'], PACK_TABLES, listPacks).data;
