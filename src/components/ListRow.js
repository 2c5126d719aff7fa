import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Avatar from './Avatar.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/**
 * A row: a round `icon` or `initials`, a `title`, a muted `detail`, and a `figure` with its `note` at
 * the right. `children` (badges) go under the detail; `trailing` controls sit outside the tap target.
 * `flush` drops the side padding, for rows inside a padded page.
 */
const ListRow = ({
  icon,
  iconColor,
  initials,
  title,
  detail,
  figure,
  note,
  chevron,
  trailing,
  flush,
  children,
  ...props
}) => {
  const Body = props.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Body style={[styles.body, flush && styles.flush]} {...props}>
        {Boolean(icon || initials) && <Avatar icon={icon} name={initials} color={iconColor} />}
        <View style={styles.words}>
          <Text variant='strong' numberOfLines={2}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant='small' color='muted' numberOfLines={3}>
              {detail}
            </Text>
          )}
          {children}
        </View>
        {Boolean(figure || note) && (
          <View style={styles.figures}>
            {Boolean(figure) && <Text style={styles.figure}>{figure}</Text>}
            {Boolean(note) && (
              <Text variant='small' color='muted' style={styles.figure}>
                {note}
              </Text>
            )}
          </View>
        )}
        {chevron && <Icon name='chevron-right' color='muted' />}
      </Body>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: 56,
    paddingHorizontal: theme.space.lg,
    paddingVertical: 10,
  },
  flush: { paddingHorizontal: 0 },
  words: { flex: 1, gap: 2 },
  figures: { maxWidth: '40%', gap: 2 },
  figure: { textAlign: 'right' },
});

export default ListRow;
