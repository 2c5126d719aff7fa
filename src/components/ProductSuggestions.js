import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SUGGESTED } from '../../rules/seasons/suggestions.js';
import { useSuggestions } from '../hooks/useSeasons.js';
import { describeAnswer } from '../i18n/answers.js';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const DETAILS = {
  rate: 'suggestion_rate',
  reentryInterval: 'suggestion_reentry',
  preHarvestInterval: 'suggestion_pre_harvest',
};

const detailsOf = (patch, siblings) =>
  siblings
    .filter(({ key, meaning }) => DETAILS[meaning] && patch[key])
    .map((field) => t(DETAILS[field.meaning], { value: describeAnswer(field, patch[field.key]) }))
    .join(' · ');

const Suggestions = ({ field, siblings, typed, onPick }) => {
  // A name typed out in full still needs its details, so only a pick, or an answer that came with the form, ends the offer.
  const [settled, setSettled] = useState(typed || null);
  const found = useSuggestions(field, siblings, typed) ?? [];
  const offered = found.filter(
    ({ name, patch }) => name !== typed || Object.keys(patch).length > 1,
  );
  if (settled === typed || !offered.length) return null;
  return (
    <View role='group' aria-label={t('suggestion_title')} style={styles.list}>
      {offered.map(({ key, name, patch }) => (
        <Touchable
          key={key}
          style={styles.suggestion}
          onPress={() => {
            setSettled(name);
            onPick(patch);
          }}
        >
          <Text variant='strong'>{name}</Text>
          {Boolean(detailsOf(patch, siblings)) && (
            <Text variant='small' color='muted'>
              {detailsOf(patch, siblings)}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
};

/** Names used before, under a field that means a product, crop or variety. `onPick` gets answers by key. */
const ProductSuggestions = ({ typed, ...props }) =>
  SUGGESTED.includes(props.field.meaning) && <Suggestions typed={typed ?? ''} {...props} />;

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm, marginTop: theme.space.sm },
  suggestion: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.tint,
  },
});

export default ProductSuggestions;
