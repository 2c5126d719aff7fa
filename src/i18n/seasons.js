import { inputFigures, yieldFigures } from '../../rules/seasons/figures.js';
import { formatDate, formatQuantity } from './format.js';
import { t } from './i18n.js';

const quantity = (amount) =>
  amount ? formatQuantity(amount.value, amount.unit, amount.value < 1000 ? 2 : 0) : '';

const worded = (figures) => ({
  total: figures.map(({ total }) => quantity(total)).join(' + '),
  rate: figures
    .map(({ rate }) => quantity(rate))
    .filter(Boolean)
    .join(' + '),
});

/** A season's name, such as "Corn 2026". */
export const seasonTitle = ({ status, crop, harvestYear }) =>
  status === 'upcoming' ? t('season_upcoming') : `${crop ?? t('season_no_crop')} ${harvestYear}`;

/** When a season was planted and harvested, in one line. */
export const seasonDates = ({ plantedOn, harvestedOn }) => {
  if (plantedOn && harvestedOn) return `${formatDate(plantedOn)} – ${formatDate(harvestedOn)}`;
  if (plantedOn) return t('season_planted_on', { date: formatDate(plantedOn) });
  return harvestedOn ? t('season_harvested_on', { date: formatDate(harvestedOn) }) : '';
};

/** Some lot numbers; blank for none. */
export const describeLots = (lots) =>
  lots.length ? t('season_lots', { count: lots.length, lots: lots.join(', ') }) : '';

/** The name of a product, seed, nutrient or watering. */
export const inputName = ({ kind, name }) => name ?? t(`season_input_${kind}`);

/** Amounts of one input as `{ total, rate }` texts. `context` is `{ areaHa, unitSystem }`. */
export const describeInput = (kind, amounts, context) =>
  worded(amounts.map((amount) => inputFigures(kind, amount, context)));

/** A season's yield as `{ total, rate }` texts. */
export const describeYield = (harvest, unitSystem) =>
  worded(harvest.amounts.map((amount) => yieldFigures(amount, harvest, unitSystem)));

/** A pre-harvest interval that a harvest falls inside, naming the product and the dates. */
export const describeInterval = ({ product, appliedOn, clearsOn }) =>
  t('safety_interval', {
    product: product ?? t('season_input_product'),
    appliedOn: formatDate(appliedOn),
    clearsOn: formatDate(clearsOn),
  });
