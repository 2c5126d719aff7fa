import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isInput } from '../../../../rules/forms/fields.js';
import Button from '../../../components/Button.js';
import Section from '../../../components/Section.js';
import { t } from '../../../i18n/i18n.js';
import Sentence from '../Sentence.js';
import { useDraft } from '../useDraft.js';
import { rulesOf } from '../words.js';

/** A field's conditions and checks as sentences, and the ones that can be added. */
const RuleList = ({ field }) => {
  const { fieldOf } = useDraft();
  const navigation = useNavigation();
  const open = (place) => navigation.push('BuilderCondition', { key: field.key, place });
  const unused = [
    !field.showWhen && ['showWhen'],
    isInput(field) && !field.required && !field.requiredWhen && ['requiredWhen'],
    field.type !== 'section' && ['checks', field.checks?.length ?? 0],
  ].filter(Boolean);
  return (
    <Section title={t('builder_rules')}>
      {rulesOf(field, fieldOf).map(({ place, icon, text }) => (
        <Sentence key={place.join()} icon={icon} text={text} onPress={() => open(place)} />
      ))}
      {unused.map((place) => (
        <Button
          key={place[0]}
          kind='text'
          icon='plus'
          label={t(`builder_add_${place[0]}`)}
          onPress={() => open(place)}
          style={styles.add}
        />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', paddingHorizontal: 0 } });

export default RuleList;
