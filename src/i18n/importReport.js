import { t } from './i18n.js';

/** Why a shape of a file is skipped. */
export const describeSkip = ({ kind }) =>
  t(`import_skip_${kind}`, { defaultValue: t(`shape_fault_${kind}`) });

/** What the user should know about how a file was read: `{ key, tone, message }`. */
export const describeReading = ({ systems, outsideLinks, garbled }) =>
  [
    ...systems.map(({ name, approximate }) => ({
      key: name,
      tone: approximate ? 'warning' : 'info',
      message: t(approximate ? 'import_converted_roughly' : 'import_converted', { name }),
    })),
    outsideLinks > 0 && {
      key: 'links',
      tone: 'warning',
      message: t('import_links', { count: outsideLinks }),
    },
    garbled && { key: 'garbled', tone: 'warning', message: t('import_garbled') },
  ].filter(Boolean);

/** A property's name, or a level of folders. */
export const columnLabel = ({ key, folder }) =>
  folder ? t('import_folder_level', { folder }) : key;
