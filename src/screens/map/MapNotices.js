import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isManager } from '../../../rules/roles.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import OverMap from '../../components/map/OverMap.js';
import useLocate from '../../components/map/useLocate.js';
import Text from '../../components/Text.js';
import { useAssetsById } from '../../hooks/useAssets.js';
import { useMapIndex } from '../../hooks/useMapData.js';
import { useMe } from '../../hooks/useMembers.js';
import { useReentry } from '../../hooks/useSeasons.js';
import { t } from '../../i18n/i18n.js';
import { selectOnline } from '../../redux/connection.js';
import theme from '../../themes/theme.js';
import ResumeShapeBanner from '../editor/ResumeShapeBanner.js';
import { boxOfAssets } from './useMapChoice.js';

/** What the user should know at a glance, across the top of the map. `brief` leaves room for a panel. */
const MapNotices = ({ map, brief }) => {
  const online = useSelector(selectOnline);
  const manager = isManager(useMe());
  const index = useMapIndex();
  const locate = useLocate((position) => map.current?.centreOn(position));
  const closed = (useAssetsById([...(useReentry()?.keys() ?? [])]) ?? []).filter(
    ({ level }) => level === 'field',
  );
  const closedBox = boxOfAssets(closed);
  return (
    <OverMap>
      {!online && (
        <Banner icon='cloud-off-outline' message={t('map_offline')} style={theme.shadow} />
      )}
      {!brief && closedBox && (
        <Banner
          tone='warning'
          message={t('map_closed_fields', { count: closed.length })}
          action={{ label: t('map_show'), onPress: () => map.current.fitTo(closedBox) }}
          style={theme.shadow}
        />
      )}
      {!brief && <ResumeShapeBanner style={theme.shadow} />}
      {index?.bbox === null && (
        <View style={styles.card}>
          <Text>{t(manager ? 'map_empty' : 'asset_tree_empty_worker')}</Text>
          <Button
            kind='quiet'
            icon='crosshairs-gps'
            label={t('map_empty_locate')}
            busy={locate.isPending}
            onPress={() => locate.mutate()}
          />
        </View>
      )}
    </OverMap>
  );
};

const styles = StyleSheet.create({
  card: {
    ...theme.shadow,
    gap: theme.space.sm,
    padding: theme.space.md,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.page,
  },
});

export default MapNotices;
