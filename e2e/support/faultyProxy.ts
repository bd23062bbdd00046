import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { getLocalUrl, HOST } from '../../dev/ports';
import { API_URL } from './environment';

/** `delay` fails the request for the client, and holds it until `deliverDelayedRequests`. */
export const FAULTS = [
  'dropRequest',
  'dropResponse',
  'repeat',
  'delay',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface FaultyProxy {
  url: string;
  /** The requests that reached the server, such as "PUT /sheets". */
  deliveredRoutes: string[];
  /** Decides the fate of each request. Tests replace it. */
  chooseFault: (route: string) => Fault | undefined;
  /** Delivers the held requests, newest first. */
  deliverDelayedRequests(): Promise<void>;
  close(): void;
}

function forwardRequest(
  request: IncomingMessage,
  body: Buffer,
): Promise<Response> {
  const { authorization = '', 'content-type': contentType } = request.headers;
  return fetch(API_URL + request.url, {
    method: request.method,
    headers: {
      authorization,
      ...(contentType && { 'content-type': contentType }),
    },
    body: body.length > 0 ? new Uint8Array(body) : undefined,
  });
}

/** Starts an unreliable link, on loopback, between a test device and the test server. */
export async function startFaultyProxy(): Promise<FaultyProxy> {
  const delayedRequests: (() => Promise<unknown>)[] = [];
  const server = createServer(async (request, response) => {
    const route = `${request.method} ${request.url}`;
    const body = await buffer(request);
    async function deliverRequest(): Promise<{ status: number; text: string }> {
      proxy.deliveredRoutes.push(route);
      const serverResponse = await forwardRequest(request, body);
      return {
        status: serverResponse.status,
        text: await serverResponse.text(),
      };
    }

    const fault = proxy.chooseFault(route);
    if (fault === 'delay' || fault === 'repeat') {
      delayedRequests.unshift(deliverRequest);
    }
    const result =
      fault !== 'dropRequest' && fault !== 'delay' && (await deliverRequest());
    if (result && fault !== 'dropResponse') {
      response.writeHead(result.status).end(result.text);
    } else {
      response.destroy();
    }
  });
  await once(server.listen(0, HOST), 'listening');

  const proxy: FaultyProxy = {
    url: getLocalUrl((server.address() as AddressInfo).port),
    deliveredRoutes: [],
    chooseFault: () => undefined,
    async deliverDelayedRequests() {
      for (const deliverRequest of delayedRequests.splice(0)) {
        await deliverRequest();
      }
    },
    close: () => server.close(),
  };
  return proxy;
}
