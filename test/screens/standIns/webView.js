// react-native-webview with a stand-in for the map page: it keeps what it is told, and reports
// the gestures that a test makes.
import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { metresPerPixelAt } from '../../../rules/mercator.js';
import { applySketchChange } from '../../../rules/sketchChanges.js';

const ZOOM = 16;
const pages = [];

const viewFor = ({ bbox, center = [(bbox[0] + bbox[2]) / 2, (bbox[1] + bbox[3]) / 2] }) => ({
  center,
  zoom: ZOOM,
  bbox: [center[0] - 0.01, center[1] - 0.01, center[0] + 0.01, center[1] + 0.01],
  metresPerPixel: metresPerPixelAt(center[1], ZOOM),
});

const createPage = () => {
  const page = {
    setProps: (props) => Object.assign(page, { props }),
    scene: {},
    post: (message) => page.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }),
    injectJavaScript: (script) => {
      const { type, changes, ...message } = JSON.parse(/receive\((.*)\); true;$/s.exec(script)[1]);
      if (type === 'scene') {
        Object.assign(page.scene, changes);
        if ('sketchChange' in changes) {
          page.scene.sketch = applySketchChange(page.scene.sketch, changes.sketchChange);
        }
      } else if (type === 'answer') page.onAnswer(message.value);
      else if (type === 'camera' && !message.by) {
        page.scene.view = viewFor(message);
        Promise.resolve().then(() => page.post({ type: 'view', ...page.scene.view }));
      }
    },
  };
  return page;
};

export const WebView = ({ ref, ...props }) => {
  const [page] = useState(createPage);
  useImperativeHandle(ref, () => page);
  useEffect(() => {
    page.setProps(props);
  });
  useEffect(() => {
    pages.push(page);
    Promise.resolve().then(() => page.post({ type: 'ready' }));
    return () => {
      pages.splice(pages.indexOf(page), 1);
    };
  }, [page]);
  return <View />;
};

const topPage = async () => {
  await waitFor(() => expect(pages.at(-1)?.scene.view).toBeTruthy());
  return pages.at(-1);
};

const gesture = async (message) => {
  const page = await topPage();
  const { metresPerPixel } = page.scene.view;
  await act(async () => page.post({ metresPerPixel, ...message }));
};

/** What the newest map has been told to draw, with the `names` of the organisation's shapes. */
export const mapScene = () => {
  const { scene } = pages.at(-1);
  return { ...scene, names: JSON.parse(scene.assets ?? '[]').map(([, , , name]) => name) };
};

/** Asks the app a question as the page does, and gives its answer. */
export const askApp = (name, input) =>
  new Promise((onAnswer) => {
    Object.assign(pages.at(-1), { onAnswer }).post({ type: 'ask', id: 1, name, input });
  });

export const tapMap = (position, target = null) => gesture({ type: 'tap', position, target });

export const dragMap = async (target, from, to) => {
  for (const [phase, position] of Object.entries({ start: from, move: to, end: to })) {
    await gesture({ type: 'drag', phase, target, from, position });
  }
};

/** Ends the WebView's process, as the system does when memory is short. */
export const killMap = async () => {
  const page = await topPage();
  await act(async () => page.props.onRenderProcessGone());
  await topPage();
};
