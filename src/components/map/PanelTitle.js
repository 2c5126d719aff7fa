import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import IconButton from '../IconButton.js';
import Text from '../Text.js';

/** The top line of the map's panel. `children` are further buttons. */
const PanelTitle = ({ title, subtitle, onClose, children }) =>
  Boolean(title || onClose || children) && (
    <View style={styles.row}>
      <View style={styles.words}>
        {Boolean(title) && (
          <Text role='heading' aria-level={2} variant='title' numberOfLines={2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant='small' color='muted'>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
      {onClose && <IconButton icon='close' label={t('close')} onPress={onClose} />}
    </View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -theme.space.md },
  words: { flex: 1 },
});

export default PanelTitle;
