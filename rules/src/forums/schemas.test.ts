import { describe, expect, test } from 'vitest';
import { validateInput } from '../common/validation';
import { joinForumSchema } from './schemas';

describe('a typed join code', () => {
  test.each([' k7m p4x', 'K7M-P4X', 'k7m–p4x', 'K7M\u00a0P4X\n', '\u200bK7MP4X', 'Ｋ７ＭＰ４Ｘ'])(
    '%j is normalised',
    (joinCode) => {
      expect(validateInput(joinForumSchema, { joinCode })).toEqual({
        isValid: true,
        value: { joinCode: 'K7MP4X' },
      });
    },
  );

  test.each([
    ['', 'joinCodeLength'],
    ['K7MP4', 'joinCodeLength'],
    ['K7MP4XX', 'joinCodeLength'],
    ['K7MP40', 'joinCodeCharacters'],
    ['k7mp4l', 'joinCodeCharacters'],
    ['K7MP4%', 'joinCodeCharacters'],
    [234567, 'invalidValue'],
    [null, 'required'],
    [undefined, 'joinTargetRequired'],
  ])('%j is refused with %s', (joinCode, code) => {
    expect(validateInput(joinForumSchema, { joinCode })).toMatchObject({
      fieldErrors: { joinCode: { code } },
    });
  });
});
