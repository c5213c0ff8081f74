import { createPhoneUrl } from '@/domain/input/phone';

import { useOpenUrl } from './useOpenUrl';

interface ContactActions {
  callPhone: (phone: string) => Promise<void>;
  openWebsite: (url: string) => Promise<void>;
  textPhone: (phone: string) => Promise<void>;
}

/** When the device cannot do it, the message gives the contact for another device. */
export function useOpenContact(): ContactActions {
  const openUrl = useOpenUrl();
  return {
    callPhone: (phone) =>
      openUrl(
        createPhoneUrl(phone),
        `This device cannot make calls. Dial ${phone} on a phone.`,
      ),
    openWebsite: (url) =>
      openUrl(
        url,
        `This device cannot open websites. Visit ${url} on another one.`,
      ),
    textPhone: (phone) =>
      openUrl(
        `sms:${phone}`,
        `This device cannot send texts. Text ${phone} from a phone.`,
      ),
  };
}
