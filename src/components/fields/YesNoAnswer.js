import { t } from '../../i18n/i18n.js';
import Chips from '../Chips.js';

/** Two buttons and not a switch, so that "no" is an answer and differs from none. */
const YesNoAnswer = (input) => (
  <Chips
    clearable
    {...input}
    options={[
      { value: true, label: t('yes'), icon: 'check' },
      { value: false, label: t('no'), icon: 'close' },
    ]}
  />
);

export default YesNoAnswer;
