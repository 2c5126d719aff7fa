import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createAdmin } from '../support/people.js';
import { at } from '../support/shapes.js';
import { launch, press, signIn, withServer } from './harness.js';
import { setFix } from './standIns/geolocation.js';
import { killMap, mapScene } from './standIns/webView.js';

const server = withServer();

const expectPoints = (count) =>
  waitFor(() => expect(mapScene().sketch.paths[0].points).toHaveLength(count));

test('a walk keeps the screen on, and survives the end of the map’s process and of the app', async () => {
  await signIn(await createAdmin(server.url));
  await press('Draw line');
  await press('Tools');
  await press(/Walk or drive/);
  for (const [i, east] of [0, 30, 60].entries()) {
    await act(async () => setFix(at(east, 0)));
    await expectPoints(i + 1);
  }
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  await killMap();
  await expectPoints(3);
  await press('Pause');
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));

  screen.unmount();
  launch();
  await press('Resume');
  await press('Finish');
  await expectPoints(2);
  expect(screen.getByText('60 m')).toBeTruthy();
});
