const NAME = { types: ['text', 'singleChoice'] };
const DAY = { types: ['date', 'dateTime'] };
const figure = (...dimensions) => ({ types: ['number'], ...(dimensions[0] && { dimensions }) });

/**
 * What a form's field can mean to seasons, safety and tracing, with the answer types and unit
 * dimensions that each meaning fits. Only a `many` meaning may be given twice in one list of fields.
 */
export const MEANINGS = {
  crop: NAME,
  variety: NAME,
  plantingDate: DAY,
  seedLot: NAME,
  seedRate: figure(),
  workDate: DAY,
  workEnd: DAY,
  area: figure('area'),
  product: NAME,
  productLot: NAME,
  productDetail: { types: ['text', 'singleChoice', 'number', 'yesNo'], many: true },
  rate: figure(),
  productAmount: figure(),
  reentryInterval: figure('time'),
  preHarvestInterval: figure('time'),
  nitrogen: figure('mass/area', 'mass'),
  phosphate: figure('mass/area', 'mass'),
  potash: figure('mass/area', 'mass'),
  water: figure('length', 'volume'),
  harvestDate: DAY,
  harvestedAmount: figure(),
  moisture: figure('ratio'),
  referenceMoisture: figure('ratio'),
  bushelWeight: figure('mass/bushel'),
  harvestLot: NAME,
  finalHarvest: { types: ['yesNo'] },
  sampleId: { types: ['text'] },
};

/**
 * Whether a meaning fits a field whose answer has this type (a calculated field's is that of its
 * result) and whose units have these dimensions.
 */
export const meaningFits = (meaning, type, dimensions = []) => {
  const { types = [], dimensions: allowed } = MEANINGS[meaning] ?? {};
  if (!types.includes(type)) return false;
  return !allowed || (dimensions.length > 0 && dimensions.every((one) => allowed.includes(one)));
};
