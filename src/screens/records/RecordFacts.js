import { useNavigation } from '@react-navigation/native';
import { boxAround } from '../../../rules/records/position.js';
import Button from '../../components/Button.js';
import Detail from '../../components/Detail.js';
import showOnMap from '../../components/map/showOnMap.js';
import Section from '../../components/Section.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { describePosition, describeWeather, describeWeatherSource } from '../../i18n/answers.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import DetailGrid, { DetailCell } from './DetailGrid.js';

/** What every record carries beside its answers. */
const RecordFacts = ({ record, version, names }) => {
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const { weather, areaHa, lat } = record;
  const facts = {
    record_author: names.get(record.authorId),
    record_area: areaHa > 0 && formatArea(areaHa, unitSystem),
    record_form: t('record_version', version),
    record_weather:
      weather && `${describeWeather(weather, unitSystem)} (${describeWeatherSource(weather)})`,
    record_position: lat !== null && describePosition(record, unitSystem),
  };
  return (
    <Section title={t('record_details')}>
      <DetailGrid>
        {Object.entries(facts)
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <DetailCell key={label} text={value}>
              <Detail label={t(label)} value={value} />
            </DetailCell>
          ))}
      </DetailGrid>
      {lat !== null && (
        <Button
          kind='quiet'
          icon='map-marker-outline'
          label={t('record_show_on_map')}
          onPress={() => showOnMap(navigation, { bbox: boxAround(record) })}
        />
      )}
    </Section>
  );
};

export default RecordFacts;
