import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a web export on a free loopback port until the script ends, and returns its URL. */
export async function serveWebApp(directory) {
  // Cached like an installed app's bundle and like `getImage` responses, so tests can start offline.
  const server = createServer(sirv(directory, { single: true, maxAge: 3600, immutable: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
