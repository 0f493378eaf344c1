import {
  createMessage,
  createObjectSchema,
  createStringSchema,
} from '@quadside/rules/common/schemas';

// React Native's URL class does not validate or normalise its input.
const ADDRESS_PATTERN =
  /^(https?:\/\/)?([\p{L}\d-]+(?:\.[\p{L}\d-]+)*|\[[\da-f:]+\])\.?(:\d{1,5})?(?:[/?#]\S*)?$/u;

/** Returns the origin of a typed address or a pasted link, with HTTPS as the default scheme. */
function parseServerAddress(text: string): string | null {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return null;
  const [, scheme = 'https://', host, port = ''] = match;
  return `${scheme}${host}${port}`;
}

export const serverAddressSchema = createObjectSchema({
  address: createStringSchema()
    .test(
      'address',
      createMessage('invalidServerAddress'),
      (text) => parseServerAddress(text) !== null,
    )
    .transform(parseServerAddress),
});
