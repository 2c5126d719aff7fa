import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAdmin } from '../../../rules/roles.js';
import { listStarters } from '../../../rules/starters/index.js';
import Badge from '../../components/Badge.js';
import Button from '../../components/Button.js';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import { showNotice } from '../../components/notices.js';
import Page from '../../components/Page.js';
import Text from '../../components/Text.js';
import { useMe, useUnitSystem } from '../../hooks/useMembers.js';
import { useTemplates } from '../../hooks/useTemplates.js';
import { useAction, useWorkspace } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import starterWording from '../../i18n/starters.js';
import { addStarters, starterTemplateId } from '../../services/starters.js';
import theme from '../../themes/theme.js';
import UnitSystemChips from '../account/UnitSystemChips.js';
import StarterPreview from './StarterPreview.js';

const StarterGalleryScreen = () => {
  const { orgId } = useWorkspace();
  const [unitSystem, setUnitSystem] = useState(useUnitSystem());
  const [previewed, setPreviewed] = useState(null);
  const wording = starterWording();
  const starters = useMemo(() => listStarters(unitSystem, wording), [unitSystem, wording]);
  const templates = useTemplates();
  const admin = isAdmin(useMe());
  const adding = useAction(addStarters, {
    onSuccess: (added) =>
      showNotice(t('starter_added_count', { count: Object.keys(added).length })),
  });

  const isAdded = (id) => templates?.some((one) => one.id === starterTemplateId(orgId, id));
  const canAdd = (id) => admin && Boolean(templates) && !isAdded(id);
  const add = (ids) => adding.mutate({ ids, unitSystem, wording });
  const missing = starters.map(({ id }) => id).filter(canAdd);
  const addAll = missing.length > 0 && (
    <Button
      label={t('starter_add_all', { count: missing.length })}
      busy={adding.isPending}
      onPress={() => add(missing)}
    />
  );
  return (
    <Page flush title={t('starter_gallery')} footer={addAll}>
      <View style={styles.intro}>
        <Text variant='small' color='muted'>
          {t('starter_about')}
        </Text>
        <UnitSystemChips hint={null} value={unitSystem} onChange={setUnitSystem} />
      </View>
      {starters.map((starter) => (
        <ListRow
          key={starter.id}
          icon={CATEGORY_ICONS[starter.category]}
          title={starter.name}
          detail={t(`starter_about_${starter.id}`)}
          onPress={() => setPreviewed(starter)}
          trailing={
            canAdd(starter.id) && (
              <IconButton
                icon='plus-circle-outline'
                color='action'
                label={t('starter_add_named', { name: starter.name })}
                disabled={adding.isPending}
                onPress={() => add([starter.id])}
              />
            )
          }
        >
          {isAdded(starter.id) && <Badge tone='success' icon='check' label={t('starter_added')} />}
        </ListRow>
      ))}
      {previewed && (
        <StarterPreview
          starter={previewed}
          onAdd={canAdd(previewed.id) && (() => add([previewed.id]))}
          onClose={() => setPreviewed(null)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  intro: { gap: theme.space.md, padding: theme.space.lg },
});

export default StarterGalleryScreen;
