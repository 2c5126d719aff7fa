import { findFault } from '../../../rules/geometry/validity.js';
import Problem from '../../../rules/problem.js';

/** An earlier shape can be drawn and brought back, so it must be as valid as a current one. */
const earlierShapes = ({ row, changed }) => {
  const fault = changed('geometry') && findFault(row.geometry);
  if (fault) throw new Problem('shape_invalid', fault);
};

export default earlierShapes;
