import { MAX_LENGTH } from '@quadside/rules/common/limits';
import { hasMarkup } from '@quadside/rules/markup/syntax';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import type { Form } from '../../hooks/useForm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { MarkupPreview } from '../markup/MarkupPreview';
import { MentionPicker } from '../mentions/MentionPicker';
import { useMentionInput } from '../mentions/useMentionInput';
import { EntryBar } from '../ui/EntryBar';

interface CommentEntryBarProps extends Pick<
  ComponentProps<typeof EntryBar>,
  'label' | 'placeholder' | 'sendLabel' | 'leadingAction' | 'disabled' | 'readOnly' | 'children'
> {
  form: Form<{ body: string }>;
  forumId: string;
  autoFocus?: boolean;
}

export function CommentEntryBar({
  form,
  forumId,
  autoFocus = false,
  children,
  disabled,
  ...barProps
}: CommentEntryBarProps): ReactElement {
  const isOffline = useIsOffline();
  const { inputProps, pickerProps } = useMentionInput(form.values.body, (body) =>
    form.setValue('body', body),
  );
  const { ref: inputRef } = inputProps;
  useEffect(() => {
    if (autoFocus) inputRef.current?.focus();
  }, [autoFocus, inputRef]);

  return (
    <EntryBar
      {...barProps}
      {...inputProps}
      maxCharacters={MAX_LENGTH.commentBody}
      // An empty bar cannot be sent, so it needs no "required" message.
      error={form.values.body.trim() === '' ? undefined : form.getError('body')}
      sending={form.isSubmitting}
      disabled={disabled || isOffline}
      onSend={form.submit}
    >
      {children}
      {hasMarkup(form.values.body) && <MarkupPreview text={form.values.body} />}
      {pickerProps && !barProps.readOnly && <MentionPicker {...pickerProps} forumId={forumId} />}
    </EntryBar>
  );
}
