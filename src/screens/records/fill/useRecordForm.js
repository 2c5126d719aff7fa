import { zodResolver } from '@hookform/resolvers/zod';
import { keepPreviousData } from '@tanstack/react-query';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import useAnswers from '../../../components/fields/useAnswers.js';
import useAutosave from '../../../hooks/useAutosave.js';
import { useUnitSystem } from '../../../hooks/useMembers.js';
import { useLocalQuery, useWorkspace } from '../../../hooks/useWorkspace.js';
import { assetAreas } from '../../../models/records.js';
import { keepEdit } from '../../../services/recordForms.js';
import { saveDraft } from '../../../services/records.js';
import { detailsOf, detailsSchema, hectaresOf, inputOf } from './details.js';

const NO_ASSETS = [];

// For several assets the form shows the figures of all of them together.
const areaOf = (assets, areas, { editing, stored }, unitSystem) => {
  if (assets.length > 1) {
    const own = ({ id, areaHa }) => hectaresOf(areas[id], unitSystem) ?? areaHa ?? 0;
    return assets.reduce((sum, asset) => sum + own(asset), 0);
  }
  return editing && stored.assetId === assets[0]?.id ? stored.areaHa : assets[0]?.areaHa;
};

/** The state of Form Fill: the `answers`, the `details` that every record has, and their `autosave`. */
const useRecordForm = (opened, scrollRef) => {
  const { input: first, version, editing, stored } = opened;
  const workspace = useWorkspace();
  // Fixed while the form is open, since figures already typed are in these units.
  const [unitSystem] = useState(useUnitSystem());
  // GPS alone makes no draft: a form that was only looked at leaves nothing behind.
  const [begun, setBegun] = useState(false);

  const details = useForm({
    defaultValues: detailsOf(first, unitSystem),
    resolver: zodResolver(detailsSchema(unitSystem, opened.assetRequired)),
    shouldFocusError: false,
  });
  const { control, getValues, subscribe } = details;
  const [assetIds, areas, capturedAt] = useWatch({
    control,
    name: ['assetIds', 'areas', 'capturedAt'],
  });
  const { data: assets = NO_ASSETS } = useLocalQuery(
    ['assetAreas', assetIds],
    ['assets'],
    (db) => assetAreas(db, assetIds),
    { placeholderData: keepPreviousData },
  );
  const areaHa = areaOf(assets, areas, opened, unitSystem);
  const utcOffsetMin =
    capturedAt === stored?.capturedAt ? stored.utcOffsetMin : moment(capturedAt).utcOffset();

  const changed = () => {
    setBegun(true);
    autosave.changed();
  };
  const answers = useAnswers({
    fields: version.fields,
    values: first.values,
    photos: first.photos,
    record: { areaHa, capturedAt, utcOffsetMin },
    scrollRef,
    onChange: changed,
    onPause: () => autosave.flush(),
  });
  const read = () => ({
    id: first.id,
    templateVersionId: version.id,
    base: first.base,
    ...answers.read(),
    ...inputOf(getValues(), first, unitSystem),
  });
  const [autosave, saveError] = useAutosave(() =>
    editing ? keepEdit(workspace, first.id, read()) : saveDraft(workspace, read()),
  );
  useEffect(() =>
    subscribe({
      formState: { values: true },
      callback: ({ type }) => (begun || type === 'change') && changed(),
    }),
  );

  return {
    version,
    answers,
    details,
    assets,
    areaHa,
    unitSystem,
    read,
    autosave,
    begun,
    saveError,
  };
};

export default useRecordForm;
