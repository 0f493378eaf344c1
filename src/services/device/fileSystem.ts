import { exists, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

/**
 * Converts a picker's URI to what react-native-fs accepts. The library strips `file://` without
 * percent-decoding the rest, and passes `content://` URIs to Android unchanged.
 */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Deletes a file or a directory tree, if it exists. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Never rejects: a temporary file that cannot be deleted must not fail the import that read it. */
export async function deleteTemporaryFiles(uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map(async (uri) => deletePath(convertUriToPath(uri))));
}
