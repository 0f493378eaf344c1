import { strFromU8, unzipSync } from 'fflate';
import { requireSuccess } from '../../support/apiClient';
import type { TestUser } from '../../support/users';

export async function downloadExport(user: TestUser) {
  const entries = unzipSync(await requireSuccess(user.get('/me/export.zip')));
  const paths = Object.keys(entries);
  const readText = (path: string) => strFromU8(entries[path]);
  return {
    paths,
    readText,
    readSection: (name: string) => JSON.parse(readText(`${name}.json`)),
    allText: paths.map((path) => path + readText(path)).join('\n'),
  };
}
