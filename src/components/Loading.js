import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';

const Loading = () => (
  <ActivityIndicator
    aria-label={t('loading')}
    size='large'
    color={theme.colors.muted}
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({ spinner: { flex: 1, padding: theme.space.xl } });

export default Loading;
