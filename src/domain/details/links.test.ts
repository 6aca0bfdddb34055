import fc from 'fast-check';

import { findDetails, linkOf, splitLinks } from './index';

const urlsIn = text => splitLinks(text).flatMap(run => run.url ?? []);

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(example.org/menu)', ['https://example.org/menu']],
  ['HTTP://EXAMPLE.COM/Pay', ['http://EXAMPLE.COM/Pay']],
  ['Web:www.example.co.uk', ['https://www.example.co.uk']],
  ['Write to ana+cv@example.com!', ['mailto:ana%2Bcv@example.com']],
  ['mailto:ana@example.com?bcc=x', ['mailto:ana@example.com']],
  ['https://example.com/j/41?pwd=Zk81x', ['https://example.com/j/41?pwd=Zk81x']],
  ['New password: https://example.com/r/1', ['https://example.com/r/1']],
  ['https://example.com/autumn-\nsale today', ['https://example.com/autumn-sale']],
  ['https://\nexample.com/a', ['https://example.com/a']],
  ['https://www.example.\ncom/a', ['https://www.example.com/a']],
  ['https://example.com/d/\n9fK2mQ7x\nLp0/edit', ['https://example.com/d/9fK2mQ7xLp0/edit']],
  ['ana.ruiz@\nexample.com', ['mailto:ana.ruiz@example.com']],
  ['https://example.com/\nThanks', ['https://example.com/']],
  ['https://example.com/pay\n10:42', ['https://example.com/pay']],
  ['https://example.com/pay\n12/10/2026', ['https://example.com/pay']],
  ['example.com/a\nexample.org/b', ['https://example.com/a', 'https://example.org/b']],
  ['Knows ASP.NET, vb.net and ADO.NET/SQL', []],
  ['EXAMPLE.NET or https://asp.net', ['https://EXAMPLE.NET', 'https://asp.net']],
  ['https://example.com/a-very-lo…', []],
  ['https://example.com/a-very-lo...', []],
  ['https://bank.com@example.com/login', []],
  ['javascript:alert(1) file:///etc/hosts ftp://example.com intent://example.com/a', []],
])('%j opens %j', (text, urls) => {
  expect(urlsIn(text)).toEqual(urls);
  const details = findDetails(text, { takenAt: new Date(2026, 9, 7), locale: 'en-US' });
  expect(details.flatMap(detail => linkOf(detail) ?? [])).toEqual(urls);
});

test('a wrapped link is one run', () => {
  expect(splitLinks('Go to example.com/a-\nb now')).toEqual([
    { text: 'Go to ', url: null },
    { text: 'example.com/a-\nb', url: 'https://example.com/a-b' },
    { text: ' now', url: null },
  ]);
});

test.each([
  ['link', 'https://example.com/"<é>%20%', 'https://example.com/%22%3C%C3%A9%3E%20%25'],
  ['link', 'javascript://example.com/%0Aalert(1)', null],
  ['link', 'https://example.com/\ud83d', null],
  ['email', 'a?cc=b&x@example.com', 'mailto:a%3Fcc%3Db%26x@example.com'],
  ['phone', '+15035550177,12', 'tel:+15035550177,12'],
  ['phone', '*21*5035550177#', null],
  ['address', 'https://example.com', null],
  ['code', 'https://example.com', null],
])('the %s %j opens %j', (kind, value, url) => expect(linkOf({ kind, value })).toBe(url));

const SAFE_URL = /^(https?:\/\/|mailto:|tel:)[\w!#$%&'()*+,./:;=?@~-]+$/;
const piece = fc.constantFrom(
  ...'https://|javascript:|www.|example|.com|/|-|@|?|"|<|%|\\|\n| |\u00a0|\u202e|é|😀|\ud83d|12'.split(
    '|',
  ),
);
const jumble = fc.string({ unit: piece, maxLength: 20, size: 'max' });

test('runs join back to the text, and open nothing but escaped links', () => {
  fc.assert(
    fc.property(jumble, text => {
      expect(
        splitLinks(text)
          .map(run => run.text)
          .join(''),
      ).toBe(text);
      urlsIn(text).forEach(url => expect(url).toMatch(SAFE_URL));
    }),
    { numRuns: 500 },
  );
});

test('no value of any kind opens anything else', () => {
  fc.assert(
    fc.property(fc.constantFrom('link', 'email', 'phone'), jumble, (kind, value) => {
      const url = linkOf({ kind, value });
      expect(url === null || SAFE_URL.test(url)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
