import { useMemo, useState } from 'react';
import { isManager } from '../../rules/roles.js';
import { LEVELS } from '../../rules/tables/assets.js';
import { useAssets } from '../hooks/useAssets.js';
import { useMe } from '../hooks/useMembers.js';
import { useRow } from '../hooks/useWorkspace.js';
import { t } from '../i18n/i18n.js';
import { dotted, iconOf, kindLabel } from './assetLook.js';
import AssetNameSheet from './AssetNameSheet.js';
import { toggled } from './choices.js';
import OptionSheet from './OptionSheet.js';
import PickerField from './PickerField.js';

const NAMES_SHOWN = 3;

/** Assets of these levels as options, each with its kind and its parent to tell namesakes apart. */
export const useAssetOptions = (levels) => {
  const assets = useAssets();
  const wanted = String(levels);
  return useMemo(() => {
    const names = new Map(assets?.map(({ id, name }) => [id, name]));
    return assets
      ?.filter(({ level }) => wanted.includes(level))
      .map((asset) => ({
        value: asset.id,
        label: asset.name,
        icon: iconOf(asset),
        detail: dotted(kindLabel(asset), names.get(asset.parentId)),
      }));
  }, [assets, wanted]);
};

/** A sheet of the assets of `levels`. Other props are OptionSheet's. */
export const AssetOptions = ({ levels, ...sheet }) => {
  const options = useAssetOptions(levels);
  return options && <OptionSheet options={options} emptyMessage={t('asset_none')} {...sheet} />;
};

// Only the names on show are read, so a closed picker costs the same among any number of assets.
const useNames = (ids) => {
  const rows = [useRow('assets', ids[0]), useRow('assets', ids[1]), useRow('assets', ids[2])];
  const names = rows.flatMap((row) => row?.name ?? []).join(', ');
  const count = ids.length - NAMES_SHOWN;
  return count > 0 ? t('asset_and_more', { names, count }) : names;
};

/** A field that picks an asset of `levels`, or several. `creatable` makes a farm or grower in place. */
const AssetPicker = ({
  value,
  onChange,
  levels = LEVELS,
  multiple,
  creatable,
  clearable,
  ...field
}) => {
  const [step, setStep] = useState(null);
  const text = useNames([value ?? []].flat());
  const newLevels = ['grower', 'farm'].filter((level) => levels.includes(level));
  const canCreate = isManager(useMe()) && creatable && newLevels.length > 0;
  const create = { label: t(`asset_add_${newLevels.at(-1)}`), onPress: () => setStep('create') };
  return (
    <>
      <PickerField
        {...field}
        text={text}
        onPress={() => setStep('choose')}
        onClear={clearable ? () => onChange(multiple ? [] : null) : undefined}
      />
      {step === 'choose' && (
        <AssetOptions
          {...{ levels, value, multiple, onChange }}
          title={field.label}
          {...(canCreate && { create, emptyMessage: t('asset_none_add') })}
          onClose={() => setStep(null)}
        />
      )}
      {step === 'create' && (
        <AssetNameSheet
          levels={newLevels}
          onSaved={({ id }) => onChange(multiple ? toggled(value, id) : id)}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
};

export default AssetPicker;
