import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { findUsedGlyphs } from './subsetIconFont';

test('keeps exactly the icons named by string literals, at any depth', async () => {
  const sourceDirectory = await mkdtemp(path.join(tmpdir(), 'quadside-icons-'));
  onTestFinished(() => rm(sourceDirectory, { recursive: true }));
  await mkdir(path.join(sourceDirectory, 'screens'));
  await writeFile(
    path.join(sourceDirectory, 'icons.ts'),
    "const account = isActive ? 'home' : 'home-outline';",
  );
  await writeFile(
    path.join(sourceDirectory, 'screens', 'Search.tsx'),
    '<Icon name="magnify" testID="not-an-icon" />',
  );

  const glyphs = await findUsedGlyphs(sourceDirectory);

  expect(Object.keys(glyphs).sort()).toEqual(['home', 'home-outline', 'magnify']);
});
