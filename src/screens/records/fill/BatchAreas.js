import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { convert, SYSTEM_UNITS } from '../../../../rules/units.js';
import Bound from '../../../components/Bound.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Detail from '../../../components/Detail.js';
import NumberField from '../../../components/NumberField.js';
import Text from '../../../components/Text.js';
import { formatArea, formatNumber } from '../../../i18n/format.js';
import { t } from '../../../i18n/i18n.js';

/** The total area of several fields, and each one's treated area, which starts as the whole. */
const BatchAreas = ({ form: { details, assets, areaHa, unitSystem } }) => {
  const { control, getValues } = details;
  const { errors } = useFormState({ control, name: 'areas' });
  const [open, setOpen] = useState(() => Object.values(getValues('areas')).some(Boolean));
  const unit = SYSTEM_UNITS[unitSystem].area;
  const listed = open || Boolean(errors.areas);
  return (
    <>
      <Card>
        <Detail
          inline
          label={t('fill_batch_total', { count: assets.length })}
          value={formatArea(areaHa, unitSystem)}
        />
        <Text variant='small'>{t('fill_batch_hint')}</Text>
        {!listed && (
          <Button kind='outline' label={t('fill_change_areas')} onPress={() => setOpen(true)} />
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
    </>
  );
};

export default BatchAreas;
