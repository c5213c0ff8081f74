import { readStoredRow } from '../../../../test/readStoredRow';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { openSettingsRow } from '../../../../test/userFlows';

const CONDITIONS = [
  { id: 'first', text: 'No alcohol', tracked: true },
  { id: 'second', text: 'Curfew', tracked: false },
];

async function openConditions() {
  const services = await renderApp({ conditions: CONDITIONS });
  await openSettingsRow('Conditions');
  return services;
}

const readConditions = (services) =>
  readStoredRow(services, 'conditions').items;
const readTexts = (services) =>
  readConditions(services).map(({ text }) => text);

test('a pasted list is appended as one condition a line', async () => {
  const services = await openConditions();
  await pressButton('Add conditions');
  await typeText('Condition', '• Keep a job\n• Stay in county');
  await pressButton('Save');
  expect(readTexts(services)).toEqual([
    'No alcohol',
    'Curfew',
    'Keep a job',
    'Stay in county',
  ]);
});

test('an edit keeps the condition’s index', async () => {
  const services = await openConditions();
  await pressButton('No alcohol, Tracked');
  await typeText('Condition', 'No alcohol or drugs');
  await pressButton('Save');
  expect(readTexts(services)).toEqual(['No alcohol or drugs', 'Curfew']);
});

test('a condition can be marked as tracked', async () => {
  const services = await openConditions();
  await pressButton('Curfew, Not tracked');
  await pressControl('switch', 'Tracked');
  await pressButton('Save');
  expect(readConditions(services)[1]).toEqual({
    id: 'second',
    text: 'Curfew',
    tracked: true,
  });
});

test.each(['Move up: Curfew', 'Move down: No alcohol'])(
  '%s swaps the order',
  async (name) => {
    const services = await openConditions();
    await pressButton(name);
    expect(readTexts(services)).toEqual(['Curfew', 'No alcohol']);
  },
);

test('a condition is deleted after confirmation', async () => {
  const services = await openConditions();
  await pressButton('Curfew, Not tracked');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(readTexts(services)).toEqual(['No alcohol']);
});
