import * as yup from 'yup';

export function createUrlSetting(...protocols: string[]): yup.StringSchema<string | undefined> {
  return yup
    .string()
    .test(
      'url',
      `\${path} must be a URL that starts with ${protocols.join(':// or ')}://`,
      (url) =>
        url === undefined ||
        (URL.canParse(url) && protocols.some((protocol) => url.startsWith(`${protocol}://`))),
    );
}

export function createIntegerSetting(
  min: number,
  max: number,
): yup.NumberSchema<number | undefined> {
  const message = `\${path} must be an integer from ${min} to ${max}`;
  return yup.number().typeError(message).integer(message).min(min, message).max(max, message);
}

/** A lower-cased list, separated by commas or spaces. Empty when the variable is not set. */
export function createListSetting(
  isValidItem: (item: string) => boolean,
  itemDescription: string,
): yup.MixedSchema<string[], yup.AnyObject, string[], 'd'> {
  return yup
    .mixed<string[]>()
    .transform((text: string) => text.toLowerCase().match(/[^\s,]+/g) ?? [])
    .defined()
    .default([])
    .test('items', `\${path} must be a comma-separated list of ${itemDescription}`, (items) =>
      items.every(isValidItem),
    );
}
