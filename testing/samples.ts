import { randomUUID } from 'node:crypto';
import type { Payment, ReportContent, ReportFinding } from '@termite/domain';

export const sampleAppointment = (changes = {}): ReportContent['appointment'] => ({
  customerName: 'Robin Sample',
  customerEmail: 'robin@example.com',
  ccEmails: ['agent@example.com'],
  street: '42 Alder Court',
  city: 'Sacramento',
  zip: '95821',
  scheduledAt: '2026-03-10T16:00:00.000Z',
  type: 'original',
  ...changes,
});

export const sampleLetterhead = {
  companyName: 'Example Termite Company',
  licenceNo: 'PR 0000',
  addressBlock: '1 Example Road\nSacramento, CA 95821',
  footerText:
    'Sample statement: this report records what was visible and accessible on the day of the inspection.',
};

export const samplePhoto = (changes = {}) => ({
  id: randomUUID() as string,
  width: 1600,
  height: 1200,
  caption: '',
  marks: [],
  ...changes,
});

export const sampleFinding = (number: number, changes = {}): ReportFinding => ({
  id: randomUUID(),
  number,
  categoryName: 'Subterranean',
  section: 'I',
  title: 'Mud tubes on foundation',
  location: 'Subarea, north side',
  severity: 'major',
  details: 'Earthen tubes rise from the soil to the sill. One was opened and held live workers.',
  recommendation: 'Remove the accessible tubes and treat the soil along this wall.',
  costKind: 'priced',
  costCents: 45_000,
  includedInId: null,
  priceMissing: false,
  photos: [],
  pin: null,
  ...changes,
});

/** A submitted inspection that passes the checklist and needs no pictures. */
export const sampleContent = (changes = {}): ReportContent => ({
  appointment: sampleAppointment(),
  building: {
    description: 'One-story wood-frame house with an attached garage.',
    yearBuilt: 1962,
    stories: 1,
    foundation: 'raised',
    roofType: 'Composition shingle',
    sqft: 1520,
    occupancy: 'occupied',
    notInspected: 'Attic eaves: covered by insulation.',
  },
  findings: [sampleFinding(1)],
  noFindingsConfirmed: false,
  diagram: { background: null, strokes: [{ kind: 'rectangle', from: [0.15, 0.2], to: [0.85, 0.8] }] },
  letterhead: { ...sampleLetterhead, logo: null, signature: null },
  inspector: { displayName: 'Sam Example', licenceNo: 'FR 0000' },
  taxRate: 8_000,
  timeZone: 'America/Los_Angeles',
  submittedAt: '2026-03-10T18:30:00.000Z',
  ...changes,
});

export const samplePayment = (changes = {}): Payment => ({
  id: randomUUID(),
  amountCents: 20_000,
  method: 'check',
  reference: '1042',
  receivedOn: '2026-03-10',
  payer: 'Robin Sample',
  voidsId: null,
  ...changes,
});
