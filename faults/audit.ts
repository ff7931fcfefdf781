import { existsSync, readFileSync } from 'node:fs';
import { formatMoney } from '@termite/domain';
import { imagesIn, readPdf } from '../testing/pdf';
import { readFindings } from '../apps/mobile/src/shared/services/findingRows';
import { loadLedger } from '../apps/mobile/src/shared/services/payments';
import { readLiveContent } from '../apps/mobile/src/shared/services/reportContent';
import { loadSubmission } from '../apps/mobile/src/shared/services/submission';
import { loadWorkspace } from '../apps/mobile/src/shared/services/workspace';
import { Phone } from '../apps/mobile/test/support/device';
import { orphansOn } from '../apps/mobile/test/support/orphans';
import type { ReceivedMail } from '../testing/smtp';
import { numberOf } from './colours';
import type { Acknowledged } from './visit';

export class Verdict {
  lost: string[] = [];
  duplicated: string[] = [];
  /** Mails sent again under the same Message-ID by a backend that died before it could record them. */
  allowedRepeats = 0;

  expect(holds: unknown, otherwise: string) {
    if (!holds) this.lost.push(otherwise);
  }

  expectCount(what: string, count: number, wanted = 1) {
    if (count !== wanted)
      (count < wanted ? this.lost : this.duplicated).push(`${what}: ${count} for ${wanted}`);
  }

  expectEachOnce<T>(what: string, held: T[], wanted: T[]) {
    for (const item of wanted)
      this.expectCount(`${what} ${item}`, held.filter((each) => each === item).length);
  }
}

const wordsIn = (text: string): string[] => text.match(/word\d+/g) ?? [];

/** Checks the phone against what it acknowledged, and gives the PDF that it keeps. */
export async function auditPhone(verdict: Verdict, phone: Phone, saved: Acknowledged) {
  const { ctx } = phone;
  const id = saved.inspectionId;
  const { findings } = await ctx.db.read((sql) => readLiveContent(sql, ctx, id));
  const photos = (await ctx.db.read((sql) => readFindings(sql, id))).flatMap((finding) => finding.photos);
  const numbers = await Promise.all(photos.map(({ path }) => numberOf(phone.pathOf(path))));
  verdict.expectCount('findings on the phone', findings.length, saved.findings);
  verdict.expectEachOnce('on the phone,', wordsIn(JSON.stringify(findings)), saved.words);
  verdict.expectEachOnce('on the phone, photo', numbers, saved.photos);

  const { payments, receipts } = await loadLedger(ctx, id);
  verdict.expectCount('payments', payments.length, saved.receipts.length);
  verdict.expectCount(
    'receipts marked sent',
    receipts.filter(({ state }) => state === 'sent').length,
    saved.receipts.length,
  );
  verdict.lost.push(...(await orphansOn(phone)));

  const submission = await loadSubmission(ctx, id);
  const ready = (await loadWorkspace(ctx, id)).inspection.status === 'report_ready';
  verdict.expect(ready && submission?.emailState === 'sent', 'the phone does not show the report as sent');
  const path = submission?.pdfPath && phone.pathOf(submission.pdfPath);
  return path && existsSync(path) ? readFileSync(path) : Buffer.alloc(0);
}

async function auditPdf(verdict: Verdict, pdf: Buffer, saved: Acknowledged) {
  const { text } = await readPdf(pdf);
  const numbers = await Promise.all(imagesIn(pdf).map(({ data }) => numberOf(data)));
  // A title or a recommendation may also be printed in a table.
  verdict.expectEachOnce('in the PDF,', [...new Set(wordsIn(text))], saved.words);
  verdict.expectEachOnce('in the PDF, photo', numbers, saved.photos);
  verdict.expect(text.includes(formatMoney(saved.subtotalCents)), 'the total is not in the PDF');
}

export interface Post {
  /** Everything that SMTP accepted during the schedule, but sign-in codes. */
  mails: ReceivedMail[];
  mayRepeat: string[];
  reportRecipients: string[];
  phonePdf: Buffer;
}

export async function auditMail(verdict: Verdict, post: Post, saved: Acknowledged) {
  const excuses = [...post.mayRepeat];
  const mails = post.mails.filter(({ messageId = '', recipient }, index) => {
    const isRepeat = post.mails
      .slice(0, index)
      .some((each) => each.messageId === messageId && each.recipient === recipient);
    if (!isRepeat || !excuses.includes(messageId)) return true;
    excuses.splice(excuses.indexOf(messageId), 1);
    verdict.allowedRepeats++;
    return false;
  });
  const delivered = mails.map(({ recipient, attachments, text = '' }) => {
    return `${attachments.length > 0 ? 'report' : /check-\d+/.exec(text)?.[0]} to ${recipient}`;
  });
  const wanted = [
    ...post.reportRecipients.map((recipient) => `report to ${recipient}`),
    ...saved.receipts.flatMap(({ reference, recipients }) => recipients.map((to) => `${reference} to ${to}`)),
  ];
  verdict.expectEachOnce('mail with', delivered, wanted);
  verdict.duplicated.push(
    ...delivered.filter((mail) => !wanted.includes(mail)).map((mail) => `unasked ${mail}`),
  );

  const pdfs = post.mails.flatMap(({ attachments }) => attachments.map(({ content }) => content));
  verdict.expectCount('different reports mailed', new Set(pdfs.map((pdf) => pdf.toString('latin1'))).size);
  if (!pdfs[0]) return;
  verdict.expect(pdfs[0].equals(post.phonePdf), 'the phone does not hold the PDF that was mailed');
  await auditPdf(verdict, pdfs[0], saved);
}
