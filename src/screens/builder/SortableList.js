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
  const [gap, setGap] = useState(0);
  const [to, setTo] = useState(null);
  const target = (index, distance) =>
    landingIndex(
      items.map((item) => heights.current.get(keyOf(item))),
      index,
      distance,
    );
  const asideBy = (index) => {
    if (!gap) return 0;
    if (index > from && index <= to) return -gap;
    return index < from && index >= to ? gap : 0;
  };
  return (
    <View>
      {items.map((item, index) => (
        <SortableRow
          key={keyOf(item)}
          scrollRef={scrollRef}
          lifted={index === from}
          aside={asideBy(index)}
          render={(handle) => renderItem(item, handle, index)}
          onHeight={(height) => height && heights.current.set(keyOf(item), height)}
          onMove={(distance) => {
            setFrom(index);
            setGap(heights.current.get(keyOf(item)));
            setTo(target(index, distance));
          }}
          onDrop={(distance) => {
            const landed = target(index, distance);
            setFrom(null);
            setGap(0);
            if (landed !== index) onReorder(index, landed);
          }}
        />
      ))}
    </View>
  );
};

export default SortableList;
