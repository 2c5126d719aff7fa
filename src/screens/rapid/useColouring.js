import { useMemo, useState } from 'react';
import { canColour, classify } from '../../../rules/rapid/points.js';
import { describeAnswer } from '../../i18n/answers.js';
import { formatNumber, formatQuantity } from '../../i18n/format.js';
import mapColors from '../../themes/mapColors.js';

const labelOf = (field, { answer, from, to, unit }) => {
  if (answer !== undefined) return describeAnswer(field, answer);
  return from === to
    ? formatQuantity(to, unit)
    : `${formatNumber(from)} – ${formatQuantity(to, unit)}`;
};

/** Colours a session's points by a chosen answer: its `options`, the `legend`, and `colourOf(point)`. */
const useColouring = (fields, points) => {
  const [key, setKey] = useState(null);
  return useMemo(() => {
    const options = fields.filter(canColour).map(({ key: value, label }) => ({ value, label }));
    const field = fields.find((one) => one.key === key);
    if (!field) return { options, key, setKey, legend: [], colourOf: () => undefined };
    const answerOf = ({ record }) => record?.values[key];
    const { graded, classes, classOf } = classify(field, points.map(answerOf));
    const { ramp, crops } = mapColors;
    const legend = classes.map((one, i) => ({
      label: labelOf(field, one),
      color: graded
        ? ramp[Math.round((i * (ramp.length - 1)) / (classes.length - 1 || 1))]
        : crops[i % crops.length],
    }));
    const colourOf = (point) => legend[classOf(answerOf(point))]?.color ?? mapColors.noCrop;
    return { options, key, setKey, field, legend, colourOf };
  }, [fields, points, key]);
};

export default useColouring;
