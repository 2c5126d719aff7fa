import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLocation from '../../hooks/useLocation.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { describePosition } from '../../i18n/answers.js';
import { t } from '../../i18n/i18n.js';
import Banner from '../Banner.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import IconButton from '../IconButton.js';
import Text from '../Text.js';
import ButtonsField from './ButtonsField.js';
import PositionSheet from './PositionSheet.js';

/** A GPS fix as a location answer. */
export const locationOf = ({ position: [lon, lat], accuracyM }) => ({ lat, lon, accuracyM });

/** A position from GPS, or from a tap on the map, which is the only way when location is refused. */
const LocationField = ({ value, onChange, assetId, ...frame }) => {
  const unitSystem = useUnitSystem();
  const { status, request } = useLocation();
  const [step, setStep] = useState(null);

  const accept = (location) => {
    setStep(null);
    onChange(location);
  };
  const onFix = useEffectEvent((fix) => (fix ? accept(locationOf(fix)) : setStep('failed')));
  // An effect, so that a slow fix never replaces a place tapped on the map meanwhile.
  useEffect(() => {
    let wanted = step === 'locating';
    if (wanted) request().then((fix) => wanted && onFix(fix));
    return () => {
      wanted = false;
    };
  }, [step, request]);
  const denied = status === 'denied';

  return (
    <ButtonsField {...frame}>
      {value && (
        <View style={styles.value}>
          <Text style={styles.words}>{describePosition(value, unitSystem)}</Text>
          <IconButton
            icon='close'
            color='muted'
            label={t('clear_named', { label: frame.label })}
            onPress={() => accept(null)}
          />
        </View>
      )}
      {((denied && !value) || step === 'failed') && (
        <Banner
          tone='warning'
          message={t(denied ? 'fill_location_denied' : 'fill_location_failed')}
        />
      )}
      <ButtonRow>
        <Button
          kind='quiet'
          icon='crosshairs-gps'
          label={t('fill_here')}
          busy={step === 'locating'}
          onPress={() => setStep('locating')}
        />
        <Button
          kind='quiet'
          icon='map-marker-outline'
          label={t('fill_on_map')}
          onPress={() => setStep('map')}
        />
      </ButtonRow>
      {step === 'map' && (
        <PositionSheet
          title={frame.label}
          {...{ value, assetId }}
          onPlaced={accept}
          onClose={() => setStep(null)}
        />
      )}
    </ButtonsField>
  );
};

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});

export default LocationField;
