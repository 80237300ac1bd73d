import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAKERS_WINGS } from '@pumpfoil/core/foils/makers-wings';
import * as fc from 'fast-check';
import { findEntries } from './search.ts';

const find = (typed) => findEntries(MAKERS_WINGS, typed).map(({ name }) => name);

test('a wing comes first however its name is spaced, ordered or slightly misspelt', () => {
  const meant = {
    'AXIS PNG 1300': ['axis png1300', 'AXISPNG1300', '1300 png', 'axsi png 1300', 'Axis Foils PNG 1300'],
    'AXIS PNG V2 1300': ['png v2 1300', 'pngv2 1300'],
    'AXIS Fireball 1500': ['fire ball 1500', 'firebal 1500'],
    'Sabfoil LEVIATHAN 1550': ['leviathan 1550', 'leviatan 1550', 'sab foil 1550', 'Léviathan 1550', 'levi 2140'],
    'F-One JAM 1400': ['f one jam', 'fone jam', 'F-ONE jam 14'],
    'Gong SIRUS XL': ['gong sirius xl'],
    'Gong SIRUS 3XL': ['sirus 3xl'],
    'North Sonar P P1800': ['sonar 1800', 'north p1800'],
  };
  for (const [name, ways] of Object.entries(meant)) for (const typed of ways) assert.equal(find(typed)[0], name, typed);
  for (const { name } of MAKERS_WINGS) assert.equal(find(name)[0], name);
});

test('a size that is not listed shows those that are, and an unknown name shows nothing', () => {
  assert.deepEqual(find('f one jam 1250'), ['F-One JAM 1400', 'F-One JAM 1600', 'F-One JAM 1900']);
  assert.deepEqual(find('leviathan 1550'), ['Sabfoil LEVIATHAN 1550']);
  for (const typed of ['surfboard', '%', '.*', '(']) assert.deepEqual(find(typed), []);
});

test('any name with a letter or digit finds itself', () => {
  return fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (text) => {
      const entry = { ...MAKERS_WINGS[0], name: `${text} 7` };
      assert.deepEqual(findEntries([entry], entry.name), [entry]);
    }),
    { seed: 1 },
  );
});
