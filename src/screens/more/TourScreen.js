import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAdmin, isManager } from '../../../rules/roles.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import Page from '../../components/Page.js';
import ProgressBar from '../../components/ProgressBar.js';
import Text from '../../components/Text.js';
import { useMe } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';

const STEPS = [
  { key: 'map', icon: 'vector-polygon', isFor: isManager },
  { key: 'forms', icon: 'form-select', isFor: isAdmin },
  { key: 'record', icon: 'clipboard-edit-outline' },
  { key: 'work', icon: 'timer-outline' },
  { key: 'offline', icon: 'cloud-check-outline' },
];

/** A few cards on what this member's role can do. */
const TourScreen = ({ navigation }) => {
  const me = useMe();
  const steps = STEPS.filter(({ isFor }) => !isFor || isFor(me));
  const [at, setAt] = useState(0);
  const { key, icon } = steps[at];
  const last = at === steps.length - 1;
  const close = () => navigation.goBack();
  const title = t('tour_step', { step: at + 1, steps: steps.length });
  return (
    <Page
      title={title}
      onBack={at ? () => setAt(at - 1) : close}
      action={!last && { label: t('tour_skip'), onPress: close }}
      footer={
        <Button label={t(last ? 'done' : 'next')} onPress={last ? close : () => setAt(at + 1)} />
      }
    >
      <ProgressBar label={title} progress={(at + 1) / steps.length} />
      <View aria-live='polite' style={styles.card}>
        <View style={styles.circle}>
          <Icon name={icon} size={88} />
        </View>
        <Text role='heading' aria-level={2} variant='figure' style={styles.words}>
          {t(`tour_${key}_title`)}
        </Text>
        <Text style={styles.words}>{t(`tour_${key}`)}</Text>
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: theme.space.lg },
  circle: { padding: 40, borderRadius: 84, backgroundColor: theme.colors.band },
  words: { maxWidth: 420, textAlign: 'center' },
});

export default TourScreen;
