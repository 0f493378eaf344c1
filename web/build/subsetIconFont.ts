import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { normalizePath, type Plugin } from 'vite';

/** Code points by icon name. */
type GlyphMap = Record<string, number>;

const require = createRequire(import.meta.url);

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const FONT_PATH = normalizePath(require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`));
const GLYPH_MAP_PATH = normalizePath(
  require.resolve(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`),
);

const SOURCE_FILE_PATTERN = /\.tsx?$/;
const QUOTED_NAME_PATTERN = /(?<=['"`])[a-z0-9-]+(?=['"`])/g;

/** Returns the glyphs whose names occur as string literals in the files under `sourceDirectory`. */
export async function findUsedGlyphs(sourceDirectory: string): Promise<GlyphMap> {
  const filePaths = await readdir(sourceDirectory, { recursive: true });
  const sources = await Promise.all(
    filePaths
      .filter((filePath) => SOURCE_FILE_PATTERN.test(filePath))
      .map((filePath) => readFile(path.join(sourceDirectory, filePath), 'utf8')),
  );
  const literals = new Set(sources.join('\n').match(QUOTED_NAME_PATTERN));
  const allGlyphs: GlyphMap = require(GLYPH_MAP_PATH);
  return Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => literals.has(name)));
}

/**
 * Reduces the icon font and its glyph map to the icons named under `sourceDirectory`. The two are
 * reduced together, so a name assembled at run time draws the library's "?" and not a blank.
 */
export function subsetIconFont(sourceDirectory: string): Plugin {
  let usedGlyphs: GlyphMap = {};
  return {
    name: 'subset-icon-font',
    apply: 'build',
    enforce: 'pre',
    async buildStart() {
      usedGlyphs = await findUsedGlyphs(sourceDirectory);
    },
    async load(id) {
      if (id === GLYPH_MAP_PATH) {
        return JSON.stringify(usedGlyphs);
      }
      if (id !== FONT_PATH) {
        return null;
      }
      const characters = String.fromCodePoint(...Object.values(usedGlyphs));
      const referenceId = this.emitFile({
        type: 'asset',
        name: 'icons.woff2',
        source: await subsetFont(await readFile(FONT_PATH), characters, { targetFormat: 'woff2' }),
      });
      return `export default import.meta.ROLLUP_FILE_URL_${referenceId};`;
    },
  };
}
