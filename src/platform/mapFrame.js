import { useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import html from '../../map-page/dist/html.js';

// The page holds all that it needs, and its own policy forbids every request.
const SOURCE = { html, baseUrl: 'about:blank' };
const ANY_ORIGIN = ['*'];
// iOS would make a link of a label that looks like a phone number. Android takes only an array.
const NO_LINKS = ['none'];
const staysOnPage = ({ url }) => url.startsWith('about:');

/** The map page in a WebView. `ref.send(message)` goes to the page, and `onMessage` hears from it. */
const MapFrame = ({ ref, title, onMessage }) => {
  const webView = useRef(null);
  // A WebView whose process the system has killed cannot be used again, so a new one is made.
  const [life, setLife] = useState(0);
  const replace = () => setLife(life + 1);
  useImperativeHandle(ref, () => ({
    send: (message) =>
      webView.current?.injectJavaScript(
        `window.farmMap && window.farmMap.receive(${JSON.stringify(message)}); true;`,
      ),
  }));
  return (
    <WebView
      key={life}
      ref={webView}
      accessibilityLabel={title}
      source={SOURCE}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={staysOnPage}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onRenderProcessGone={replace}
      onContentProcessDidTerminate={replace}
      nestedScrollEnabled
      scrollEnabled={false}
      bounces={false}
      overScrollMode='never'
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      allowsLinkPreview={false}
      textInteractionEnabled={false}
      dataDetectorTypes={NO_LINKS}
    />
  );
};

export default MapFrame;
