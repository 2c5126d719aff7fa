import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../hooks/useWorkspace.js';
import { t } from '../i18n/i18n.js';
import { createAsset, renameAsset } from '../services/assets.js';
import Bound from './Bound.js';
import Button from './Button.js';
import Chips from './Chips.js';
import ProblemBanner from './ProblemBanner.js';
import Sheet from './Sheet.js';

const resolver = zodResolver(
  z.object({
    name: z.string().trim().min(1, 'invalid_required').max(200, 'invalid_too_long'),
    level: z.string(),
  }),
);

/** Renames `asset`, or names a new one of one of `levels` under `parentId`. */
const AssetNameSheet = ({ asset, levels = [asset.level], parentId, onSaved, onClose }) => {
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: asset?.name ?? '', level: levels.at(-1) },
  });
  const save = useAction(asset ? renameAsset : createAsset, {
    meta: { shownInPlace: true },
    onSuccess: (saved) => {
      onClose();
      onSaved?.(saved);
    },
  });
  const submit = handleSubmit((values) => save.mutate({ ...values, id: asset?.id, parentId }));
  const level = useWatch({ control, name: 'level' });
  return (
    <Sheet
      title={t(asset ? 'asset_rename' : `asset_add_${level}`)}
      onClose={onClose}
      footer={<Button label={t(asset ? 'save' : 'add')} busy={save.isPending} onPress={submit} />}
    >
      {levels.length > 1 && (
        <Bound
          as={Chips}
          control={control}
          name='level'
          label={t('asset_level')}
          options={levels.map((value) => ({ value, label: t(`level_${value}`) }))}
        />
      )}
      <Bound autoFocus control={control} name='name' label={t('name')} onSubmitEditing={submit} />
      <ProblemBanner error={save.error} />
    </Sheet>
  );
};

export default AssetNameSheet;
