import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import { describeOverlaps } from './wording.js';

/** Names the fields that a boundary overlaps, with one tap to trim that ground away. */
const OverlapCard = ({ saving: { overlaps, trim, keepOverlap } }) => {
  const message = describeOverlaps(overlaps, useUnitSystem());
  return (
    <View style={styles.card}>
      <Banner tone='warning' message={message} />
      <ButtonRow>
        <Button kind='outline' label={t('editor_keep_overlap')} onPress={keepOverlap} />
        <Button label={t('editor_trim')} onPress={trim} />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...theme.shadow,
    gap: theme.space.sm,
    padding: theme.space.sm,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.page,
  },
});

export default OverlapCard;
