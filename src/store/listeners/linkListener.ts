import { parseAppUrl } from '@/domain/appLink';
import type { Services } from '@/services/Services';

import { setRequestedLink } from '../slices/session';
import type { AppStore } from '../types';

/** Turns `daykeep://` URLs into navigation requests. Returns the function that stops it. */
export function startLinkListener(
  store: AppStore,
  { linkOpener }: Services,
): () => void {
  function requestLink(url: string | null): void {
    const link = url === null ? null : parseAppUrl(url);
    if (link !== null) {
      store.dispatch(setRequestedLink(link));
    }
  }
  void linkOpener.getInitialUrl().then(requestLink);
  return linkOpener.subscribe(requestLink);
}
