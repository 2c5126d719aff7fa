import { useNavigation } from '@react-navigation/native';
import { isInput } from '../../../../rules/forms/fields.js';
import Section from '../../../components/Section.js';
import { t } from '../../../i18n/i18n.js';
import Sentence from '../Sentence.js';
import Tiles from '../Tiles.js';
import { useDraft } from '../useDraft.js';
import { RULE_ICONS, rulesOf } from '../words.js';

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
      <Tiles
        tiles={unused.map((place) => ({
          icon: RULE_ICONS[place[0]],
          label: t(`builder_add_${place[0]}`),
          onPress: () => open(place),
        }))}
      />
    </Section>
  );
};

export default RuleList;
