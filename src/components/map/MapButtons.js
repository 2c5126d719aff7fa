import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import IconButton from '../IconButton.js';
import useLocate from './useLocate.js';

/** Zoom buttons for gloves and mice, and the ways back to the farm and to the user. */
const MapButtons = ({ move, everything }) => {
  const locate = useLocate((center) => move({ center }));
  return (
    <View style={styles.column}>
      <View style={styles.group}>
        {locate.isPending ? (
          <ActivityIndicator
            aria-label={t('map_locating')}
            color={theme.colors.text}
            style={styles.busy}
          />
        ) : (
          <IconButton
            icon='crosshairs-gps'
            label={t('map_locate')}
            onPress={() => locate.mutate()}
          />
        )}
        {everything && (
          <IconButton
            icon='fit-to-screen-outline'
            label={t('map_zoom_all')}
            onPress={() => move({ bbox: everything })}
          />
        )}
      </View>
      <View style={styles.group}>
        <IconButton icon='plus' label={t('map_zoom_in')} onPress={() => move({ by: 1 })} />
        <IconButton icon='minus' label={t('map_zoom_out')} onPress={() => move({ by: -1 })} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // On a low map the groups wrap to stand side by side.
  column: {
    position: 'absolute',
    top: theme.space.sm,
    right: theme.space.sm,
    bottom: theme.space.sm,
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: theme.space.sm,
    pointerEvents: 'box-none',
  },
  group: { ...theme.shadow, borderRadius: theme.radius, backgroundColor: theme.colors.page },
  busy: { width: theme.touch, height: theme.touch },
});

export default memo(MapButtons);
