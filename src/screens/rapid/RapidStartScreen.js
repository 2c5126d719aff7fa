import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { boundsOf } from '../../../rules/hierarchy.js';
import { isAdmin } from '../../../rules/roles.js';
import AssetPicker from '../../components/AssetPicker.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Chips from '../../components/Chips.js';
import MapView from '../../components/map/MapView.js';
import NumberField from '../../components/NumberField.js';
import Page from '../../components/Page.js';
import SelectField from '../../components/SelectField.js';
import Toggle from '../../components/Toggle.js';
import { useMe } from '../../hooks/useMembers.js';
import { useTemplates } from '../../hooks/useTemplates.js';
import { useAction, useRow } from '../../hooks/useWorkspace.js';
import { formatQuantity } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { startSession } from '../../services/rapid.js';
import theme from '../../themes/theme.js';
import useFieldUnderfoot from '../records/fill/useFieldUnderfoot.js';
import useGrid from './useGrid.js';

const CATEGORY = { scout: 'scouting', soil: 'soil' };
const PLACES = ['field', 'zone', 'feature'];

const RapidStartScreen = ({ navigation, route }) => {
  const [assetId, setAssetId] = useState(route.params?.assetId ?? null);
  const [mode, setMode] = useState('scout');
  const [picked, setPicked] = useState({});
  const [gridded, setGridded] = useState(true);
  const [tried, setTried] = useState(false);
  const [underfootId, setUnderfootId] = useState(null);
  useFieldUnderfoot(!assetId, ({ id }) => {
    setAssetId(id);
    setUnderfootId(id);
  });
  const asset = useRow('assets', assetId);
  const templates = useTemplates();
  const admin = isAdmin(useMe());
  const wanted = mode === 'soil' && gridded && Boolean(asset);
  const grid = useGrid(asset?.geometry, wanted);
  const markers = useMemo(
    () =>
      grid.positions?.map((position, i) => ({
        id: `${i}`,
        position,
        label: `${i + 1}`,
        style: 'hollow',
      })),
    [grid.positions],
  );
  const starting = useAction(startSession, {
    onSuccess: ({ id }) => {
      navigation.goBack();
      navigation.navigate('RapidSession', { sessionId: id });
    },
  });

  const suits = ({ category }) => category === CATEGORY[mode];
  const forms = [...(templates ?? [])].sort((a, b) => suits(b) - suits(a));
  const templateId = picked[mode] ?? forms.find(suits)?.id ?? null;
  const start = () => {
    setTried(true);
    if (!asset || !templateId || grid.error) return;
    starting.mutate({ assetId, templateId, mode, gridSpacingM: wanted ? grid.spacingM : null });
  };
  const gallery = {
    label: t('starter_gallery'),
    onPress: () => navigation.navigate('StarterGallery'),
  };
  return (
    <Page
      title={t('rapid_new')}
      footer={<Button label={t('rapid_start')} busy={starting.isPending} onPress={start} />}
    >
      <Chips
        hideLabel
        label={t('rapid_mode')}
        options={Object.keys(CATEGORY).map((value) => ({
          value,
          label: t(`rapid_mode_${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <AssetPicker
        required
        label={t('level_field')}
        levels={PLACES}
        value={assetId}
        hint={assetId && assetId === underfootId && t('fill_asset_from_gps')}
        error={tried && !assetId && t('rapid_field_needed')}
        onChange={setAssetId}
      />
      <SelectField
        required
        label={t('rapid_form')}
        options={forms.map(({ id, name }) => ({ value: id, label: name }))}
        value={templateId}
        error={tried && !templateId && t('rapid_form_needed')}
        onChange={(id) => setPicked({ ...picked, [mode]: id })}
      />
      {templates?.length === 0 && (
        <Banner message={t('rapid_no_forms')} action={admin && gallery} />
      )}
      {mode === 'soil' && <Toggle label={t('rapid_grid')} value={gridded} onChange={setGridded} />}
      {wanted && (
        <>
          <Chips
            label={t('rapid_presets')}
            options={grid.presets}
            value={grid.spacing}
            onChange={grid.setSpacing}
          />
          <NumberField
            label={t('rapid_spacing')}
            unit={grid.unit}
            value={grid.spacing}
            onChange={grid.setSpacing}
            error={grid.error}
            hint={markers && t('rapid_point_count', { count: markers.length })}
          />
          {Boolean(grid.fits) && (
            <Button
              kind='quiet'
              label={t('rapid_use_spacing', { spacing: formatQuantity(grid.fits, grid.unit) })}
              onPress={() => grid.setSpacing(grid.fits)}
            />
          )}
          <View pointerEvents='none' style={styles.preview}>
            <MapView controls={false} fit={boundsOf(asset)} markers={markers} />
          </View>
        </>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 300, overflow: 'hidden', borderRadius: theme.radius },
});

export default RapidStartScreen;
