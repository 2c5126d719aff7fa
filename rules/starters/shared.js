// Fields that several starters have.
import { answerOf, times } from '../forms/build.js';
import { calculated, equipment, KEPT, me, text, today } from './kit.js';

export const PRODUCT_LOT = text('lot', 'Product lot', { meaning: 'productLot' });
export const HARVEST_DATE = today('date', 'Harvest date', { meaning: 'harvestDate' });
export const HARVEST_LOT = text('lot', 'Harvest lot', { meaning: 'harvestLot' });

/** The `rate` over the whole `area`, in one of these units. */
export const totalProduct = (units) =>
  calculated('total', 'Total product', times(answerOf('rate'), answerOf('area')), {
    ...units,
    meaning: 'productAmount',
  });

/** Who did the job, and with which machine. */
export const crew = (key, label) => [me('operator', 'Operator'), equipment(key, label, KEPT)];
