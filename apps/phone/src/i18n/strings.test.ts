import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { defineStrings } from './define-strings.ts';
import { adoptLocale, currentLocale, LANGUAGES } from './locale.ts';

const SOURCE = join(import.meta.dirname, '..');
const files = globSync('**/strings.ts', { cwd: SOURCE });
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

test('every feature has every string in every language, with its placeholders and plurals', async () => {
  assert.ok(files.length > 0);
  for (const file of files) {
    for (const { translations } of Object.values(await import(pathToFileURL(join(SOURCE, file))))) {
      for (const language of LANGUAGES) {
        const strings = translations[language];
        assert.deepEqual(Object.keys(strings).sort(), Object.keys(translations.en).sort(), `${file} in ${language}`);
        for (const [key, text] of Object.entries(strings)) {
          const where = `${file}: ${key} in ${language}`;
          assert.notEqual(text.trim(), '', where);
          assert.deepEqual(placeholders(text), placeholders(translations.en[key]), where);
          assert.ok(key.replace(/_one$/, '_other') in strings && key.replace(/_other$/, '_one') in strings, where);
        }
      }
    }
  }
});

test('no two features share a namespace', () => {
  const namespaces = files.flatMap((file) => readFileSync(join(SOURCE, file), 'utf8').match(/defineStrings\('.*?'/g));
  assert.deepEqual(
    namespaces.filter((name, index) => namespaces.indexOf(name) !== index),
    [],
  );
});

test("the device's first language that the app speaks is taken, with its region", () => {
  adoptLocale(['it-CH', 'de-CH', 'en-US']);
  assert.deepEqual(currentLocale(), { language: 'de', tag: 'de-CH' });
  adoptLocale(['fry', 'ja-JP']);
  assert.equal(currentLocale().language, 'en');
});

test("plurals follow the language, and a rider's text stays as it was typed", () => {
  const strings = { runs_one: '{{count}} run', runs_other: '{{count}} runs', hello: '{{name}} at {{lng}}' };
  const t = defineStrings('test', { en: strings, de: strings, fr: strings });
  adoptLocale(['en']);
  assert.equal(t('runs', { count: 0 }), '0 runs');
  adoptLocale(['fr']);
  assert.equal(t('runs', { count: 0 }), '0 run');
  assert.equal(t('hello', { name: '<b> $& $t(hello)', lng: 'de' }), '<b> $& $t(hello) at de');
});
