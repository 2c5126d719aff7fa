import { describeProblem } from '../i18n/i18n.js';
import Banner from './Banner.js';

/** An error in place, worded for the user; nothing when there is none. */
const ProblemBanner = ({ error, ...props }) =>
  error ? <Banner tone='error' message={describeProblem(error)} {...props} /> : null;

export default ProblemBanner;
