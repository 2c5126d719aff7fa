import { readMapIndex } from '../models/mapData.js';
import { useLocalQuery } from './useWorkspace.js';

/** Every shape's name and bounds, as `readMapIndex` gives them; undefined while they load. */
export const useMapIndex = () => useLocalQuery(['mapIndex'], ['assets'], readMapIndex).data;
