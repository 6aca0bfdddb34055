import { find } from 'linkifyjs';

import type { Detail, Found } from './detail';

export function findLinks(text: string): Found[] {
  return find(text, { defaultProtocol: 'https' })
    .map(({ type, value, href, start, end }): Found => {
      const isEmail = type === 'email';
      return {
        kind: isEmail ? 'email' : 'link',
        value: isEmail ? value : href,
        text: value,
        start,
        end,
      };
    })
    .filter(linkOf);
}

/** The only way from recognized text to a URL: http, https, mailto or tel, or else null. */
export function linkOf({ kind, value }: Pick<Detail, 'kind' | 'value'>): string | null {
  if (kind === 'link' && /^https?:\/\/[\w.:/?#&=%~+-]+$/i.test(value)) return value;
  if (kind === 'email' && /^[\w.+-]+@[\w.-]+$/.test(value)) return `mailto:${value}`;
  if (kind === 'phone' && /^\+?\d+$/.test(value)) return `tel:${value}`;
  return null;
}

export interface TextRun {
  text: string;
  url: string | null;
}

/** Cuts text into plain runs and links. The runs join back to the text exactly. */
export function splitLinks(text: string): TextRun[] {
  const runs: TextRun[] = [];
  let position = 0;
  for (const link of findLinks(text)) {
    runs.push({ text: text.slice(position, link.start), url: null });
    runs.push({ text: text.slice(link.start, link.end), url: linkOf(link) });
    position = link.end;
  }
  runs.push({ text: text.slice(position), url: null });
  return runs.filter(run => run.text);
}
