import { StyleSheet, View } from 'react-native';
import { useResolveItems } from '../../hooks/useSyncItems.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Button from '../Button.js';
import { confirm } from '../notices.js';
import ProblemBanner from '../ProblemBanner.js';

/** Retry or Restore, and Discard, for one `item` with its `title`, or for all `count` of a kind. */
const SyncChoices = ({ kind, item, title, count = 1, mayPutBack = item.mayPutBack }) => {
  const resolving = useResolveItems();
  const [keep, drop] = [
    kind === 'rejected' ? 'retry' : 'restore',
    // What is in the trash stays there: only the notice goes.
    kind === 'trashed' ? 'sync_dismiss' : 'discard',
  ];
  const labelled = (key) => ({
    label: item ? t(key) : t('sync_all', { action: t(key) }),
    'aria-label': item && `${t(key)}: ${title}`,
    disabled: resolving.isPending,
  });
  const onDrop = async () => {
    const question = {
      title: t('sync_discard_title', { count }),
      message: t('sync_discard_message'),
      action: t('discard'),
    };
    if (kind === 'trashed' || (await confirm(question))) resolving.mutate({ item, kind });
  };
  return (
    <>
      <View style={styles.choices}>
        {mayPutBack && (
          <Button
            kind='quiet'
            {...labelled(keep)}
            onPress={() => resolving.mutate({ item, kind, keep: true })}
          />
        )}
        <Button kind='text' {...labelled(drop)} onPress={onDrop} />
      </View>
      <ProblemBanner error={resolving.error} />
    </>
  );
};

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.space.sm,
    marginTop: theme.space.xs,
  },
});

export default SyncChoices;
