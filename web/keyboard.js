// Keys that a browser's own controls answer to, and react-native-web's do not.

const TICKABLE = ['checkbox', 'radio', 'switch', 'tab'];
const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

const moveAlong = (control, role, step) => {
  const group = control.closest('[role=radiogroup], [role=tablist], [aria-modal]');
  const controls = [...(group?.querySelectorAll(`[role=${role}]`) ?? [])];
  controls.at((controls.indexOf(control) + step) % controls.length)?.focus();
};

document.addEventListener('keydown', (event) => {
  const { key, target } = event;
  const role = target.getAttribute('role');
  if (!TICKABLE.includes(role) || !(key === ' ' || key in STEPS)) return;
  event.preventDefault();
  if (key in STEPS) moveAlong(target, role, STEPS[key]);
  else if (!event.repeat) target.click();
});
