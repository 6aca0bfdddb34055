import { matchesOf, pattern, words, type Surroundings } from './text';

/** What a date is for: something to meet, something to attend, or a note of what has happened. */
export type DateRole = 'due' | 'limit' | 'event' | 'plain' | 'record';

const CUES: [DateRole, string][] = [
  [
    'due',
    `due overdue deadline payable (?:pay|paid|received|submitted|returned)~(?:by|before)
     last~(?:date|day) f[äa]llig(?:keit[a-z]*)? zahlbar zahlungsziel [a-z]*frist [ée]ch[ée]ance
     l[íi]mite vencimi?ento vence plazo vervaldatum uiterlijk scadenza förfallodatum förfaller
     eräpäivä forfall срок 期限 截止 기한`,
  ],
  [
    'limit',
    `by(?=\\W*(?:the\\W*)?$|~\\d) before until till? through thru within later~than expir[a-z]+
     exp ends? closes? renews? renewal bis sp[äa]testens endet avant jusqu'(?:au|à) antes hasta
     caduca v[oó][oó]r(?=\\W*$) tot t/m verloopt entro scade até senast`,
  ],
  [
    'event',
    `appointment appt departs? departure departing boarding check~?in arriv[a-z]+ delivery
     expected estimated (?:be|being)~(?:[a-z]+ed|sent|paid) (?:re)?scheduled
     (?:booked|confirmed)~for (?:moved|changed|postponed)~(?:to|from) new~date next~[a-z]+(?:~date)?
     starts? pick~?up when termin abfahrt abflug zustellung lieferung rendez-vous rdv d[ée]part
     livraison cita salida entrega afspraak vertrek bezorging appuntamento consulta`,
  ],
  [
    'record',
    `issued? dated placed ordered purchased delivered shipped dispatched sent received paid
     posted published updated edited created modified joined seen signed booked debited credited
     generated printed taken born birth dob as~of
     (?:invoice|statement|bill|billing|order|transaction|purchase|booking)~(?:date|period) period
     last~[a-z]+ vom (?:rechnungs|bestell)datum ausgestellt bestellt zugestellt(?=~am) [ée]mise?
     livré date~de~factur[a-z]+ emisi[óo]n emitid[ao] entregado fecha~de~factura factuurdatum
     besteld emess[ao]`,
  ],
];

const CUE = pattern`${CUES.map(([, list]) => `(${words(list)})`).join('|')}`;
const CUE_AFTER = pattern`^[^.,\d]{0,12}${words('overdue past~due f[äa]llig is~the~(?:deadline|last~day)')}`;

/** The nearest cue in the date's own sentence decides, of the `reach` characters since the last date. */
export function roleOf({ lead, before, above, after }: Surroundings, reach: number): DateRole {
  if (CUE_AFTER.test(after)) return 'due';
  const isWrapped = lead === before && /^[a-z]/.test(before);
  const sentence =
    (isWrapped ? `${above} ${before}` : lead)
      .slice(-reach - 1)
      .split(/[^\s.]{4}[.!?] /)
      .pop() ?? '';
  const roles = matchesOf(sentence, CUE).map(({ groups }) => CUES[groups.findIndex(Boolean)]?.[0]);
  const nearest = roles.pop() ?? 'plain';
  // "Due by", "zahlbar bis"
  return nearest === 'limit' && roles.pop() === 'due' ? 'due' : nearest;
}
