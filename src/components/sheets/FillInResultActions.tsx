import type { Attachment } from '@quadside/rules/files/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachmentActions } from '../../hooks/useAttachmentActions';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { useSnackbar } from '../ui/Snackbar';

interface FillInResultActionsProps {
  file: Attachment;
  onChangePairs: () => void;
}

export function FillInResultActions({
  file,
  onChangePairs,
}: FillInResultActionsProps): ReactElement {
  const { t } = useTranslation('sheets');
  const showSnackbar = useSnackbar();
  const { saveAttachment, isSaving } = useAttachmentActions(file, ({ message }) =>
    showSnackbar(message),
  );
  return (
    <ButtonRow>
      <Button size="large" variant="outline" label={t('changePairs')} onPress={onChangePairs} />
      <Button size="large" label={t('saveFile')} loading={isSaving} onPress={saveAttachment} />
    </ButtonRow>
  );
}
