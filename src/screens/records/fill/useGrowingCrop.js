import { useEffect, useState } from 'react';
import { flawOf } from '../../../../rules/forms/answers.js';
import { useSeasons } from '../../../hooks/useSeasons.js';

/**
 * Answers a new record's crop with the one that is growing on its field, for as long as the user
 * gives no other. A planting is left alone, since it starts the next crop.
 */
const useGrowingCrop = ({ answers, assets }, { version: { category, fields }, stored, input }) => {
  const meant = (wanted) => fields.find(({ meaning }) => meaning === wanted);
  const field = !stored && category !== 'planting' && !meant('plantingDate') && meant('crop');
  const seasons = useSeasons(field && assets.length === 1 ? assets[0].id : null) ?? [];
  const crops = new Set(seasons.flatMap(({ status, crop }) => (status === 'growing' ? crop : [])));
  const [growing] = crops.size === 1 ? crops : [];
  const first = (field && input.values[field.key]) || null;
  const [given] = useState({ crop: first });

  useEffect(() => {
    if (!field || answers.read().values[field.key] !== given.crop) return;
    Object.assign(given, { crop: growing && !flawOf(field, growing) ? growing : first });
    answers.propose(field.key, given.crop);
  }, [answers, field, first, given, growing]);
};

export default useGrowingCrop;
