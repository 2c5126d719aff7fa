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

// Options are translated wherever a condition or a look-up names them too, so the rules still hold.
const WORDED = ['name', 'label', 'itemLabel', 'help', 'message', 'default', 'options', 'option'];

const translated = (data, wording, key) => {
  if (Array.isArray(data)) return data.map((item) => translated(item, wording, key));
  if (typeof data !== 'object') return (WORDED.includes(key) && wording[data]) || data;
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [name, translated(value, wording, name)]),
  );
};

/**
 * The starter templates in a unit system, as `{ id, name, category, fields }`. `wording` gives
 * another language's text for each English one.
 */
export const listStarters = (unitSystem, wording = {}) =>
  Object.entries(STARTERS).map(([id, [name, category, fieldsFor]]) =>
    translated({ id, name, category, fields: fieldsFor(kitFor(unitSystem)) }, wording),
  );
