import world from './dist/world.json?raw';
import createMap from './createMap.js';
import './page.css';

// On a phone the page is a WebView, which the app calls into. In a browser it is a frame.
const send = (message) =>
  window.ReactNativeWebView
    ? window.ReactNativeWebView.postMessage(JSON.stringify(message))
    : window.parent.postMessage(message, window.origin);

window.farmMap = createMap(document.getElementById('map'), world, send);

window.addEventListener('message', ({ source, origin, data }) => {
  if (source !== window && source === window.parent && origin === window.origin) {
    window.farmMap.receive(data);
  }
});

send({ type: 'ready' });
