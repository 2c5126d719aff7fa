@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

/* main.js sets the colours from the theme. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color: var(--text);
  color-scheme: only light;
  font-family: Inter-Regular, sans-serif;
}
#root {
  display: flex;
}
#root > p {
  margin: auto;
  padding: 24px;
  max-width: 28em;
  text-align: center;
}
/* Navy with white inside it shows on every ground. Inputs darken their own outline. */
:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: -3px;
}
:focus-visible:not(input, textarea, select, [tabindex='-1']) {
  box-shadow: inset 0 0 0 5px var(--page) !important;
}
[tabindex='-1']:focus-visible {
  outline: none;
}

dialog {
  box-sizing: border-box;
  width: 420px;
  padding: 20px;
  border: 0;
  border-radius: 12px;
  color: inherit;
  line-height: 1.4;
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog h2 {
  margin: 0;
  font: 1.125rem Inter-SemiBold;
}
dialog p {
  white-space: pre-line;
}
dialog footer {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 20px;
}
dialog button {
  flex: 1 1 130px;
  min-height: 54px;
  border: 1.5px solid var(--action);
  border-radius: 6px;
  background: var(--page);
  color: var(--action);
  font: 1rem Inter-SemiBold;
  cursor: pointer;
}
dialog button:last-child {
  background: var(--action);
  color: var(--page);
}

/* A browser scrolls a hidden overflow to reach a control, which would drag the sheet over the map.
   The sheet's own container sets its overflow inline. */
[data-testid='map-panel'],
[data-testid='map-panel'] > [style*='overflow'] {
  overflow: clip !important;
}
