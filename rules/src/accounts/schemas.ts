import * as yup from 'yup';
import { MAX_LENGTH, MIN_LENGTH } from '../common/limits';
import {
  createArraySchema,
  createEnumSchema,
  createMessage,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  createUuidSchema,
  skipAbsent,
} from '../common/schemas';
import { CODE_LENGTH, isCompleteCode, normalizeCode } from './codes';
import { USER_ROLES } from './types';

export const DELETION_KEYWORD = 'DELETE';

const MAX_SUCCESSOR_COUNT = 1_000;

const htmlEmailSchema = yup.string().email();

export function isEmailAddress(text: string): boolean {
  // The HTML rule accepts a domain without a dot, which is a typing mistake in practice.
  const hasDottedDomain = text.lastIndexOf('.') > text.indexOf('@');
  return hasDottedDomain && htmlEmailSchema.isValidSync(text.trim());
}

/** Like other text for its length, but whitespace at either end stays part of the password. */
function createPasswordSchema(minLength: number): yup.StringSchema<string> {
  return createTextSchema(minLength, MAX_LENGTH.password).transform(
    (_trimmedText: string, originalText: string) => originalText,
  );
}

const nameSchema = createTextSchema(1, MAX_LENGTH.userName).transform((name: string) =>
  name.replace(/\s+/g, ' '),
);

const emailSchema = createTextSchema(1, MAX_LENGTH.email)
  .test('email', createMessage('invalidEmail'), skipAbsent(isEmailAddress))
  .transform((email: string) => email.toLowerCase());

const newPasswordSchema = createPasswordSchema(MIN_LENGTH.password);

const codeSchema = createStringSchema()
  .test('code', createMessage('malformedCode', { length: CODE_LENGTH }), skipAbsent(isCompleteCode))
  .transform(normalizeCode);

const ticketSchema = createStringSchema();

export const signUpSchema = createObjectSchema({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  role: createEnumSchema(USER_ROLES),
});
export type SignUpInput = yup.InferType<typeof signUpSchema>;

export const verifyCodeSchema = createObjectSchema({ ticket: ticketSchema, code: codeSchema });
export type VerifyCodeInput = yup.InferType<typeof verifyCodeSchema>;

export const resendCodeSchema = createObjectSchema({ ticket: ticketSchema });

export const signInSchema = createObjectSchema({
  email: emailSchema,
  password: createPasswordSchema(1),
});
export type SignInInput = yup.InferType<typeof signInSchema>;

export const forgotPasswordSchema = createObjectSchema({ email: emailSchema });
export type ForgotPasswordInput = yup.InferType<typeof forgotPasswordSchema>;

export const resetPasswordSchema = createObjectSchema({
  ticket: ticketSchema,
  code: codeSchema,
  password: newPasswordSchema,
});
export type ResetPasswordInput = yup.InferType<typeof resetPasswordSchema>;

export const changePasswordSchema = createObjectSchema({
  currentPassword: createPasswordSchema(1),
  password: newPasswordSchema,
});
export type ChangePasswordInput = yup.InferType<typeof changePasswordSchema>;

export const updateAccountSchema = createObjectSchema({
  name: nameSchema.optional(),
  // The id of an uploaded picture, or null to remove the avatar.
  avatarId: createUuidSchema().nullable().optional(),
});
export type UpdateAccountInput = yup.InferType<typeof updateAccountSchema>;

export const deleteAccountSchema = createObjectSchema({
  // An owned forum that is not listed passes to its earliest-joined member.
  successors: createArraySchema(
    createObjectSchema({ forumId: createUuidSchema(), userId: createUuidSchema() }),
    MAX_SUCCESSOR_COUNT,
    'tooManySuccessors',
  ).optional(),
});
export type DeleteAccountInput = yup.InferType<typeof deleteAccountSchema>;

/** Checked by the app only. */
export const confirmDeletionSchema = createObjectSchema({
  keyword: createStringSchema().test(
    'keyword',
    createMessage('deletionKeywordRequired', { keyword: DELETION_KEYWORD }),
    (text) => text.trim() === DELETION_KEYWORD,
  ),
});
