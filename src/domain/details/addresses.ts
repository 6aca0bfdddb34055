import type { Found, Span } from './detail';
import {
  anyOf,
  CLAIMED,
  LETTER,
  matchesOf,
  oneLine,
  pattern,
  UPPER,
  withoutOverlaps,
  words,
} from './text';

const WORD = `[${LETTER}][${LETTER}'.-]{0,24}`;
const STARTS = `(?<![${LETTER}\\d#/-]|\\d[.,:])`;
const UNIT = `(?:${words('apt apartment suite ste unit flat floor fl level shop plot no')}[.]? ?#?|#)(?:\\d{1,5}[a-z]?|[a-z]\\d{0,3})\\b`;
const HOUSE = '\\d{1,5}[a-z]?(?:[-/]\\d{1,5}[a-z]?)?';
const HOUSE_LAST = `${HOUSE}(?![${LETTER}\\d%]|[.:]\\d|,\\d\\d?\\b| (?:min|km|mi|ft|m|uhr|uur)\\b)`;

// "10 minutes down the road" has the shape of an address.
const NOT_A_NAME = words(`
  a an and or to of in on at by for from with is are was your my our this that per am pm x
  mins? minutes? hours? hrs? days? weeks? years? miles? km blocks? people more new~messages
`);
const NAME = `(?:(?!${NOT_A_NAME})(?:${WORD}|\\d{1,3}(?:st|nd|rd|th))\\s){1,4}`;
const COMPASS = '(?: (?:[ns][ew]|[nsew]|north|south|east|west)(?=[,.\\n]|$| #))?';
const englishStreet = (kinds: string) =>
  pattern`${STARTS}(?:${UNIT},?\s)?${HOUSE},? ${NAME}${words(kinds)}${COMPASS}`;

