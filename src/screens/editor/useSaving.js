import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { holdsFields, likelyParentId, likelyType } from '../../../rules/edits/details.js';
import { geometryOf } from '../../../rules/edits/outline.js';
import { resultOf, stepOf, trimShape } from '../../../rules/edits/steps.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { surveyShape } from '../../services/shapeEditing.js';
import { saveShape, saveShapes } from '../../services/shapes.js';

// The details to offer: those typed before, or else a guess from the shape and what lies around it.
const detailsFor = ({ step, details, asset }, pieces, parents) => {
  const { tool, shape, merged } = step;
  const { names, featureType, parentId } = details.draw;
  const usual = tool === 'merge' ? 'boundary' : likelyType(shape.kind, parents[0]);
  const type = tool === 'plots' ? 'trial' : (featureType ?? (holdsFields(asset) ? null : usual));
  const offered = {
    draw: () => names,
    plots: () => [t('editor_plot_name')],
    split: () => pieces.map(({ label }) => `${names[0]} ${label}`.trim()),
    merge: () => [[names[0], ...merged.map(({ name }) => name)].filter(Boolean).join(' + ')],
  }[tool]();
  if (tool !== 'draw' && details[tool]?.names.length === offered.length) return details[tool];
  const keepsParent = asset && tool !== 'plots';
  return {
    names: offered,
    featureType: type,
    parentId: keepsParent ? parentId : likelyParentId(type, parents),
  };
};

const store = async (workspace, { tool, id, pieces, names, ...shared }) => {
  if (tool === 'draw')
    return [await saveShape(workspace, { ...shared, ...pieces[0], id, name: names[0] })];
  const shapes = pieces.map(({ geometry, label }, i) => ({
    geometry,
    name: tool === 'plots' ? `${names[0]} ${label}` : names[i],
  }));
  return saveShapes(workspace, { ...shared, shapes });
};

/** The way from Save to stored assets: check the shape, show any overlap, ask for details, store. */
const useSaving = (editor, onSaved) => {
  const [kept, setReview] = useState(null);
  const { step, asset, shapeChanged, setDetails } = editor;
  // Among the details, an import's skipped shape is still known when unfinished work is resumed.
  const imported = useRoute().params?.imported;
  useEffect(() => {
    if (imported) setDetails((details) => ({ ...details, imported }));
  }, [imported, setDetails]);
  const { tool } = step;
  const review = kept?.step === step ? kept : null;
  const replaced =
    tool === 'split' || tool === 'merge' ? [asset, ...step.merged].filter(Boolean) : [];
  // Plots leave the shape that they were laid out in as it is, so work on that goes on.
  const staysOpen = tool === 'plots' && shapeChanged;

  const mustShowOverlap = ({ overlaps, accepted }, { featureType }) =>
    featureType === 'boundary' &&
    overlaps.length > 0 &&
    !accepted &&
    (shapeChanged || asset?.level !== 'field');

  const survey = useAction(surveyShape);
  const storing = useAction(store, {
    meta: { shownInPlace: true },
    onSuccess: (saved) => {
      setReview(null);
      if (staysOpen) editor.edit(({ shape }) => stepOf(shape));
      onSaved(saved, staysOpen);
    },
  });

  const begin = () => {
    const pieces = editor.attempt(resultOf, true);
    if (!pieces) return;
    const input =
      tool === 'plots'
        ? { geometry: pieces[0].geometry, ownIds: [], parentId: asset?.id }
        : {
            geometry: geometryOf(step.shape),
            ownIds: [editor.id, ...replaced.map(({ id }) => id)],
            parentId: editor.details.draw.parentId,
          };
    const onSuccess = (found) => {
      const details = detailsFor(editor, pieces, found.parents);
      const next = { ...found, step, pieces, details, accepted: review?.accepted };
      storing.reset();
      setReview({ ...next, stage: mustShowOverlap(next, details) ? 'overlap' : 'details' });
    };
    survey.mutate(input, { onSuccess });
  };

  const submit = (details) => {
    if (mustShowOverlap(review, details)) setReview({ ...review, details, stage: 'overlap' });
    else {
      const target = {
        id: asset?.id,
        replaces: replaced.map(({ id }) => id),
        draftId: !staysOpen && editor.id,
        imported: tool === 'plots' ? undefined : editor.details.imported,
      };
      storing.mutate({ ...details, ...target, tool, pieces: review.pieces });
    }
  };

  return {
    ...{ begin, submit, replaced, storing, surveying: survey.isPending },
    review: review?.stage === 'details' ? review : null,
    overlaps: review?.stage === 'overlap' ? review.overlaps : undefined,
    trim: () =>
      editor.edit((current) =>
        trimShape(
          current,
          review.overlaps.map((overlap) => overlap.asset.geometry),
        ),
      ),
    keepOverlap: () => setReview({ ...review, accepted: true, stage: 'details' }),
    dismiss: () => setReview({ ...review, stage: null }),
  };
};

export default useSaving;
