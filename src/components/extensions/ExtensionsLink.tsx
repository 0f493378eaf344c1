import type { ExtensionSummary } from '@quadside/rules/extensions/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';

interface ExtensionsLinkProps {
  postId: string;
  summary: ExtensionSummary | undefined;
  /** Omits the subtitle, which asks for a change that an archived class refuses. */
  isArchived: boolean;
}

export function ExtensionsLink({ postId, summary, isArchived }: ExtensionsLinkProps): ReactElement {
  const { t } = useTranslation('extensions');
  const navigation = useAppNavigation();
  const { pendingRequestCount = 0, extendedStudents = [] } = summary ?? {};
  const hasRequests = pendingRequestCount > 0;
  const subtitle = hasRequests
    ? t('summary.pending', { count: pendingRequestCount })
    : t('summary.active', { count: extendedStudents.length });
  return (
    <EmbeddedStrip
      icon="clock-plus-outline"
      title={t('title')}
      subtitle={isArchived ? undefined : subtitle}
      subtitleTone={hasRequests ? 'warning' : 'muted'}
      onPress={() => navigation.navigate('Extensions', { postId })}
    />
  );
}
