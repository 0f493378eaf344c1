import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/Snackbar';
import { useServices } from '../contexts/ServicesContext';
import { useServerUrl } from './useServerUrl';

/** `path` is a screen's link path, such as `posts/1`. */
type ShareLink = (title: string, path: string) => Promise<void>;

export function useShareUrl(): (title: string, url: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();

  return async (title, url) => {
    try {
      if ((await sharing.shareLink({ title, url })) === 'copied') showSnackbar(t('links.copied'));
    } catch {
      showSnackbar(t('links.shareFailed', { url }));
    }
  };
}

/** Shares the browser app's URL of a screen, which also works for someone without the phone app. */
export function useShareLink(): ShareLink {
  const serverUrl = useServerUrl();
  const shareUrl = useShareUrl();
  return (title, path) => shareUrl(title, `${serverUrl}/app/${path}`);
}
