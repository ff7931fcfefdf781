import { CODE_MINUTES } from '../accounts/codes';
import type { Context } from '../context';
import { codeLetter } from '../mail/letters';
import { objectionIn, type SendMail } from '../mail/smtp';
import { MINUTE } from '../time';
import { JobRunner } from './jobRunner';

/**
 * Mails sign-in codes after the call has been answered, so that neither a delay nor a failure shows
 * who may sign in. They skip the queue that reports wait in, and are never stored in readable form.
 */
export function codeMailer(context: Context, sendMail: SendMail): (email: string, code: string) => void {
  const unsent = new Map<string, { code: string; expiresAt: number }>();

  const runner = new JobRunner(context, 'Mailing a sign-in code', async (email) => {
    const newest = unsent.get(email);
    if (newest && context.clock() < newest.expiresAt) {
      await sendMail({ to: email, letter: codeLetter(newest.code) }).catch((err: unknown) => {
        if (!objectionIn(err)?.permanent) throw err;
        context.log.warn({ err }, 'The mail server refused a sign-in code');
      });
    }
    if (unsent.get(email) === newest) unsent.delete(email);
  });

  return (email, code) => {
    unsent.set(email, { code, expiresAt: context.clock() + CODE_MINUTES * MINUTE });
    setImmediate(() => runner.start(email));
  };
}
