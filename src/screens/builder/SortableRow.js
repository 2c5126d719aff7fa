import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Icon from '../../components/Icon.js';
import theme from '../../themes/theme.js';
import useDrag from './useDrag.js';

/** One row of a SortableList. It stands `aside` by some distance to make way for a dragged one. */
const SortableRow = ({ scrollRef, lifted, aside, onHeight, onMove, onDrop, render }) => {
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
      style={[
        lifted && styles.lifted,
        { transform: [{ translateY: shift }, { translateY: aside }] },
      ]}
    >
      {render(handle)}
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

export default SortableRow;
