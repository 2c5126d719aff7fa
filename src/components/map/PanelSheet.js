import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/i18n.js';
import theme from '../../themes/theme.js';
import IconButton from '../IconButton.js';
import PanelTitle from './PanelTitle.js';

const GRIP = 16;
// Of the screen's body: the most that the sheet covers at rest, and when pulled up.
const [RESTING, RAISED] = [0.6, 0.92];

const Grip = () => (
  <View style={styles.gripRow}>
    <View style={styles.grip} />
  </View>
);

/** The map's panel on a phone. At rest it shows its title and `summary`; pulled up, everything. */
const PanelSheet = ({ room, summary, children, ...heading }) => {
  const sheet = useRef(null);
  const [heights, setHeights] = useState({ top: 120, rest: 0 });
  const [raised, setRaised] = useState(false);
  const measure =
    (part) =>
    ({ nativeEvent: { layout } }) =>
      // A hidden screen measures nothing in a browser.
      layout.width && setHeights((known) => ({ ...known, [part]: Math.ceil(layout.height) }));

  const low = Math.min(GRIP + heights.top, room * RESTING);
  const high = Math.min(GRIP + heights.top + (children ? heights.rest : 0), room * RAISED);
  const snapPoints = useMemo(() => (high > low ? [low, high] : [low]), [low, high]);
  const isUp = raised && high > low;

  return (
    <>
      <View style={{ height: low }} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole='none'
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableOverDrag={false}
        snapPoints={snapPoints}
        handleComponent={Grip}
        backgroundComponent={null}
        style={styles.sheet}
        onChange={(index) => setRaised(index > 0)}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
          <View style={styles.part} onLayout={measure('top')}>
            <PanelTitle {...heading}>
              {(Boolean(children) || high > low) && (
                <IconButton
                  icon={isUp ? 'chevron-down' : 'chevron-up'}
                  label={t(isUp ? 'map_panel_less' : 'map_panel_more')}
                  onPress={() => {
                    setRaised(!isUp);
                    if (isUp) sheet.current.collapse();
                    else sheet.current.expand();
                  }}
                />
              )}
            </PanelTitle>
            {summary}
          </View>
          {Boolean(children) && (
            <View style={styles.part} onLayout={measure('rest')}>
              {children}
            </View>
          )}
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  sheet: {
    ...theme.shadow,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    backgroundColor: theme.colors.page,
  },
  gripRow: { height: GRIP, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: theme.colors.muted },
  part: { gap: theme.space.md, paddingHorizontal: theme.space.lg, paddingBottom: theme.space.md },
});

export default PanelSheet;
