import { useNavigation } from '@react-navigation/native';
import { isManager } from '../../../rules/roles.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Text from '../../components/Text.js';
import { useMe, useUnitSystem } from '../../hooks/useMembers.js';
import { useGdd } from '../../hooks/useWeather.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { describeGdd, formatGddTotal, hasDays } from '../../i18n/measures.js';
import GddChart from './GddChart.js';

/** Cumulative GDD for a `period` (`{ stationId, from, until }`), or how to get it if there is no station. */
const GddCard = ({ period, chartHeight, style, children }) => {
  const navigation = useNavigation();
  const [manager, unitSystem, gdd] = [isManager(useMe()), useUnitSystem(), useGdd(period)];
  const { stationId } = period;
  return (
    <Card role='group' aria-label={t('gdd_title')} title={t('gdd_title')} style={style}>
      {!stationId && <Text>{t('gdd_no_station')}</Text>}
      {!stationId && manager && (
        <Button
          kind='outline'
          label={t('weather_name_station')}
          onPress={() => navigation.navigate('GddSettings')}
        />
      )}
      {gdd && (
        <>
          <Text variant={hasDays(gdd) ? 'figure' : 'body'}>{formatGddTotal(gdd, unitSystem)}</Text>
          <Text variant='small' color='muted'>
            {describeGdd(gdd, unitSystem)}
          </Text>
          {hasDays(gdd) && <GddChart gdd={gdd} height={chartHeight} />}
          <Detail inline label={t('gdd_days_missing')} value={formatNumber(gdd.daysMissing)} />
          {children}
          {manager && gdd.daysMissing > 0 && (
            <Button
              kind='outline'
              label={t('gdd_fill_gaps')}
              onPress={() => navigation.navigate('Weather', { stationId, from: gdd.from })}
            />
          )}
        </>
      )}
    </Card>
  );
};

export default GddCard;
