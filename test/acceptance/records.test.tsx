import { screen } from '@testing-library/react-native';

import { readStoredRow } from '../readStoredRow';
import { renderApp, typeText } from '../renderApp';
import { addPayment, logCall, openNewEditor } from '../userFlows';

test('acceptance check 2: logging twice leaves one entry with the later outcome', async () => {
  const services = await renderApp();
  await logCall('Missed');
  await logCall('Tested');
  expect(Object.values(readStoredRow(services, 'calls').byDate)).toMatchObject([
    { date: '2027-01-12', outcome: 'tested' },
  ]);
});

test('acceptance check 7: amount 0 disables Save with an error', async () => {
  await renderApp();
  await openNewEditor('Payment');
  await typeText('Amount', '0');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an amount above $0.',
  );
});

test('acceptance check 7: 12.50 is stored as 1250 cents', async () => {
  const services = await renderApp();
  await addPayment('12.50');
  expect(readStoredRow(services, 'payments').items).toMatchObject([
    { amountCents: 1250 },
  ]);
});
