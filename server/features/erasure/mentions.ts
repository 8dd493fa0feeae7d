// How a name or an address is told from the rest of a note. Anyone can call themselves anything, and so a name is
// taken only where it is written as one.

const ERASED = '[erased]';

// "pat@example.com" is no part of "jo.pat@example.com", nor "Pat" of "Patrick" or of "pat@example.org".
const NOT_AFTER_WORD = /(?<![\p{L}\p{N}][.+_@-]?)/u.source;
const NOT_BEFORE_WORD = /(?![.+_@-]?[\p{L}\p{N}])/u.source;

/** Two to six words, of which the first and the last begin with a capital, or with a letter that has none. */
const FULL_NAME = /^[\p{Lu}\p{Lo}]\S*(?: \S+){0,4} [\p{Lu}\p{Lo}]\S*$/u;
const CAPITALISED = /^\P{Ll}/u;

/** What notes are made of. Words that are also given names, such as "Will" and "May", do not belong here. */
const EVERYDAY_WORDS = new Set(
  `a about account address after again all already also amount and another any are as ask at bank barcode be because been
  before best but by can cannot card claim claimed code copy could date declined did does duplicate each email erased
  expired for fraud from has have hello hi how i if in is it item its line linked match matches me more mr mrs ms must my
  new no not note of off on one only or other our pack paid payout person photo please price product receipt rejected
  reward same see sell send sent shared shelfie shopper should sorry store support suspended than thank thanks that the
  their them there these they this to total try twice use used user was we were what when which who why with would you
  your`.split(/\s+/),
);

function isEveryday(word: string): boolean {
  return EVERYDAY_WORDS.has(word.toLowerCase().replace(/\P{L}+$/u, ''));
}

function literal(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Whatever stands within one of the `spared` phrases stays. */
function without(note: string, words: string, isMention: (found: string) => boolean, spared: string[] = []): string {
  const holdsWords = (text: string): boolean => text.toLowerCase().includes(words.toLowerCase());
  if (!holdsWords(note)) return note;
  const choices = [...spared.filter(holdsWords).map(literal), `(${literal(words)})`].join('|');
  const pattern = new RegExp(`${NOT_AFTER_WORD}(?:${choices})${NOT_BEFORE_WORD}`, 'giu');
  return note.replace(pattern, (found, mention?: string) => (mention && isMention(mention) ? ERASED : found));
}

export function couldBeName(name: string): boolean {
  const words = name.split(' ');
  return 2 * words.filter(isEveryday).length <= words.length;
}

/** The first and the last word, where someone could be called by them. */
export function shortNames(name: string): string[] {
  const words = name.split(' ').filter((word) => /^\p{L}.*[\p{L}\p{M}]$/u.test(word) && !isEveryday(word));
  return words.filter((_, index) => index === 0 || index === words.length - 1);
}

export function withoutAddress(note: string, address: string): string {
  return without(note, address, () => true);
}

export function withoutName(note: string, name: string, needsCapitals: boolean, spared: string[]): string {
  // A name of one word counts only as it is spelled, since "Will" is also a word.
  const isMention = (found: string): boolean =>
    needsCapitals ? FULL_NAME.test(found) : name.includes(' ') || found === name;
  return without(note, name, isMention, spared);
}

/** Those with this first name and another surname, who are someone else. */
function namesakesIn(note: string, name: string): string[] {
  const words = name.toLowerCase().split(' ');
  const pairs = note.matchAll(new RegExp(`${literal(words[0] ?? '')} (\\p{L}+)`, 'giu'));
  const isOtherSurname = (word: string): boolean =>
    /^\p{Lu}\p{Ll}{2}/u.test(word) && !words.includes(word.toLowerCase()) && !isEveryday(word);
  return [...pairs].flatMap(([pair, next = '']) => (isOtherSurname(next) ? pair : []));
}

export function withoutShortNames(note: string, name: string, spared: string[]): string {
  const kept = [...spared, ...namesakesIn(note, name)];
  return shortNames(name).reduce((text, word) => without(text, word, (found) => CAPITALISED.test(found), kept), note);
}

/** As in "Sam Stone (sam@example.com)". It is all that can be known of a name that was given up before 0.3.0. */
export function nameBeside(note: string, address: string): string | undefined {
  const at = note.toLowerCase().search(new RegExp(` [(<]${literal(address)}[)>]`, 'u'));
  const words = at < 0 ? [] : note.slice(0, at).split(/\s/).slice(-2);
  const isName = (word: string): boolean => /^\p{Lu}[\p{L}\p{M}'’-]+$/u.test(word) && !isEveryday(word);
  return words.length === 2 && words.every(isName) ? words.join(' ') : undefined;
}
