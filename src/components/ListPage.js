import { StyleSheet, View } from 'react-native';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import Button from './Button.js';
import Header from './Header.js';
import IconButton from './IconButton.js';
import Screen from './Screen.js';
import SearchBox from './SearchBox.js';
import { TextGrowth } from './Text.js';

/**
 * A page around a List. `search` is `{ label, value, onChange }`, `filter` is `{ active, onPress }`,
 * and `add` is the floating `{ label, onPress }`. Other props are Header's.
 */
const ListPage = ({ search, filter, add, footer, children, ...header }) => (
  <Screen
    footer={footer}
    header={
      <Header narrow {...header}>
        {search && (
          <View style={styles.tools}>
            <SearchBox {...search} style={styles.search} />
            {filter && (
              <IconButton kind='boxed' icon='tune-variant' label={t('filter')} {...filter} />
            )}
          </View>
        )}
      </Header>
    }
  >
    <View style={styles.column}>
      {children}
      <TextGrowth value={theme.growth.overMap}>
        {add && <Button icon='plus' {...add} style={styles.add} />}
      </TextGrowth>
    </View>
  </Screen>
);

const styles = StyleSheet.create({
  tools: {
    ...theme.column,
    flexDirection: 'row',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingBottom: theme.space.md,
  },
  search: { flex: 1 },
  column: { ...theme.column, flex: 1 },
  add: {
    ...theme.shadow,
    position: 'absolute',
    right: theme.space.lg,
    bottom: theme.space.lg,
    maxWidth: '90%',
  },
});

export default ListPage;
