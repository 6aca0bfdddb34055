import type { Found, Span } from './detail';
import { phoneNumbers } from './libraries';
import { around, matchesOf, oneLine, pattern, withoutOverlaps, words } from './text';

const MAX_CANDIDATES = 100;

// Picking candidates here is many times quicker than the library's own search through a text.
const CANDIDATE =
  /(?<![\w#*+=]|\w[-/]|\d[.,:])((?:\(?\+ ?)?\(?\d(?:[ .()/-]{0,3}\d){6,16})(?: ?(?:x|ext\.?) ?(\d{1,6}))?(?![\w%=]|[:,./-]\d)/i;
const OTHER_NUMBERS = pattern`
  (?:^| )(?:\d\d?([./-])\d\d?\1(?:\d\d){1,2}|(?:19|20)\d\d([./-])\d\d?\2\d\d?)(?:$| |-\d\d?[./])|
  ^\d\d?[./]\d\d\.? ?- ?\d\d?[./]\d\d|^(?:19|20)\d\d ?- ?(?:19|20)\d\d$|^\d+\.\d+$|(?:^| )\d \d \d`;
const NORTH_AMERICAN = /^\(\d{3}\) ?\d{3}-\d{4}$/;
const PHONE_WORD = pattern`${words(`
  call calling ring dial text phone tel telephone ph mobile mob cell hotline helpline whatsapp contact
  reach telefon[a-z]* rufnummer rufen ruf handy mobil tél téléphone appelez appeler tel[ée]fono tel[ée]fone
  tfno llam[ae][a-z]* m[óo]vil telefoon[a-z]* bel chiama ligue (?:my|her|his|their|new)~number
`)}\D{0,30}$`;

const WRAPPED = /(?<![\w)+-] ?\d|[\w)+-])[+(]?\d[\d ()-]{1,14}\n\d[\d -]{1,12}\d(?![\w:])/;

/** Numbers to call, in international form where the country is known. */
export function findPhones(text: string, region: string): Found[] {
  const isCalledPhone = (span: Span) => PHONE_WORD.test(around(text, span).lead);
  const phone = (value: string | null, start: number, end: number, extension?: string): Found[] => {
    if (!value) return [];
    const written = oneLine(text.slice(start, end)).replace(/^\((?!.*\))/, '');
    return [
      {
        kind: 'phone',
        value: extension ? `${value},${extension}` : value,
        text: written,
        start,
        end,
      },
    ];
  };

  const wrapped = matchesOf(text, WRAPPED)
    .filter(
      number => isCalledPhone(number) && !validNumber(number.text.replace(/\n.*/, ''), region),
    )
    .flatMap(number => phone(validNumber(number.text, region), number.start, number.end));

  const whole = matchesOf(text, CANDIDATE)
    .slice(0, MAX_CANDIDATES)
    .flatMap(({ start, end, groups: [number = '', extension] }) => {
      if (OTHER_NUMBERS.test(number) || countsUp(number)) return [];
      // "020 7946 0958 24 hours a day"
      const shorter = number.replace(/ \(?\d\d?([-/]\d\d?)?$/, '');
      const dialled = number.replace(/\(0\)|[^\d+]/g, '');
      const isPlainlyPhone =
        isCalledPhone({ start, end }) ||
        /^\+[1-9]\d{9}/.test(dialled) ||
        NORTH_AMERICAN.test(number);
      return [
        ...phone(validNumber(number, region), start, end, extension),
        ...phone(
          shorter === number ? null : validNumber(shorter, region),
          start,
          start + shorter.length,
        ),
        ...phone(isPlainlyPhone && dialled.length <= 16 ? dialled : null, start, end, extension),
      ];
    });
  return withoutOverlaps([...wrapped, ...whole]);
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
  if (!number?.isValid()) return null;
  if (number.countryCallingCode === '1' && !/\d{4}$/.test(written)) return null;
  // Almost any digits are a valid number in Germany, but only India leaves out the leading 0.
  const isWrittenInFull =
    region === 'IN' ||
    /^(\+|00)/.test(dialled) ||
    dialled.endsWith(number.formatNational().replace(/\D/g, ''));
  return isWrittenInFull ? number.number : null;
}
