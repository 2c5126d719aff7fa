import { fork } from 'node:child_process';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App.js';
import { afterSheets } from '../../src/platform/presenting.js';
import { setConnected } from './standIns/netinfo.js';

/** Runs the real server for this file's tests, and gives each test a phone with nobody signed in. */
export const withServer = () => {
  const server = {};
  let child;
  beforeAll(async () => {
    child = fork('test/support/serverProcess.js');
    [server.url] = await once(child, 'message');
  });
  beforeEach(async () => {
    setConnected(true);
    await AsyncStorage.clear();
  });
  afterAll(() => child.disconnect());
  return server;
};

export const launch = () => render(<App />);

// The last match is the topmost, as when a sheet repeats a button of the screen below it.
const topmost = async (find) => (await afterSheets(() => act(async () => {})).then(find)).at(-1);

export const press = async (name, role = 'button') =>
  fireEvent.press(await topmost(() => screen.findAllByRole(role, { name })));

export const type = async (label, text) =>
  fireEvent.changeText(await topmost(() => screen.findAllByLabelText(label)), text);

/** Launches the app and signs in a person from `test/support/people.js`. */
export const signIn = async ({ api, email, password, orgName }) => {
  launch();
  await type('Server address', api.baseUrl);
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
  await press(new RegExp(orgName));
  await screen.findByRole('tab', { name: 'More' });
};
