import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useShareInvitation } from './useShareInvitation';

interface JoinCodeCardProps {
  forum: Forum;
  /** Turn it off in a dialog, which would cover the "Link copied" snackbar. */
  hasShareButton?: boolean;
}

export function JoinCodeCard({ forum, hasShareButton = true }: JoinCodeCardProps): ReactElement {
  const { t } = useTranslation(['forums', 'common']);
  const shareInvitation = useShareInvitation(forum);
  return (
    <Card title={t('joinCode.label')}>
      <Text selectable variant="codeLarge">
        {forum.joinCode}
      </Text>
      <Text variant="caption" tone="muted">
        {t(`joinCode.hint.${forum.visibility}`)}
      </Text>
      {hasShareButton && (
        <Button
          variant="outline"
          icon="share-variant-outline"
          label={t('common:links.shareInvitation')}
          onPress={shareInvitation}
        />
      )}
    </Card>
  );
}
