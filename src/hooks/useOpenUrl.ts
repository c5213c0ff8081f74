import { showToast } from '@/components/organisms/Toast';
import { useServices } from '@/context/ServicesContext';

/** Shows `failureMessage` when no app on the device handles `url`. */
type OpenUrl = (url: string, failureMessage: string) => Promise<void>;

export function useOpenUrl(): OpenUrl {
  const { linkOpener } = useServices();
  return (url, failureMessage) =>
    linkOpener
      .openUrl(url)
      .catch(() => showToast(failureMessage, { isError: true }));
}
