import Problem from '../../../rules/problem.js';

const LONGEST_STRETCH_MS = 60;

/**
 * A `step(done)` for a long job to await. Now and then it reports progress and lets the screen
 * draw and take a tap; once `signal` is aborted it throws the Problem `cancelled`.
 */
const pacedStep = ({ onProgress, signal } = {}) => {
  let rested = 0;
  const checkSignal = () => {
    if (signal?.aborted) throw new Problem('cancelled');
  };
  const rest = async (done) => {
    onProgress(done);
    await new Promise((resolve) => {
      setTimeout(resolve);
    });
    rested = Date.now();
    checkSignal();
  };
  return (done) =>
    onProgress && Math.abs(Date.now() - rested) >= LONGEST_STRETCH_MS ? rest(done) : checkSignal();
};

export default pacedStep;
