import { useNavigation } from '@react-navigation/native';
import { writeTemplateFile } from '../../../../rules/forms/building/file.js';
import { LIMITS } from '../../../../rules/forms/schema.js';
import ActionSheet from '../../../components/ActionSheet.js';
import { confirm, showNotice } from '../../../components/notices.js';
import { useAction } from '../../../hooks/useWorkspace.js';
import { sentence } from '../../../i18n/formSentences.js';
import { t } from '../../../i18n/i18n.js';
import { findRow } from '../../../models/rows.js';
import { startFile } from '../../../platform/documents.js';
import {
  copyTemplate,
  deleteTemplate,
  revertTemplate,
  saveTemplate,
} from '../../../services/templates.js';

const exportTemplate = async ({ db }, id) => {
  const template = await findRow(db, 'templates', id);
  const name = `${template.name.slice(0, 60)}.farmform.json`;
  const file = await startFile(name, 'application/json');
  await file.write(writeTemplateFile(template));
  await file.share();
};

/** What can be done to a template. It stays mounted with no `template`, so that its actions finish. */
const TemplateMenu = ({ template, onOpen, onClose }) => {
  const navigation = useNavigation();
  const exporting = useAction(exportTemplate);
  const copy = useAction(copyTemplate, { onSuccess: ({ id }) => onOpen(id) });
  const archive = useAction(saveTemplate, {
    onSuccess: ({ archived }) =>
      showNotice(t(archived ? 'templates_now_archived' : 'templates_now_restored')),
  });
  const revert = useAction(revertTemplate);
  const remove = useAction(deleteTemplate);
  if (!template) return null;

  const { id, name, version, changed, archived } = template;
  const afterAsking =
    (title, action, { mutate }) =>
    async () => {
      if (await confirm({ title: t(title, { version }), message: name, action: t(action) }))
        mutate(id);
    };
  const copyName = sentence('builder_copy_of', { label: name }).slice(0, LIMITS.label);
  const actions = [
    version &&
      !archived && {
        icon: 'clipboard-edit-outline',
        title: t('templates_fill'),
        onPress: () => navigation.navigate('FormFill', { templateId: id }),
      },
    {
      icon: 'content-copy',
      title: t('templates_copy'),
      onPress: () => copy.mutate({ id, name: copyName }),
    },
    { icon: 'export-variant', title: t('templates_export'), onPress: () => exporting.mutate(id) },
    changed && {
      icon: 'backup-restore',
      title: t('templates_revert'),
      onPress: afterAsking('templates_revert_question', 'discard', revert),
    },
    version
      ? {
          icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
          title: t(archived ? 'restore' : 'templates_archive'),
          detail: !archived && t('templates_archive_hint'),
          onPress: () => archive.mutate({ id, archived: !archived }),
        }
      : {
          icon: 'trash-can-outline',
          title: t('delete'),
          onPress: afterAsking('templates_delete_question', 'delete', remove),
        },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
};

export default TemplateMenu;
