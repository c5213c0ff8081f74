import type { AppLink } from '@/domain/appLink';

import { setRequestedLink } from '../slices/session';
import type { AppStore } from '../types';
import { selectAreRecordsHidden } from './selectors';

/**
 * Withholds a requested link while the records are hidden. A sheet or dialog
 * opened behind the lock would take over Back, open the keyboard or be
 * announced. Returns the function that stops it.
 */
export function deferLinks(store: AppStore): () => void {
  let deferredLink: AppLink | null = null;
  return store.subscribe(() => {
    const state = store.getState();
    const isHidden = selectAreRecordsHidden(state);
    if (isHidden && state.session.requestedLink !== null) {
      deferredLink = state.session.requestedLink;
      store.dispatch(setRequestedLink(null));
    } else if (!isHidden && deferredLink !== null) {
      const link = deferredLink;
      deferredLink = null;
      store.dispatch(setRequestedLink(link));
    }
  });
}
