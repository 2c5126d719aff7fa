const TRAIL_LENGTH = 40;

// What has had the keyboard's focus, oldest first.
let trail = [];
document.addEventListener('focusin', ({ target }) => {
  trail = [...trail.filter((known) => known !== target && known.isConnected), target];
  trail = trail.slice(-TRAIL_LENGTH);
});

/** Gives focus to the control in `scope` that had it last, or else to `scope` itself. */
const returnFocus = (scope) => {
  const last = trail.findLast((known) => scope.contains(known) && !known.closest('[inert]'));
  last?.focus({ preventScroll: true });
  if (!scope.contains(document.activeElement)) scope.focus({ preventScroll: true });
};

export default returnFocus;
