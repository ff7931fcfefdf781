import type { Api } from '@termite/domain';
import type { UploadProgress } from '../../src/shared/outbox/steps';
import { createOutbox, type Link } from '../../src/shared/outbox/worker';
import type { Phone } from './device';

/** A phone's session and signal, which a test can change, with its send queue on top. */
export function linkUp(phone: Phone, api: Api, token: string) {
  const session = { token: token as string | null, online: true, uploads: [] as UploadProgress[] };
  const link: Link = {
    api,
    token: () => session.token,
    isOnline: async () => session.online,
    onUnauthorized: () => (session.token = null),
    onUpload: (progress) => progress && session.uploads.push(progress),
  };
  let current = { ctx: phone.ctx, outbox: createOutbox(phone.ctx, link) };

  /** Tries every pending send, `times` times over. A restart or another sign-in gets a new queue, as in the app. */
  async function drain(times = 1) {
    if (current.ctx !== phone.ctx) current = { ctx: phone.ctx, outbox: createOutbox(phone.ctx, link) };
    let working: string[] = [];
    for (let round = 0; round < times; round++) working = await current.outbox.drain();
    return working;
  }

  return { session, drain };
}
