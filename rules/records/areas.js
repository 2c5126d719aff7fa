import { mapAnswers } from './paths.js';

/** Whether a field is the treated area, which starts as the asset's own. */
export const isTreatedArea = (field) => field.defaultFrom === 'area';

/** The answers with the treated area left blank, so that each asset supplies its own. */
export const withoutTypedArea = (fields, values) =>
  mapAnswers(fields, values, ({ field, answer }) => (isTreatedArea(field) ? undefined : answer));

const FIELD_WORK = ['planting', 'input', 'harvest', 'scouting', 'soil'];

/** Whether a form's records would count for nothing without an asset. Training, say, needs none. */
export const needsAsset = ({ category, fields }) =>
  FIELD_WORK.includes(category) || fields.some(isTreatedArea);
