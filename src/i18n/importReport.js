import { t } from './i18n.js';

/** Why a shape of a file is skipped. */
export const describeSkip = ({ kind }) =>
  t(`import_skip_${kind}`, { defaultValue: t(`shape_fault_${kind}`) });

/** A note from `notesOn` in words. */
export const describeNote = ({ kind, details }) => t(`import_${kind}`, details);

/** A property's name, or a level of folders. */
export const columnLabel = ({ key, folder }) =>
  folder ? t('import_folder_level', { folder }) : key;
