import { StyleSheet, View } from 'react-native';
import useLargeText from '../hooks/useLargeText.js';
import theme from '../themes/theme.js';
import Avatar from './Avatar.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const Figures = ({ figure, note, below }) =>
  Boolean(figure || note) && (
    <View style={below ? styles.figuresBelow : styles.figures}>
      {Boolean(figure) && <Text style={!below && styles.figure}>{figure}</Text>}
      {Boolean(note) && (
        <Text variant='small' color='muted' style={!below && styles.figure}>
          {note}
        </Text>
      )}
    </View>
  );

/**
 * A row: a round `icon` or `initials`, a `title`, a muted `detail`, and a `figure` with its `note` at
 * the right. `children` (badges) go under the detail; `leading` and `trailing` controls sit outside
 * the tap target. `flush` drops the side padding, for rows inside a padded page. Large text takes the
 * round mark's room, and has the figure below it.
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
  leading,
  trailing,
  flush,
  children,
  ...props
}) => {
  const large = useLargeText();
  const Body = props.onPress ? Touchable : View;
  return (
    <View style={[styles.row, large && !leading && styles.wraps]}>
      {leading}
      <Body style={[styles.body, large && styles.roomy, flush && styles.flush]} {...props}>
        {Boolean(icon || initials) && !large && (
          <Avatar icon={icon} name={initials} color={iconColor} />
        )}
        <View style={styles.words}>
          <Text variant='strong' numberOfLines={large ? 4 : 2}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant='small' color='muted' numberOfLines={large ? 6 : 3}>
              {detail}
            </Text>
          )}
          {large && <Figures below {...{ figure, note }} />}
          {children}
        </View>
        {!large && <Figures {...{ figure, note }} />}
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
  wraps: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: 56,
    paddingHorizontal: theme.space.lg,
    paddingVertical: 10,
  },
  // An icon button still fits beside this, and a button of words goes below.
  roomy: { flexBasis: '68%' },
  flush: { paddingHorizontal: 0 },
  words: { flex: 1, gap: 2 },
  figures: { maxWidth: '40%', gap: 2 },
  figuresBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.space.md,
  },
  figure: { textAlign: 'right' },
});

export default ListRow;
