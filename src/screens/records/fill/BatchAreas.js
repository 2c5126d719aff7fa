import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { totalsOf } from '../../../../rules/records/totals.js';
import { convert, SYSTEM_UNITS } from '../../../../rules/units.js';
import Bound from '../../../components/Bound.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Chips from '../../../components/Chips.js';
import Detail from '../../../components/Detail.js';
import NumberField from '../../../components/NumberField.js';
import Text from '../../../components/Text.js';
import useLocalValue from '../../../hooks/useLocalValue.js';
import { formatArea, formatNumber } from '../../../i18n/format.js';
import { t } from '../../../i18n/i18n.js';
import { sharingKey } from '../../../services/records.js';

const keyOf = ({ field }) => field.key;

/**
 * The total area of several fields, each one's treated area, which starts as the whole, and the
 * answers that are shared out among them.
 */
const BatchAreas = ({ form: { version, details, assets, areaHa, unitSystem } }) => {
  const { control, getValues } = details;
  const { errors } = useFormState({ control, name: 'areas' });
  const [open, setOpen] = useState(() => Object.values(getValues('areas')).some(Boolean));
  const unit = SYSTEM_UNITS[unitSystem].area;
  const listed = open || Boolean(errors.areas);
  const [choices, keepChoices] = useLocalValue(sharingKey(version.templateId));
  const numbers = totalsOf(version, choices);
  const shared = numbers.filter(({ total }) => total);
  const uncertain = numbers.filter(({ certain }) => !certain);
  const choose = (keys) =>
    keepChoices(Object.fromEntries(uncertain.map(keyOf).map((key) => [key, keys.includes(key)])));
  return (
    <>
      <Card>
        <Detail
          inline
          label={t('fill_batch_total', { count: assets.length })}
          value={formatArea(areaHa, unitSystem)}
        />
        <Text variant='small'>{t('fill_batch_hint')}</Text>
        {shared.length > 0 && (
          <Text variant='small'>
            {t('fill_batch_shared', { labels: shared.map(({ field }) => field.label).join(', ') })}
          </Text>
        )}
        {!listed && (
          <Button
            kind='outline'
            label={t(uncertain.length ? 'fill_change_sharing' : 'fill_change_areas')}
            onPress={() => setOpen(true)}
          />
        )}
      </Card>
      {listed &&
        assets.map((asset) => (
          <Bound
            key={asset.id}
            as={NumberField}
            control={control}
            name={`areas.${asset.id}`}
            label={t('fill_area_of', { name: asset.name })}
            placeholder={asset.areaHa ? formatNumber(convert(asset.areaHa, 'ha', unit)) : ''}
            unit={unit}
          />
        ))}
      {listed && uncertain.length > 0 && (
        <Chips
          multiple
          label={t('fill_batch_choose')}
          hint={t('fill_batch_choose_hint')}
          options={uncertain.map(({ field }) => ({ value: field.key, label: field.label }))}
          value={shared.map(keyOf)}
          onChange={choose}
        />
      )}
    </>
  );
};

export default BatchAreas;
