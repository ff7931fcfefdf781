import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';

const LOOPBACK = '127.0.0.1';

export interface LocalInbox {
  smtpUrl: string;
  webUrl: string;
  stop(): Promise<void>;
}

/** MailDev answers any origin, which would let a web page in the same browser read sign-in codes. */
function dropOtherOrigins({ headers, socket }: IncomingMessage): void {
  if (headers.origin && headers.origin !== `http://${headers.host}`) socket.destroy();
}

/** A mail server that keeps everything and shows it on a web page. It shows sign-in codes, so it stays on loopback. */
export async function startLocalInbox(dataDir: string): Promise<LocalInbox> {
  const { MailDev } = await import('maildev');
  const mailDirectory = join(dataDir, 'inbox');
  const inbox = new MailDev({ smtp: 0, ip: LOOPBACK, web: 0, webIp: LOOPBACK, mailDirectory, silent: true });
  const { smtp, api } = await inbox.start();
  const web = api?.server.server;
  web?.prependListener('request', dropOtherOrigins).prependListener('upgrade', dropOtherOrigins);
  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtp.getPort()}?ignoreTLS=true`,
    webUrl: `http://${LOOPBACK}:${api?.getPort()}`,
    stop: () => {
      web?.closeAllConnections();
      return inbox.stop();
    },
  };
}
