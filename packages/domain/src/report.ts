import { uniqueRecipients } from './input/email';
import { isBlank } from './input/text';
import type { Appointment, LetterheadText, ReportContent } from './records';

export const CHECKLIST = ['building', 'findings', 'diagram', 'letterhead'] as const;
export type ChecklistItem = (typeof CHECKLIST)[number];

type Checked = Pick<ReportContent, 'building' | 'noFindingsConfirmed' | 'diagram'> & {
  findings: readonly unknown[];
  letterhead: LetterheadText;
};

/** The checklist items that still block Submit. */
export function unmetChecklistItems(content: Checked): ChecklistItem[] {
  const { building, findings, noFindingsConfirmed, diagram, letterhead } = content;
  const { companyName, licenceNo, addressBlock, footerText } = letterhead;
  const met: Record<ChecklistItem, boolean> = {
    building: !isBlank(building.description),
    findings: findings.length > 0 || noFindingsConfirmed,
    diagram: diagram.background !== null || diagram.strokes.length > 0,
    letterhead: ![companyName, licenceNo, addressBlock, footerText].some(isBlank),
  };
  return CHECKLIST.filter((item) => !met[item]);
}

export function reportRecipients({ customerEmail, ccEmails }: Appointment): string[] {
  return uniqueRecipients([customerEmail, ...ccEmails]);
}

/** The ids of every picture that a report needs. */
export function pictureIds({ findings, diagram, letterhead }: ReportContent): string[] {
  const pictures = [
    ...findings.flatMap(({ photos }) => photos),
    diagram.background,
    letterhead.logo,
    letterhead.signature,
  ];
  return pictures.flatMap((picture) => (picture ? [picture.id] : []));
}

export function formatAddress({ street, city, zip }: Pick<Appointment, 'street' | 'city' | 'zip'>): string {
  return `${street}, ${city} ${zip}`;
}

/** A short number to quote on the phone. It comes from the id, so it is known with no signal. */
export function reportNumber(inspectionId: string): string {
  return `${inspectionId.slice(0, 4)}-${inspectionId.slice(4, 8)}`.toUpperCase();
}

/** The PDF's name in an e-mail or a share sheet. Only plain letters and digits of the street get in. */
export function reportFileName(inspectionId: string, street: string): string {
  const words =
    street
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[A-Za-z0-9]+/g) ?? [];
  const place = words.join('-').slice(0, 60);
  return `${['Termite-report', place, reportNumber(inspectionId)].filter(Boolean).join('-')}.pdf`;
}
