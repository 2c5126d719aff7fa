import { View } from 'react-native';
import { titleOf } from '../../i18n/formSentences.js';
import { templateChanges } from '../../../rules/forms/building/changes.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import Loading from '../../components/Loading.js';
import { showNotice } from '../../components/notices.js';
import Page from '../../components/Page.js';
import Section from '../../components/Section.js';
import { useLatestVersion } from '../../hooks/useTemplates.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import { publishTemplate } from '../../services/templates.js';
import ChangeRow from './ChangeRow.js';
import { useDraft } from './useDraft.js';
import { describeFault } from './words.js';

/** What stops the template from being published, or else what publishing it will change. */
const PublishPage = ({ navigation }) => {
  const { id, name, category, fields, faults } = useDraft();
  const latest = useLatestVersion(id);
  const publish = useAction(publishTemplate, {
    onSuccess: ({ version }) => {
      showNotice(t('builder_published', { version }));
      navigation.getParent().goBack();
    },
  });
  const title = t('builder_publish');
  if (latest === undefined || publish.isSuccess) {
    return (
      <Page title={title}>
        <Loading />
      </Page>
    );
  }

  if (faults.length) {
    return (
      <Page title={title}>
        <Banner tone='error' message={t('builder_faults', { count: faults.length })} />
        <View>
          {faults.map((fault) => (
            <ListRow
              key={`${fault.key}`}
              flush
              chevron
              icon='alert-circle-outline'
              iconColor='action'
              title={fault.key ? titleOf(fault) : t('builder_fields')}
              detail={describeFault(fault)}
              onPress={() =>
                fault.key
                  ? navigation.push('BuilderField', { key: fault.key })
                  : navigation.goBack()
              }
            />
          ))}
        </View>
      </Page>
    );
  }

  const template = { id, name: name.trim(), category, fields };
  const changes = templateChanges(latest, template);
  const version = latest?.version ?? 0;
  if (!changes.length) {
    return (
      <Page title={title}>
        <Banner message={t('builder_no_changes', { version })} />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      footer={
        <Button
          label={t('builder_publish_version', { version: version + 1 })}
          busy={publish.isPending}
          onPress={() => publish.mutate(template)}
        />
      }
    >
      <Banner message={t(latest ? 'builder_publish_again' : 'builder_publish_first')} />
      <Section title={latest ? t('builder_changes_since', { version }) : template.name}>
        <View>
          {changes.map((change) => (
            <ChangeRow key={change.field?.key ?? `:${change.kind}`} change={change} />
          ))}
        </View>
      </Section>
    </Page>
  );
};

export default PublishPage;
