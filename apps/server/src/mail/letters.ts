import {
  formatAddress,
  formatCalendarDate,
  formatDay,
  formatMoney,
  isBlank,
  reportFileName,
  reportNumber,
  TERMS,
  type Payment,
  type ReceiptRequest,
  type ReportContent,
} from '@termite/domain';
import { CODE_MINUTES } from '../accounts/codes';
import { layOut } from './layout';

const PRODUCT = 'Termite Inspection Report';

export interface Letter {
  senderName: string;
  subject: string;
  text: string;
  html: string;
  attachmentName?: string;
}

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function senderNameOf({ letterhead, inspector }: ReportContent): string {
  return oneLine([letterhead.companyName, inspector.displayName].find((name) => !isBlank(name)) ?? PRODUCT);
}

function closing({ letterhead, inspector }: ReportContent): string[] {
  const lines = [inspector.displayName, letterhead.companyName, letterhead.addressBlock];
  return ['Reply to this e-mail to reach your inspector.', lines.filter((line) => !isBlank(line)).join('\n')];
}

export function codeLetter(code: string): Letter {
  return {
    senderName: PRODUCT,
    subject: `Your sign-in code for ${PRODUCT}`,
    ...layOut([
      `Your sign-in code is ${code}`,
      `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
    ]),
  };
}

export function reportLetter(inspectionId: string, content: ReportContent): Letter {
  const { appointment, timeZone } = content;
  return {
    senderName: senderNameOf(content),
    subject: oneLine(`Termite inspection report: ${formatAddress(appointment)}`),
    attachmentName: reportFileName(inspectionId, appointment.street),
    ...layOut([
      'The termite inspection report for this property is attached.',
      [
        ['Property', formatAddress(appointment)],
        ['Customer', appointment.customerName],
        ['Inspected', formatDay(appointment.scheduledAt, timeZone)],
        ['Report number', reportNumber(inspectionId)],
      ],
      ...closing(content),
    ]),
  };
}

export function receiptLetter(
  content: ReportContent,
  payment: Payment,
  { totalCents, balanceCents }: ReceiptRequest,
): Letter {
  const property = formatAddress(content.appointment);
  return {
    senderName: senderNameOf(content),
    subject: oneLine(`Payment receipt: ${property}`),
    ...layOut([
      'Thank you. This payment was received.',
      [
        ['Property', property],
        ['Amount', formatMoney(payment.amountCents)],
        ['Method', TERMS.paymentMethod[payment.method]],
        ['Reference', payment.reference],
        ['Date', formatCalendarDate(payment.receivedOn)],
        ['Payer', payment.payer],
        ['Total', formatMoney(totalCents)],
        balanceCents < 0
          ? ['Balance', `${formatMoney(-balanceCents)} overpaid`]
          : ['Balance due', formatMoney(balanceCents)],
      ],
      ...closing(content),
    ]),
  };
}
