import type { Api } from '@termite/domain';
import { codeFrom } from '../../../../testing/backend';
import type { TestSmtp } from '../../../../testing/smtp';

/** Signs in as a person does, with the code from the e-mail, and gives the token. */
export async function signInByMail(api: Api, smtp: TestSmtp, email: string) {
  const earlier = new Set(smtp.messages);
  await api.requestCode(email);
  const mail = await smtp.waitFor((each) => each.recipient === email && !earlier.has(each));
  return (await api.verifyCode(email, codeFrom(mail))).token;
}

export const mailTo = (smtp: TestSmtp, address: string) =>
  smtp.messages.filter(({ recipient }) => recipient === address);
