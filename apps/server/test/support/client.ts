import { randomUUID } from 'node:crypto';
import type { Payment, ReportContent } from '@termite/domain';
import { codeFrom } from '../../../../testing/backend';
import { sampleContent } from '../../../../testing/samples';
import type { TestSmtp } from '../../../../testing/smtp';

export const CUSTOMER = 'robin@example.com';
export const AGENT = 'agent@example.com';

export type Client = ReturnType<typeof clientOf>;
export type Answer = Awaited<ReturnType<Client['call']>>;

/** The backend's calls as plain HTTP, with no retries and no checks. */
export function clientOf(url: string, token = '') {
  async function call(method: string, path: string, body?: unknown, contentType?: string) {
    const isRaw = body instanceof Uint8Array || typeof body === 'string';
    const type =
      contentType ?? (body instanceof Uint8Array ? 'application/octet-stream' : 'application/json');
    const response = await fetch(url + path, {
      method,
      headers: { authorization: `Bearer ${token}`, ...(body === undefined ? {} : { 'content-type': type }) },
      body: isRaw ? (body as string) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, bytes, body: isJson ? JSON.parse(bytes.toString()) : null };
  }

  const sync = (id: string, content: ReportContent, revision = 1, payments: Payment[] = []) =>
    call('PUT', `/inspections/${id}`, { revision, content, payments });

  return {
    token,
    call,
    sync,
    requestCode: (email: string) => call('POST', '/auth/code', { email }),
    verify: (email: string, code: string) => call('POST', '/auth/verify', { email, code }),
    upload: (id: string, bytes: Uint8Array) => call('POST', `/photos?id=${id}`, bytes),
    picture: (id: string) => call('GET', `/files/${id}`),
    submit: (id: string, recipients = [CUSTOMER], sendId = id) =>
      call('POST', `/inspections/${id}/submit`, { sendId, recipients }),
    report: (id: string) => call('GET', `/inspections/${id}/report`),
    receipt: (request: object) => call('POST', '/receipts', request),
    /** Stores a new inspection and gives its id. */
    async create(content = sampleContent(), payments: Payment[] = []) {
      const id: string = randomUUID();
      const { status, bytes } = await sync(id, content, 1, payments);
      if (status !== 200) throw new Error(`The inspection was refused: ${bytes}`);
      return id;
    },
  };
}

export function receiptFor(inspectionId: string, payment: Payment, changes = {}) {
  const amounts = { totalCents: 48_600, balanceCents: 28_600 };
  return {
    id: randomUUID(),
    inspectionId,
    paymentId: payment.id,
    recipients: [CUSTOMER],
    ...amounts,
    ...changes,
  };
}

export async function mailedCode(url: string, smtp: TestSmtp, email: string) {
  const earlier = new Set(smtp.messages);
  await clientOf(url).requestCode(email);
  return codeFrom(await smtp.waitFor((mail) => mail.recipient === email && !earlier.has(mail)));
}

export async function signIn(url: string, smtp: TestSmtp, email = 'sam@example.com') {
  const { body } = await clientOf(url).verify(email, await mailedCode(url, smtp, email));
  return clientOf(url, body.token);
}

/** Asks again while the answer is "still working", as the app does. */
export async function untilDone(ask: () => Promise<Answer>) {
  for (;;) {
    const answer = await ask();
    if (answer.status !== 202) return answer;
  }
}
