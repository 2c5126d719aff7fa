import { View } from 'react-native';
import { dotted } from '../../components/assetLook.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import { describeInput, describeLots, inputName } from '../../i18n/seasons.js';

/** A season's inputs, totalled per product, each with its rate over the area planted. */
const InputTotals = ({ season: { inputs, areaHa } }) => {
  const unitSystem = useUnitSystem();
  if (!inputs.length) return null;
  return (
    <Section title={t('season_inputs')}>
      <View role='list' aria-label={t('season_inputs')}>
        {inputs.map(({ key, kind, name, amounts, lots, uses, unmeasured }) => {
          const { total, rate } = describeInput(kind, amounts, { areaHa, unitSystem });
          const detail = dotted(
            uses > 1 && t('season_uses', { count: uses }),
            describeLots(lots),
            unmeasured > 0 && t('season_unmeasured', { count: unmeasured }),
          );
          return (
            <View role='listitem' key={key}>
              <ListRow
                flush
                title={inputName({ kind, name })}
                detail={detail}
                figure={total}
                note={rate}
              />
            </View>
          );
        })}
      </View>
    </Section>
  );
};

export default InputTotals;
