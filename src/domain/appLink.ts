const LINK_FORMAT = /^daykeep:\/\/([a-z-]+)(?:\/([\w-]+))?\/?$/;

/** A destination that a reminder or a widget can open. */
export type AppLink =
  | { eventId: string; target: 'event' }
  | { target: 'log-call' | 'paywall' | 'progress' | 'timeline' | 'today' };

export function createAppUrl(link: AppLink): string {
  return link.target === 'event'
    ? `daykeep://event/${link.eventId}`
    : `daykeep://${link.target}`;
}

/** Any app can send a URL, so a link only navigates and never writes. */
export function parseAppUrl(url: string): AppLink | null {
  const [, target, eventId] = LINK_FORMAT.exec(url) ?? [];
  switch (target) {
    case 'event':
      return eventId === undefined ? null : { eventId, target };
    case 'log-call':
    case 'paywall':
    case 'progress':
    case 'timeline':
    case 'today':
      return { target };
    default:
      return null;
  }
}
