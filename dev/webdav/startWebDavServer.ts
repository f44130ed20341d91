import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';

import {
  parseRequestPath,
  WebDavHandler,
  type DavRequest,
  type DavResponse,
} from './webDavHandler';

const LOOPBACK_ADDRESS = '127.0.0.1';
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface WebDavServerOptions {
  directoryPath: string;
  /** By default the system assigns one. */
  port?: number;
}

export interface WebDavServer {
  /** Ends with a slash. */
  url: string;
  port: number;
  /** Every answered request except CORS preflights. `path` is a decoded vault path. */
  requests: { method: string; path: string; status: number }[];
  stop(): Promise<void>;
}

/** Serves `directoryPath` on the loopback interface to `WEBDAV_TEST_LOGIN`. */
export async function startWebDavServer(options: WebDavServerOptions): Promise<WebDavServer> {
  const handler = new WebDavHandler(options.directoryPath);
  const requests: WebDavServer['requests'] = [];

  async function answerRequest(message: IncomingMessage): Promise<DavResponse> {
    const { method = 'GET', url = '/' } = message;
    const headers = message.headers as DavRequest['headers'];
    const path = parseRequestPath(url);
    const body = await buffer(message);
    if (method === 'OPTIONS') return { status: 204, headers: { DAV: '1, 2' } };
    if (path === null) return { status: 400 };

    const response = isAuthorized(message)
      ? handler.handleRequest({ method, path, headers, body })
      : { status: 401, headers: { 'WWW-Authenticate': 'Basic realm="Galpi", charset="UTF-8"' } };
    requests.push({ method, path, status: response.status });
    return response;
  }

  const server = createServer((message, response) => {
    answerRequest(message).then(
      ({ status, headers, body }) =>
        response.writeHead(status, { ...getCorsHeaders(message), ...headers }).end(body),
      () => response.destroy(),
    );
  });
  await once(server.listen(options.port ?? 0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}/`,
    port,
    requests,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

function isAuthorized({ headers }: IncomingMessage): boolean {
  const { username, password } = WEBDAV_TEST_LOGIN;
  const expectedToken = Buffer.from(`${username}:${password}`).toString('base64');
  return headers.authorization === `Basic ${expectedToken}`;
}

/** Lets the browser preview, and no other site, call the server. */
function getCorsHeaders({ headers }: IncomingMessage): Record<string, string> {
  if (!headers.origin || !LOOPBACK_ORIGIN_PATTERN.test(headers.origin)) return {};
  return {
    'Access-Control-Allow-Origin': headers.origin,
    'Access-Control-Allow-Methods': '*',
    // The wildcard does not cover Authorization.
    'Access-Control-Allow-Headers': '*, Authorization',
    'Access-Control-Expose-Headers': '*',
    'Access-Control-Max-Age': '7200',
  };
}
