import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { textMatcher } from '../../rules/text.js';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import Button from './Button.js';
import { isChosen, toggled } from './choices.js';
import EmptyState from './EmptyState.js';
import List from './List.js';
import ListRow from './ListRow.js';
import OptionRow from './OptionRow.js';
import SearchBox from './SearchBox.js';
import Sheet from './Sheet.js';

const SEARCH_FROM = 13;

/**
 * A sheet of `{ value, label, detail }` options, searchable when long. `create` is an optional button
 * at its foot, and `emptyMessage` says what to do when there are no options. A `menu` marks nothing as
 * chosen, and shows each option's `icon`.
 */
const OptionSheet = ({
  title,
  options,
  value,
  multiple,
  menu,
  onChange,
  onClose,
  create,
  emptyMessage,
}) => {
  const [query, setQuery] = useState('');
  const long = options.length >= SEARCH_FROM;
  const shown = useMemo(() => {
    const matches = textMatcher(query);
    return query
      ? options.filter(({ label, detail }) => matches(`${label} ${detail ?? ''}`))
      : options;
  }, [options, query]);

  const choose = (option) => {
    if (!multiple) onClose();
    onChange(multiple ? toggled(value, option) : option);
  };
  const row = ({ value: option, label, detail, icon }) => {
    const [key, onPress] = [long ? undefined : String(option), () => choose(option)];
    return menu ? (
      <ListRow key={key} title={label} {...{ icon, detail, onPress }} />
    ) : (
      <OptionRow
        key={key}
        role={multiple ? 'checkbox' : 'radio'}
        checked={isChosen(value, option, multiple)}
        {...{ label, detail, onPress }}
      />
    );
  };
  const footer = (create || multiple) && (
    <>
      {create && <Button kind='outline' icon='plus' {...create} />}
      {multiple && <Button label={t('done')} onPress={onClose} />}
    </>
  );

  return (
    <Sheet flush tall={long} title={title} onClose={onClose} footer={footer}>
      {!options.length && <EmptyState message={emptyMessage ?? t('none')} />}
      {long ? (
        <>
          <SearchBox value={query} onChange={setQuery} style={styles.search} />
          <List
            data={shown}
            extraData={value}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => row(item)}
            empty={<EmptyState message={t('no_matches')} />}
          />
        </>
      ) : (
        options.map(row)
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({ search: { margin: theme.space.md } });

export default OptionSheet;
