import { pino, type Logger } from 'pino';

/** Database errors carry their SQL and bound values, which may be users' text. */
function serializeError({ name, message, stack }: Error): object {
  return { name, message, stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
