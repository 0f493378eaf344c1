import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentTitle } from '../../hooks/useDocumentTitle';
import { useGoBack } from '../../hooks/useGoBack';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenTarget } from '../../navigation/types';
import { Banner } from '../ui/Banner';
import { InnerHeader } from '../ui/InnerHeader';
import { Page } from '../ui/Page';
import { TopHeader } from '../ui/TopHeader';

interface ScreenLayoutProps extends Omit<ComponentProps<typeof Page>, 'banner' | 'hasTabBar'> {
  /** The title of the header and of the browser tab. */
  title: string;
  subtitle?: string;
  /** `inner` has a back arrow, `editor` a cross, and `tab` the large top-level header. */
  variant?: 'inner' | 'editor' | 'tab';
  actions?: ReactNode;
  /** Replaces the variant's header. Null shows none. */
  header?: ReactNode;
  /** Where the back arrow or the cross leads after a deep link or a reload. */
  parent?: ScreenTarget;
  /** Makes the offline banner add that the draft is saved. */
  hasDraft?: boolean;
}

/** The root of every screen: a page with its header and the offline banner. */
export function Screen({
  title,
  subtitle,
  variant = 'inner',
  actions,
  header,
  parent,
  hasDraft = false,
  footer,
  children,
  ...pageProps
}: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation(['common', 'ui']);
  const goBack = useGoBack(parent);
  const isOffline = useIsOffline();
  const hasExitButton = header === undefined && variant !== 'tab';
  useHardwareBack(goBack, hasExitButton);
  useDocumentTitle(
    title ? t('documentTitle', { title, productName: t('ui:productName') }) : t('ui:productName'),
  );

  // The title paints in the frame after the tap, and the rest in the next one.
  const isContentMounted = useHasPainted();
  const headerProps = { title, actions: isContentMounted && actions };

  function renderHeader(): ReactNode {
    if (header !== undefined) return header;
    if (variant === 'tab') return <TopHeader {...headerProps} />;
    const exitProps = variant === 'editor' ? { onClose: goBack } : { onBack: goBack };
    return <InnerHeader {...headerProps} subtitle={subtitle} {...exitProps} />;
  }

  const banner = isOffline && (
    <Banner icon="cloud-off-outline" message={t(hasDraft ? 'offlineDraftSaved' : 'offline')} />
  );
  return (
    <Page
      {...pageProps}
      header={renderHeader()}
      banner={banner}
      footer={isContentMounted && footer}
      hasTabBar={variant === 'tab'}
    >
      {isContentMounted && children}
    </Page>
  );
}
