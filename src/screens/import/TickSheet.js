import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { textMatcher } from '../../../rules/text.js';
import { dotted, kindLabel, sizeLabel } from '../../components/assetLook.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import { toggled } from '../../components/choices.js';
import EmptyState from '../../components/EmptyState.js';
import List from '../../components/List.js';
import OptionRow from '../../components/OptionRow.js';
import SearchBox from '../../components/SearchBox.js';
import Sheet from '../../components/Sheet.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

/** Every shape with its tick. Ticking or unticking all takes those that the search shows. */
const TickSheet = ({ drafts, unticked: before, onChange, onClose }) => {
  const unitSystem = useUnitSystem();
  const [query, setQuery] = useState('');
  // Kept here until the sheet closes, so that a tick does not wait for the map to redraw.
  const [unticked, setUnticked] = useState(before);
  const leftOut = useMemo(() => new Set(unticked), [unticked]);
  const shown = useMemo(() => {
    const matches = textMatcher(query);
    return drafts.filter(({ name, farm, grower }) => matches(`${name} ${farm} ${grower}`));
  }, [drafts, query]);

  const allTicked = shown.every(({ id }) => !leftOut.has(id));
  const tickAll = () => {
    const ids = new Set(shown.map(({ id }) => id));
    setUnticked(allTicked ? [...unticked, ...ids] : unticked.filter((id) => !ids.has(id)));
  };
  const close = () => {
    onChange(unticked);
    onClose();
  };
  const ticked = drafts.filter(({ id }) => !leftOut.has(id)).length;
  return (
    <Sheet
      tall
      title={t('import_ticked', { ticked, count: drafts.length })}
      onClose={close}
      footer={
        <ButtonRow>
          <Button
            kind='outline'
            label={t(allTicked ? 'import_tick_none' : 'import_tick_all')}
            onPress={tickAll}
          />
          <Button label={t('done')} onPress={close} />
        </ButtonRow>
      }
    >
      <SearchBox value={query} onChange={setQuery} style={styles.search} />
      <List
        data={shown}
        extraData={leftOut}
        empty={<EmptyState message={t('no_matches')} />}
        renderItem={({ item }) => (
          <OptionRow
            label={item.name}
            detail={dotted(
              kindLabel(item),
              sizeLabel(item.size, unitSystem),
              item.grower,
              item.farm,
            )}
            checked={!leftOut.has(item.id)}
            onPress={() => setUnticked(toggled(unticked, item.id))}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ search: { margin: theme.space.md } });

export default TickSheet;
