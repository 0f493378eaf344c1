export const SCORE_FIELD_PROPS = {
  inputMode: 'numeric',
  width: 96,
} as const;
