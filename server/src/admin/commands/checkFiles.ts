import { checkStoredFiles } from '../../queries/admin/storedFiles';
import type { Command } from '../command';

export const checkFilesCommand: Command = {
  name: 'check-files',
  summary: 'Compare the database with the file store; --hashes also verifies the content',
  parameters: [],
  flags: ['--hashes'],
  async run(context, _values, flags) {
    const { printLine } = context;
    const { attachmentCount, problems, unreferencedKeys } = await checkStoredFiles(context, {
      verifyHashes: flags.includes('--hashes'),
    });
    for (const { status, key, fileName, uploaderId } of problems)
      printLine(status, key, uploaderId, fileName);
    for (const key of unreferencedKeys) printLine('unreferenced', key);
    printLine(
      `Attachments: ${attachmentCount}, missing or corrupt: ${problems.length}, unreferenced: ${unreferencedKeys.length}`,
    );
    if (problems.length > 0) throw new Error('Restore the missing or corrupt files from a backup');
  },
};
