import type { Chrono } from 'chrono-node';

// Metro runs every import at launch, and these two are large. An inline require runs on first use.

const CHRONO_LANGUAGES = new Map<string, () => { casual: Chrono }>([
  ['ar', () => require('chrono-node/ar')],
  ['de', () => require('chrono-node/de')],
  ['es', () => require('chrono-node/es')],
  ['fi', () => require('chrono-node/fi')],
  ['fr', () => require('chrono-node/fr')],
  ['id', () => require('chrono-node/id')],
  ['it', () => require('chrono-node/it')],
  ['ja', () => require('chrono-node/ja')],
  ['ko', () => require('chrono-node/ko')],
  ['nl', () => require('chrono-node/nl')],
  ['pt', () => require('chrono-node/pt')],
  ['ru', () => require('chrono-node/ru')],
  ['sv', () => require('chrono-node/sv')],
  ['uk', () => require('chrono-node/uk')],
  ['vi', () => require('chrono-node/vi')],
  ['zh', () => require('chrono-node/zh')],
]);

export function englishChrono(): typeof import('chrono-node/en') {
  return require('chrono-node/en');
}

/** Undefined for English, and for a language that chrono-node lacks. */
export function localChrono(language: string): Chrono | undefined {
  return CHRONO_LANGUAGES.get(language)?.().casual;
}

export function phoneNumbers(): typeof import('libphonenumber-js') {
  return require('libphonenumber-js');
}
