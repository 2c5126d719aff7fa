import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { detailsInput, likelyParentId, typesOfKind } from '../../../rules/edits/details.js';
import { measure } from '../../../rules/geometry/measure.js';
import { levelOf, parentLevels } from '../../../rules/hierarchy.js';
import { sizeLabel } from '../../components/assetLook.js';
import AssetPicker from '../../components/AssetPicker.js';
import Banner from '../../components/Banner.js';
import Bound from '../../components/Bound.js';
import Button from '../../components/Button.js';
import Chips from '../../components/Chips.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Sheet from '../../components/Sheet.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';

const resolver = zodResolver(detailsInput);

/** Asks for the names, type and parent of what is being saved, and says where old records go. */
const SaveSheet = ({ editor: { step, asset, setDetails }, saving }) => {
  const { tool, shape } = step;
  const { review, replaced, storing } = saving;
  const { pieces, parents, details } = review;
  const unitSystem = useUnitSystem();
  const { control, handleSubmit, setValue, subscribe } = useForm({
    resolver,
    defaultValues: details,
  });
  const [featureType, parentId] = useWatch({ control, name: ['featureType', 'parentId'] });
  const parent = useRow('assets', parentId);

  // What is typed here belongs to the unfinished shape, and comes back with it.
  useEffect(() => {
    const callback = ({ values }) =>
      setDetails((all) => ({ ...all, [tool]: { ...values, names: [...values.names] } }));
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, setDetails, tool]);

  const chooseType = (type) => {
    setValue('featureType', type);
    setValue('parentId', likelyParentId(type, [parent, ...parents]));
  };
  const submit = handleSubmit(saving.submit);
  const hintOf = (i) =>
    tool === 'plots'
      ? t('editor_plots_numbered', { first: pieces[0].label, last: pieces.at(-1).label })
      : sizeLabel(measure(pieces[i].geometry), unitSystem);
  const levels = parentLevels(featureType ? levelOf(featureType) : asset.level);

  return (
    <Sheet
      title={t(`editor_save_${tool}`, { count: pieces.length })}
      onClose={saving.dismiss}
      footer={<Button label={t('save')} busy={storing.isPending} onPress={submit} />}
    >
      <ProblemBanner error={storing.error} />
      {details.names.map((_, i) => (
        <Bound
          key={pieces[i].label ?? 'name'}
          control={control}
          name={`names.${i}`}
          label={tool === 'split' ? t('editor_piece_name', pieces[i]) : t('name')}
          hint={hintOf(i)}
          autoCapitalize='words'
          autoFocus={!details.names[i]}
        />
      ))}
      {replaced.length > 0 ? (
        <Banner
          message={t(`editor_records_${tool}`, {
            names: replaced.map(({ name }) => name).join(', '),
          })}
        />
      ) : (
        featureType && (
          <Chips
            label={t('editor_type')}
            options={typesOfKind(shape.kind).map((value) => ({ value, label: t(`type_${value}`) }))}
            value={featureType}
            onChange={chooseType}
          />
        )
      )}
      {levels.length > 0 && (
        <Bound
          as={AssetPicker}
          creatable
          clearable={featureType !== 'boundary'}
          control={control}
          name='parentId'
          label={t(featureType === 'boundary' ? 'editor_parent_farm' : 'editor_parent')}
          levels={levels}
        />
      )}
    </Sheet>
  );
};

export default SaveSheet;
