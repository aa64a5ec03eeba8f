import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** A browser files practice under the page's origin, so the app keeps to one port. */
export const DEFAULT_PORT = 8732;

export interface WebServer {
  url: string;
  close(): Promise<void>;
}

/** Serves an exported web app on loopback. Port 0 takes any free one. Rejects if the port is taken. */
export async function serveWebApp(folder: string, port: number = DEFAULT_PORT): Promise<WebServer> {
  const server = createServer(
    sirv(folder, {
      dev: true,
      etag: true,
      single: true,
      // Routes hold dots (/symbol/en.ih), so an extension alone does not make a path a file.
      ignores: false,
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
