import { MAX_LENGTH } from '@quadside/rules/common/limits';
import type { ComponentProps, ReactElement } from 'react';
import type { Form } from '../../hooks/useForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EntryBar } from '../ui/EntryBar';

interface CommentEntryBarProps extends Pick<
  ComponentProps<typeof EntryBar>,
  'label' | 'sendLabel' | 'leadingAction' | 'disabled' | 'ref'
> {
  form: Form<{ body: string }>;
}

export function CommentEntryBar({
  form,
  disabled,
  ...barProps
}: CommentEntryBarProps): ReactElement {
  const isOffline = useIsOffline();
  return (
    <EntryBar
      {...barProps}
      value={form.values.body}
      maxCharacters={MAX_LENGTH.commentBody}
      // An empty bar cannot be sent, so it needs no "required" message.
      error={form.values.body.trim() === '' ? undefined : form.getError('body')}
      sending={form.isSubmitting}
      disabled={disabled || isOffline}
      onChangeText={(body) => form.setValue('body', body)}
      onSend={form.submit}
    />
  );
}
