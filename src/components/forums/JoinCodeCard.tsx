import type { Forum } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useShareInvitation } from './useShareInvitation';

interface JoinCodeCardProps {
  forum: Forum;
  /** Turn it off in a dialog, which would cover the QR code and the "Link copied" snackbar. */
  hasActions?: boolean;
}

export function JoinCodeCard({ forum, hasActions = true }: JoinCodeCardProps): ReactElement {
  const { t } = useTranslation(['forums', 'common', 'roster']);
  const navigation = useAppNavigation();
  const shareInvitation = useShareInvitation(forum);
  const isPrivateClass = forum.type === 'class' && forum.visibility === 'private';
  return (
    <Card title={t('joinCode.label')}>
      <Text selectable variant="codeLarge">
        {forum.joinCode}
      </Text>
      <Text variant="caption" tone="muted">
        {t(`joinCode.hint.${isPrivateClass ? 'privateClass' : forum.visibility}`)}
      </Text>
      {hasActions && (
        <ButtonRow>
          <Button
            size="small"
            variant="outline"
            icon="share-variant-outline"
            label={t('common:links.shareInvitation')}
            onPress={shareInvitation}
          />
          <Button
            size="small"
            variant="outline"
            icon="qrcode"
            label={t('roster:qrCode.show')}
            onPress={() => navigation.navigate('JoinQrCode', { forumId: forum.id })}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
