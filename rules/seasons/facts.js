import { meaningReader, valueIn } from './answers.js';
import { momentOf, shifted } from './days.js';
import { inputsOf } from './inputs.js';
import { nameKey } from './names.js';

/** The meanings whose answers can be searched for or suggested. */
const NAMED = ['crop', 'variety', 'product', 'productLot', 'seedLot', 'harvestLot'];
const NO_ANSWERS = { top: {}, rows: [], all: () => [], having: () => [], lacking: () => 0 };

const kindOf = (category, answers) => {
  const has = (meaning) => answers.all(meaning).length > 0;
  if (['harvestDate', 'harvestedAmount', 'harvestLot', 'finalHarvest'].some(has)) return 'harvest';
  if (has('plantingDate')) return 'planting';
  return has('crop') && ['planting', 'harvest'].includes(category) ? category : 'work';
};

const loadsOf = (answers) =>
  answers
    .having('harvestedAmount')
    .map(({ harvestedAmount, moisture, referenceMoisture, bushelWeight }) => ({
      amount: harvestedAmount,
      moisture: valueIn(moisture, '%'),
      reference: valueIn(referenceMoisture, '%'),
      kgPerBushel: valueIn(bushelWeight, 'kg/bu'),
    }));

const workedArea = (answers) => {
  if (!answers.top.area && answers.lacking('area')) return null;
  const areas = (answers.top.area ? [answers.top.area] : answers.all('area'))
    .map((area) => valueIn(area, 'ha'))
    .filter((area) => area !== null);
  return areas.length ? areas.reduce((sum, area) => sum + area) : null;
};

const factsOf = (category, answers, record) => {
  const kind = kindOf(category, answers);
  const [crop = null] = answers.all('crop');
  const [dated] = [...answers.all(`${kind}Date`), ...answers.all('workDate')].filter(Boolean);
  const ended = answers.all('workEnd').sort().pop();
  const { at, day } = momentOf(dated ?? ended, record, kind === 'harvest');
  // With no time of day to go by, an interval runs from the last moment that the work can have ended.
  const end = momentOf(ended ?? dated, record, true);
  const areaHa = workedArea(answers);
  const inputs = inputsOf(answers, {
    areaHa: areaHa ?? record.areaHa,
    endDay: end.day,
    planting: kind === 'planting',
    crop,
  });
  const wait = Math.max(0, ...answers.all('reentryInterval').map((one) => valueIn(one, 's')));
  return {
    event: {
      id: record.id,
      assetId: record.assetId,
      kind,
      at,
      day,
      crop,
      varieties: answers.all('variety'),
      areaHa,
      assetAreaHa: record.areaHa,
      final: kind === 'harvest' && answers.all('finalHarvest').pop() !== false,
      applies: inputs.length > 0,
      choice: record.seasonChoice ?? null,
    },
    detail: {
      inputs,
      loads: loadsOf(answers),
      ...(kind === 'harvest' && { unweighed: answers.lacking('harvestedAmount') }),
      lots: [...new Set(answers.all('harvestLot'))],
    },
    clearsAt: wait ? shifted(end.at, Math.round(wait * 1000)) : null,
    names: NAMED.flatMap((meaning) =>
      answers.all(meaning).map((name) => ({ kind: meaning, key: nameKey(name), name })),
    ).filter(({ key }) => key),
  };
};

/**
 * Prepares a template version for reading: `{ hasMeanings, read }`. `read(record)` gives what a record
 * says to seasons, safety and tracing, as `{ event, detail, clearsAt, names }`, or null if it says
 * nothing that its asset and time of capture do not.
 */
export const factReader = ({ category, fields }) => {
  const readAnswers = meaningReader(fields);
  const read = (record) => {
    const answers = readAnswers?.(record.values) ?? NO_ANSWERS;
    const speaks = [answers.top, ...answers.rows].some((scope) => Object.keys(scope).length);
    return speaks || record.seasonChoice ? factsOf(category, answers, record) : null;
  };
  return { hasMeanings: Boolean(readAnswers), read };
};
