import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { phone } from '../../../test/doubles';
import { createPhoneDevice } from './phone-device';

// The preset's `fetch` has no network under it, so Node's takes its place.
globalThis.fetch = runInThisContext('fetch');

let server;

async function serve(status, body, headers = {}) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await readText(request) });
    response.writeHead(status, { Connection: 'close', ...headers }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  phone.shell.config.extra = { summaryUrl: `http://127.0.0.1:${server.address().port}/summary` };
  return { requests, summarizer: createPhoneDevice().summarizer };
}

afterEach(() => void server?.close());

test('a build that names no address has no summarizer', () => {
  expect(createPhoneDevice().summarizer).toBeNull();
});

test('sends the text alone, and gives the summary', async () => {
  const { requests, summarizer } = await serve(200, '{"summary":" Pay €84 "}');
  const text = 'Invoice "12"\n€84';

  expect(await summarizer.summarize(text)).toBe('Pay €84');
  expect(requests).toEqual([{ method: 'POST', url: '/summary', body: JSON.stringify({ text }) }]);
});

test.each([
  [429, '{"summary":"Slow down"}', 'refused (429)'],
  [200, '<html>Sign in to this network</html>', 'no summary'],
  [200, '{"summary":" "}', 'no summary'],
])('the answer %d %s is a failure', async (status, body, reason) => {
  const { summarizer } = await serve(status, body);
  await expect(summarizer.summarize('text')).rejects.toThrow(reason);
});

test('a redirect takes the text nowhere', async () => {
  const { requests, summarizer } = await serve(307, '', { Location: '/elsewhere' });

  await expect(summarizer.summarize('text')).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

test('a dropped connection is a failure', async () => {
  const { summarizer } = await serve(200, '');
  server.removeAllListeners('request').on('request', request => request.socket.destroy());

  await expect(summarizer.summarize('text')).rejects.toThrow('fetch failed');
});
