import { DataSet, type EnglishProfaneWord, englishDataset, parseRawPattern } from 'obscenity';

/**
 * What is taken from the library's list. Its other entries also match ordinary words, names and places (Bitche, Rio
 * Negro, "dickes Profil", "en retard", "Fock"), so they come back below in narrower forms, or are left to reports.
 */
const UNMISTAKABLE = new Set<EnglishProfaneWord>([
  'africoon',
  'arabush',
  'blowjob',
  'bollocks',
  'buttplug',
  'chingchong',
  'deepthroat',
  'doggystyle',
  'gangbang',
  'handjob',
  'jerk off',
  'masturbate',
  'whore',
]);

// In the library's notation, `|` is the edge of a word and `[x]` is optional. It reads a doubled letter as one, except
// for b, e, g, l, o and s. Accents are left out, and `_` stands for a space.
const ENGLISH = `
  fuck |f*ck |fck| |fcking| |fuk_you| |phuck |stfu|
  |shit[s]| |shit[t]y| |shithead |shithole bul[l]shit |dipshit
  as[s]hole arsehole |dumbass |dickhead cocksuck |suck_my_dick |suck_my_cock
  |bitch| |bitches| |cunt[s]| |twat[s]| |wanker[s]| |slut[s]| |you_bastard |piss_of[f]| |you_retard| |go_kill_yourself|
  |nigger[s]| |nigga[s]| |faggot[s]| |tran[n]y| |kikes| |porn[o]| |pornhub |jiz[z]|`;

const GERMAN = `
  arschloch arschloecher |fick_dich| |fickt_euch| |ficken| |verfickt |fotze[n]| hurensohn |du_hure| |wichser |schlampe[n]|
  |schwuchtel missgeburt |neger| |kanake[n]| |judensau |heil_hitler| |sieg_heil| |halt_die_fresse| |verpiss_dich|`;

const FRENCH = `
  |con[n]ard[s]| |con[n]asse[s]| |encule[s]| |enculee[s]| |enculer| |enfoire[s]| |salope[s]| |salaud[s]| |sale_pute| |fils_de_pute|
  |nique_ta_mere| |ta_gueule| |te_faire_foutre| |bougnoul |youpin |sale_negre |sale_pede| |sale_juif| |sale_arabe|`;

export const abusiveWords = new DataSet<{ originalWord: EnglishProfaneWord }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !metadata || !UNMISTAKABLE.has(metadata.originalWord));

for (const word of [ENGLISH, GERMAN, FRENCH].flatMap((list) => list.trim().split(/\s+/))) {
  abusiveWords.addPhrase((phrase) => phrase.addPattern(parseRawPattern(word.replaceAll('_', ' '))));
}

/** German for casual, which reads as a French insult once its doubled letter is one. */
abusiveWords.addPhrase((phrase) => phrase.addWhitelistedTerm('saloppe').addWhitelistedTerm('saloppes'));
