export interface Palette {
  scheme: 'light' | 'dark';
  /** Pages, headers and the tab bar. */
  page: string;
  /** Panels, fields and message bubbles. */
  panel: string;
  /** Dialogs, menus and sheets. */
  elevated: string;
  text: string;
  textMuted: string;
  border: string;
  fieldBorder: string;
  accent: string;
  onAccent: string;
  accentTint: string;
  success: string;
  successTint: string;
  warning: string;
  warningTint: string;
  error: string;
  errorTint: string;
  /** Translucent fills of a control under the pointer or a finger. */
  hovered: string;
  pressed: string;
  /** Dims the page behind a modal. */
  backdrop: string;
  /** Darkens a picture so that `onScrim` text is legible over it. */
  scrim: string;
  onScrim: string;
  /** The `boxShadow` of floating elements. */
  shadow: string;
}

export const lightPalette: Palette = {
  scheme: 'light',
  page: '#FFFFFF',
  panel: '#F7F9FA',
  elevated: '#FFFFFF',
  text: '#0F1419',
  textMuted: '#536471',
  border: '#E5E7EB',
  fieldBorder: '#7D8B97',
  accent: '#0B6FB0',
  onAccent: '#FFFFFF',
  accentTint: '#E1F2FD',
  success: '#27742C',
  successTint: '#E6F4E7',
  warning: '#9A5700',
  warningTint: '#FFF4D2',
  error: '#C62828',
  errorTint: '#FDECEA',
  hovered: 'rgba(15, 20, 25, 0.04)',
  pressed: 'rgba(15, 20, 25, 0.08)',
  backdrop: 'rgba(15, 20, 25, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
  shadow: '0 4px 16px rgba(15, 20, 25, 0.2)',
};

export const darkPalette: Palette = {
  scheme: 'dark',
  page: '#000000',
  panel: '#16181C',
  elevated: '#16181C',
  text: '#FFFFFF',
  textMuted: '#8B98A5',
  border: '#2F3336',
  fieldBorder: '#66747F',
  accent: '#1DA1F2',
  onAccent: '#0F1419',
  accentTint: '#041520',
  success: '#4CAF50',
  successTint: '#0A170A',
  warning: '#FF9800',
  warningTint: '#2E2301',
  error: '#FF6B60',
  errorTint: '#260B09',
  hovered: 'rgba(255, 255, 255, 0.06)',
  pressed: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
  shadow: '0 4px 16px rgba(0, 0, 0, 0.6)',
};

/** The palette colour behind each `tone` that text and icons accept. */
const TONE_COLORS = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accent',
  success: 'success',
  warning: 'warning',
  error: 'error',
  onAccent: 'onAccent',
  onScrim: 'onScrim',
} as const satisfies Record<string, keyof Palette>;

export type Tone = keyof typeof TONE_COLORS;

export const TONES = Object.keys(TONE_COLORS) as Tone[];

export function getToneColor(palette: Palette, tone: Tone): string {
  return palette[TONE_COLORS[tone]];
}

/** The background that each status tone is drawn on. */
const TINT_COLORS = {
  muted: 'panel',
  accent: 'accentTint',
  success: 'successTint',
  warning: 'warningTint',
  error: 'errorTint',
} as const satisfies Partial<Record<Tone, keyof Palette>>;

export type StatusTone = keyof typeof TINT_COLORS;

export function getTintColor(palette: Palette, tone: StatusTone): string {
  return palette[TINT_COLORS[tone]];
}
