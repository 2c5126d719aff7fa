import scrollTo, { bringIntoView } from './scrollTo.js';

/** Where a form's fields are on the screen, so that one can be brought into view and focused. */
const createPlaces = (scrollRefOf) => {
  const [drawn, groups] = [new Map(), new Map()];
  let awaited = null;

  const show = (path) => {
    const place = drawn.get(path);
    const [key, row] = path.split('.');
    awaited = place ? null : path;
    if (place) scrollTo(scrollRefOf(), place.view.current, place.input.current);
    else if (row) groups.get(key)?.(Number(row));
  };

  return {
    /** Goes to a field: now, or as soon as it is drawn, as when its row has to unfold. */
    show,
    /** Scrolls to a field that is drawn, and leaves the focus where it is. */
    reveal: (path) => bringIntoView(scrollRefOf(), drawn.get(path)?.view.current),
    /** Moves the keyboard to a field. Gives false if it is not one that is typed in. */
    focus: (path) => {
      const input = drawn.get(path)?.input.current;
      input?.focus();
      return Boolean(input);
    },
    /** Notes a field's `view` and `input` refs. Returns a function that forgets them. */
    add: (path, place) => {
      drawn.set(path, place);
      if (awaited === path) show(path);
      return () => drawn.delete(path);
    },
    /** Notes how a group unfolds one of its rows. Returns a function that forgets it. */
    addGroup: (key, unfold) => {
      groups.set(key, unfold);
      return () => groups.delete(key);
    },
  };
};

export default createPlaces;
