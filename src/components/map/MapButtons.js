import { memo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Problem from '../../../rules/problem.js';
import { t } from '../../i18n/i18n.js';
import { locationState, requestLocation } from '../../services/location.js';
import theme from '../../themes/theme.js';
import IconButton from '../IconButton.js';
import { showProblem } from '../notices.js';

/** Centres a map on the user, or says why it cannot. */
export const goToMe = async (centreOn) => {
  const fix = await requestLocation();
  if (fix) centreOn(fix.position);
  else
    showProblem(
      new Problem(`location_${locationState().status === 'denied' ? 'denied' : 'unavailable'}`),
    );
};

/** Zoom buttons for gloves and mice, and the ways back to the farm and to the user. */
const MapButtons = ({ move, everything }) => {
  const [locating, setLocating] = useState(false);
  const locate = async () => {
    setLocating(true);
    await goToMe((center) => move({ center }));
    setLocating(false);
  };
  return (
    <View style={styles.column}>
      <View style={styles.group}>
        {locating ? (
          <ActivityIndicator
            aria-label={t('map_locating')}
            color={theme.colors.text}
            style={styles.busy}
          />
        ) : (
          <IconButton icon='crosshairs-gps' label={t('map_locate')} onPress={locate} />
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
