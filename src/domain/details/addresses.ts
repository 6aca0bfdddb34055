import { restOfAddress, throughPostcode, UNIT, WORD } from './address-ends';
import { MONTH } from './date-spelling';
import type { Found, Span } from './detail';
import {
  anyOf,
  LETTER,
  matchesOf,
  oneLine,
  pattern,
  upTo,
  withoutOverlaps,
  words,
  type Match,
} from './text';

const STARTS = `(?<![${LETTER}\\d#/-]|\\d[.,:])`;
const HOUSE = '\\d{1,5}[a-z]?(?:[-/]\\d{1,5}[a-z]?)?';
const HOUSE_LAST = `${HOUSE}(?![${LETTER}\\d%]|[.:]\\d|,\\d\\d?\\b| (?:min|km|mi|ft|m|uhr|uur)\\b)`;

// "10 minutes down the road" has the shape of an address.
const NOT_A_NAME = words(`
  a an and or to of in on at by for from with is are was your my our this that per am pm x mins?
  i we you they then so but best
  minutes? hours? hrs? days? weeks? years? miles? km hr blocks? people tickets? more the~(?:street|road|lane)
`);
const NAME = `(?:(?!${NOT_A_NAME})(?:${WORD}|\\d{1,3}(?:st|nd|rd|th))\\s){1,4}`;
const COMPASS = '(?: (?:[ns][ew]|[nsew]|north|south|east|west)(?=[,.\\n]|$| #))?';
// The number in "May 15 Union Square" and "11 May Oxford Street" is a day, and "14h" a time.
const ENGLISH_MONTH = words(`
  jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sept?(?:ember)?
  oct(?:ober)? (?:nov|dec)(?:ember)?
`);
const NOT_A_DAY = `(?=\\d)(?!\\d\\d?h )(?<!(?<!\\d |\\d[a-z]{2} )${ENGLISH_MONTH} |\\btop )(?!\\d\\d? ${ENGLISH_MONTH} (?!street|road|lane|ave))`;
const englishStreet = (kinds: string) =>
  pattern`${STARTS}(?:${UNIT},?\s)?${NOT_A_DAY}${HOUSE},? ${NAME}${words(kinds)}${COMPASS}`;

const STREET_WORDS =
  'street road rd avenue ave lane ln boulevard blvd crescent parkway pkwy highway hwy marg';
