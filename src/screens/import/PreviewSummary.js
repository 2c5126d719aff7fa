import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { draftsOf } from '../../../rules/shapeFiles/drafts.js';
import { totalsOf } from '../../../rules/shapeFiles/read.js';
import { KINDS } from '../../../rules/shapeFiles/shapes.js';
import { dotted, sizeLabel } from '../../components/assetLook.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import useLargeText from '../../hooks/useLargeText.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import TickSheet from './TickSheet.js';

/** What is in the file and what is ticked. A tap opens the list in which shapes are unticked. */
const PreviewSummary = ({ file, drafts, choices, onChange }) => {
  const unitSystem = useUnitSystem();
  const stacked = useLargeText();
  const [ticking, setTicking] = useState(false);
  const totals = useMemo(() => totalsOf(drafts), [drafts]);
  const counts = KINDS.filter((kind) => totals[kind]).map((kind) =>
    t(`import_count_${kind}`, { count: totals[kind] }),
  );
  const size = sizeLabel(totals, unitSystem);
  const { keys, types, unticked } = choices;
  const all = useMemo(
    () => ticking && draftsOf(file.shapes, file.name, { keys, types, unticked: [] }),
    [ticking, file, keys, types],
  );
  return (
    <>
      <Touchable onPress={() => setTicking(true)}>
        <Card style={[styles.card, !stacked && styles.row]}>
          <View style={[styles.words, !stacked && styles.fill]}>
            <Text variant='heading'>
              {dotted(...counts, counts.length === 1 && size) || t('import_nothing_ticked')}
            </Text>
            {counts.length > 1 && Boolean(size) && <Text variant='strong'>{size}</Text>}
            <Text variant='small' color='muted'>
              {t('import_features', { count: file.features, name: file.name })}
            </Text>
            {file.skipped.length > 0 && (
              <Text variant='smallStrong' color='warning'>
                {t('import_will_skip', { count: file.skipped.length })}
              </Text>
            )}
          </View>
          <View style={[styles.action, stacked && styles.row]}>
            <Icon name='format-list-checks' />
            <Text variant='smallStrong'>{t('import_choose')}</Text>
          </View>
        </Card>
      </Touchable>
      {ticking && (
        <TickSheet
          drafts={all}
          unticked={unticked}
          onChange={onChange}
          onClose={() => setTicking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: theme.space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  fill: { flex: 1 },
  words: { gap: 2 },
  action: { alignItems: 'center' },
});

export default PreviewSummary;
