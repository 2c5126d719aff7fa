import '../src/platform/polyfills.js';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import App from '../App.js';
import { setLanguage, t } from '../src/i18n/i18n.js';
import theme from '../src/themes/theme.js';
import './keyboard.js';
import './page.css';

// bottom-sheet calls this, which react-native-web still has under its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A stack inside the tabs would remove this stand-in (see index.html), and the next full-height one
// would then write an inline style.
document.getElementById('__react-navigation-stack-mobile-chrome-viewport-fix').remove = () => {};

for (const [name, colour] of Object.entries(theme.colors)) {
  document.documentElement.style.setProperty(`--${name}`, colour);
}

const root = createRoot(document.getElementById('root'));
setLanguage('device');

if (window.isSecureContext) {
  // Only one tab can hold the database. This one waits its turn, and then keeps it until it closes.
  const waiting = setTimeout(() => root.render(<p role='alert'>{t('open_elsewhere')}</p>), 500);
  navigator.locks.request('database', () => {
    clearTimeout(waiting);
    root.render(<App />);
    return new Promise(() => {});
  });
  navigator.serviceWorker?.register('/offline.js');
  // Asks the browser never to evict unsynced work when its disk runs low.
  navigator.storage.persist();
} else {
  root.render(<p role='alert'>{t('needs_https')}</p>);
}
