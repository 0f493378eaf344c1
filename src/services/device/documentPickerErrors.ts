import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker reports a dismissed dialog by rejecting. */
export function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
