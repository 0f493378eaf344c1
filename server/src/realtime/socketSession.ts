import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@quadside/rules/common/languages';
import type { SocketErrorBody } from '@quadside/rules/realtime/events';
import type { Socket } from 'socket.io';
import { authenticateToken } from '../access/sessions';
import { createContext, type ServerServices, type UserContext } from '../context';
import { convertToRequestError, presentError } from '../presenters/errors';

function getSocketLanguage({ handshake }: Socket): Language {
  return LANGUAGES.find((language) => language === handshake.auth.language) ?? DEFAULT_LANGUAGE;
}

/** Resolves the token of the socket's handshake, which may have been revoked since. */
export function authenticateSocket(services: ServerServices, socket: Socket): Promise<UserContext> {
  const token: unknown = socket.handshake.auth.token;
  const context = createContext(services, getSocketLanguage(socket));
  return authenticateToken(context, typeof token === 'string' ? token : undefined);
}

/** Logs `error` if it is the server's fault, and returns what the client is told. */
export function reportSocketError(
  { logger }: ServerServices,
  socket: Socket,
  error: unknown,
  requestId?: string,
): SocketErrorBody {
  const requestError = convertToRequestError(error);
  if (requestError.status >= 500) logger.error({ requestId, err: error }, 'Socket event failed');
  return { status: requestError.status, ...presentError(requestError, getSocketLanguage(socket)) };
}
