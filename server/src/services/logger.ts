import pino, { type DestinationStream, type Logger } from 'pino';

// Lines are written in batches, and dropped rather than queued without bound if stdout stalls.
const STDOUT_OPTIONS = {
  sync: false,
  minLength: 8 * 1024,
  maxLength: 8 * 1024 * 1024,
  periodicFlush: 250,
};

/** A database error carries its bound values, and may quote one at the end of its message. */
function serializeError({ name, message = '', stack }: Partial<Error>): object {
  const redactedMessage = message.replace(/: ".*"$/s, ': <value>');
  return { name, message: redactedMessage, stack: stack?.replace(message, () => redactedMessage) };
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination(STDOUT_OPTIONS),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
