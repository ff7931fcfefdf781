import { LIMITS } from '@termite/domain';
import { sampleContent, sampleFinding, samplePayment, samplePhoto } from '../../../../testing/samples';

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
export const words = (length: number) => 'The sill’s edge is "soft".\n'.repeat(length / 20).slice(0, length);

/** A request with every text, list and drawing at its limit. */
export function largestRequest() {
  const [short, long] = [words(LIMITS.shortText), words(LIMITS.longText)];
  const point = [0.1234, 0.5678];
  const marks = times(LIMITS.marksPerPhoto, () => ({ kind: 'text', at: point, text: short }));
  const findings = times(LIMITS.findings, (index) => {
    const count = index < LIMITS.photosPerInspection / LIMITS.photosPerFinding ? LIMITS.photosPerFinding : 0;
    const photos = times(count, () => samplePhoto({ caption: words(LIMITS.caption), marks }));
    const texts = { title: short, location: short, categoryName: short, details: long, recommendation: long };
    return sampleFinding(index + 1, { ...texts, photos, costCents: LIMITS.moneyCents });
  });
  const stroke = { kind: 'freehand', points: times(LIMITS.pointsPerStroke, () => point) };
  const { building, letterhead } = sampleContent();
  const content = sampleContent({
    findings,
    building: { ...building, description: long, notInspected: long },
    letterhead: { ...letterhead, footerText: words(LIMITS.footer), addressBlock: words(LIMITS.addressBlock) },
    diagram: { background: null, strokes: times(LIMITS.strokes, () => stroke) },
  });
  return {
    revision: 1,
    content,
    payments: times(LIMITS.payments * 2, () => samplePayment({ payer: short })),
  };
}
