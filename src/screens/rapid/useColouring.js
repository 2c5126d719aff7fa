import { useMemo, useState } from 'react';
import { canColour, classify } from '../../../rules/rapid/points.js';
import { spreadOf, tellingField } from '../../../rules/rapid/spread.js';
import { describeAnswer } from '../../i18n/answers.js';
import { formatNumber, formatQuantity } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import mapColors from '../../themes/mapColors.js';

const labelOf = (field, { answer, from, to, unit }) => {
  if (answer !== undefined) return describeAnswer(field, answer);
  return from === to
    ? formatQuantity(to, unit)
    : `${formatNumber(from)} – ${formatQuantity(to, unit)}`;
};

const describeSpread = ({ mean, low, high, unit }) =>
  t('rapid_spread', {
    mean: formatQuantity(mean, unit),
    low: formatNumber(low),
    high: formatQuantity(high, unit),
  });

/**
 * Colours a session's points by an answer: its `options`, the `legend`, a number's `spread` in words,
 * and `colourOf(point)`. Until one is chosen, it is the one in which the points differ.
 */
const useColouring = (fields, points) => {
  const [chosen, setKey] = useState();
  return useMemo(() => {
    const recorded = points.flatMap(({ record }) => record?.values ?? []);
    const key = chosen === undefined ? tellingField(fields, recorded)?.key : chosen;
    const options = fields
      .filter((one) => canColour(one) && recorded.some((values) => one.key in values))
      .map(({ key: value, label }) => ({ value, label }));
    const field = fields.find((one) => one.key === key);
    if (!field) return { options, key, setKey, legend: [], colourOf: () => undefined };
    const answerOf = ({ record }) => record?.values[key];
    const numbers = spreadOf(field, points.map(answerOf));
    const spread = numbers && describeSpread(numbers);
    const { graded, classes, classOf } = classify(field, points.map(answerOf));
    const { ramp, crops } = mapColors;
    const legend = classes.map((one, i) => ({
      label: labelOf(field, one),
      color: graded
        ? ramp[Math.round((i * (ramp.length - 1)) / (classes.length - 1 || 1))]
        : crops[i % crops.length],
    }));
    const colourOf = (point) => legend[classOf(answerOf(point))]?.color ?? mapColors.noCrop;
    return { options, key, setKey, field, legend, spread, colourOf };
  }, [fields, points, chosen]);
};

export default useColouring;
