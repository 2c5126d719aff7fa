import { screen } from '@testing-library/react-native';
import { createAdmin } from '../support/people.js';
import { launch, press, signIn, type, withServer } from './harness.js';

const server = withServer();

test('a wrong password and an unreachable server are named, and the typing stays', async () => {
  const { email } = await createAdmin(server.url);
  launch();
  await type('Server address', server.url);
  await type('Email', email);
  await type('Password', 'not-the-password');
  await press('Sign in');
  await screen.findByText('The email or password is wrong.');

  await type('Server address', `${server.url}/nothing-here`);
  await press('Sign in');
  await screen.findByText(/server cannot be reached/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('a restart opens the same organisation without asking again', async () => {
  await signIn(await createAdmin(server.url));
  screen.unmount();
  launch();
  await press('More', 'tab');
  expect(await screen.findByText('North Acres')).toBeVisible();
});
