import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const SearchBox = ({ label = t('search'), value, onChange, style }) => (
  <View style={[styles.box, style]}>
    <Icon name='magnify' color='muted' />
    <TextInput
      role='searchbox'
      aria-label={label}
      placeholder={label}
      placeholderTextColor={theme.colors.muted}
      autoCorrect={false}
      autoCapitalize='none'
      enterKeyHint='search'
      value={value}
      onChangeText={onChange}
      style={styles.input}
    />
    {Boolean(value) && <IconButton icon='close' label={t('clear')} onPress={() => onChange('')} />}
  </View>
);

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingLeft: theme.space.md,
    borderRadius: theme.radius,
    borderWidth: 1,
    borderColor: theme.colors.band,
    backgroundColor: theme.colors.page,
  },
  input: {
    ...theme.type.body,
    flex: 1,
    minWidth: 0,
    minHeight: theme.touch,
    color: theme.colors.text,
  },
});

export default SearchBox;
