import { use, useEffect, useRef, type ReactElement } from 'react';
import type { Text as NativeText } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RevealErrorContext } from './FormScrollView';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

/** An error under a field or a form, announced to screen readers when it appears. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  const revealError = use(RevealErrorContext);
  const textRef = useRef<NativeText>(null);
  const isVisible = Boolean(message);
  useAnnouncement(message);

  useEffect(() => {
    if (isVisible && textRef.current) revealError?.(textRef.current);
  }, [isVisible, revealError]);

  if (!message) {
    return null;
  }
  return (
    <Text ref={textRef} role="alert" variant="caption" tone="error">
      {message}
    </Text>
  );
}
