import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

/** An error under a field or a form, announced to screen readers when it appears. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" tone="error">
      {message}
    </Text>
  );
}
