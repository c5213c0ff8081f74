import { createAppUrl, parseAppUrl } from '../appLink';

test('an event link round-trips', () => {
  const link = { eventId: 'V1St_GXR8-3', target: 'event' };
  expect(parseAppUrl(createAppUrl(link))).toEqual(link);
});

test.each([
  'daykeep://event',
  'daykeep://delete-all',
  'https://example.org/today',
])('%s is not a link', (url) => {
  expect(parseAppUrl(url)).toBeNull();
});