const CLEAR_STREETS = [
  englishStreet(
    'street road rd avenue ave lane ln boulevard blvd crescent parkway pkwy highway hwy marg',
  ),
  pattern`${STARTS}${HOUSE}(?: bis| ter)?,? ${words(`
    rue avenue av[.]? boulevard bd impasse all[ée]e chemin quai (?:place|cours|route)(?=~d[eu'])
  `)}(?: (?!${words('à a pour avant et ce demain vers dès')})${WORD}(?<![${LETTER}]{3}\.)){1,5}`,
  pattern`${STARTS}(?:${anyOf(`
    calle avenida avda[.]? av[.] paseo carrer passeig carretera gran~v[íi]a rua viale piazza
  `)} |c/ ?)(?:${WORD} ){0,4}?(?:${WORD},? )?(?:n[.]?[º°] ?)?${HOUSE_LAST}`,
  // An English recognizer reads ß as B, R, lB or ll.
  pattern`${STARTS}(?:${anyOf('neuer? alter? gro(?:ß|ss)e kleine nieuwe oude van')} )?(?:[${LETTER}-]{3,30}|[${LETTER}]{3,20}er )${anyOf(`
    stra(?:ß|ss|l?[br]|ll)e str[.]? weg platz allee gasse damm ufer straat laan gracht plein kade singel
    dijk gatan v[äa]gen gade vej veien katu
  `)} ${HOUSE_LAST}`,
  pattern`\bp\.?o\.? box \d{1,6}\b`,
];

/** Everyday words too, so these need capitals or a postcode. */
const UNCLEAR_STREETS = [
  englishStreet(`
    st drive dr way place pl court ct close square sq terrace tce gardens grove row mews parade pde circle
    cir trail plaza quay wharf walk hill cres circuit esplanade loop
  `),
  pattern`${STARTS}${HOUSE} broadway\b`,
  pattern`${STARTS}(?:${UNIT}|(?:[a-z]-)?${HOUSE}),\s(?:[\w.]{1,20},?\s){0,6}?${words('sector~\\d+ nagar colony layout enclave vihar')}`,
  pattern`${STARTS}${anyOf('via corso plaza pra[çc]a camino ronda rambla')} (?:${WORD} ){0,3}${WORD},? ${HOUSE_LAST}`,
];

/** Streets with no telling word ("Unter den Linden 77", "4 The Green") need a postcode. */
const NUMBERED_LINE = pattern`(?<=(?:^|\n)(?:\S )?|[:,·] )(?![a-z] )(?:(?:${UNIT},? )?${HOUSE},?(?: ${WORD}){1,4}|(?:${WORD} ){1,4}${HOUSE})(?= ?[,\n])`;

const TOWN = `[${UPPER}][${LETTER}'-]{1,24}(?:\\.? (?:am |an der |de |upon |sur )?[${UPPER}][${LETTER}'-]{1,24}){0,2}`;
const STATE = anyOf(`
  A[BKLRZ] BC C[AOT] D[CE] FL GA HI I[ADLN] K[SY] LA M[ABDEINOST] N[BCDEHJLMSTVY] O[HKNR] P[AER] QC RI
  S[ACDK] T[NX] UT V[AT] W[AIVY] NSW VIC QLD TAS ACT
`);
const BETWEEN = `^\\.?(?:[, \\n]{1,3}[^,\\n:!?${CLAIMED}]{1,30}(?=[,\\n])){0,3}?[, \\n-]{1,3}`;
const TO_POSTCODE = [
  // Britain and Canada; then a state and its code, as in the US and Australia.
  pattern`${BETWEEN}(?:${WORD} {1,2}){0,4}?(?:[a-z]{1,2}\d[a-z\d]? ?\d(?![ap]m)[a-z]{2}|[a-z]\d[a-z] ?\d[a-z]\d|${STATE},? {1,2}(?:\d{5}(?:-\d{4})?|(?<!(?:in|on|or) )\d{4}))\b`,
  // The code before the town, as in most of Europe; then after it, as in India.
  new RegExp(
    `${BETWEEN}(?:in |à )?(?:\\d{4} ?[A-Z]{2}|\\d{4,5}|\\d{3} \\d\\d|\\d{4,5}-\\d{3}),? ${TOWN}`,
  ),
  new RegExp(`${BETWEEN}${TOWN}[ ,-]{1,3}[1-8]\\d\\d ?\\d{3}(?![\\d-])`),
];
const TO_TOWN = new RegExp(
  `^\\.?,\\s?(?!(?:Mon|Tues?|Wed(?:nes)?|Thu(?:rs)?|Fri|Sat(?:ur)?|Sun)(?:day)?\\b|To(?:day|morrow|night))${TOWN}(?:, ${STATE})?(?= ?(?:[\\n,.!?)]|$| [a-z]))`,
);
const TO_UNIT = pattern`^\.?,?\s${UNIT}`;

/** Street addresses, with their town and postcode, as one line for a map to look up. */
export function findAddresses(text: string): Found[] {
  const following = ({ end }: Span) => text.slice(end, end + 110);
  const hasPostcode = (street: Span) => postcodeIn(following(street)) !== undefined;
  const hasPostcodeNext = (street: Span) =>
    /^[,\s]*[^\n]*(?:[a-z]\d|\d ?[a-z]|\b[a-z]{2} +\d)[^\n]*$|,.*,/i.test(
      postcodeIn(following(street)) ?? '',
    );

  const streets = [
    ...CLEAR_STREETS.flatMap(street => matchesOf(text, street)).filter(
      street => !/ the (street|road|lane)/i.test(street.text),
    ),
    ...UNCLEAR_STREETS.flatMap(street => matchesOf(text, street)).filter(
      street => isProperName(street.text, following(street)) || hasPostcode(street),
    ),
  ].sort((a, b) => a.start - b.start || b.end - a.end);
  const candidates = [...streets, ...matchesOf(text, NUMBERED_LINE).filter(hasPostcodeNext)];

  return withoutOverlaps(
    candidates.map(street => {
      const end = street.end + restOfAddress(following(street)).length;
      const value =
        oneLine(text.slice(street.start, street.end)) +
        text.slice(street.end, end).replace(/,? ?\n/g, ', ');
      return { kind: 'address', value, text: value, start: street.start, end };
    }),
  );
}

/** "12 Ocean Drive", but not "12 May Dr Patel" or "a 3 hour drive". */
function isProperName(street: string, following: string): boolean {
  const hasPlainWord = /(?:^|\s)(?!d[aeio]\w*|l[ao]s?\b)[a-z]|\n/.test(street);
  return (
    !hasPlainWord &&
    !(
      /\b(dr|st)$/i.test(street) &&
      /^\.? [A-Z][a-z]/.test(following) &&
      !TO_UNIT.test(following) &&
      /^\d+ (jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)/i.test(street)
    )
  );
}

function postcodeIn(following: string): string | undefined {
  if (!/\d{3}|[a-z]\d/i.test(following)) return undefined;
  return TO_POSTCODE.flatMap(postcode => postcode.exec(following) ?? []).sort(
    (a, b) => a.length - b.length,
  )[0];
}

function restOfAddress(following: string): string {
  const [unit = ''] = TO_UNIT.exec(following) ?? [];
  const rest = following.slice(unit.length);
  return unit + (postcodeIn(rest) ?? TO_TOWN.exec(rest)?.[0] ?? '');
}
