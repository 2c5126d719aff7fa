import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Icon from '../../components/Icon.js';
import theme from '../../themes/theme.js';
import useDrag from './useDrag.js';

/** One row of a SortableList. `landing` is the edge, `top` or `bottom`, where a dragged row would go. */
const SortableRow = ({ scrollRef, lifted, landing, onHeight, onMove, onDrop, render }) => {
  const { gesture, shift } = useDrag(scrollRef, { onMove, onDrop });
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
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[lifted && styles.lifted, { transform: [{ translateY: shift }] }]}
    >
      {render(handle)}
      {landing && <View style={[styles.landing, { [landing]: 0 }]} />}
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
  lifted: { ...theme.shadow, zIndex: 1, opacity: 0.85, backgroundColor: theme.colors.page },
  landing: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    backgroundColor: theme.colors.action,
  },
});

export default SortableRow;
