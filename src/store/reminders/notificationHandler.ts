import type { Services } from '@/services/Services';

export const registerNotificationHandler: (services: Services) => void = () =>
  undefined;
