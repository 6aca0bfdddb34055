import { nameOf } from './code-labels';
import { code } from './code-shapes';
import type { Found } from './detail';
import { matchesOf, pattern, upTo, words } from './text';

const LABEL = words(`
  pass(?:word|wort|phrase) pwd? pass(?=:) key(?=:) kennwort mot~de~passe mdp contrase[ñn]a clave wachtwoord
  senha l[öo]senord (?:network|security|wireless|wi~?fi|wpa2?)~(?:key|pass) wi~?fi(?=~is~[a-z]+\\d)
  (?:wlan-?|netzwerk){1,2}schl[üu]ssel
`);
const PASSWORD = pattern`(?<![?&/=._-])(${LABEL})
  ((?: (?:for |del? |du )?(?:the )?wi-?fi)?(?:\s${words('is ist lautet est es é')})? ?[:=-]?\s{0,3}["“]?)
  (\d{4}(?: \d{4}){1,5}|[^\s"”]{4,63})
  (?=["”]?( ?$| ?\n)|[\s"”])`;

const NOT_A_PASSWORD = pattern`^(?:
  \W+$|https?:|www\.|\d\d?:\d\d|[$€£][\d.,]+$|
  ${words('incorrect wrong invalid required show hide cancel connect join share changed')}\W?$
)`;
const NO_PLAIN_WORD = /\d|[a-z][A-Z]|\w[_@#$]/;
const IN_PROSE = /\b(?:no|an?|the|your|is|not) (?:wi-?fi )?$/i;
const WIFI = /wi-?fi|wlan|ssid|network/i;

/** A password may hold any character, so it is claimed before "$12" or "a.io" in it can be. */
export function findPasswords(text: string): Found[] {
  return matchesOf(text, PASSWORD).flatMap(match => {
    const [name = '', gap = '', word = '', lineEnd] = match.groups;
    const label = { start: match.start, end: match.start + name.length };
    const start = label.end + gap.length;
    const value = word.replace(/[.,]$/, '');
    if (gap === '' || NOT_A_PASSWORD.test(value)) return [];

    const isAboutWifi = WIFI.test(upTo(text, start, 90));
    if (/^key$/i.test(name) && !isAboutWifi) return [];

    // "No password needed"
    const isProse = gap === ' ' && IN_PROSE.test(upTo(text, label.start, 16));
    const isPointedAt = /[:=] ?$/.test(gap) || (isAboutWifi && !isProse);
    const endsSentence = lineEnd !== undefined || (value !== word && gap.trim() !== '');
    const isPassword = NO_PLAIN_WORD.test(value) || (isPointedAt && endsSentence);
    return isPassword ? [code(value, start, nameOf(text, label))] : [];
  });
}
