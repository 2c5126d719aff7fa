import { memo, useMemo } from 'react';
import { useFormState } from 'react-hook-form';
import useDrawnCount from '../../hooks/useDrawnCount.js';
import theme from '../../themes/theme.js';
import FieldGrid from './FieldGrid.js';
import GroupAnswer from './GroupAnswer.js';

const CONTROLS = { group: GroupAnswer };

/**
 * A form's fields, or the run of them in `fields`, for a `form` from `useAnswers`. `compact` packs
 * them and leaves out the help texts. `kept` is a Set of the keys whose answers were carried over.
 * `sharedArea` stands in for the treated area of a form that covers several assets. A map for
 * placing a location opens on `assetId`.
 */
const FormFields = ({ form, fields = form.fields, compact, kept, sharedArea, assetId }) => {
  const { isSubmitted: tried } = useFormState({ control: form.control });
  const count = useDrawnCount(fields.length);
  const look = useMemo(
    () => ({ compact, tried, sharedArea, assetId, gap: theme.space[compact ? 'sm' : 'lg'] }),
    [compact, tried, sharedArea, assetId],
  );
  return <FieldGrid {...{ form, fields, count, look, kept }} controls={CONTROLS} />;
};

export default memo(FormFields);
