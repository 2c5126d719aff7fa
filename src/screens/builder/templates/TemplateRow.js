import { dotted } from '../../../components/assetLook.js';
import Badge from '../../../components/Badge.js';
import { CATEGORY_ICONS } from '../../../components/categoryIcons.js';
import IconButton from '../../../components/IconButton.js';
import ListRow from '../../../components/ListRow.js';
import SyncBadge from '../../../components/SyncBadge.js';
import { sentence } from '../../../i18n/formSentences.js';
import { t } from '../../../i18n/i18n.js';

const TemplateRow = ({ template, syncState, onPress, onMenu }) => {
  const { name, category, version, changed } = template;
  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      title={name}
      detail={dotted(t(`category_${category}`), version && t('templates_version', { version }))}
      onPress={onPress}
      trailing={
        <IconButton
          icon='dots-vertical'
          label={sentence('builder_options_for', { label: name })}
          onPress={onMenu}
        />
      }
    >
      {(!version || Boolean(changed)) && (
        <Badge
          icon='pencil-outline'
          label={t(version ? 'templates_changed' : 'templates_unpublished')}
        />
      )}
      <SyncBadge state={syncState} />
    </ListRow>
  );
};

export default TemplateRow;
