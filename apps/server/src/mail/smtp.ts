import type { NodemailerError } from 'nodemailer';
import type { Settings } from '../settings/settings';
import { MINUTE } from '../time';
import type { Letter } from './letters';

export interface Mail {
  to: string;
  letter: Letter;
  messageId?: string;
  replyTo?: string;
  attachmentPath?: string;
}
export type SendMail = (mail: Mail) => Promise<void>;

const LOOPBACK = /^(?:localhost|127\.[\d.]+|\[::1\])$/;
// Many servers only object to our login or sender once they have heard the recipient.
const ABOUT_US = /^53[0458]|\bsender\b|\bauthenticat|\brelay(?:ing)? (?:access )?(?:denied|not)/i;

export function smtpSender(url: string, from: Settings['mailFrom']): SendMail {
  const { password, hostname } = new URL(url);
  const options = {
    url,
    requireTLS: password !== '' && !LOOPBACK.test(hostname),
    connectionTimeout: 15_000,
    greetingTimeout: 30_000,
    // RFC 5321's wait for a message to be accepted. Giving up sooner risks sending it twice.
    socketTimeout: 10 * MINUTE,
    disableUrlAccess: true,
  };

  return async ({ to, letter, messageId, replyTo, attachmentPath }) => {
    // Loaded on first use, which shortens a restart.
    const { createTransport } = await import('nodemailer');
    await createTransport(options).sendMail({
      from: { name: from.name || letter.senderName, address: from.address },
      to: { name: '', address: to },
      replyTo: replyTo && { name: '', address: replyTo },
      messageId: messageId && `<${messageId}>`,
      subject: letter.subject,
      text: letter.text,
      html: letter.html,
      attachments: attachmentPath ? [{ path: attachmentPath, filename: letter.attachmentName }] : [],
    });
  };
}

/** What the mail server said against this recipient or message, or null if the trouble is not theirs. */
export function objectionIn(error: unknown): { reason: string; permanent: boolean } | null {
  const { command, response, permanent = false, code, message } = error as NodemailerError;
  // nodemailer holds a message back, with no response, when it is over the size that the server announced.
  if (code === 'EMESSAGE' && !response) return { reason: message, permanent: true };
  if (!response) return null;
  const aboutMessage = command === 'RCPT TO' || command === 'DATA' || /^552/.test(response);
  const aboutUs = ABOUT_US.test(response.replace(/\S+@\S+/g, ''));
  return aboutMessage && !aboutUs ? { reason: response, permanent } : null;
}
