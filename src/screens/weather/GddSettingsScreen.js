import { useState } from 'react';
import { isManager } from '../../../rules/roles.js';
import { gddInput } from '../../../rules/workInputs.js';
import Bound from '../../components/Bound.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import DateField from '../../components/DateField.js';
import Detail from '../../components/Detail.js';
import Loading from '../../components/Loading.js';
import Page from '../../components/Page.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { useMe, useUnitSystem } from '../../hooks/useMembers.js';
import { useGddSettings, useTemperatureUnit } from '../../hooks/useWeather.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { formatCelsius } from '../../i18n/measures.js';
import { saveGddSettings } from '../../services/weather.js';
import FormSheet from '../work/FormSheet.js';
import Stations from './Stations.js';
import { temperatureField, typedIn } from './temperatureField.js';

const GddSettingsScreen = () => {
  const [me, settings, unitSystem, unit] = [
    useMe(),
    useGddSettings(),
    useUnitSystem(),
    useTemperatureUnit(),
  ];
  const [editing, setEditing] = useState(false);
  if (!settings) return <Loading />;
  const { baseC, capC, seasonStart } = settings;
  return (
    <Page title={t('gdd_settings')}>
      <Section
        title={t('gdd_title')}
        action={isManager(me) && { label: t('edit'), onPress: () => setEditing(true) }}
      >
        <Card>
          <Detail inline label={t('gdd_base')} value={formatCelsius(baseC, unitSystem)} />
          <Detail inline label={t('gdd_cap')} value={formatCelsius(capC, unitSystem)} />
          <Detail
            inline
            label={t('gdd_season_start')}
            value={formatDate(seasonStart) || t('gdd_new_year')}
          />
        </Card>
        <Text variant='small' color='muted'>
          {t('gdd_explained')}
        </Text>
      </Section>
      <Stations />
      {editing && (
        <FormSheet
          title={t('gdd_title')}
          schema={gddInput(unit)}
          values={{ baseC: typedIn(unit, baseC), capC: typedIn(unit, capC), seasonStart }}
          save={saveGddSettings}
          onClose={() => setEditing(false)}
        >
          {({ control }) => (
            <>
              <ButtonRow>
                <Bound {...temperatureField(control, unit)} name='baseC' label={t('gdd_base')} />
                <Bound {...temperatureField(control, unit)} name='capC' label={t('gdd_cap')} />
              </ButtonRow>
              <Bound
                as={DateField}
                control={control}
                name='seasonStart'
                label={t('gdd_season_start')}
                hint={t('gdd_season_start_hint')}
              />
            </>
          )}
        </FormSheet>
      )}
    </Page>
  );
};

export default GddSettingsScreen;
