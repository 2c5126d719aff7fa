import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isAdmin } from '../../../../rules/roles.js';
import { CATEGORIES } from '../../../../rules/tables/templates.js';
import { textMatcher } from '../../../../rules/text.js';
import Button from '../../../components/Button.js';
import { CATEGORY_ICONS } from '../../../components/categoryIcons.js';
import EmptyState from '../../../components/EmptyState.js';
import List from '../../../components/List.js';
import ListBand from '../../../components/ListBand.js';
import ListPage from '../../../components/ListPage.js';
import ListRow from '../../../components/ListRow.js';
import { useMe } from '../../../hooks/useMembers.js';
import { useLastJob, useRecords } from '../../../hooks/useRecords.js';
import { useTemplates } from '../../../hooks/useTemplates.js';
import { t } from '../../../i18n/i18n.js';
import RecordRow from '../RecordRow.js';

const DRAFTS_SHOWN = 3;
const SEARCH_FROM = 9;
const [RECENT_FORMS, RECENT_RECORDS] = [4, 40];

// A long list starts with the forms that the user last filled in.
const withRecentFirst = (forms, records) => {
  const recent = [...new Set(records.map(({ templateId }) => templateId))]
    .flatMap((id) => forms.find((form) => form.id === id) ?? [])
    .slice(0, forms.length < SEARCH_FROM ? 0 : RECENT_FORMS);
  const others = forms.filter((form) => !recent.includes(form));
  return recent.length
    ? [...recent, { id: 'others', band: t('fill_other_forms') }, ...others]
    : forms;
};

const NoForms = () => {
  const navigation = useNavigation();
  const icon = 'clipboard-text-outline';
  if (!isAdmin(useMe())) return <EmptyState icon={icon} message={t('fill_no_forms')} />;
  return (
    <EmptyState
      icon={icon}
      message={t('fill_no_forms_admin')}
      action={{
        label: t('fill_add_starters'),
        onPress: () => navigation.navigate('StarterGallery'),
      }}
    >
      <Button
        kind='text'
        label={t('fill_build_form')}
        onPress={() => navigation.navigate('FormBuilder')}
      />
    </EmptyState>
  );
};

/** The forms that can be filled in, under the user's unfinished drafts and last job. */
const FormChooser = ({ assetIds, onChoose }) => {
  const [query, setQuery] = useState('');
  const templates = useTemplates();
  const lastJob = useLastJob();
  const { id: authorId } = useMe();
  const drafts = useRecords({ status: 'draft', authorId, assetId: assetIds?.[0] }, DRAFTS_SHOWN);
  const recent = useRecords({ status: 'submitted', authorId }, RECENT_RECORDS);
  const matches = textMatcher(query);
  // Shown all at once, so that no row moves under a finger.
  const shown =
    drafts &&
    recent &&
    lastJob !== undefined &&
    templates
      ?.filter(({ name, category }) => matches(`${name} ${t(`category_${category}`)}`))
      .sort((a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category));

  const shortcuts = shown && !query && (drafts.length > 0 || lastJob) && (
    <>
      {drafts.length > 0 && <ListBand title={t('fill_drafts')} />}
      {drafts.map((draft) => (
        <RecordRow
          dated
          key={draft.id}
          record={draft}
          onPress={() => onChoose({ recordId: draft.id })}
        />
      ))}
      <ListBand title={t('fill_forms')} />
      {lastJob && (
        <ListRow
          chevron
          icon='repeat'
          title={t('record_repeat_last')}
          detail={lastJob.name}
          onPress={() => onChoose({ repeatRecordId: lastJob.id })}
        />
      )}
    </>
  );
  return (
    <ListPage
      title={t('record_new')}
      search={templates?.length >= SEARCH_FROM && { value: query, onChange: setQuery }}
    >
      <List
        data={shown ? withRecentFirst(shown, query ? [] : recent) : undefined}
        getItemType={({ band }) => (band ? 'band' : 'form')}
        ListHeaderComponent={shortcuts || null}
        empty={query ? <EmptyState message={t('no_matches')} /> : <NoForms />}
        renderItem={({ item: { id, name, category, band } }) =>
          band ? (
            <ListBand title={band} />
          ) : (
            <ListRow
              chevron
              icon={CATEGORY_ICONS[category]}
              title={name}
              detail={name !== t(`category_${category}`) && t(`category_${category}`)}
              onPress={() => onChoose({ templateId: id })}
            />
          )
        }
      />
    </ListPage>
  );
};

export default FormChooser;
