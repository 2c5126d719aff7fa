import { listEquipment } from '../models/equipment.js';
import { useLocalQuery } from './useWorkspace.js';

/** All equipment, retired machines last; undefined while it loads. */
export const useEquipment = () => useLocalQuery(['equipment'], ['equipment'], listEquipment).data;
