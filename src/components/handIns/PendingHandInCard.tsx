import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PendingHandIn } from '../../store/handIns/pendingHandIns';
import { needsUpload } from '../../utils/draftAttachments';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PendingFileRow } from './PendingFileRow';
import { SealStatus } from './SealStatus';

interface PendingHandInCardProps {
  handIn: PendingHandIn;
}

export function PendingHandInCard({ handIn }: PendingHandInCardProps): ReactElement {
  const { t } = useTranslation('assignments');
  const navigation = useAppNavigation();

  return (
    <Card title={t('myAnswer.title')}>
      <SealStatus seal={handIn.seal} />
      {handIn.attachments.filter(needsUpload).map((attachment) => (
        <PendingFileRow key={attachment.clientId} attachment={attachment} />
      ))}
      <Button
        size="small"
        variant="outline"
        label={t('myAnswer.actions.viewAnswer')}
        onPress={() => navigation.navigate('MyAnswer', { postId: handIn.postId })}
      />
    </Card>
  );
}
