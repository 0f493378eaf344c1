import { LANGUAGES } from '@quadside/rules/common/languages';
import { describe, expect, test } from 'vitest';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;

function flattenCatalogue(catalogue: object, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

/** The app's catalogue includes the refusals in rules/ as its `errors` namespace. */
async function loadTexts(language: string) {
  const [app] = Object.values(
    await import(`../../../src/localization/translations/${language}/index.ts`),
  );
  const [server] = Object.values(await import(`../../../server/src/localization/${language}.ts`));
  return new Map(flattenCatalogue({ app, server }));
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{.+?}}|<\/?\w+>/g))].sort();
}

const englishTexts = await loadTexts('en');

test('the app formats every count and score as a number', () => {
  const unformattedPlaceholder = /{{(total|\w*count|\w*score)}}/i;
  const unformattedTexts = [...englishTexts].filter(
    ([key, text]) =>
      key.startsWith('app.') && !key.startsWith('app.errors.') && unformattedPlaceholder.test(text),
  );
  expect(unformattedTexts).toEqual([]);
});

describe.each(LANGUAGES)('the %s catalogues', (language) => {
  test('have the English keys, with every plural form of the language', async () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    const texts = await loadTexts(language);
    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('have the English placeholders and tags', async () => {
    // A singular may omit the count as the English one does, or state it as the plural does.
    const mismatches = [...(await loadTexts(language))].filter(([key, text]) =>
      [key, key.replace(PLURAL_SUFFIX, '_other')]
        .filter((englishKey) => englishTexts.has(englishKey))
        .every(
          (englishKey) =>
            listPlaceholders(englishTexts.get(englishKey)).join() !== listPlaceholders(text).join(),
        ),
    );
    expect(mismatches).toEqual([]);
  });
});
