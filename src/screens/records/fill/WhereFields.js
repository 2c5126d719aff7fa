import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { isGiven } from '../../../../rules/forms/answers.js';
import { isTreatedArea } from '../../../../rules/records/areas.js';
import { placesOf } from '../../../../rules/records/paths.js';
import { convert, SYSTEM_UNITS } from '../../../../rules/units.js';
import AssetPicker, { AssetOptions } from '../../../components/AssetPicker.js';
import Button from '../../../components/Button.js';
import { t } from '../../../i18n/i18n.js';
import theme from '../../../themes/theme.js';
import BatchAreas from './BatchAreas.js';
import useFieldUnderfoot from './useFieldUnderfoot.js';

const WITH_AREA = ['field', 'zone'];

// A treated area typed for one field stays that field's when more are added.
const moveTypedArea = ({ answers, details, unitSystem }, assetId) =>
  placesOf(answers.fields, answers.read().values)
    .filter(({ field, answer }) => isTreatedArea(field) && isGiven(answer))
    .forEach(({ path, answer: { value, unit } }) => {
      answers.enter(path, null);
      if (!assetId || value === null) return;
      details.setValue(`areas.${assetId}`, convert(value, unit, SYSTEM_UNITS[unitSystem].area));
    });

/** The asset of a record, or the several fields of one job. */
const WhereFields = ({ form, opened: { stored, editing, assetRequired } }) => {
  const { details } = form;
  const { field, fieldState } = useController({ control: details.control, name: 'assetIds' });
  const ids = field.value;
  const [several, setSeveral] = useState(ids.length > 1);
  const [adding, setAdding] = useState(false);
  const [chosenBy, setChosenBy] = useState(ids.length || stored ? 'user' : null);
  useFieldUnderfoot(!chosenBy, ({ id }) => {
    setChosenBy('gps');
    details.setValue('assetIds', [id], { shouldValidate: true });
  });

  const choose = (value) => {
    const next = [value ?? []].flat();
    setChosenBy('user');
    if (next.length > 1) setSeveral(true);
    if (next.length > 1 && ids.length <= 1) moveTypedArea(form, ids[0]);
    // An area of a field that is no longer listed could not be corrected, yet would block Submit.
    ids.filter((id) => !next.includes(id)).forEach((id) => details.setValue(`areas.${id}`, null));
    field.onChange(next);
  };

  return (
    <View style={styles.where}>
      <AssetPicker
        label={t(several ? 'fill_assets' : 'fill_asset')}
        required={assetRequired}
        clearable={!assetRequired}
        multiple={several}
        levels={several ? WITH_AREA : undefined}
        value={several ? ids : (ids[0] ?? null)}
        hint={chosenBy === 'gps' && t('fill_asset_from_gps')}
        error={fieldState.error && t(fieldState.error.message)}
        onChange={choose}
      />
      {!several && !editing && assetRequired && (
        <Button
          kind='text'
          icon='plus'
          label={t('fill_several')}
          style={styles.more}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <AssetOptions
          multiple
          title={t('fill_assets')}
          levels={WITH_AREA}
          value={ids}
          onChange={choose}
          onClose={() => setAdding(false)}
        />
      )}
      {ids.length > 1 && <BatchAreas form={form} />}
    </View>
  );
};

const styles = StyleSheet.create({
  where: { gap: theme.space.sm },
  more: { alignSelf: 'flex-end', marginTop: -theme.space.sm, marginBottom: -theme.space.lg },
});

export default WhereFields;
