import { isIP } from 'node:net';
import * as yup from 'yup';

const NAMED_SUBNETS = ['loopback', 'linklocal', 'uniquelocal'];

function isSubnet(text: string): boolean {
  if (NAMED_SUBNETS.includes(text)) return true;
  const [, address = '', prefixLength = '0'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const family = isIP(address);
  return family !== 0 && Number(prefixLength) <= (family === 4 ? 32 : 128);
}

/** A lower-cased list, separated by commas or spaces. Empty when the variable is not set. */
function createListSetting(
  isValidItem: (item: string) => boolean,
  itemDescription: string,
): yup.Schema<string[]> {
  return yup
    .mixed<string[]>()
    .transform((text: string) => text.toLowerCase().match(/[^\s,]+/g) ?? [])
    .default([])
    .test('items', `\${path} must be a comma-separated list of ${itemDescription}`, (items) =>
      items.every(isValidItem),
    );
}

export const operationSettings = {
  TRUSTED_PROXIES: createListSetting(isSubnet, 'IP addresses, CIDR ranges or "loopback"'),
};
