import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import useKeyboardRoom from '../hooks/useKeyboardRoom.js';
import useWide from '../hooks/useWide.js';
import { t } from '../i18n/i18n.js';
import { SheetQueue, useSheetTurn } from '../platform/presenting.js';
import theme from '../themes/theme.js';
import FormScroll from './FormScroll.js';
import IconButton from './IconButton.js';
import Scrim from './Scrim.js';
import Text, { TextGrowth } from './Text.js';
import Toasts from './Toasts.js';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A modal sheet from the foot of a phone, or a dialog on a tablet. Render it only while it is open.
 * `flush` drops the padding, for rows. `tall` gives a fixed height and no scrolling, for a List.
 */
const Sheet = ({ title, onClose, footer, flush, tall, scrollRef, children }) => {
  const wide = useWide();
  const showing = useSheetTurn();
  const [opened] = useState([]);
  const { covered, cramped, insets, onLayout } = useKeyboardRoom();
  const gap = cramped ? 0 : theme.space.xl;
  const around = { paddingTop: insets.top + gap, paddingBottom: covered };
  const frame = wide
    ? [styles.dialog, { marginBottom: insets.bottom + gap }]
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={showing}
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <SheetQueue value={opened}>
        <View
          testID='sheet'
          style={[styles.scrim, wide && styles.centred, around]}
          onLayout={onLayout}
          onAccessibilityEscape={onClose}
        >
          <Scrim onPress={onClose} />
          <View style={[styles.sheet, frame, tall && styles.tall]}>
            <View style={styles.top}>
              <Text
                role='heading'
                aria-level={2}
                variant='heading'
                maxFontSizeMultiplier={theme.growth.overMap}
                style={styles.fill}
              >
                {title}
              </Text>
              <IconButton icon='close' label={t('close')} onPress={onClose} />
            </View>
            <TextGrowth value={null}>
              {tall ? (
                <View style={styles.fill}>{children}</View>
              ) : (
                <FormScroll ref={scrollRef} contentContainerStyle={!flush && styles.padded}>
                  {children}
                </FormScroll>
              )}
            </TextGrowth>
            {footer && (
              <View style={[styles.footer, cramped && styles.hidden]}>
                <TextGrowth value={theme.growth.overMap}>{footer}</TextGrowth>
              </View>
            )}
          </View>
        </View>
        <Toasts />
      </SheetQueue>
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
  dialog: { width: 520, borderRadius: 12 },
  tall: { height: 640 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.space.xs,
    paddingLeft: theme.space.lg,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  padded: { gap: theme.space.lg, padding: theme.space.lg },
  footer: { gap: theme.space.sm, padding: theme.space.lg, paddingTop: theme.space.sm },
});

export default Sheet;
