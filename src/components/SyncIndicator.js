import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import SyncSheet from './sync/SyncSheet.js';
import useSyncLook from './sync/useSyncLook.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** The header's online label and cloud, with the number of unsynced items. It opens the sync sheet. */
const SyncIndicator = () => {
  const [open, setOpen] = useState(false);
  const look = useSyncLook();
  if (!look) return null;
  const { link, headline, icon, attention, pending } = look;
  const count = attention || pending;
  return (
    <>
      <Touchable
        aria-label={t('sync_indicator', { link, headline })}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Text
          variant='tab'
          numberOfLines={2}
          maxFontSizeMultiplier={theme.growth.bar}
          style={styles.link}
        >
          {link}
        </Text>
        <Icon name={icon} size={26} />
        {count > 0 && (
          <View style={[styles.count, attention > 0 && styles.urgent]}>
            <Text variant='tab' color='page' maxFontSizeMultiplier={theme.growth.bar}>
              {count > 99 ? '99+' : count}
            </Text>
          </View>
        )}
      </Touchable>
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: theme.space.sm,
    paddingRight: theme.space.md,
  },
  link: { maxWidth: 88, textAlign: 'right' },
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: theme.space.xs,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: theme.colors.text,
  },
  urgent: { backgroundColor: theme.colors.action },
});

export default SyncIndicator;
