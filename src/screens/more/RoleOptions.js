import { View } from 'react-native';
import { ROLES } from '../../../rules/roles.js';
import OptionRow from '../../components/OptionRow.js';
import { t } from '../../i18n/i18n.js';

/** The three roles, each with what it may do. */
const RoleOptions = ({ value, onChange }) => (
  <View role='radiogroup' aria-label={t('role')}>
    {ROLES.map((role) => (
      <OptionRow
        key={role}
        flush
        role='radio'
        label={t(`role_${role}`)}
        detail={t(`role_${role}_may`)}
        checked={role === value}
        onPress={() => onChange(role)}
      />
    ))}
  </View>
);

export default RoleOptions;
