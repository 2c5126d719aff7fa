import { useRef, useState } from 'react';
import { View } from 'react-native';
import SortableRow from './SortableRow.js';

/** Where a row lands: past each neighbour that it has half covered. */
const landingIndex = (heights, from, distance) => {
  const way = Math.sign(distance);
  let [index, left] = [from, Math.abs(distance)];
  while (way && left > heights[index + way] / 2) {
    index += way;
    left -= heights[index];
  }
  return index;
};

/** Rows of any height that are reordered by dragging the handle given to `renderItem(item, handle, index)`. */
const SortableList = ({ items, keyOf, renderItem, onReorder, scrollRef }) => {
  const heights = useRef(new Map());
  const [from, setFrom] = useState(null);
  const [to, setTo] = useState(null);
  const target = (index, distance) =>
    landingIndex(
      items.map((item) => heights.current.get(keyOf(item))),
      index,
      distance,
    );
  return (
    <View>
      {items.map((item, index) => (
        <SortableRow
          key={keyOf(item)}
          scrollRef={scrollRef}
          lifted={index === from}
          landing={index === to && to !== from && (to < from ? 'top' : 'bottom')}
          render={(handle) => renderItem(item, handle, index)}
          onHeight={(height) => height && heights.current.set(keyOf(item), height)}
          onMove={(distance) => {
            setFrom(index);
            setTo(target(index, distance));
          }}
          onDrop={(distance) => {
            const landed = target(index, distance);
            setFrom(null);
            setTo(null);
            if (landed !== index) onReorder(index, landed);
          }}
        />
      ))}
    </View>
  );
};

export default SortableList;
