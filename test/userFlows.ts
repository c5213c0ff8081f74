import { chooseOption, openTab, pressButton, typeText } from './renderApp';

export async function openNewEditor(
  name: 'Event' | 'Payment' | 'Service hours',
) {
  await openTab('Timeline');
  await pressButton('Add');
  await pressButton(new RegExp(`^${name},`));
}

/** Opens the Timeline row whose name matches. */
export async function openTimelineRow(name: RegExp) {
  await openTab('Timeline');
  await pressButton(name);
}

export async function openSettingsRow(title: string) {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title},`));
}

export async function logCall(outcome: string) {
  await pressButton('Log call');
  await chooseOption(outcome);
  await pressButton('Save');
}

export async function addPayment(amount: string) {
  await openNewEditor('Payment');
  await typeText('Amount', amount);
  await pressButton('Save');
}

export async function deleteAllData() {
  await openSettingsRow('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all data');
}
