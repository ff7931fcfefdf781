import { describe, expect, it } from 'vitest';
import { sampleAppointment, sampleContent, sampleFinding, samplePhoto } from '../../../testing/samples';
import { reportContentSchema, reportFileName, reportRecipients, unmetChecklistItems } from '../src';

const { building, letterhead } = sampleContent();

describe('the checklist', () => {
  it.each([
    ['nothing for a complete inspection', {}, []],
    ['a description of only spaces', { building: { ...building, description: ' \n' } }, ['building']],
    ['having no findings', { findings: [] }, ['findings']],
    ['nothing once no findings is confirmed', { findings: [], noFindingsConfirmed: true }, []],
    ['an empty diagram', { diagram: { background: null, strokes: [] } }, ['diagram']],
    ['nothing for a background alone', { diagram: { background: samplePhoto(), strokes: [] } }, []],
    ['an empty footer', { letterhead: { ...letterhead, footerText: '' } }, ['letterhead']],
  ])('flags %s', (_, changes, unmet) => expect(unmetChecklistItems(sampleContent(changes))).toEqual(unmet));
});

describe('a report', () => {
  it('goes once to an address that is listed twice', () => {
    const appointment = sampleAppointment({ ccEmails: ['ROBIN@example.com', 'agent@example.com'] });
    expect(reportRecipients(appointment)).toEqual(['robin@example.com', 'agent@example.com']);
  });

  it('has a file name of plain letters and digits whatever the street', () => {
    expect(reportFileName('0a1b2c3d-0000', '../7 Peña <b>Ct\r\n王')).toBe(
      'Termite-report-7-Pena-b-Ct-0A1B-2C3D.pdf',
    );
  });

  const photo = samplePhoto();
  it.each([
    ['a gap in the numbers', [sampleFinding(1), sampleFinding(3)]],
    ['an amount on work by the owner', [sampleFinding(1, { costKind: 'by_owner' })]],
    ['one photo in two places', [sampleFinding(1, { photos: [photo, photo] })]],
    [
      'eleven photos on a finding',
      [sampleFinding(1, { photos: Array.from({ length: 11 }, () => samplePhoto()) })],
    ],
  ])('is not valid with %s', (_, findings) => {
    expect(reportContentSchema.safeParse(sampleContent()).success).toBe(true);
    expect(reportContentSchema.safeParse(sampleContent({ findings })).success).toBe(false);
  });
});
