import type { LinkOpener } from '@/services/LinkOpener';

import { Emitter } from './Emitter';

/** Records what the app asked to open, and opens nothing. */
export class FakeLinkOpener implements LinkOpener {
  canOpenUrls = true;
  initialUrl: string | null = null;
  readonly incomingUrls = new Emitter<string>();
  readonly openedUrls: string[] = [];

  subscribe = this.incomingUrls.subscribe;

  getInitialUrl = (): Promise<string | null> =>
    Promise.resolve(this.initialUrl);

  openSettings = (): Promise<void> => this.openUrl('app-settings:');

  openUrl = (url: string): Promise<void> => {
    if (!this.canOpenUrls) {
      return Promise.reject(new Error(`No app handles url ${url}.`));
    }
    this.openedUrls.push(url);
    return Promise.resolve();
  };
}
