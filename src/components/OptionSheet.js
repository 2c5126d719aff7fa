import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { textMatcher } from '../../rules/text.js';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import Button from './Button.js';
import { isChosen, toggled } from './choices.js';
import EmptyState from './EmptyState.js';
import List from './List.js';
import OptionRow from './OptionRow.js';
import SearchBox from './SearchBox.js';
import Sheet from './Sheet.js';

const SEARCH_FROM = 13;

/**
 * A sheet of `{ value, label, detail }` options, searchable when long. `create` is an optional button
 * at its foot, and `emptyMessage` says what to do when there are no options.
 */
const OptionSheet = ({
  title,
  options,
  value,
  multiple,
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
  const row = (option) => (
    <OptionRow
      key={long ? undefined : String(option.value)}
      role={multiple ? 'checkbox' : 'radio'}
      label={option.label}
      detail={option.detail}
      checked={isChosen(value, option.value, multiple)}
      onPress={() => choose(option.value)}
    />
  );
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
