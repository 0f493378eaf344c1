import { useEffect } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../hooks/useLanguage';
import { useSetLanguageMutation } from '../../store/api/notificationsApi';

/** Reports the app's language at launch and after a change, for mail and notifications. */
export function useLanguageReport(isForeground: boolean): void {
  const [reportLanguage, { isSuccess, originalArgs }] = useSetLanguageMutation();
  const isOffline = useIsOffline();
  const language = useLanguage();
  const isReported = isSuccess && originalArgs === language;

  useEffect(() => {
    if (isForeground && !isOffline && !isReported) void reportLanguage(language);
  }, [isForeground, isOffline, isReported, language, reportLanguage]);
}
