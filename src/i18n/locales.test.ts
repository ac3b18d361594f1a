import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './locales/en';
import { ja } from './locales/ja';

/** Returns the dotted keys, with plural forms merged. */
function listKeys(messages: object, prefix = ''): string[] {
  const keys = Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [prefix + name.replace(/_(zero|one|other)$/, '')]
      : listKeys(value, `${prefix}${name}.`),
  );
  return [...new Set(keys)].sort();
}

/** Returns a pattern for each key literal in the source. An interpolated segment matches any. */
function listKeyPatterns(): RegExp[] {
  const sourceDirectory = path.dirname(__dirname);
  const source = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .join('\n');
  const literals = source.match(/(?<=['"`])\w+(\.(\w|\$\{[^}]+\})+)+(?=['"`])/g) ?? [];
  return literals.map(
    (literal) => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '[^.]+')}(\\.|$)`),
  );
}

test('Japanese and English have the same keys', () => {
  expect(listKeys(ja)).toEqual(listKeys(en));
});

test('every key is used', () => {
  const patterns = listKeyPatterns();

  expect(listKeys(en).filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
