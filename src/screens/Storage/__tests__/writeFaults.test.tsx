import { fireEvent, screen } from '@testing-library/react-native';

import { buildPayment } from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  openTab,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
  typeText,
} from '../../../../test/renderApp';
import { addPayment, openNewEditor } from '../../../../test/userFlows';

async function addPaymentOnFullDisk() {
  const services = await renderApp();
  services.storage.failsWrites = true;
  await addPayment('12.50');
  return services;
}

describe('when the disk is full', () => {
  test('a notice replaces the Saved toast', async () => {
    await addPaymentOnFullDisk();
    expect(screen.getByText('Not saved yet')).toBeVisible();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('the entry stays on screen', async () => {
    await addPaymentOnFullDisk();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
  });

  test('the notice lasts on other screens', async () => {
    await addPaymentOnFullDisk();
    await pressButton('Back');
    await openTab('Today');
    expect(screen.getByText('Not saved yet')).toBeVisible();
  });

  test.each(['Try again', 'Save'])(
    '%s stores the entry once when there is space',
    async (name) => {
      const services = await addPaymentOnFullDisk();
      services.storage.failsWrites = false;
      await pressButton(name);
      expect(readStoredRow(services, 'payments').items).toMatchObject([
        { amountCents: 1250 },
      ]);
      expect(screen.queryByText('Not saved yet')).toBeNull();
    },
  );
});

describe('a save that would take a row past 1.9 MB', () => {
  const payments = Array.from({ length: 888 }, (_, index) =>
    buildPayment({ id: String(1000 + index), notes: 'n'.repeat(2000) }),
  );

  async function addOversizedPayment() {
    const services = await renderApp({ payments });
    await openNewEditor('Payment');
    await typeText('Amount', '5');
    await typeText('Notes', '🙂'.repeat(2000));
    await pressButton('Save');
    return services;
  }

  test('is refused with the reason', async () => {
    await addOversizedPayment();
    expect(
      screen.getByText(/no room for more records of this kind/),
    ).toBeVisible();
  });

  test('leaves the stored row as it was', async () => {
    expect(
      readStoredRow(await addOversizedPayment(), 'payments').items,
    ).toEqual(payments);
  });

  test('succeeds after the note is shortened', async () => {
    const services = await addOversizedPayment();
    await typeText('Notes', 'Short');
    await pressButton('Save');
    expect(readStoredRow(services, 'payments').items).toHaveLength(889);
  });
});

test('a record is there when the process is killed after Saved', async () => {
  const services = await renderApp();
  await addPayment('12.50');
  await restartApp(services);
  await openTab('Timeline');
  expect(screen.getByText('$12.50')).toBeVisible();
});

test('Save tapped twice stores one record', async () => {
  const services = await renderApp();
  await openNewEditor('Payment');
  await typeText('Amount', '12.50');
  const button = screen.getByRole('button', { name: 'Save' });
  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(readStoredRow(services, 'payments').items).toHaveLength(1);
});

test('an ordinary launch writes nothing', async () => {
  const services = await renderApp({ payments: [buildPayment()] });
  const writeCount = services.storage.writeCount;
  await restartApp(services);
  await runAndSettle(() => jest.advanceTimersByTime(1000));
  expect(services.storage.writeCount).toBe(writeCount);
});
