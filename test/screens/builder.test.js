import { screen } from '@testing-library/react-native';
import { createAdmin } from '../support/people.js';
import { press, signIn, type, withServer } from './harness.js';

const server = withServer();

test('a template with a check is built and published', async () => {
  const admin = await createAdmin(server.url);
  await signIn(admin);
  await press('More', 'tab');
  await press('Form templates');
  await press('New template');
  await type('Template name', 'Weighing');
  await press('Add field');
  await press('Number');
  await type('Label', 'Gross');
  await press('Check that…');
  await press('above', 'radio');
  await press('A number');
  await type('Number', '1,5');
  await press('Use this');
  await screen.findByText('Gross must be above 1.5');
  await press('Done');
  await screen.findByRole('button', { name: 'Gross must be above 1.5' });
  await press('Done');

  await press('Publish');
  await press('Publish version 1');
  await screen.findByText('Custom · Version 1');
}, 120_000);
