import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_ADDRESS } from '@/test/support/findFreePort';

export interface HtmlServer {
  url: string;
  requestedPaths: string[];
  stop(): void;
}

/** Answers every request on a loopback port with `html`. */
export async function serveHtml(html: string): Promise<HtmlServer> {
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url ?? '');
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(html);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}/`,
    requestedPaths,
    stop: () => server.close().closeAllConnections(),
  };
}