const CLEAR_STREETS = [
  englishStreet(STREET_WORDS),
  pattern`${STARTS}${HOUSE}(?: bis| ter)?,? ${words(`
    rue avenue av[.]? boulevard bd impasse all[ée]e chemin quai (?:place|cours|route)(?=~d[eu'])
  `)}(?: (?!${words('à a pour avant et ce demain vers dès')})${WORD}(?<![${LETTER}]{3}\.)){1,5}`,
  pattern`${STARTS}(?:${anyOf(`
    calle avenida avda[.]? av[.] paseo carrer passeig carretera gran~v[íi]a rua viale piazza ul[.]
  `)} |c/ ?)(?:${WORD} ){0,4}?(?:${WORD},? )?(?:n[.]?[º°] ?)?${HOUSE_LAST}`,
  // An English recognizer reads ß as B, R, lB or ll.
  pattern`${STARTS}(?:${anyOf('neuer? alter? gro(?:ß|ss)e kleine nieuwe oude van')} )?
    (?!(?:sitz|park|steh|stell)platz)(?:[${LETTER}-]{3,30}|[${LETTER}]{3,20}er )${anyOf(`
    stra(?:ß|ss|l?[br]|ll)e str[.]? weg platz allee gasse damm ufer straat laan gracht plein kade
    singel dijk gatan v[äa]gen gade vej veien katu
  `)} ${HOUSE_LAST}`,
  pattern`\bp\.?o\.? box \d{1,6}\b`,
];

/** Everyday words too, so these need capitals, a postcode, or words that lead up to a place. */
const UNCLEAR_STREETS = [
  englishStreet(`
    st drive dr way place pl court ct close square sq terrace tce gardens grove row mews parade pde circle
    cir trail plaza quay wharf walk hill cres circuit esplanade loop
  `),
  pattern`${STARTS}${HOUSE} broadway\b`,
  pattern`${STARTS}(?:${UNIT}|(?:[a-z]-)?${HOUSE}),\s(?:[\w.]{1,20},?\s){0,6}?
    ${words('sector~\\d+ nagar colony layout enclave vihar')}`,
  pattern`${STARTS}${anyOf('via corso plaza pra[çc]a camino ronda rambla')} (?:${WORD} ){0,3}${WORD},? ${HOUSE_LAST}`,
];

/** Streets with no telling word ("Unter den Linden 77", "4 The Green") or no number need a postcode. */
const NUMBERED_LINE = pattern`(?<=(?:^|\n)(?:\S )?|[:,·] |\bat (?=${HOUSE} ${NAME}${WORD},))(?![a-z] )
  (?:(?:${UNIT},? )?(?:${HOUSE}|one),?(?: ${WORD}){1,4}|(?:${WORD} ){1,4}(?:${HOUSE}|${anyOf(STREET_WORDS)}))
  (?= ?[,\n])`;
const OTHER_NUMBERED_LINE = pattern`^\d+ ${MONTH}$|(?:^| )(?:${MONTH}(?<!markt)|${anyOf(`
  day week level step page table room seat row gate order item qty
`)}) \d+$`;
// Bare digits after such a line could be anything, so a town or a letter must go with them.
const CLEAR_POSTCODE = /^[,\s]*.*(?:[a-z]\d|\d ?[a-z]|\b[a-z]{2} +\d).*$|,.*,/i;

const SAYS_ADDRESS = /\b(?:address(?: is)?|lives? at):?\s$/i;
const LEADS_TO_PLACE = /(?:^|\n|[,!?] |\b(?:at|to|it'?s) )$/i;
const IDIOM = /^\D|\b(?:way|place|walk|row|loop|circuit|square|trail|hill|circle)$/i;
const LOWER_CASE_WORD = /(?:^|\s)(?!(?:d[aeio]|del|dell[ae]|dei|l[ao]s?)\b)[a-z]/;

/** Street addresses, with their town and postcode, as one line for a map to look up. */
export function findAddresses(text: string): Found[] {
  if (!/\d/.test(text)) return [];
  const matchesOfAll = (streets: RegExp[]) => streets.flatMap(street => matchesOf(text, street));
  const following = ({ end }: Span) => text.slice(end, end + 110);
  const postcodeOf = (street: Span) => throughPostcode(following(street)) ?? '';

  const unclear = matchesOfAll(UNCLEAR_STREETS);
  const streets = [
    ...matchesOfAll(CLEAR_STREETS),
    ...unclear.filter(street => isProperName(street.text)),
  ].sort((a, b) => a.start - b.start || b.end - a.end);
  const inLowerCase = unclear.filter(
    street => !isProperName(street.text) && (isGivenAsPlace(text, street) || postcodeOf(street)),
  );
  const lines = matchesOf(text, NUMBERED_LINE).filter(
    line => !OTHER_NUMBERED_LINE.test(line.text) && CLEAR_POSTCODE.test(postcodeOf(line)),
  );

  return withoutOverlaps(
    [...streets, ...inLowerCase, ...lines].map(street => {
      const rest = restOfAddress(following(street));
      const value = oneLine(street.text) + rest.replace(/,? ?\n/g, ', ');
      return {
        kind: 'address',
        value,
        text: value,
        start: street.start,
        end: street.end + rest.length,
      };
    }),
  );
}

/** "im at 9 elm close", but not "at 7 either way". */
function isGivenAsPlace(text: string, street: Match): boolean {
  const preceding = upTo(text, street.start, 16);
  if (street.text.includes('\n')) return false;
  return (
    SAYS_ADDRESS.test(preceding) || (LEADS_TO_PLACE.test(preceding) && !IDIOM.test(street.text))
  );
}

/** "12 Ocean Drive", but not "3 mile drive". */
function isProperName(street: string): boolean {
  return !street.includes('\n') && !LOWER_CASE_WORD.test(street);
}
