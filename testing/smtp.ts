import { EventEmitter, once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipient: string };
export type TestSmtp = Awaited<ReturnType<typeof startSmtp>>;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startSmtp() {
  const messages: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const refusals = new Map<string, Error>();
  const holds = new Map<string, Promise<void>>();
  const sockets = new Set<Socket>();
  let server: SMTPServer | undefined;
  let port = 0;

  async function keep(raw: Buffer, recipients: string[]) {
    const receiver = server;
    const mail = await simpleParser(raw);
    // Stopped meanwhile, so the sender never hears that it was accepted and will send it again.
    if (server !== receiver) return;
    messages.push(...recipients.map((recipient) => ({ ...mail, recipient })));
    // After the acceptance has gone out, since whoever is waiting may stop this server next.
    setImmediate(() => arrivals.emit('mail'));
    await Promise.all(recipients.map((recipient) => holds.get(recipient)));
  }

  async function start() {
    if (server) return;
    server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      onMailFrom: ({ address }, _session, done) => done(refusals.get(address)),
      onRcptTo: ({ address }, _session, done) => done(refusals.get(address)),
      onData(stream, { envelope }, done) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        buffer(stream)
          .then((raw) => keep(raw, recipients))
          .then(() => done(), done);
      },
    });
    // A sender that is killed resets its connection, which is no fault of this server.
    server.on('error', () => {});
    server.server.on('connection', (socket: Socket) =>
      sockets.add(socket.on('close', () => sockets.delete(socket))),
    );
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = (server.server.address() as AddressInfo).port;
  }

  async function stop() {
    if (!server) return;
    const closed = once(server.server.close(), 'close');
    server = undefined;
    for (const socket of sockets) socket.destroy();
    await closed;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    start,
    stop,

    /** The first message that matches, whether it has arrived already or is still to come. */
    async waitFor(matches: (mail: ReceivedMail) => unknown, timeoutMs = 45_000) {
      const signal = AbortSignal.timeout(timeoutMs);
      for (;;) {
        const found = messages.find(matches);
        if (found) return found;
        await once(arrivals, 'mail', { signal });
      }
    },

    /** Turns down this recipient or sender. A 4xx code means "try later". */
    refuse(address: string, responseCode = 550, reason = `<${address}>: no such mailbox`) {
      refusals.set(address, Object.assign(new Error(reason), { responseCode }));
    },

    accept(address: string) {
      refusals.delete(address);
    },

    /** Keeps mail to this address but does not say so until the returned function is called. */
    hold(address: string) {
      let release = () => {};
      holds.set(address, new Promise((resolve) => (release = resolve)));
      return release;
    },
  };
}
