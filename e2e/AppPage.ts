import type { Locator, Page } from '@playwright/test';

import type { FakeServices } from '../dev/createFakeServices';

type Name = RegExp | string;

/** The app in the preview, driven by roles and names as a user would. */
export class AppPage {
  readonly app: Locator;

  constructor(readonly page: Page) {
    this.app = page.getByRole('main');
  }

  async open(query = ''): Promise<void> {
    await this.page.goto(`/dev/?${query}`);
  }

  getButton(name: Name): Locator {
    return this.app.getByRole('button', { exact: true, name });
  }

  getHeading(name: Name): Locator {
    return this.app.getByRole('heading', { exact: true, name });
  }

  getText(text: Name): Locator {
    return this.app.getByText(text).filter({ visible: true }).first();
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).first().click();
  }

  async chooseOption(name: Name): Promise<void> {
    await this.app.getByRole('radio', { exact: true, name }).click();
  }

  async toggleSwitch(name: Name): Promise<void> {
    await this.app.getByRole('switch', { exact: true, name }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.app.getByRole('tab', { name }).click();
  }

  async fillFields(textByLabel: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textByLabel)) {
      await this.app.getByRole('textbox', { exact: true, name }).fill(text);
    }
  }

  async openNewEditor(
    name: 'Event' | 'Payment' | 'Service hours',
  ): Promise<void> {
    await this.openTab('Timeline');
    await this.pressButton('Add');
    await this.app
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name},`) })
      .click();
  }

  async openSettingsRow(title: string): Promise<void> {
    await this.openTab('Settings');
    await this.openRow(title);
  }

  /** Presses Save and waits until the editor or sheet has closed. */
  async saveForm(): Promise<void> {
    await this.pressButton('Save');
    await this.getButton('Save').waitFor({ state: 'detached' });
  }

  async openRow(title: string): Promise<void> {
    await this.pressButton(new RegExp(`^${title},`));
  }

  async waitForText(text: Name): Promise<void> {
    await this.getText(text).waitFor();
  }

  async waitForToastToHide(): Promise<void> {
    await this.app.getByRole('status').waitFor({ state: 'detached' });
  }

  /** Leaves an editor that has unsaved changes. */
  async discardChanges(): Promise<void> {
    await this.pressButton('Back');
    await this.pressButton('Discard');
  }

  /** Runs `change` in the browser, so it cannot use the caller's variables. */
  async changeServices(
    change: (services: FakeServices) => void,
  ): Promise<void> {
    const services = await this.page.evaluateHandle(
      () => window.previewServices,
    );
    await services.evaluate(change);
  }

  /** Moves the app to the background for two minutes, and back. */
  async leaveAndReturn(): Promise<void> {
    await this.changeServices(({ clock, lifecycle }) => {
      lifecycle.setState('background');
      clock.advance(120_000);
      lifecycle.setState('active');
    });
  }

  async restart(): Promise<void> {
    await this.page.evaluate(() => window.restartPreview());
  }

  async setLocalTime(dateTime: string): Promise<void> {
    await this.page.evaluate(
      (value) => window.previewServices.clock.setLocalTime(value),
      dateTime,
    );
  }
}
