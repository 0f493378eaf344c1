import { Platform, type TextStyle } from 'react-native';

interface Font {
  fontFamily: string;
  fontWeight: 'normal' | '400' | '500' | '600' | '700' | '800';
}

const SANS_SERIF_STACK = '"Inter Variable", system-ui, sans-serif';
const MONOSPACE_STACK = '"JetBrains Mono", ui-monospace, monospace';

/**
 * Android finds a bundled font by file name and iOS by PostScript name, so each file is named after
 * its PostScript name and carries its own weight. CSS selects by family and weight instead.
 */
function defineFont(postScriptName: string, cssStack: string, weight: Font['fontWeight']): Font {
  return Platform.select<Font>({
    // Given a weight of 700 or more, Android looks for a "<name>_bold" file and misses this one.
    android: { fontFamily: postScriptName, fontWeight: 'normal' },
    ios: { fontFamily: postScriptName, fontWeight: weight },
    default: { fontFamily: cssStack, fontWeight: weight },
  });
}

export const fonts = {
  regular: defineFont('Inter-Regular', SANS_SERIF_STACK, '400'),
  medium: defineFont('Inter-Medium', SANS_SERIF_STACK, '500'),
  semiBold: defineFont('Inter-SemiBold', SANS_SERIF_STACK, '600'),
  bold: defineFont('Inter-Bold', SANS_SERIF_STACK, '700'),
  extraBold: defineFont('Inter-ExtraBold', SANS_SERIF_STACK, '800'),
  monospace: defineFont('JetBrainsMono-Medium', MONOSPACE_STACK, '500'),
};

export const textVariants = {
  display: { ...fonts.extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -0.6 },
  title: { ...fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { ...fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyBold: { ...fonts.bold, fontSize: 15, lineHeight: 20 },
  label: { ...fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { ...fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { ...fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    ...fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { ...fonts.monospace, fontSize: 13, lineHeight: 18 },
  codeLarge: { ...fonts.monospace, fontSize: 24, lineHeight: 32, letterSpacing: 4 },
} as const satisfies Record<string, TextStyle>;

/** The limit of text scaling in headers, tabs and badges, which stay in view above the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Scales a `numberOfLines` limit with the text size, so that large text shows as many words. */
export function scaleLineCount(lineCount: number, fontScale: number): number {
  return Math.round(lineCount * fontScale);
}

const MIN_LARGE_FONT_SCALE = 1.5;

/** True if a row must stack its parts, because side by side they would break words. */
export function isTextLarge(fontScale: number): boolean {
  return fontScale >= MIN_LARGE_FONT_SCALE;
}

export type TextVariant = keyof typeof textVariants;
