import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import useBackButton from '../../hooks/useBackButton.js';
import useLandscape from '../../hooks/useLandscape.js';
import useWide from '../../hooks/useWide.js';
import theme from '../../themes/theme.js';
import PanelSheet from './PanelSheet.js';
import PanelTitle from './PanelTitle.js';

/**
 * Lays out a `map` with its panel: a bottom sheet on a phone, and a side panel when there is width.
 * `summary` always shows; on a phone `children` show once the sheet is pulled up.
 */
const MapPanel = ({ map, open = true, summary, children, ...heading }) => {
  const { height } = useWindowDimensions();
  const [wide, landscape] = [useWide(), useLandscape()];
  const beside = wide || landscape;
  const [room, setRoom] = useState(height);
  useBackButton(open && heading.onClose);
  // A sheet's keys come here too, from outside this view.
  const closeOnEscape = ({ key, target, currentTarget }) =>
    key === 'Escape' && currentTarget.contains(target) && heading.onClose?.();
  return (
    <View
      testID='map-panel'
      style={[styles.layout, beside && styles.row]}
      onKeyUp={closeOnEscape}
      onLayout={({ nativeEvent: { layout } }) => layout.height && setRoom(layout.height)}
    >
      {map}
      {open && beside && (
        <ScrollView
          keyboardShouldPersistTaps='handled'
          style={styles.side}
          contentContainerStyle={styles.content}
        >
          <PanelTitle {...heading} />
          {summary}
          {children}
        </ScrollView>
      )}
      {open && !beside && (
        <PanelSheet {...heading} room={room} summary={summary}>
          {children}
        </PanelSheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: 'hidden', minHeight: 0 },
  row: { flexDirection: 'row' },
  side: {
    flexGrow: 0,
    flexShrink: 0,
    width: theme.withText(theme.panelWidth),
    maxWidth: '50%',
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  },
  content: { gap: theme.space.md, padding: theme.space.lg },
});

export default MapPanel;
