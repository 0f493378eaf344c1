import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseSettings, SETTING_NAMES } from '../../../server/src/settings';

const APP_SECRET = 'x'.repeat(32);

/** Maps the first group of each match of `pattern` to its second group. */
function readValues(filePath: string, pattern: RegExp) {
  const matches = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
  return Object.fromEntries(matches.map(([, name, value = '']) => [name, value]));
}

const documentedValues = readValues('docs/settings.md', /^\| `(\w+)` +\|(?: `([^`]+)`)?/gm);
const templateValues = readValues('.env.example', /^(?:# )?(\w+)=(.*)$/gm);
const requiredNames = Object.keys(readValues('.env.example', /^(\w+)=/gm));
const optionalNames = SETTING_NAMES.filter((name) => !requiredNames.includes(name));
const exampleEnvironment = {
  ...Object.fromEntries(requiredNames.map((name) => [name, documentedValues[name]])),
  APP_SECRET,
};

const sources = [
  ['docs/settings.md', documentedValues],
  ['.env.example', templateValues],
] as const;

test.each(sources)('%s lists exactly the settings that the server reads', (_filePath, values) => {
  expect(new Set(Object.keys(values))).toEqual(new Set(SETTING_NAMES));
});

test.each(sources)('%s gives the default of every optional setting', (_filePath, values) => {
  const settings = parseSettings(exampleEnvironment);
  for (const name of optionalNames) expect(values[name], name).toBe(String(settings[name] ?? ''));
});

test.each(requiredNames)('%s is required, as .env.example says', (name) => {
  expect(() => parseSettings({ ...exampleEnvironment, [name]: '' })).toThrow(name);
});
