import type { Found, Span } from './detail';
import { phoneNumbers } from './libraries';
import { around, matchesOf, oneLine, pattern, withoutOverlaps, words, type Match } from './text';

const MAX_CANDIDATES = 100;

// Picking candidates here is many times quicker than the library's own search through a text.
const CANDIDATE =
  /(?<![\w#*+=]|\w[-/]|\d[.,:])((?:\(?\+ ?)?\(?\d(?:[ .()/-]{0,3}\d){6,16})(?: ?(?:x|ext\.?) ?(\d{1,6}))?(?![\w%=]|[:,./-]\d)/i;
// Dates, ranges of hours or years, decimals, IP addresses and the keys of a keyboard.
const OTHER_NUMBERS = pattern`
  (?:^| )(?:\d\d?([./-])\d\d?\1(?:\d\d){1,2}|(?:19|20)\d\d([./-])\d\d?\2\d\d?)(?:$| |-\d\d?[./])|
  ^\d\d?[./]\d\d\.? ?- ?\d\d?[./]\d\d|^(?:19|20)\d\d ?- ?(?:19|20)\d\d$|^\d+\.\d+$|
  ^[12]\d\d?(?:\.\d{1,3}){3}$|(?:^| )\d \d \d`;
const NORTH_AMERICAN = /^(?:\(\d{3}\) ?|\d{3}-)\d{3}-\d{4}$/;
const PHONE_WORD = pattern`${words(`
  call calling ring dial text phone tel telephone ph mobile mob cell hotline helpline whatsapp
  contact reach telefon[a-z]* rufnummer rufen ruf handy mobil tél téléphone appelez appeler
  tel[ée]fono tel[ée]fone tfno llam[ae][a-z]* m[óo]vil telefoon[a-z]* bel chiama ligue
  (?:my|her|his|their|new)~number
`)}\D{0,30}$`;

const WRAPPED = /(?<![\w)+-] ?\d|[\w)+-])[+(]?\d[\d ()-]{1,14}\n\d[\d -]{1,12}\d(?![\w:])/;

/** Numbers to call, in international form where the country is known. */
export function findPhones(text: string, region: string): Found[] {
  const readings = [
    ...matchesOf(text, WRAPPED).flatMap(match => readWrapped(text, match, region)),
    ...matchesOf(text, CANDIDATE)
      .slice(0, MAX_CANDIDATES)
      .flatMap(match => read(text, match, region)),
  ];
  return withoutOverlaps(readings).map(({ value, start, end }) => {
    const written = oneLine(text.slice(start, end)).replace(/^\((?!.*\))/, '');
    return { kind: 'phone', value, text: written, start, end };
  });
}

type Reading = Span & { value: string };

function read(text: string, match: Match, region: string): Reading[] {
  const [number = '', extension] = match.groups;
  if (OTHER_NUMBERS.test(number) || countsUp(number)) return [];
  const dial = (value: string) => [
    { ...match, value: extension ? `${value},${extension}` : value },
  ];

  const valid = validNumber(number, region);
  if (valid) return dial(valid);

  // "020 7946 0958 24 hours a day"
  const shorter = number.replace(/ \(?\d\d?([-/]\d\d?)?$/, '');
  const value = shorter !== number && validNumber(shorter, region);
  if (value) return [{ value, start: match.start, end: match.start + shorter.length }];

  // A number from another country isn't valid here, but the text may vouch for it.
  const digits = number.replace(/\(0\)|[^\d+]/g, '');
  const hasPhoneShape = /^\+[1-9]\d{9}/.test(digits) || NORTH_AMERICAN.test(number);
  return (hasPhoneShape || isCalledPhone(text, match)) && digits.length <= 16 ? dial(digits) : [];
}

function readWrapped(text: string, match: Match, region: string): Reading[] {
  if (!isCalledPhone(text, match) || validNumber(match.text.replace(/\n.*/, ''), region)) return [];
  const value = validNumber(match.text, region);
  return value ? [{ ...match, value }] : [];
}

function isCalledPhone(text: string, number: Span): boolean {
  return PHONE_WORD.test(around(text, number).lead);
}

/** A week of a calendar: "24 25 26 27 28". */
function countsUp(written: string): boolean {
  const [first = 0, ...rest] = written.split(' ').map(Number);
  return rest.length >= 3 && rest.every((number, index) => number === first + index + 1);
}

function validNumber(written: string, region: string): string | null {
  const { isSupportedCountry, parsePhoneNumberFromString } = phoneNumbers();
  const dialled = written.replace(/[^\d+]/g, '');
  const number = parsePhoneNumberFromString(
    dialled,
    isSupportedCountry(region) ? region : undefined,
  );
  if (!number?.isPossible()) return null;
  // A range that the library doesn't know counts when it is spaced as the country's numbers are.
  const national = number.formatNational();
  if (!number.isValid() && !(written === national && /^0.* /.test(written))) return null;
  // North Americans never split the last four digits, so "70 68 75 71 69" is a forecast.
  if (number.countryCallingCode === '1' && !/\d{4}$/.test(written)) return null;
  // Almost any digits are a valid number in Germany, but only India leaves out the leading 0.
  const isNationalForm = /\D/.test(national) && dialled.endsWith(national.replace(/\D/g, ''));
  const isWrittenInFull = isNationalForm || region === 'IN' || /^(\+|00)/.test(dialled);
  return isWrittenInFull ? number.number : null;
}
