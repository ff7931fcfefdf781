import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Reply {
  status: number;
  type: string;
  body: Buffer;
}

/** One request from the phone, held at the gateway. */
export interface Exchange {
  /** The method and path, as in "POST /photos?id=…". */
  call: string;
  response: ServerResponse;
  /** Sends the request to the backend. It can be called late, or more than once. */
  forward(): Promise<Reply>;
  reply(reply: Reply): void;
  cut(): void;
}

export type Handler = (exchange: Exchange) => Promise<unknown> | void;

export const passOn: Handler = async ({ forward, reply }) => reply(await forward());

export const loginPage = (status: number): Reply => ({
  status,
  type: 'text/html',
  body: Buffer.from('<html><h1>Guest Wi-Fi</h1>Accept the terms to continue.</html>'),
});

function relayed(headers: IncomingHttpHeaders) {
  return ['authorization', 'content-type'].flatMap((name): [string, string][] =>
    headers[name] ? [[name, String(headers[name])]] : [],
  );
}

/** The network between a phone and a backend, both on loopback. Set `handler` to make it misbehave. */
export async function startGateway(backendUrl: string) {
  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    const cut = () => void response.destroy();
    const hold = async (body: Buffer) =>
      gateway.handler({
        call: `${method} ${url}`,
        response,
        cut,
        reply: ({ status, type, body }) =>
          void response.writeHead(status, { 'content-type': type }).end(body),
        async forward() {
          const sent = { method, headers: relayed(headers), body: body.length ? new Uint8Array(body) : null };
          const answer = await fetch(backendUrl + url, sent);
          const type = answer.headers.get('content-type') ?? '';
          return { status: answer.status, type, body: Buffer.from(await answer.arrayBuffer()) };
        },
      });
    buffer(request).then(hold).catch(cut);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const gateway = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    handler: passOn,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return gateway;
}
