import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAdmin } from '../../../../rules/roles.js';
import { textMatcher } from '../../../../rules/text.js';
import EmptyState from '../../../components/EmptyState.js';
import List from '../../../components/List.js';
import ListBand from '../../../components/ListBand.js';
import ListPage from '../../../components/ListPage.js';
import ProblemBanner from '../../../components/ProblemBanner.js';
import { useMe } from '../../../hooks/useMembers.js';
import { useUnsynced } from '../../../hooks/useSync.js';
import { useWorkingCopies } from '../../../hooks/useTemplates.js';
import { useAction } from '../../../hooks/useWorkspace.js';
import { t } from '../../../i18n/i18n.js';
import { pickFile } from '../../../platform/documents.js';
import { importTemplate } from '../../../services/templates.js';
import theme from '../../../themes/theme.js';
import Tiles from '../Tiles.js';
import TemplateMenu from './TemplateMenu.js';
import TemplateRow from './TemplateRow.js';

const ARCHIVED_BAND = { id: 'archived' };

const pickAndImport = async (workspace) => {
  const file = await pickFile();
  return file && importTemplate(workspace, file);
};

const rowsOf = (templates, query) => {
  const matches = textMatcher(query);
  const found = templates.filter(({ name, category }) =>
    matches(`${name} ${t(`category_${category}`)}`),
  );
  const archived = found.filter((template) => template.archived);
  return [
    ...found.filter((template) => !template.archived),
    ...(archived.length ? [ARCHIVED_BAND, ...archived] : []),
  ];
};

const TemplatesScreen = ({ navigation }) => {
  const templates = useWorkingCopies();
  const unsynced = useUnsynced('templates');
  const allowed = isAdmin(useMe());
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState(null);
  const open = (templateId) => navigation.navigate('FormBuilder', { templateId });
  const importing = useAction(pickAndImport, {
    meta: { shownInPlace: true },
    onSuccess: (template) => template && open(template.id),
  });
  const title = t('more_templates');
  if (!allowed) {
    return (
      <ListPage title={title}>
        <EmptyState icon='lock-outline' message={t('builder_admins_only')} />
      </ListPage>
    );
  }

  const sources = [
    {
      icon: 'view-grid-plus-outline',
      label: t('templates_starters'),
      onPress: () => navigation.navigate('StarterGallery'),
    },
    {
      icon: 'file-import-outline',
      label: t('templates_import'),
      onPress: () => importing.mutate(),
    },
  ];
  return (
    <ListPage
      title={title}
      search={
        templates?.length > 0 && { label: t('templates_search'), value: query, onChange: setQuery }
      }
      add={{ label: t('templates_new'), onPress: () => open() }}
    >
      <List
        ListHeaderComponent={
          <View style={styles.top}>
            <Tiles tiles={sources} />
            <ProblemBanner
              error={importing.error}
              action={{ label: t('close'), onPress: importing.reset }}
            />
          </View>
        }
        data={templates && rowsOf(templates, query)}
        extraData={unsynced}
        getItemType={(item) => (item === ARCHIVED_BAND ? 'band' : 'row')}
        renderItem={({ item }) =>
          item === ARCHIVED_BAND ? (
            <ListBand title={t('templates_archived')} />
          ) : (
            <TemplateRow
              template={item}
              syncState={unsynced?.get(item.id)}
              onPress={() => open(item.id)}
              onMenu={() => setMenu(item)}
            />
          )
        }
        empty={
          <EmptyState icon='form-select' message={t(query ? 'no_matches' : 'templates_empty')} />
        }
      />
      <TemplateMenu template={menu} onOpen={open} onClose={() => setMenu(null)} />
    </ListPage>
  );
};

const styles = StyleSheet.create({
  top: { gap: theme.space.sm, padding: theme.space.lg, paddingBottom: theme.space.sm },
});

export default TemplatesScreen;
