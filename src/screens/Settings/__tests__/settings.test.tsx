import { screen } from '@testing-library/react-native';

import { readStoredRow } from '../../../../test/readStoredRow';
import { pressButton, renderApp, typeText } from '../../../../test/renderApp';
import { openSettingsRow } from '../../../../test/userFlows';

test('amounts owed are stored in cents by category', async () => {
  const services = await renderApp();
  await openSettingsRow('Amounts owed');
  await typeText('Restitution', '$2,400');
  await pressButton('Save');
  expect(readStoredRow(services, 'profile').owedCents).toEqual({
    courtCost: null,
    fine: null,
    restitution: 240_000,
    supervisionFee: null,
  });
});

test.each([
  ['Call 1-800-662-4357', 'tel:18006624357'],
  ['Call 988', 'tel:988'],
  ['Text 988', 'sms:988'],
])('%s opens %s', async (name, url) => {
  const services = await renderApp();
  await openSettingsRow('Support resources');
  await pressButton(name);
  expect(services.linkOpener.openedUrls).toEqual([url]);
});

test('a device that cannot call shows the number to dial', async () => {
  const services = await renderApp();
  services.linkOpener.canOpenUrls = false;
  await openSettingsRow('Support resources');
  await pressButton('Call 988');
  expect(
    screen.getByText('This device cannot make calls. Dial 988 on a phone.'),
  ).toBeVisible();
});

test('the data notice shows the app version', async () => {
  await renderApp();
  await openSettingsRow('Your data');
  expect(screen.getByText('Daykeep 1.0.0 (preview)')).toBeVisible();
});
