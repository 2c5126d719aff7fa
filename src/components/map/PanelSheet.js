import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { t } from '../../i18n/i18n.js';
import mapColors from '../../themes/mapColors.js';
import theme from '../../themes/theme.js';
import IconButton from '../IconButton.js';
import { TextGrowth } from '../Text.js';
import PanelTitle from './PanelTitle.js';

const GRIP = 16;
// A title over one row of buttons: the height that the sheet opens to, until it is measured.
const USUAL_TOP = 126;
// Of the screen's body: the most that the sheet covers at rest, and when pulled up.
const [RESTING, RAISED] = [0.6, 0.92];

// The default spring creeps for over half a second, and a button that moves is easily missed.
const SLIDE = { duration: 160 };

const Grip = () => (
  <View style={styles.gripRow}>
    <View style={styles.grip} />
  </View>
);

/** The map's panel on a phone. At rest it shows its title and `summary`; pulled up, everything. */
const PanelSheet = ({ room, summary, children, ...heading }) => {
  const sheet = useRef(null);
  const [heights, setHeights] = useState({ top: USUAL_TOP, rest: 0 });
  const [raised, setRaised] = useState(false);
  // The title and its buttons come first, and what is out of sight after.
  const filled = useDeferredValue(true, false);
  const measure =
    (part) =>
    ({ nativeEvent: { layout } }) =>
      // A hidden screen measures nothing in a browser.
      layout.width && setHeights((known) => ({ ...known, [part]: Math.ceil(layout.height) }));

  const low = Math.min(GRIP + heights.top, room * RESTING);
  const high = Math.min(GRIP + heights.top + (children ? heights.rest : 0), room * RAISED);
  const snapPoints = useMemo(() => (high > low ? [low, high] : [low]), [low, high]);
  const isUp = raised && high > low;
  const raise = (up) => {
    setRaised(up);
    if (up) sheet.current.expand();
    else sheet.current.collapse();
  };

  return (
    <>
      <View style={[styles.ground, { height: low }]} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole='none'
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        enableDynamicSizing={false}
        enableOverDrag={false}
        snapPoints={snapPoints}
        handleComponent={Grip}
        backgroundComponent={null}
        style={styles.sheet}
        onChange={(index) => setRaised(index > 0)}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps='handled' style={!isUp && styles.still}>
          <View style={styles.part} onLayout={measure('top')}>
            <TextGrowth value={theme.growth.overMap}>
              <PanelTitle {...heading}>
                {(Boolean(children) || high > low) && (
                  <IconButton
                    icon={isUp ? 'chevron-down' : 'chevron-up'}
                    label={t(isUp ? 'map_panel_less' : 'map_panel_more')}
                    onPress={() => raise(!isUp)}
                  />
                )}
              </PanelTitle>
              {summary}
            </TextGrowth>
          </View>
          {filled && Boolean(children) && (
            <View
              style={styles.part}
              onLayout={measure('rest')}
              onFocus={() => !isUp && raise(true)}
            >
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
  ground: { backgroundColor: mapColors.land },
  // A browser would let the resting sheet be scrolled, and the library then jerks it back, mid-tap.
  still: Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } }),
  gripRow: { height: GRIP, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: theme.colors.muted },
  part: { gap: theme.space.md, paddingHorizontal: theme.space.lg, paddingBottom: theme.space.md },
});

export default PanelSheet;
