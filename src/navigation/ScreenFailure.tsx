import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { StatusBlock } from '../components/ui/StatusBlock';

interface ScreenFailureProps {
  variant?: 'inner' | 'tab';
  onRetry: () => void;
}

/** Replaces a screen that failed to download or to render. */
export function ScreenFailure({ variant, onRetry }: ScreenFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title="" variant={variant}>
      <StatusBlock
        status="error"
        title={t('screenFailed.title')}
        message={t('screenFailed.message')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
