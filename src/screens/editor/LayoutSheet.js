import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { LAYOUT_INPUTS, LAYOUT_LIMITS, MOST_PLOTS } from '../../../rules/edits/layouts.js';
import { convert, SYSTEM_UNITS } from '../../../rules/units.js';
import Bound from '../../components/Bound.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import NumberField from '../../components/NumberField.js';
import Sheet from '../../components/Sheet.js';
import Toggle from '../../components/Toggle.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

const PLOT_ROWS = [
  ['rows', 'columns'],
  ['widthM', 'lengthM'],
  ['columnGapM', 'rowGapM'],
];

/** One setting. A length is kept in metres and typed in the organisation's unit. */
const Setting = ({ control, name, label = name, hint }) => {
  const { field, fieldState } = useController({ control, name });
  const { length } = SYSTEM_UNITS[useUnitSystem()];
  const isLength = name.endsWith('M');
  const perMetre = isLength ? convert(1, 'm', length) : 1;
  const shown = (value) => value && Number((value * perMetre).toPrecision(12));
  const [least, most] = LAYOUT_LIMITS[name].map((limit) => formatNumber(shown(limit), 1));
  return (
    <NumberField
      label={t(`editor_set_${label}`)}
      unit={isLength ? length : /bearing/i.test(name) && '°'}
      hint={hint}
      value={shown(field.value)}
      onChange={(value) => field.onChange(value && value / perMetre)}
      error={
        fieldState.error &&
        t(fieldState.error.message, { least, most, plots: formatNumber(MOST_PLOTS) })
      }
    />
  );
};

/** The typed settings of a pivot or a block of plots. */
const LayoutSheet = ({ step: { tool, layout }, onApply, onClose }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(LAYOUT_INPUTS[tool]),
    defaultValues: layout,
  });
  const sector = useWatch({ control, name: 'sector' });
  const submit = handleSubmit((values) => {
    onClose();
    onApply(values);
  });
  return (
    <Sheet
      title={t(`editor_do_${tool}`)}
      onClose={onClose}
      footer={<Button label={t('editor_apply')} onPress={submit} />}
    >
      {tool === 'pivot' ? (
        <>
          <Setting control={control} name='radiusM' />
          <Bound
            as={Toggle}
            control={control}
            name='sector'
            label={t('editor_set_sector')}
            hint={t('editor_sector_hint')}
          />
          {sector && (
            <ButtonRow>
              <Setting control={control} name='bearing' label='startBearing' />
              <Setting control={control} name='endBearing' />
            </ButtonRow>
          )}
        </>
      ) : (
        <>
          {PLOT_ROWS.map((names) => (
            <ButtonRow key={names[0]}>
              {names.map((name) => (
                <Setting key={name} control={control} name={name} />
              ))}
            </ButtonRow>
          ))}
          <Setting control={control} name='bearing' hint={t('editor_bearing_hint')} />
        </>
      )}
    </Sheet>
  );
};

export default LayoutSheet;
