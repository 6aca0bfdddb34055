import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

const BUILD = join(__dirname, '../../dev/dist');

/** Serves the built preview on loopback, on a free port. */
export async function servePreview() {
  if (!existsSync(join(BUILD, 'index.html'))) {
    throw new Error('The preview is not built. Run: npm run build:preview');
  }
  const server = createServer(sirv(BUILD, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
