import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const validEnvironment = {
  DATABASE_URL: 'postgres://quadside:secret@db.uni.example/quadside',
  SMTP_URL: 'smtps://mail.uni.example',
  MAIL_FROM: 'Quadside <quadside@uni.example>',
  PUBLIC_URL: 'https://quadside.uni.example/',
  APP_SECRET: 'a'.repeat(32),
  FILES_DIR: '/var/lib/quadside',
};

test.each(Object.keys(validEnvironment))('a missing %s is named', (name) => {
  expect(() => parseSettings({ ...validEnvironment, [name]: '' })).toThrow(name);
});

test.each([
  ['DATABASE_URL', 'mysql://db.uni.example/quadside'],
  ['PUBLIC_URL', 'quadside.uni.example'],
  ['PUBLIC_URL', 'https://uni.example/quadside'],
  ['APP_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['SIGN_UP_EMAIL_DOMAINS', 'mia@uni.example'],
  ['MINIMUM_APP_VERSION', 'latest'],
  ['MINIMUM_APP_VERSION', '999.0.0'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
])('an invalid %s is named', (name, value) => {
  expect(() => parseSettings({ ...validEnvironment, [name]: value })).toThrow(name);
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(parseSettings(validEnvironment).PUBLIC_URL).toBe('https://quadside.uni.example');
});

test('the server listens on loopback by default', () => {
  expect(parseSettings(validEnvironment).HOST).toBe('127.0.0.1');
});

test('a list setting is split at commas and spaces', () => {
  const settings = parseSettings({ ...validEnvironment, TRUSTED_PROXIES: 'Loopback, 10.0.0.0/8,' });
  expect(settings.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8']);
});

const s3Environment = {
  S3_ENDPOINT: 'https://s3.uni.example',
  S3_BUCKET: 'quadside',
  S3_ACCESS_KEY_ID: 'access-key',
  S3_SECRET_ACCESS_KEY: 'secret-key',
};

test.each(Object.keys(s3Environment))('incomplete S3 settings name the missing %s', (name) => {
  expect(() => parseSettings({ ...validEnvironment, ...s3Environment, [name]: '' })).toThrow(name);
});

test('FILES_DIR has a default with S3', () => {
  const settings = parseSettings({ ...validEnvironment, ...s3Environment, FILES_DIR: '' });
  expect(settings.FILES_DIR).toMatch(/quadside$/);
});
