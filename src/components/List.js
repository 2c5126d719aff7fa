import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import Loading from './Loading.js';

const idOf = (item) => item.id;
const NOT_ANCHORED = { disabled: true };

/** A list of any length. `data` is undefined while it loads; `empty` shows when it has no rows. */
const List = ({ data, empty, ...props }) => {
  if (!data) return <Loading />;
  return (
    <FlashList
      data={data}
      keyExtractor={idOf}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={NOT_ANCHORED}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // Room for the floating button below the last row.
  content: { paddingBottom: 88 },
});

export default List;
