import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Screen from '../../components/Screen.js';
import useLargeText from '../../hooks/useLargeText.js';
import theme from '../../themes/theme.js';

/**
 * A `map` with a scrolling form, and its `footer`: beside it on a wide screen, and otherwise under
 * it. Large text needs the whole height, so then the map scrolls away with the form.
 */
const PreviewLayout = ({ header, map, footer, scrollRef, locked, children }) => {
  const { width, height } = useWindowDimensions();
  const scrollsAway = useLargeText();
  const beside = width > height;
  const mapHeight = height * (width < theme.wideFrom ? 0.24 : 0.34);
  const mapFrame = <View style={beside ? styles.fill : { height: mapHeight }}>{map}</View>;
  return (
    <Screen header={header} footer={!beside && footer}>
      <View style={[styles.fill, beside && styles.row]}>
        {(beside || !scrollsAway) && mapFrame}
        <View style={beside ? styles.side : styles.fill}>
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps='handled'>
            {!beside && scrollsAway && mapFrame}
            <View style={[styles.form, locked && styles.locked]}>{children}</View>
          </ScrollView>
          {beside && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  side: { width: theme.withText(theme.panelWidth + 60), maxWidth: '60%' },
  form: { ...theme.column, gap: theme.space.lg, padding: theme.space.lg },
  locked: { pointerEvents: 'none' },
  footer: {
    ...theme.column,
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderTopWidth: 1,
    borderColor: theme.colors.divider,
  },
});

export default PreviewLayout;
