import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../rules/forms/schema.js';
import { textMatcher } from '../../../rules/text.js';
import { COMMON_UNITS, tidyUnit, unitInSystem } from '../../../rules/units.js';
import Button from '../../components/Button.js';
import { isChosen, toggled } from '../../components/choices.js';
import List from '../../components/List.js';
import OptionRow from '../../components/OptionRow.js';
import PickerField from '../../components/PickerField.js';
import SearchBox from '../../components/SearchBox.js';
import Sheet from '../../components/Sheet.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatUnit } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import { nameOfUnit } from './words.js';

const matching = (units, query) => {
  const typed = tidyUnit(query).slice(0, LIMITS.unit);
  if (!typed) return units;
  const matches = textMatcher(query);
  const found = units.filter((unit) => matches(`${unit} ${nameOfUnit(unit)}`));
  // What was typed is always on offer: first if it is a known unit, and last if it is the farm's own.
  return [...new Set(nameOfUnit(typed) ? [typed, ...found] : [...found, typed])];
};

/** Picks a unit, or several if `multiple`, by name or by typing a new one. */
const UnitField = ({ value, onChange, multiple, ...field }) => {
  const unitSystem = useUnitSystem();
  const [units, setUnits] = useState(null);
  const [query, setQuery] = useState('');
  const chosen = [value ?? []].flat();
  const close = () => setUnits(null);
  const open = () => {
    const local = COMMON_UNITS.filter((unit) => unitInSystem(unit, unitSystem) === unit);
    setQuery('');
    setUnits([...new Set([...chosen, ...local, ...COMMON_UNITS])]);
  };
  const choose = (unit) => {
    if (!multiple) close();
    onChange(multiple ? toggled(value, unit) : unit);
  };
  return (
    <>
      <PickerField
        {...field}
        text={chosen.map(formatUnit).join(', ')}
        placeholder={t('none')}
        onPress={open}
        onClear={() => onChange(multiple ? [] : null)}
      />
      {units && (
        <Sheet
          tall
          title={field.label}
          onClose={close}
          footer={multiple && <Button label={t('done')} onPress={close} />}
        >
          <SearchBox
            label={t('builder_unit_search')}
            value={query}
            onChange={setQuery}
            style={styles.search}
          />
          <List
            data={matching([...new Set([...units, ...chosen])], query)}
            extraData={value}
            keyExtractor={String}
            renderItem={({ item }) => (
              <OptionRow
                role={multiple ? 'checkbox' : 'radio'}
                label={formatUnit(item)}
                detail={nameOfUnit(item) || t('builder_own_unit')}
                checked={isChosen(value, item, multiple)}
                onPress={() => choose(item)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ search: { margin: theme.space.md } });

export default UnitField;
