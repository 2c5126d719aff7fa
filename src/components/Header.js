import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useBackButton from '../hooks/useBackButton.js';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import Button from './Button.js';
import IconButton from './IconButton.js';
import SyncIndicator from './SyncIndicator.js';
import Text, { TextGrowth } from './Text.js';

/**
 * The top of every screen. A tab's `home` is the sky band with the sync icon; any other has a back
 * chevron. `action` is one `{ label, onPress }` at the right, `right` any controls, and `children`
 * go below the title. `narrow` lines it up with a page's column on a wide screen.
 */
const Header = ({ title, home, narrow, action, right, onBack, children }) => {
  const navigation = useContext(NavigationContext);
  const { top, left, right: rightInset } = useSafeAreaInsets();
  useBackButton(onBack);
  const goBack = onBack ?? (!home && navigation?.canGoBack() && (() => navigation.goBack()));
  return (
    <View
      style={[
        home ? styles.band : styles.plain,
        { paddingTop: top, paddingLeft: left, paddingRight: rightInset },
      ]}
    >
      <View style={[styles.bar, narrow && styles.column]}>
        {goBack && <IconButton icon='chevron-left' label={t('back')} onPress={goBack} />}
        <Text
          role='heading'
          variant='title'
          numberOfLines={2}
          maxFontSizeMultiplier={theme.growth.bar}
          style={[styles.title, !goBack && styles.indent]}
        >
          {title}
        </Text>
        {right}
        {action && (
          <TextGrowth value={theme.growth.bar}>
            <Button kind='text' {...action} style={styles.action} />
          </TextGrowth>
        )}
        {home && <SyncIndicator />}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  band: { backgroundColor: theme.colors.band },
  plain: {
    backgroundColor: theme.colors.page,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: theme.space.xs,
  },
  column: theme.column,
  title: { flex: 1, minWidth: 0 },
  action: { maxWidth: '35%' },
  indent: { marginLeft: theme.space.md },
});

export default Header;
