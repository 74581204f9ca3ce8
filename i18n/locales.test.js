import { readdirSync, readFileSync } from 'node:fs';
import { i18n, LANGUAGES } from './config';

const SOURCE_FOLDERS = ['components', 'domain', 'features', 'hooks', 'i18n', 'navigation', 'store'];

function flatten(group, prefix = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function placeholdersByKey(language) {
  const entries = flatten(i18n.getResourceBundle(language, 'translation'));
  return Object.fromEntries(
    entries
      .filter(([, text]) => text.trim())
      .map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

const source = SOURCE_FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .map((file) => readFileSync(`${folder}/${file}`, 'utf8')),
).join('\n');

const untranslated = (pattern, prefix = '') =>
  [...source.matchAll(pattern)]
    .map(([, key]) => prefix + key)
    .filter((key) => !i18n.exists(key, { count: 2 }));

test.each(LANGUAGES.slice(1))(
  '%s has every English text, with the same placeholders',
  (language) => {
    expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
  },
);

test('every key that the code names has a text', () => {
  expect(untranslated(/\bt\(\s*'([\w.]+)'/g)).toEqual([]);
});

test('every refusal has a message, but for the one that opens the Paywall', () => {
  expect(untranslated(/(?:Refusal|orRefuse)\('(\w+)'/g, 'refusals.')).toEqual([
    'refusals.planLapsed',
  ]);
});

test.each([
  ['en', '0 sessions'],
  ['fr', '0 séance'],
  ['de', '0 Termine'],
  ['es', '0 sesiones'],
])('%s counts by its own plural rules: %s', (lng, text) => {
  expect(i18n.t('counts.sessions', { lng, count: 0 })).toBe(text);
});
