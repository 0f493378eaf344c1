import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnackbar } from '../components/ui/Snackbar';

/** Returns a function that opens `url` in another app, and says so if none can. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (url) => void Linking.openURL(url).catch(() => showSnackbar(t('links.openFailed')));
}
