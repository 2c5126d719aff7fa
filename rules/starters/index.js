import { audit, preHarvest, training, water } from './assurance.js';
import { acreage, calibration, conservation, loss } from './business.js';
import { spray, stock } from './chemicals.js';
import { grain, produce } from './harvests.js';
import { fertiliser, irrigation } from './inputs.js';
import { kitFor } from './kit.js';
import { planting } from './planting.js';
import { pest, soil, stand } from './sampling.js';

const STARTERS = {
  planting: ['Planting', 'planting', planting],
  fertiliser: ['Fertiliser', 'input', fertiliser],
  irrigation: ['Irrigation', 'input', irrigation],
  spray: ['Spray', 'chemical', spray],
  pest: ['Pest scouting', 'scouting', pest],
  stand: ['Stand count', 'scouting', stand],
  soil: ['Soil sample', 'soil', soil],
  grain: ['Grain harvest', 'harvest', grain],
  produce: ['Produce harvest', 'harvest', produce],
  stock: ['Chemical stock', 'chemical', stock],
  preHarvest: ['Pre-harvest check', 'safety', preHarvest],
  water: ['Water test', 'safety', water],
  audit: ['Audit point', 'compliance', audit],
  training: ['Training', 'employee', training],
  calibration: ['Service and calibration', 'equipment', calibration],
  acreage: ['Acreage report', 'insurance', acreage],
  loss: ['Crop loss', 'insurance', loss],
  conservation: ['Conservation practice', 'custom', conservation],
};

/** The starter templates in a unit system, as `{ id, name, category, fields }`. */
export const listStarters = (unitSystem) =>
  Object.entries(STARTERS).map(([id, [name, category, fieldsFor]]) => ({
    id,
    name,
    category,
    fields: fieldsFor(kitFor(unitSystem)),
  }));
