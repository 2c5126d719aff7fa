import { useState } from 'react';
import { View } from 'react-native';
import { isOnDates } from '../../../../rules/forms/infer.js';
import { isQuantity, termsOnOffer } from '../../../../rules/forms/building/offers.js';
import { unitsOf } from '../../../../rules/forms/fields.js';
import { textMatcher } from '../../../../rules/text.js';
import EmptyState from '../../../components/EmptyState.js';
import ListRow from '../../../components/ListRow.js';
import SearchBox from '../../../components/SearchBox.js';
import Text from '../../../components/Text.js';
import { capitalised, describeFormula } from '../../../i18n/formSentences.js';
import { formatUnit } from '../../../i18n/format.js';
import { t } from '../../../i18n/i18n.js';
import { FIELD_ICONS } from '../fieldIcons.js';
import Tiles from '../Tiles.js';
import { useDraft } from '../useDraft.js';
import AmountForm from './AmountForm.js';
import DateForm from './DateForm.js';
import LookUpForm from './LookUpForm.js';

const SEARCH_FROM = 10;
const MOST_ROWS = 60;

const FORMS = {
  amount: { Form: AmountForm, icon: 'numeric' },
  date: { Form: DateForm, icon: 'calendar' },
  lookUp: { Form: LookUpForm, icon: 'table' },
};

const TERM_ICONS = { area: 'vector-polygon', today: 'calendar-today', total: 'sigma' };

/**
 * The body of a sheet that picks one term for a rule of the field `fieldKey`. A `subject` may be
 * any answer; otherwise it is a number or a date that fits `comparedWith`. A fixed number starts in
 * the unit of `beside`. If `nestable`, `onChoose(term, true)` begins a calculation with the term.
 */
const TermChooser = ({
  fieldKey,
  self,
  subject,
  comparedWith,
  beside,
  current,
  nestable,
  onChoose,
}) => {
  const { fields, fieldOf, labelOf } = useDraft();
  const [form, setForm] = useState(FORMS[current?.op] ? current.op : null);
  const [nesting, setNesting] = useState(false);
  const [totalling, setTotalling] = useState(current?.op === 'total');
  const [query, setQuery] = useState('');
  const choose = (term) => onChoose(term, nesting);
  const offers = termsOnOffer(fields, fieldKey, self);
  const other = nesting ? undefined : comparedWith;
  const choices = offers
    .filter(({ op, key }) => op === 'answer' && fieldOf(key).type === 'singleChoice')
    .map(({ key }) => fieldOf(key));

  if (form) {
    const { Form } = FORMS[form];
    return (
      <>
        <Form
          current={current?.op === form ? current : undefined}
          beside={nesting ? undefined : (beside ?? comparedWith)}
          choices={choices}
          onChoose={choose}
        />
        <Tiles
          tiles={[
            {
              icon: 'format-list-bulleted',
              label: t('builder_something_else'),
              onPress: () => setForm(null),
            },
          ]}
        />
      </>
    );
  }

  const anyAnswer = subject && !nesting;
  const rows = offers
    .filter((term) => anyAnswer || isQuantity(term, fieldOf, other))
    .map((term) => ({ term, title: describeFormula(term, labelOf) }));
  const matches = textMatcher(query);
  // A group gives five totals of each number, so they wait behind a tile or a search.
  const found = rows.filter(({ term, title }) =>
    query ? matches(title) : (term.op === 'total') === totalling,
  );
  const wantsDate = other && isOnDates(other, fieldOf);
  const fixed = {
    amount: !wantsDate,
    date: !other || wantsDate,
    lookUp: !wantsDate && choices.length > 0,
  };
  const tiles = Object.keys(FORMS)
    .filter((op) => !anyAnswer && fixed[op])
    .map((op) => ({
      icon: FORMS[op].icon,
      label: t(`builder_term_${op}`),
      onPress: () => setForm(op),
    }));
  if (rows.some(({ term }) => term.op === 'total')) {
    tiles.push({
      icon: totalling ? 'format-list-bulleted' : 'sigma',
      label: t(totalling ? 'builder_term_answer' : 'builder_term_total'),
      onPress: () => setTotalling(!totalling),
    });
  }
  if (nestable && !nesting) {
    tiles.push({
      icon: 'code-parentheses',
      label: t('builder_term_nested'),
      onPress: () => setNesting(true),
    });
  }

  return (
    <>
      {nesting && <Text variant='strong'>{t('builder_nested_start')}</Text>}
      {tiles.length > 0 && <Tiles tiles={tiles} />}
      {rows.length >= SEARCH_FROM && <SearchBox value={query} onChange={setQuery} />}
      <View>
        {found.slice(0, MOST_ROWS).map(({ term, title }) => (
          <ListRow
            key={`${term.op} ${term.how} ${term.key}`}
            flush
            icon={TERM_ICONS[term.op] ?? FIELD_ICONS[fieldOf(term.key).type]}
            title={capitalised(title)}
            note={
              term.key &&
              term.how !== 'count' &&
              unitsOf(fieldOf(term.key)).map(formatUnit).join(', ')
            }
            onPress={() => choose(term)}
          />
        ))}
        {found.length > MOST_ROWS && <EmptyState message={t('builder_search_for_more')} />}
        {Boolean(query) && !found.length && <EmptyState message={t('no_matches')} />}
      </View>
    </>
  );
};

export default TermChooser;
