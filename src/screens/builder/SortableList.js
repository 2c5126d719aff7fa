import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import useDrawnCount from '../../hooks/useDrawnCount.js';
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

const asideBy = (drag, index) => {
  if (!drag) return 0;
  const { from, to, gap } = drag;
  if (index > from && index <= to) return -gap;
  return index < from && index >= to ? gap : 0;
};

/**
 * Rows of any height that are reordered by dragging. Each of `rows` is the props of a `Row`, with an
 * `id`; a Row also gets its drag `handle`, its `index`, and `onReorder`. A row is drawn again only
 * when its props change.
 */
const SortableList = ({ rows, Row, onReorder, scrollRef }) => {
  const [drag, setDrag] = useState(null);
  const latest = useRef(onReorder);
  useEffect(() => {
    latest.current = onReorder;
  });
  const [list] = useState(() => {
    const views = [];
    let heights = null;
    return {
      note: (index, view) => {
        views[index] = view;
      },
      reorder: (from, to) => latest.current(from, to),
      move: (from, distance) => {
        heights ??= views.map((view) => view?.getBoundingClientRect().height);
        const next = { from, to: landingIndex(heights, from, distance), gap: heights[from] };
        setDrag((now) => (now?.to === next.to ? now : next));
      },
      drop: (from, distance) => {
        const to = landingIndex(heights, from, distance);
        heights = null;
        setDrag(null);
        if (to !== from) latest.current(from, to);
      },
    };
  });
  return (
    <View>
      {rows.slice(0, useDrawnCount(rows.length)).map(({ id, ...row }, index) => (
        <SortableRow
          key={id}
          {...{ list, index, scrollRef, Row }}
          {...row}
          lifted={index === drag?.from}
          aside={asideBy(drag, index)}
        />
      ))}
    </View>
  );
};

export default SortableList;
