import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

export function ArchiveBanner(): ReactElement {
  const { t } = useTranslation('archive');
  return <Banner tone="muted" icon="archive-outline" message={t('banner')} />;
}
