@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: only light;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}
#map {
  background: var(--land);
}
#map canvas {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}
#map .leaflet-control {
  pointer-events: none;
}
#map .leaflet-control-scale {
  margin: 0 0 10px 12px;
}
#map .leaflet-control-scale-line {
  border-color: var(--text);
  color: var(--text);
  font:
    600 12px/1.3 system-ui,
    sans-serif;
}

.me {
  box-sizing: border-box;
  border: 3px solid var(--page);
  border-radius: 50%;
  background: var(--me);
  box-shadow: 0 1px 4px var(--scrim);
}

/* Two bars with a gap in the middle, so that the spot itself stays in sight. */
#crosshair {
  position: fixed;
  top: 50%;
  left: 50%;
  z-index: 1000;
  width: 56px;
  height: 56px;
  margin: -28px;
  pointer-events: none;
  --bar: var(--text) 40%, transparent 0 60%, var(--text) 0;
  background:
    radial-gradient(circle, var(--action) 2px, transparent 2.5px),
    linear-gradient(var(--bar)) center / 2px 100% no-repeat,
    linear-gradient(90deg, var(--bar)) center / 100% 2px no-repeat;
  filter: drop-shadow(0 0 1px var(--page)) drop-shadow(0 0 1px var(--page));
}

#map:focus-visible ~ #crosshair {
  display: block;
}
#map:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
  box-shadow:
    inset 0 0 0 3px var(--text),
    inset 0 0 0 5px var(--page);
  pointer-events: none;
}
