import Bound from '../../components/Bound.js';
import { t } from '../../i18n/i18n.js';

/** The `code` of a form. */
const InviteCodeField = (props) => (
  <Bound
    name='code'
    label={t('invite_code')}
    autoCapitalize='characters'
    autoCorrect={false}
    {...props}
  />
);

export default InviteCodeField;
