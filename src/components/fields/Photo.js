import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import usePhotoAddress from '../../hooks/usePhotoAddress.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import Icon from '../Icon.js';
import Text from '../Text.js';

/** A photo by its hash, filling its parent. `whole` shows all of it, and says why when it is missing. */
const Photo = ({ hash, label, whole }) => {
  const { data: uri, isError } = usePhotoAddress(hash);
  if (uri) {
    return (
      <Image
        alt={label}
        accessibilityLabel={label}
        source={{ uri }}
        resizeMode={whole ? 'contain' : 'cover'}
        resizeMethod='resize'
        style={styles.fill}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.missing]}>
      {isError ? (
        <Icon name='cloud-off-outline' color='muted' />
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={theme.colors.muted} />
      )}
      {isError && whole && <Text style={styles.words}>{t('photo_not_here')}</Text>}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: theme.colors.tint },
  missing: { alignItems: 'center', justifyContent: 'center' },
  words: { padding: theme.space.lg, textAlign: 'center' },
});

export default Photo;
