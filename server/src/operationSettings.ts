import { isIP } from 'node:net';
import { isOlderVersion } from '@quadside/rules/versions/comparison';
import * as yup from 'yup';
import packageManifest from '../../package.json' with { type: 'json' };
import { createIntegerSetting, createListSetting, createUrlSetting } from './settingSchemas';

const NAMED_SUBNETS = ['loopback', 'linklocal', 'uniquelocal'];

function isSubnet(text: string): boolean {
  if (NAMED_SUBNETS.includes(text)) return true;
  const [, address = '', prefixLength = '0'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const family = isIP(address);
  return family !== 0 && Number(prefixLength) <= (family === 4 ? 32 : 128);
}

const emailDomainsSetting = createListSetting(
  (domain) => /^(\*\.)?[a-z\d-]+(\.[a-z\d-]+)+$/.test(domain),
  'domains such as uni.example or *.uni.example',
).transform((domains: string[]) => domains.map((domain) => domain.replace(/^@/, '')));

export const operationSettings = {
  TRUSTED_PROXIES: createListSetting(isSubnet, 'IP addresses, CIDR ranges or "loopback"'),
  METRICS_HOST: yup.string().default('127.0.0.1'),
  METRICS_PORT: createIntegerSetting(1, 65_535),
  SHUTDOWN_TIMEOUT_SECONDS: createIntegerSetting(1, 600).default(20),
  SIGN_UP_EMAIL_DOMAINS: emailDomainsSetting,
  LECTURER_EMAIL_DOMAINS: emailDomainsSetting,
  MINIMUM_APP_VERSION: yup
    .string()
    .matches(/^\d+\.\d+\.\d+$/, '${path} must be a version such as 1.2.0')
    // A higher minimum would lock out the browser app that this server itself serves.
    .test(
      'released',
      `\${path} must not exceed this server's version, ${packageManifest.version}`,
      (minimumVersion) =>
        !minimumVersion || !isOlderVersion(packageManifest.version, minimumVersion),
    ),
  ANDROID_UPDATE_URL: createUrlSetting('https'),
  IOS_UPDATE_URL: createUrlSetting('https'),
};
