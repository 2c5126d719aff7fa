import { fireEvent, render, screen } from '@testing-library/react-native';
import { all, amount, answerOf, compare } from '../../rules/forms/build.js';
import FieldFrame from '../../src/components/FieldFrame.js';
import FormFields from '../../src/components/fields/FormFields.js';
import useAnswers from '../../src/components/fields/useAnswers.js';
import { field, number } from '../support/formFields.js';
import { createAdmin } from '../support/people.js';
import { press, signIn, type, withServer } from './harness.js';

jest.mock('../../src/components/FieldFrame.js', () => {
  const actual = jest.requireActual('../../src/components/FieldFrame.js');
  return { __esModule: true, ...actual, default: jest.fn(actual.default) };
});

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

const Form = ({ fields }) => <FormFields form={useAnswers({ fields })} />;

test('among 200 fields, a keystroke renders only those that it affects', async () => {
  const showWhen = all(compare(answerOf('n7'), 'gt', amount(5)));
  const numbers = Array.from({ length: 199 }, (_, i) => number(`n${i}`));
  render(<Form fields={[...numbers, field('why', 'text', { showWhen })]} />);
  const renderedBy = (text) => {
    FieldFrame.mockClear();
    fireEvent.changeText(screen.getByLabelText('n7'), text);
    return [...new Set(FieldFrame.mock.calls.map(([{ label }]) => label))];
  };
  expect(renderedBy('4')).toEqual(['n7']);
  expect(renderedBy('42')).toEqual(['n7', 'why']);
}, 120_000);
