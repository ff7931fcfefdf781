import type { Api } from '@termite/domain';
import { startBackend } from '../../../../testing/backend';
import { startSmtp } from '../../../../testing/smtp';
import { createHttpApi } from '../../src/shared/api/httpApi';
import { createMemoryApi, STAND_IN_CODE } from '../../src/shared/api/memoryApi';
import { mailTo, signInByMail } from '../support/realBackend';

/** An Api, with a view of the mail behind it. */
export interface Backend {
  api: Api;
  signIn(email: string): Promise<string>;
  mailCount(address: string): number;
  setRefused(address: string, refused: boolean): void;
  stop(): Promise<void>;
}

async function standIn(): Promise<Backend> {
  const api = createMemoryApi();
  return {
    api,
    signIn: async (email) => (await api.verifyCode(email, STAND_IN_CODE)).token,
    mailCount: (address) => api.mail.filter(({ recipient }) => recipient === address).length,
    setRefused: (address, refused) => void (api.conditions.badAddresses = refused ? [address] : []),
    stop: async () => {},
  };
}

async function real(): Promise<Backend> {
  const smtp = await startSmtp();
  const server = await startBackend({ smtpUrl: smtp.url });
  const api = createHttpApi(server.url);
  return {
    api,
    signIn: (email) => signInByMail(api, smtp, email),
    mailCount: (address) => mailTo(smtp, address).length,
    setRefused: (address, refused) => (refused ? smtp.refuse(address) : smtp.accept(address)),
    stop: () => server.stop().then(smtp.stop),
  };
}

export const BACKENDS = [
  ['the in-memory stand-in', standIn],
  ['the real backend over HTTP', real],
] as const;
