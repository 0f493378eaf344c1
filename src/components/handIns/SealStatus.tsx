import { SECOND_MS } from '@quadside/rules/common/durations';
import { isSealActive } from '@quadside/rules/seals/permissions';
import type { Seal } from '@quadside/rules/seals/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useServerNow } from '../../hooks/useServerNow';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

interface SealStatusProps {
  /** Null until the server has confirmed it. */
  seal: Seal | null;
}

export function SealStatus({ seal }: SealStatusProps): ReactElement {
  const { t } = useTranslation('handIns');
  const { formatExactTime } = useDateFormatters();
  const now = useServerNow(5 * SECOND_MS);
  const isSecured = seal !== null && isSealActive(seal.expiresAt, now);
  const sealTitle = t(isSecured ? 'secured.title' : 'expired.title');
  useAnnouncement(seal ? sealTitle : undefined);

  if (!isSecured) {
    const status = seal ? 'expired' : 'securing';
    return (
      <>
        <Banner variant="box" icon="clock-alert-outline" message={t(`${status}.title`)} />
        <Text variant="caption" tone="muted">
          {t(`${status}.message`)}
        </Text>
      </>
    );
  }
  return (
    <>
      <Banner
        variant="box"
        tone="success"
        icon="clock-check-outline"
        message={t('secured.title')}
      />
      <Text variant="caption" tone="muted">
        {t('secured.message', {
          sealedAt: formatExactTime(seal.sealedAt),
          expiresAt: formatExactTime(seal.expiresAt),
        })}
      </Text>
    </>
  );
}
