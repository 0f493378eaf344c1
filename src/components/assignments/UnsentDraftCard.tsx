import type { Answer } from '@quadside/rules/assignments/types';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { selectDraft } from '../../store/draftsSlice';
import { discardDraft } from '../../store/draftThunks';
import { getAnswerDraftKey } from '../../store/handIns/pendingHandIns';
import { deleteLocalCopies } from '../../utils/draftAttachments';
import { Card } from '../ui/Card';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { matchesAnswer, type AnswerValues } from './answerDraft';
import { DiscardDraftButton } from './DiscardDraftButton';

interface UnsentDraftCardProps {
  postId: string;
  answer: Answer | null;
}

/** A draft that can no longer be handed in, kept so that the student can copy it. */
export function UnsentDraftCard({ postId, answer }: UnsentDraftCardProps): ReactElement | null {
  const { t } = useTranslation('assignments');
  const { localFiles } = useServices();
  const dispatch = useAppDispatch();
  const showError = useErrorSnackbar();
  const draftKey = getAnswerDraftKey(postId);
  const draft = useAppSelector((state) => selectDraft(state, draftKey));
  const values = draft?.values as AnswerValues | undefined;

  function deleteDraft(): void {
    dispatch(discardDraft(draftKey)).catch(showError);
    void deleteLocalCopies(localFiles, values?.attachments ?? []);
  }

  // A hand-in whose response was lost leaves a draft that equals the stored answer.
  const isHandedIn = values !== undefined && matchesAnswer(values, answer);
  const deleteHandedInDraft = useEffectEvent(deleteDraft);
  useEffect(() => {
    if (isHandedIn) deleteHandedInDraft();
  }, [isHandedIn]);

  if (!values || isHandedIn) return null;
  const { text, attachments } = values;
  return (
    <Card
      title={t('draft.title')}
      titleAccessory={<StatusPill tone="warning" label={t('status.notHandedIn')} />}
    >
      {text !== '' && <Text selectable>{text}</Text>}
      {attachments.map(({ clientId, file }) => (
        <EmbeddedStrip key={clientId} icon="paperclip" title={file.fileName} />
      ))}
      <DiscardDraftButton onDiscard={deleteDraft} />
    </Card>
  );
}
