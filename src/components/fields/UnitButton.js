import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatUnit } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Icon from '../Icon.js';
import OptionSheet from '../OptionSheet.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

/** The unit at the right of a number, when there is a choice of them. */
const UnitButton = ({ label, units, value, onChange }) => {
  const [open, setOpen] = useState(false);
  const title = t('fill_unit_of', { label });
  return (
    <>
      <Touchable
        aria-label={`${title}: ${formatUnit(value)}`}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Text>{formatUnit(value)}</Text>
        <Icon name='chevron-down' color='muted' />
      </Touchable>
      {open && (
        <OptionSheet
          {...{ title, value, onChange }}
          options={units.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  },
});

export default UnitButton;
