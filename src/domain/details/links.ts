import { find } from 'linkifyjs';

import type { Found, Span } from './detail';
import { anyOf, matchesOf, pattern, tidy } from './text';
import { linkOf } from './urls';

const MAX_LINK_LENGTH = 2048;

// With no "www" or path to vouch for it, "notes.md" is a file and "thanks.love" a missed space.
const EVERYDAY_ENDING = pattern`\.(?!${anyOf('md py sh rs so ps am pm')}$)${anyOf(`
  [a-z]{2} com org net edu gov int info biz app dev shop store online site xyz tech blog cloud
`)}$`;
const FRAMEWORK = /^(asp|ado|vb|ml)\.net$/i;

/** Links and email addresses, also those that wrap over lines. */
export function findLinks(text: string): Found[] {
  const links: Found[] = [];
  let position = 0;
  for (const word of matchesOf(text, /\S+/)) {
    if (word.start < position || !/:\/\/|[^.]\.[^\d.]{2}|www\.|.@/i.test(word.text)) continue;
    position = endOfWrapped(text, word);
    links.push(...linksIn(text, { start: word.start, end: position }));
  }
  return links;
}

function endOfWrapped(text: string, word: Span): number {
  let { end } = word;
  let link = text.slice(word.start, end);
  while (link.length < MAX_LINK_LENGTH) {
    const [wrapped, next = '', more] =
      /^ ?\n(\S+)(?=( +\S)|)/.exec(text.slice(end, end + 200)) ?? [];
    if (!wrapped || !continues(link, next, !more)) break;
    link += next;
    end += wrapped.length;
  }
  return end;
}

function continues(link: string, next: string, fillsLine: boolean): boolean {
  if (/^(https?:|www\.|and\/or$|[$€£#(+]|\d\d?[:.]\d\d$|\d+([/.]\d+){2}\W?$)/i.test(next))
    return false;
  if (/(:\/\/|www\.|[-_=&%@])$/i.test(link)) return true;
  if (/^[\w.+-]+@|^[\w.-]+\.(com|org|net|[a-z]{2})(\/|$)/i.test(next)) {
    return /(\/\/|www\.|@)[\w-]+\.$/i.test(link) && !next.includes('@');
  }
  if (/^\.?(com|org|net)(\/|\W?$)/.test(next)) return link.endsWith('.') !== next.startsWith('.');
  if (!/\/|www\./i.test(link)) return false;
  if (/^[/?&]\w|\w[=&%_]\w|[a-z]{2}\/\w|\w\/[a-z]{4}/i.test(next)) return true;
  // A plain word could begin a new sentence, so only something like an id or a slug joins.
  const isId = /^(?=.*\d)[\w-]{5,}\.?$/.test(next) && (fillsLine || /[a-z]/i.test(next));
  if (link.endsWith('/')) return isId || (fillsLine && /^[a-z]+([-.][a-z\d]+)+\/?$/.test(next));
  return isId && link.length >= 28 && /\w$/.test(link) && /[a-z]/.test(next);
}

function linksIn(text: string, { start, end }: Span): Found[] {
  if (end - start > MAX_LINK_LENGTH) return [];
  const offsets = matchesOf(text.slice(start, end), /\S/).map(character => start + character.start);
  const joined = text
    .slice(start, end)
    .replace(/\s/g, '')
    .replace(/^(mailto:|[\w-]+[:.](?=https?:)|[\w-]+:(?=www\.))/i, label =>
      ' '.repeat(label.length),
    );

  return find(joined, { defaultProtocol: 'https' }).flatMap(link => {
    const isEmail = link.type === 'email';
    const found: Found = {
      kind: isEmail ? 'email' : 'link',
      value: isEmail ? link.value : link.href,
      text: link.value,
      start: offsets[link.start] ?? start,
      end: (offsets[link.end - 1] ?? end) + 1,
    };
    const isFragment = /[\w@/$#-]$/.test(joined.charAt(link.start - 1));
    const isCutShort = /…|\/.*\w\.{3}$/.test(joined.slice(link.start));
    return !isFragment && !isCutShort && (isEmail || looksLikeSite(link.value)) && linkOf(found)
      ? [found]
      : [];
  });
}

function looksLikeSite(written: string): boolean {
  const [, scheme, host = '', path] = /^(\w+:\/\/)?([^/?#:]*)(\/\w)?/.exec(written) ?? [];
  if (/[-_]\.|\.-/.test(host)) return false;
  if (scheme) return host.includes('.') || host === 'localhost';
  if (FRAMEWORK.test(host)) return false;
  if (path || /^www\./i.test(host)) return true;
  const startsSentence = /\.[A-Z][a-z]$/.test(host);
  return EVERYDAY_ENDING.test(host) && !startsSentence && /[a-z].+\.|\.com?$/i.test(host);
}

interface TextRun {
  text: string;
  url: string | null;
}

/** Cuts text into plain runs and links. The runs join back to the text exactly. */
export function splitLinks(text: string): TextRun[] {
  const runs: TextRun[] = [];
  let position = 0;
  for (const link of findLinks(tidy(text))) {
    runs.push({ text: text.slice(position, link.start), url: null });
    runs.push({ text: text.slice(link.start, link.end), url: linkOf(link) });
    position = link.end;
  }
  runs.push({ text: text.slice(position), url: null });
  return runs.filter(run => run.text);
}
