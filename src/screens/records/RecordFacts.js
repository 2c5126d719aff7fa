import { useNavigation } from '@react-navigation/native';
import { boxAround } from '../../../rules/records/position.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import showOnMap from '../../components/map/showOnMap.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { describePosition, describeWeather, describeWeatherSource } from '../../i18n/answers.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

/** What every record carries beside its answers. */
const RecordFacts = ({ record, version, names }) => {
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const { weather, areaHa, lat } = record;
  return (
    <Card title={t('record_details')}>
      <Detail label={t('record_author')} value={names.get(record.authorId)} />
      <Detail label={t('record_form')} value={t('record_version', version)} />
      {areaHa > 0 && <Detail label={t('record_area')} value={formatArea(areaHa, unitSystem)} />}
      <Detail
        label={t('record_weather')}
        value={
          weather && `${describeWeather(weather, unitSystem)} (${describeWeatherSource(weather)})`
        }
      />
      <Detail
        label={t('record_position')}
        value={lat !== null && describePosition(record, unitSystem)}
      />
      {lat !== null && (
        <Button
          kind='outline'
          icon='map-marker-outline'
          label={t('record_show_on_map')}
          onPress={() => showOnMap(navigation, { bbox: boxAround(record) })}
        />
      )}
    </Card>
  );
};

export default RecordFacts;
