import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '../../components/categoryIcons.js';
import Icon from '../../components/Icon.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import RecordBadges from '../records/RecordBadges.js';
import { summaryOf } from '../records/RecordRow.js';

const ICON = 22;

const COLUMNS = [
  { heading: 'record_form', flex: 3, variant: 'strong', read: ({ version }) => version.name },
  { heading: 'record_asset', flex: 3, read: ({ assetName }) => assetName },
  { heading: 'export_answers', flex: 5, read: summaryOf },
  { heading: 'record_author', flex: 3, read: ({ authorName }) => authorName },
  { heading: 'weather_date', flex: 3, read: ({ capturedAt }) => formatDate(capturedAt) },
];

/** Records in columns, for a wide screen. To a screen reader each row is one button. */
const RecordTable = ({ records, onOpen }) => {
  const unitSystem = useUnitSystem();
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.headings]}>
        <View style={styles.icon} />
        {COLUMNS.map(({ heading, flex }) => (
          <Text key={heading} variant='smallStrong' style={{ flex }}>
            {t(heading)}
          </Text>
        ))}
      </View>
      {records.map((record) => (
        <Touchable key={record.id} style={styles.row} onPress={() => onOpen(record)}>
          <Icon name={CATEGORY_ICONS[record.version.category]} size={ICON} />
          {COLUMNS.map(({ heading, flex, variant, read }, column) => (
            <View key={heading} style={{ flex }}>
              <Text variant={variant} numberOfLines={2}>
                {read(record, unitSystem)}
              </Text>
              {column === 0 && <RecordBadges record={record} />}
            </View>
          ))}
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.lg,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  headings: { borderBottomWidth: 0, backgroundColor: theme.colors.tint },
  icon: { width: ICON },
});

export default RecordTable;
