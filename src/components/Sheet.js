import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useWide from '../hooks/useWide.js';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import IconButton from './IconButton.js';
import Scrim from './Scrim.js';
import Text from './Text.js';

/**
 * A modal sheet from the foot of a phone, or a dialog on a tablet. Render it only while it is open.
 * `flush` drops the padding, for rows. `tall` gives a fixed height and no scrolling, for a List.
 */
const Sheet = ({ title, onClose, footer, flush, tall, scrollRef, children }) => {
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior='padding'
        style={[styles.scrim, wide && styles.centred, { paddingTop: top + theme.space.xl }]}
      >
        <Scrim onPress={onClose} />
        <View
          style={[
            styles.sheet,
            wide ? styles.dialog : { paddingBottom: bottom },
            tall && styles.tall,
          ]}
        >
          <View style={styles.top}>
            <Text role='heading' aria-level={2} variant='heading' style={styles.fill}>
              {title}
            </Text>
            <IconButton icon='close' label={t('close')} onPress={onClose} />
          </View>
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps='handled'
              contentContainerStyle={!flush && styles.padded}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    backgroundColor: theme.colors.page,
  },
  dialog: { width: 520, borderRadius: 12, marginBottom: theme.space.xl },
  tall: { height: 640 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.space.xs,
    paddingLeft: theme.space.lg,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  fill: { flex: 1 },
  padded: { gap: theme.space.lg, padding: theme.space.lg },
  footer: { gap: theme.space.sm, padding: theme.space.lg, paddingTop: theme.space.sm },
});

export default Sheet;
