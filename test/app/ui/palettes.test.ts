import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

import {
  darkPalette,
  getTintColor,
  getToneColor,
  lightPalette,
} from '../../../src/styles/palettes';
import { buildPaperTheme } from '../../../src/styles/paperTheme';

extend([accessibilityPlugin]);

const STATUS_TONES = ['muted', 'accent', 'success', 'warning', 'error'] as const;
const BACKGROUNDS = ['page', 'panel', 'elevated'] as const;
const TEXT_COLORS = ['text', 'textMuted', 'accent', 'success', 'warning', 'error'] as const;

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background] as const)),
  ['text', 'accentTint'],
  ['textMuted', 'accentTint'],
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
] as const;

describe.each([lightPalette, darkPalette])('the $scheme palette', (palette) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5:1', (text, background) => {
    expect(colord(palette[text]).contrast(palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(STATUS_TONES)('%s on its tint has a contrast of at least 4.5:1', (tone) => {
    const contrast = colord(getToneColor(palette, tone)).contrast(getTintColor(palette, tone));
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  test.each(BACKGROUNDS)('a field outline on %s has a contrast of at least 3:1', (background) => {
    expect(colord(palette.fieldBorder).contrast(palette[background])).toBeGreaterThanOrEqual(3);
  });

  test('text on the scrim has a contrast of at least 4.5:1 over a white picture', () => {
    const scrimOverWhite = colord('#FFFFFF').darken(colord(palette.scrim).alpha());
    expect(colord(palette.onScrim).contrast(scrimOverWhite)).toBeGreaterThanOrEqual(4.5);
  });

  test('the Paper theme has no colour from outside the palette', () => {
    const { elevation, ...colors } = buildPaperTheme(palette).colors;
    const paperColors = Object.values({ ...colors, ...elevation });
    expect([...Object.values(palette), 'transparent']).toEqual(expect.arrayContaining(paperColors));
  });
});
