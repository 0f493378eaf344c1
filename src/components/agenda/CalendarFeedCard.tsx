import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useShareUrl } from '../../hooks/useShareLink';
import { useRevokeCalendarFeedMutation } from '../../store/api/agendaApi';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { useConfirmation } from '../ui/Confirmation';
import { Text } from '../ui/Text';

interface CalendarFeedCardProps {
  url: string;
}

export function CalendarFeedCard({ url }: CalendarFeedCardProps): ReactElement {
  const { t } = useTranslation('agenda');
  const openLink = useOpenLink();
  const shareUrl = useShareUrl();
  const showError = useErrorSnackbar();
  const requestConfirmation = useConfirmation();
  const [revokeFeed, { isLoading }] = useRevokeCalendarFeedMutation();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('feed.revokeTitle'),
      message: t('feed.revokeMessage'),
      confirmLabel: t('feed.revokeConfirm'),
      destructive: true,
    });
    if (isConfirmed) await revokeFeed().unwrap().catch(showError);
  }

  return (
    <>
      <Card title={t('feed.link')}>
        <Text selectable variant="caption">
          {url}
        </Text>
        <ButtonRow>
          <Button
            icon="calendar-plus"
            label={t('feed.subscribe')}
            onPress={() => openLink(url.replace(/^https?:/, 'webcal:'))}
          />
          <Button
            variant="outline"
            icon="share-variant-outline"
            label={t('feed.share')}
            onPress={() => shareUrl(t('feed.title'), url)}
          />
        </ButtonRow>
        <Text variant="caption" tone="muted">
          {t('feed.instructions')}
        </Text>
      </Card>
      <Button
        variant="dangerOutline"
        label={t('feed.revoke')}
        loading={isLoading}
        onPress={confirmRevocation}
      />
    </>
  );
}
