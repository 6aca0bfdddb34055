import type { Span } from './detail';
import { anyOf, LETTER, matchesOf, oneLine, pattern, upTo, words } from './text';

/** Words that say by themselves that a code follows. */
const CODE_WORD = anyOf(`
  [${LETTER}]{0,16}(?:code|kod[eu]?|koodi) otp pin m?tan pnr locator ref reference confirmation conf voucher coupon
  promo combination combo(?=~is) keypad buzzer token iban bic swift bsb awb utr crn rma referenz
  verwendungszweck aktenzeichen kassenzeichen gutschein r[ée]f[ée]rence réf c[óo]digo
  refer[eê]ncia localizador cup[óo][nm] (?:betalings)?kenmerk referentie codice riferimento
  (?:alarm|door|gate|garage)(?=~is~\\d{4})
  clave ocr key~?safe lockbox код コード 番号 码 碼 번호
`);

/** Things that have a number, which may follow with no more said: "Order 48812". */
const NUMBERED = anyOf(`
  order invoice booking reservation tracking ticket case claim policy account acct? a/c routing
  receipt consignment rx pcn citation bestellung rechnung sendung auftrag commande facture colis
  réservation dossier pedido factura reserva bestelling factuur ordine fattura prenotazione
`);

/** Things whose number counts only when it is called one: "Member ID", but not "Member 2019". */
const NUMBERED_IF_SAID = anyOf(`
  customer consumer member membership transaction txn serial application registration parcel
  package shipment meeting webinar conference prescription po bill payment request job quote
  notice contract licen[cs]e product loyalty flyer patient student permit pick~?up collection
  return gift~card activation recovery
`);

const NUMBER_WORD = anyOf('number num no nr id key');

const COMPOUND = `${anyOf(`
  bestell? rechnungs kunden sendungs auftrags buchungs vertrags vorgangs konto paket referenz
  ticket reservierungs mitglieds versicherungs factuur klant order reserverings boekings zending
  rekening faktura boknings kund kolli
`)}-?(?:nummer|nr)`;

const NUMBER_OF = `(?:n[úu]m[ée]ro|n[.]?[°º])~(?:d[eio]l?~)?(?!d[eio]|t[eé]l[eé](?:f|ph)|port|m[oó][vb]il|cel)[${LETTER}]{4,14}`;

// "Code de retrait 889201", "Juror ID 104882913"
const CODE_OF = `(?:code~d[e']|c[óo]digo~de|codice(?:~di)?|référence(?:~de)?)~?[${LETTER}]{4,14}(?=~\\d{3}|~?:)`;
const ANY_ID =
  '(?!phone|mobile|contact|tel|cell|fax)[a-z]{3,15}(?:~id|(?=~#))(?=[\\s:#]{1,3}[a-z-]{0,4}\\d{5})';
const BEFORE_LONG_NUMBER = '(?=~?#|:?~[a-z-]{0,6}\\d[\\w-]{5})';

export const CODE_LABEL = pattern`${words(`
  (?:${NUMBERED}|${NUMBERED_IF_SAID})~${NUMBER_WORD} ${CODE_OF}
  ${CODE_WORD}(?:[.]?~${NUMBER_WORD})? ${COMPOUND} ${NUMBER_OF} ${NUMBERED}
  ${NUMBERED_IF_SAID}${BEFORE_LONG_NUMBER} ${ANY_ID} one~time~password track~(?:&|and|en)~trace
  fedex dhl usps dpd gls
`)}`;

const IS_CODE_WORD = pattern`^${CODE_WORD}(?![${LETTER}])`;
const IS_THING = pattern`^${NUMBERED}$`;

/** What narrows a label down, for showing it: "Pickup" in "Pickup code". */
const QUALIFIER = pattern`${words(`
  ${NUMBERED} ${NUMBERED_IF_SAID} verification security confirmation one~time login sign~in access
  door gate entry locker lockbox alarm promo discount voucher coupon referral invite sort record
  biller delivery ifsc swift wi~?fi
`)} $`;

const CAPITALS =
  /\b(otp|pin|tan|pnr|iban|bic|bsb|awb|utr|crn|rma|pcn|ifsc|ocr|id|po|dhl|usps|dpd|gls)\b|^.|(?<=wi-?)f/g;

const OTHER_KIND_BEFORE = pattern`${words(`
  zip postal post area country dialling dress error status exit source qr tax vs
`)}[ -]$|${anyOf('電話 郵便 전화 우편 号 號')}$`;
const OTHER_KIND = pattern`^${words(`
  (?:post|zip|uni|en|de|x|fehler|dress)code (?:code|c[óo]digo)~postal code~of
`)}`;

export interface Label extends Span {
  /** "PIN" says that a code follows, "Order number" that a number does, and "Order" only might. */
  says: 'code' | 'number' | 'thing';
}

export function findLabels(text: string): Label[] {
  return matchesOf(text, CODE_LABEL)
    .filter(({ start }) => !OTHER_KIND_BEFORE.test(upTo(text, start, 12)))
    .filter(({ start }) => !OTHER_KIND.test(text.slice(start, start + 20)))
    .map(({ start, end, text: name }) => {
      if (IS_CODE_WORD.test(name)) return { start, end, says: 'code' };
      return { start, end, says: IS_THING.test(name) ? 'thing' : 'number' };
    });
}

/** A label as it is shown: "PICKUP CODE" and "pickup code" are both "Pickup code". */
export function nameOf(text: string, { start, end }: Span): string {
  const [qualifier = ''] = QUALIFIER.exec(upTo(text, start, 16)) ?? [];
  const name = oneLine(qualifier + text.slice(start, end)).toLowerCase();
  return name.replace(CAPITALS, part => part.toUpperCase());
}
