import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAKERS_WINGS } from '@pumpfoil/core/foils/makers-wings';
import * as fc from 'fast-check';
import { isAbusive } from './filter.ts';

const list = (text) => text.trim().split(/\s*[,\n]\s*/);

const ABUSIVE = list(`
  fuck you, motherfucker, you fucking idiot, asshole, bitch, cunt, piece of shit, wanker, faggot, whore, you retard
  go kill yourself, Arschloch, Arschlöcher, fick dich, Hurensohn, Wichser, Mißgeburt, Heil Hitler
  connard, connasse, enculé, salope, fils de pute, nique ta mère, ta gueule, va te faire foutre`);

const INNOCENT = list(`
  Scunthorpe, Sussex, Essex, Bitche, Lake Titicaca, Penistone, Cockermouth, Clitheroe, Lightwater, Devil's Dyke
  Hooker Lake, Rio Negro, Montenegro, Niger, Fukuoka, Shitan, Pissouri, Phuket, Sex Rouge, Pornic, Pornichet, Condom
  Anus, Assen, Wankdorf, Wank, Titisee, Fickmühlen, Sexau, Putte, Jackass Flat, Canal du Midi, Arsenal, Cumbria
  assist, foil assist, pass, analysis, cockpit, cocktail, shiitake, snigger, therapist, who're you, rapeseed, 45s
  don't kill yourself on that dock, the pen is wet, this hit hard, a chink of light, fire retardant, cum laude
  Dick Dickinson, Hancock, Van Dyke, Kike, Bich Ngoc, Fanny
  dickes Profil, der Mast ist zu dick, die Fock, mein Abo, ein Ass, Fagott, Pute, saloppe Antwort
  Sextant, Barsch, Staatsexamen, Wasser, Klassiker, wanken, der Steg wankt
  je suis en retard, désolé du retard, retardé, assez de vent, fromage râpé, une bite d'amarrage, un phoque, semence
  pique-nique tard, député, salopette, fagot, concours, cumulus, pissenlit`);

test('insults and slurs are found in English, German and French', () => {
  assert.deepEqual(
    ABUSIVE.filter((text) => !isAbusive(text)),
    [],
  );
});

test('disguises do not hide them', () => {
  const disguised = [
    'fuuuuck',
    'f*ck',
    'sh1t',
    '$hit',
    'a$$hole',
    'ｆｕｃｋ',
    'fu\u200bck',
    'fück',
    'bitсh',
    'fick\n  dich',
  ];
  assert.deepEqual(
    disguised.filter((text) => !isAbusive(text)),
    [],
  );
});

test('ordinary words, names, places and every wing of the catalogue pass', () => {
  assert.deepEqual([...INNOCENT, ...MAKERS_WINGS.map(({ name }) => name)].filter(isAbusive), []);
});

test('case, punctuation and neighbours change no verdict', () => {
  const around = fc.constantFrom(...['', ' ', '!', '?!', '(', ')', '"', ' 🌊 ', '. ', '\n']);
  const word = fc.constantFrom(...ABUSIVE, ...INNOCENT);
  return fc.assert(
    fc.property(around, word, around, fc.boolean(), (before, text, after, shouted) => {
      const typed = `At the dock ${before}${shouted ? text.toUpperCase() : text}${after} today`;
      assert.equal(isAbusive(typed), ABUSIVE.includes(text), typed);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
