import { useState } from 'react';
import { boxOfPaths } from '../../../rules/geometry/boxes.js';
import { distanceM } from '../../../rules/geometry/measure.js';
import { boundsOf } from '../../../rules/hierarchy.js';
import { toggled } from '../../components/choices.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { assetsAt, findAssets, listBelow } from '../../models/assets.js';

const FINGER_PX = 18;
// A pin whose records lie closer than this cannot be parted by zooming in.
const APART_M = 40;

/** The box around several `[west, south, east, north]`, or null for none. */
const boxAround = (boxes) =>
  boxes.length ? boxOfPaths(boxes.map((box) => [box.slice(0, 2), box.slice(2)])) : null;

/** The box around those of these assets that have a shape, or null. */
export const boxOfAssets = (assets) => boxAround(assets.map(boundsOf).filter(Boolean));

const readTap = ({ db }, { position, metresPerPixel }) =>
  assetsAt(db, position, FINGER_PX * metresPerPixel);

const readBounds = async ({ db }, id) =>
  boxOfAssets([...(await findAssets(db, [id])), ...(await listBelow(db, id))]);

/**
 * What the user has chosen on the map: an `assetId`, a `pin`, `candidates` to choose between, or,
 * while several fields are being selected, their `fieldIds`.
 */
const useMapChoice = (map, pins, hideTypes) => {
  const [choice, setChoice] = useState({});

  const choose = (assetId, pin) =>
    setChoice(({ fieldIds }) =>
      fieldIds ? { fieldIds: assetId ? toggled(fieldIds, assetId) : fieldIds } : { assetId, pin },
    );

  const tap = useAction(readTap, {
    onSuccess: (found, { pin }) => {
      const candidates = found.filter(
        ({ level, featureType }) =>
          !hideTypes.includes(featureType) && (!choice.fieldIds || level === 'field'),
      );
      if (pin)
        choose((candidates.find(({ level }) => level === 'field') ?? candidates[0])?.id, pin);
      else if (candidates.length > 1) setChoice((last) => ({ ...last, candidates }));
      else choose(candidates[0]?.id);
    },
  });

  const onTap = ({ target, ...place }) => {
    const pin = choice.fieldIds ? null : pins[target?.id];
    const box = pin && boxAround(pin.boxes);
    const spread = box ? distanceM(box.slice(0, 2), box.slice(2)) : 0;
    if (spread > APART_M) map.current.fitTo(box);
    else tap.mutate({ ...place, ...(pin && { pin, position: pin.position }) });
  };

  const { mutate: show } = useAction(readBounds, {
    onSuccess: (bbox, assetId) => {
      choose(assetId);
      if (bbox) map.current?.fitTo(bbox);
    },
  });

  return { ...choice, setChoice, choose, onTap, show };
};

export default useMapChoice;
