import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as yup from 'yup';
import { operationSettings } from './operationSettings';
import { createIntegerSetting, createUrlSetting } from './settingSchemas';

const ENV_FILE = '.env';

const NOT_SET = '${path} is not set';

const REQUIRED_S3_SETTINGS = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
];

/** An incomplete group is an error, because files would silently go to the local disk instead. */
function requireWithS3(
  schema: yup.StringSchema<string | undefined>,
): yup.StringSchema<string | undefined> {
  return schema.test(
    's3',
    `${NOT_SET}, but another S3 setting is`,
    (value, { parent }) =>
      Boolean(value) || REQUIRED_S3_SETTINGS.every((name) => !(parent as Environment)[name]),
  );
}

const settingsSchema = yup.object({
  DATABASE_URL: createUrlSetting('postgres', 'postgresql').required(NOT_SET),
  DATABASE_POOL_SIZE: createIntegerSetting(2, 200).default(10),
  SMTP_URL: createUrlSetting('smtp', 'smtps').required(NOT_SET),
  MAIL_FROM: yup
    .string()
    .required(NOT_SET)
    .matches(/\S@\S/, '${path} must contain an email address'),
  PUBLIC_URL: createUrlSetting('https', 'http')
    .required(NOT_SET)
    .transform((url: string) => url.replace(/\/+$/, ''))
    .test('origin', '${path} must have no path', (url) => !/\/\/.*[/?#]/.test(url)),
  APP_SECRET: yup.string().required(NOT_SET).min(32, '${path} must have at least 32 characters'),
  FILES_DIR: yup
    .string()
    .required(NOT_SET)
    .when('S3_BUCKET', {
      // With S3 the directory holds only the uploads in progress.
      is: Boolean,
      then: (schema) => schema.default(path.join(tmpdir(), 'quadside')),
    }),
  S3_ENDPOINT: requireWithS3(createUrlSetting('https', 'http')),
  S3_BUCKET: requireWithS3(yup.string()),
  S3_ACCESS_KEY_ID: requireWithS3(yup.string()),
  S3_SECRET_ACCESS_KEY: requireWithS3(yup.string()),
  S3_REGION: yup.string().default('us-east-1'),
  S3_FORCE_PATH_STYLE: yup.boolean().typeError('${path} must be true or false').default(true),
  STORAGE_QUOTA_MB: createIntegerSetting(1, 100_000_000).default(10_240),
  INVITATIONS_PER_DAY: createIntegerSetting(1, 1_000_000).default(1_000),
  WRITES_PER_MINUTE: createIntegerSetting(60, 100_000_000).default(1_200),
  HOST: yup.string().default('127.0.0.1'),
  PORT: createIntegerSetting(0, 65_535).default(3000),
  LOG_LEVEL: yup.string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ...operationSettings,
});

export const SETTING_NAMES = Object.keys(settingsSchema.fields);

export type Settings = yup.InferType<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Returns the process environment, extended by `.env` in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return process.env;
}

/** Throws an error whose one-line message names every missing or invalid variable. */
export function parseSettings(environment: Environment): Settings {
  const values = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  try {
    return settingsSchema.validateSync(values, { abortEarly: false });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw new Error(error.errors.join('; '));
  }
}
