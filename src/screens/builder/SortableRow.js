import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Icon from '../../components/Icon.js';
import theme from '../../themes/theme.js';
import useDrag from './useDrag.js';

/** One row of a SortableList. It stands `aside` by some distance to make way for a dragged one. */
const SortableRow = ({ list, index, scrollRef, lifted, aside, Row, ...row }) => {
  const { gesture, shift } = useDrag(scrollRef, {
    onMove: (distance) => list.move(index, distance),
    onDrop: (distance) => list.drop(index, distance),
  });
  // Hidden from screen readers, which reorder by the buttons.
  const handle = (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} testID='drag-handle' style={styles.handle}>
        <Icon name='drag-vertical' color='muted' size={28} />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View
      ref={(view) => list.note(index, view)}
      style={[
        lifted && styles.lifted,
        { transform: [{ translateY: shift }, { translateY: aside }] },
      ]}
    >
      <Row {...row} {...{ handle, index }} onReorder={list.reorder} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  handle: {
    width: theme.touch,
    minHeight: theme.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  lifted: { ...theme.shadow, zIndex: 1, backgroundColor: theme.colors.page },
});

// A list of sentences is made afresh each time, and counts as unchanged while it reads the same.
const isSame = (a, b) => a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b));

export default memo(SortableRow, (before, now) =>
  Object.keys(now).every((name) => isSame(before[name], now[name])),
);
