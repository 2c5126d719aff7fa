/** The icon of each operation in a formula. */
export const OPERATION_ICONS = {
  add: 'plus',
  subtract: 'minus',
  multiply: 'close',
  divide: 'division',
  least: 'arrow-collapse-up',
  greatest: 'arrow-collapse-down',
  first: 'swap-horizontal',
  root: 'square-root',
  size: 'plus-minus-variant',
  roundUp: 'arrow-up-thin',
};
