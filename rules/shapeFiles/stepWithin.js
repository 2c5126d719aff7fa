/** Reports a part of a job, from `from` to `to`, to the `step` of the whole. */
const stepWithin = (step, from, to) => (done) => step(from + (to - from) * done);

export default stepWithin;
