import { useState } from 'react';
import { isInput } from '../../../../rules/forms/fields.js';
import ActionSheet from '../../../components/ActionSheet.js';
import IconButton from '../../../components/IconButton.js';
import { t } from '../../../i18n/i18n.js';

const FROM_HEADINGS = 3;

const isHeading = (field) => field.type === 'section' || field.type === 'group';

// Each heading that shows, with the number of answers that Submit would ask for under it.
const partsOf = ({ fields, fill }) => {
  const errors = fill.violations().filter(({ warn }) => !warn);
  const parts = [];
  for (const field of fields.filter(({ key }) => fill.stateOf(key).shown)) {
    const { key, label } = field;
    if (isHeading(field)) parts.push({ key, label, needed: 0 });
    else if (!parts.length) parts.push({ key, label: t('fill_start'), needed: 0 });
    if (isInput(field)) {
      parts.at(-1).needed += errors.filter(({ path }) => path.split('.')[0] === key).length;
    }
  }
  return parts;
};

/** A long form's list of its headings, to jump between them and see which are unfinished. */
const SectionMenu = ({ form }) => {
  const [parts, setParts] = useState(null);
  if (form.fields.filter(isHeading).length < FROM_HEADINGS) return null;
  const title = t('fill_go_to');
  return (
    <>
      <IconButton icon='format-list-checks' label={title} onPress={() => setParts(partsOf(form))} />
      {parts && (
        <ActionSheet
          title={title}
          onClose={() => setParts(null)}
          actions={parts.map(({ key, label, needed }) => ({
            id: key,
            icon: needed ? 'pencil-outline' : 'chevron-right',
            iconColor: needed ? 'action' : 'muted',
            title: label,
            detail: needed > 0 && t('fill_still_needed', { count: needed }),
            // Once the sheet has gone, since nothing behind it can take the focus.
            onPress: () => requestAnimationFrame(() => form.places.show(key)),
          }))}
        />
      )}
    </>
  );
};

export default SectionMenu;
