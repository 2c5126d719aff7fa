import colors from './colors.js';

/** What the map is drawn with. Types and crops stay apart in sunlight and on imagery. */
export default {
  ...colors,
  sea: '#C9E9F6',
  land: '#F5F6EE',
  grid: '#E4E8DA',
  border: '#A9BDC4',
  me: '#1468D8',
  chosen: '#FFC400',
  noCrop: '#8A99A3',
  types: {
    boundary: '#2E8B46',
    zone: '#C77700',
    trial: '#8441B5',
    tileLine: '#0F7FA8',
    well: '#0A58A8',
    bin: '#7A4E2B',
    other: '#566873',
  },
  ramp: ['#FFF3B0', '#FDC156', '#F0802B', '#C93A2A', '#7A1240'],
  // The first are those least like a zone, or the chosen field.
  crops: ['#2E8B46', '#1F78B4', '#B5519C', '#12978F', '#D9A000', '#D2601A', '#6A4FC2', '#7A4E2B'],
};
