// In pixels: how far an arrow pans, and how far with Shift, to aim.
const [STEP, FINE_STEP] = [40, 4];
const PANS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const ZOOMS = { '+': 1, '=': 1, '-': -1, _: -1 };

/** Arrows pan, plus and minus zoom, and Enter or Space is a `tap` under the cross. */
const watchKeys = (map, tap) => {
  const container = map.getContainer();
  container.tabIndex = 0;
  container.addEventListener('keydown', (event) => {
    const { key, shiftKey, ctrlKey, metaKey, altKey, repeat } = event;
    if (ctrlKey || metaKey || altKey) return;
    const pixels = shiftKey ? FINE_STEP : STEP;
    const offset = PANS[key]?.map((way) => way * pixels);
    if (offset) map.panBy(offset, { animate: false });
    else if (key in ZOOMS) map.setZoom(map.getZoom() + ZOOMS[key], { animate: false });
    else if (key !== 'Enter' && key !== ' ') return;
    else if (!repeat) tap(map.getSize().divideBy(2));
    event.preventDefault();
  });
  // Keys do not leave a frame, and this one closes the sheet or panel around it.
  container.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape')
      window.frameElement?.dispatchEvent(new KeyboardEvent('keyup', { key, bubbles: true }));
  });
};

export default watchKeys;
