import { readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '@outturn/domain/vocabulary';
import { expect, it } from 'vitest';

const flattened = (phrases, prefix = '') =>
  Object.entries(phrases).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattened(value, `${prefix}${key}.`),
  );

async function phrasesOf(locale) {
  const [shared, app] = await Promise.all([
    import(`../../domain/locales/${locale}.js`),
    import(`../../mobile/src/i18n/locales/${locale}.js`),
  ]);
  return flattened({ ...shared.default, ...app.default });
}

const SOURCE = ['domain', 'server/src', 'mobile/src']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
  .filter((path) => path.endsWith('.js') && !/node_modules|locales|\.test\./.test(path))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

const english = await phrasesOf('en');
const KEYS = english.map(([key]) => key);
const isWorded = (key) => KEYS.some((known) => known === key || known.startsWith(`${key}.`));
const found = (pattern) => [...SOURCE.matchAll(pattern)].map(([, text]) => text);

it.each(LOCALES)('%s has every phrase, with the same placeholders', async (locale) => {
  const placeholders = (phrases) =>
    Object.fromEntries(phrases.map(([key, text]) => [key, text.match(/%\{\w+\}/g)?.sort()]));
  expect(placeholders(await phrasesOf(locale))).toStrictEqual(placeholders(english));
});

it('words every key, refusal and alert that the code names', () => {
  const keys = found(/\bt\(([^(){}]*)/g).flatMap(
    (argument) => argument.match(/(?<=')\w+\.[\w.]+(?=')/g) ?? [],
  );
  const refusals = found(/\b(?:problem|failsAs|refusal)\((?:\d+, )?'(\w+)'/g);
  expect(keys.filter((key) => !isWorded(key))).toEqual([]);
  expect(refusals.filter((code) => !isWorded(`refusal.${code}`) && !isWorded(`invalid.${code}`))).toEqual([]);
  expect(found(/\brule: '(?!notice)(\w+)'/g).filter((rule) => !isWorded(`alert.${rule}`))).toEqual([]);
});

it('has no phrase that the code never uses', () => {
  const words = new Set(SOURCE.match(/\w+/g));
  const isNamed = (key) =>
    [key, key.replace(/\.(one|other)$/, '')].some(
      (name) => name !== key.split('.')[0] && SOURCE.includes(`'${name}'`),
    );
  // In these groups a key is put together from a value, which must then stand somewhere in the code.
  const composed = new Set([...found(/`(\w+)\.\$\{/g), ...found(/(?:optionsOf\('|<Status of=")(\w+)/g)]);
  const isComposed = ([group, name]) =>
    name ? composed.has(group) && words.has(name.split(' ')[0]) : words.has(group);
  expect(KEYS.filter((key) => !isNamed(key) && !isComposed(key.split('.')))).toEqual([]);
});
