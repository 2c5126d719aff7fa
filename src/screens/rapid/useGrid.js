import { useMemo, useState } from 'react';
import Problem from '../../../rules/problem.js';
import { planGrid, SPACING_M } from '../../../rules/rapid/grid.js';
import { convert, SYSTEM_UNITS } from '../../../rules/units.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatArea, formatLength, formatQuantity } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

const sideOf = (acres) => Math.round(Math.sqrt(convert(acres, 'ac', 'ft²')) * 10) / 10;

const presetsIn = (unitSystem) =>
  unitSystem === 'metric'
    ? [25, 50, 100].map((value) => ({ value, label: formatLength(value, unitSystem) }))
    : [1, 2.5].map((acres) => ({
        value: sideOf(acres),
        label: formatArea(convert(acres, 'ac', 'ha'), unitSystem),
      }));

/** A soil grid as it is set up: its `spacing` in the user's unit, and its `positions` or its `error`. */
const useGrid = (geometry, wanted) => {
  const unitSystem = useUnitSystem();
  const unit = SYSTEM_UNITS[unitSystem].length;
  const presets = presetsIn(unitSystem);
  const [spacing, setSpacing] = useState(presets.at(-1).value);
  const spacingM = convert(spacing, unit, 'm');
  const plan = useMemo(() => {
    try {
      return wanted ? { positions: planGrid(geometry, spacingM, convert(1, unit, 'm')) } : {};
    } catch (problem) {
      if (!(problem instanceof Problem)) throw problem;
      return { problem };
    }
  }, [wanted, geometry, spacingM, unit]);

  const whole = (metres, round) => round(convert(metres, 'm', unit));
  const fits = plan.problem?.details.fitsM && whole(plan.problem.details.fitsM, Math.round);
  const error =
    plan.problem &&
    t(`problem_${plan.problem.code}`, {
      points: plan.problem.details.points,
      fits: formatQuantity(fits, unit),
      min: formatQuantity(whole(SPACING_M.min, Math.ceil), unit),
      max: formatQuantity(whole(SPACING_M.max, Math.floor), unit),
    });
  return { unit, presets, spacing, setSpacing, spacingM, positions: plan.positions, error, fits };
};

export default useGrid;
