export const INSPECTION_TYPES = ['original', 'supplemental', 'reinspection'] as const;
export const FOUNDATIONS = ['slab', 'raised', 'mixed'] as const;
export const OCCUPANCIES = ['occupied', 'vacant', 'furnished'] as const;
export const SEVERITIES = ['info', 'minor', 'major'] as const;
export const SECTIONS = ['I', 'II', 'further', 'none'] as const;
export const COST_KINDS = ['priced', 'included', 'by_owner', 'by_others', 'bid_after_access'] as const;
export const PAYMENT_METHODS = ['cash', 'check', 'card', 'other'] as const;
export const MAIL_STATES = ['queued', 'sent', 'failed'] as const;

export type Severity = (typeof SEVERITIES)[number];
export type Section = (typeof SECTIONS)[number];
export type CostKind = (typeof COST_KINDS)[number];
export type MailState = (typeof MAIL_STATES)[number];
export type InspectionStatus = 'scheduled' | 'in_progress' | 'submitted' | 'report_ready' | 'failed';

/** The English words for stored values. The app, the report and the e-mails all use these. */
export const TERMS = {
  inspectionType: { original: 'Original', supplemental: 'Supplemental', reinspection: 'Reinspection' },
  foundation: { slab: 'Slab', raised: 'Raised', mixed: 'Mixed' },
  occupancy: { occupied: 'Occupied', vacant: 'Vacant', furnished: 'Furnished' },
  severity: { info: 'Info', minor: 'Minor', major: 'Major' },
  section: { I: 'Section I', II: 'Section II', further: 'Further inspection', none: 'No section' },
  sectionMeaning: {
    I: 'Active infestation or its damage',
    II: 'Conditions likely to lead to infestation',
    further: 'Areas that need access before they can be judged',
    none: 'Notes outside the sections',
  },
  paymentMethod: { cash: 'Cash', check: 'Check', card: 'Card', other: 'Other' },
  cost: {
    included: 'Included in #{{number}}',
    unresolved: 'Price to be confirmed',
    by_owner: 'By owner',
    by_others: 'By others',
    bid_after_access: 'Quote after access',
  },
  notRecorded: 'Not recorded',
} as const;
