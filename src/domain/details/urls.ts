import type { Detail } from './detail';

// No "@" before the path: "https://bank.com@evil.example" would not lead where it seems to.
const WEB_ADDRESS = /^(https?)(:\/\/[^\s/?#@\\]+(?:[/?#]\S*)?)$/i;
// encodeURI throws on one.
const LONE_SURROGATE = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/;

/** The only way from recognized text to a URL: an escaped http, https, mailto or tel one, or null. */
export function linkOf({ kind, value }: Pick<Detail, 'kind' | 'value'>): string | null {
  if (LONE_SURROGATE.test(value)) return null;
  switch (kind) {
    case 'link': {
      const [, scheme, rest = ''] = WEB_ADDRESS.exec(value) ?? [];
      const escapedOnce = encodeURI(rest).replace(/%25(?=[\da-f]{2})/gi, '%');
      return scheme ? scheme.toLowerCase() + escapedOnce : null;
    }
    case 'email':
      return /^[^\s@]+@[^\s@]+$/.test(value)
        ? `mailto:${value.split('@').map(encodeURIComponent).join('@')}`
        : null;
    case 'phone':
      // Digits only, since * and # would make it a command to the network. A comma is a pause.
      return /^\+?\d+(,\d+)?$/.test(value) ? `tel:${value}` : null;
    default:
      return null;
  }
}
