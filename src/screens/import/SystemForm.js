import { useState } from 'react';
import Button from '../../components/Button.js';
import Chips from '../../components/Chips.js';
import Page from '../../components/Page.js';
import SelectField from '../../components/SelectField.js';
import TextField from '../../components/TextField.js';
import { t } from '../../i18n/i18n.js';

const WAYS = ['utm', 'epsg', 'degrees'];
const [UTM_NORTH, UTM_SOUTH, DEGREES] = [32600, 32700, '4326'];

const zoneOptions = () =>
  Array.from({ length: 60 }, (_, i) => i + 1).flatMap((zone) => {
    const detail = t('import_zone_span', { west: zone * 6 - 186, east: zone * 6 - 180 });
    return [
      { value: `${UTM_NORTH + zone}`, label: t('import_zone_north', { zone }), detail },
      { value: `${UTM_SOUTH + zone}`, label: t('import_zone_south', { zone }), detail },
    ];
  });

/**
 * The page that asks which coordinate system a file is in, below its `children`. `onChoose` is given
 * the EPSG code, and `progress` takes the main button's place.
 */
const SystemForm = ({ progress, onChoose, onOtherFile, children }) => {
  const [way, setWay] = useState('utm');
  const [zone, setZone] = useState(null);
  const [typed, setTyped] = useState('');
  const code = { utm: zone, epsg: typed.replace(/^\D+/, '').trim(), degrees: DEGREES }[way];
  const action = {
    label: t('import_other_file'),
    onPress: onOtherFile,
    disabled: Boolean(progress),
  };
  const footer = progress || (
    <Button label={t('import_system_use')} disabled={!code} onPress={() => onChoose(code)} />
  );
  return (
    <Page title={t('import_title')} action={action} footer={footer}>
      {children}
      <Chips
        label={t('import_system')}
        hint={t('import_system_hint')}
        options={WAYS.map((value) => ({ value, label: t(`import_system_${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'utm' && (
        <SelectField
          label={t('import_system_utm')}
          options={zoneOptions()}
          value={zone}
          onChange={setZone}
        />
      )}
      {way === 'epsg' && (
        <TextField
          label={t('import_system_epsg')}
          hint={t('import_epsg_hint')}
          inputMode='numeric'
          value={typed}
          onChange={setTyped}
        />
      )}
    </Page>
  );
};

export default SystemForm;
