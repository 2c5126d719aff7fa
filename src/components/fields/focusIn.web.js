const CONTROLS = 'input, textarea, [tabindex="0"], [role=heading]';

/** Moves the keyboard's focus to the first control in a view, or to its heading. */
const focusIn = (view) => {
  const target = view.querySelector(CONTROLS);
  if (target?.role === 'heading') target.tabIndex = -1;
  target?.focus({ preventScroll: true });
};

export default focusIn;
