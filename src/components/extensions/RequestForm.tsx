import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { newExtensionRequestSchema } from '@quadside/rules/extensions/schemas';
import type { ExtensionRequest } from '@quadside/rules/extensions/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useForm } from '../../hooks/useForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResetOnSavedChange } from '../../hooks/useResetOnSavedChange';
import { useRequestExtensionMutation } from '../../store/api/extensionsApi';
import { DueTimeField } from '../assignments/DueTimeField';
import { FormTextField } from '../common/FormTextField';
import { Button } from '../ui/Button';
import { useSnackbar } from '../ui/Snackbar';

interface RequestFormProps {
  postId: string;
  /** The student's current deadline, once the post has loaded. */
  deadline: string | undefined;
  pendingRequest: ExtensionRequest | null;
  onSent: () => void;
}

interface RequestValues {
  dueAt: string | null;
  reason: string;
}

function createRequestValues(request: ExtensionRequest | null): RequestValues {
  return { dueAt: request?.dueAt ?? null, reason: request?.reason ?? '' };
}

function matchesRequest(values: RequestValues, request: ExtensionRequest | null): boolean {
  const { dueAt, reason } = createRequestValues(request);
  return values.dueAt === dueAt && values.reason.trim() === reason;
}

export function RequestForm({
  postId,
  deadline,
  pendingRequest,
  onSent,
}: RequestFormProps): ReactElement {
  const { t } = useTranslation('extensions');
  const { formatDayAndTime } = useDateFormatters();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const [requestExtension] = useRequestExtensionMutation();
  const form = useForm({
    initialValues: createRequestValues(pendingRequest),
    schema: newExtensionRequestSchema,
    draftKey: `extension-request:${postId}`,
    async onSubmit(request, { clientId, renewClientId }) {
      const { request: stored } = await requestExtension({ ...request, postId, clientId }).unwrap();
      if (stored && (stored.reason !== request.reason || stored.dueAt !== request.dueAt)) {
        // An earlier attempt was stored but its response was lost, and the form has changed since.
        await requestExtension({ ...request, postId, clientId: renewClientId() }).unwrap();
      }
      showSnackbar(t('request.sent'));
      onSent();
    },
  });
  useResetOnSavedChange(pendingRequest, (saved) => matchesRequest(form.values, saved), form.reset);

  return (
    <>
      <DueTimeField
        label={t('dueAt')}
        value={form.values.dueAt}
        hint={deadline && t('request.currentDueAt', { time: formatDayAndTime(deadline) })}
        {...form.getFieldProps('dueAt')}
        onChange={(dueAt) => form.setValue('dueAt', dueAt)}
      />
      <FormTextField
        form={form}
        name="reason"
        label={t('request.reason')}
        hint={t('request.reasonHint')}
        maxCharacters={MAX_LENGTH.extensionReason}
        multiline
      />
      <Button
        label={t('request.send')}
        loading={form.isSubmitting}
        disabled={isOffline}
        onPress={form.submit}
      />
    </>
  );
}
