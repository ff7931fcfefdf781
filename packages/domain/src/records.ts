import { z } from 'zod';
import {
  COST_KINDS,
  FOUNDATIONS,
  INSPECTION_TYPES,
  OCCUPANCIES,
  PAYMENT_METHODS,
  SECTIONS,
  SEVERITIES,
} from './choices';
import { isTimeZone } from './dates';
import { shapeSchema } from './drawing';
import { parsePaymentReference } from './input/text';
import { BUILDING_RANGES, LIMITS } from './limits';
import { boundedText, cents, emailSchema, idSchema, instant, unit } from './schemaParts';

const shortText = boundedText(LIMITS.shortText);
const longText = boundedText(LIMITS.longText);
const counted = ({ min, max }: { min: number; max: number }): z.ZodNullable<z.ZodInt> =>
  z.int().min(min).max(max).nullable();

/** A stored picture. Its id is the one it is uploaded under. */
const pictureSchema = z.object({ id: idSchema, width: z.int().positive(), height: z.int().positive() });

export const appointmentSchema = z.object({
  customerName: shortText.min(1),
  customerEmail: emailSchema,
  ccEmails: z.array(emailSchema).max(LIMITS.extraRecipients),
  street: shortText.min(1),
  city: shortText.min(1),
  zip: z.string().regex(/^\d{5}$/),
  scheduledAt: instant,
  type: z.enum(INSPECTION_TYPES),
});

export const buildingSchema = z.object({
  description: longText,
  yearBuilt: counted(BUILDING_RANGES.yearBuilt),
  stories: counted(BUILDING_RANGES.stories),
  foundation: z.enum(FOUNDATIONS).nullable(),
  roofType: shortText,
  sqft: counted(BUILDING_RANGES.sqft),
  occupancy: z.enum(OCCUPANCIES).nullable(),
  notInspected: longText,
});

export const photoSchema = pictureSchema.extend({
  caption: boundedText(LIMITS.caption),
  marks: z.array(shapeSchema).max(LIMITS.marksPerPhoto),
});

/** The part of a finding that the inspector words. */
export const findingTextSchema = z.object({
  title: shortText,
  location: shortText,
  severity: z.enum(SEVERITIES),
  section: z.enum(SECTIONS),
  details: longText,
  recommendation: longText,
});

const findingSchema = findingTextSchema.extend({
  id: idSchema,
  number: z.int().positive(),
  categoryName: shortText,
  costKind: z.enum(COST_KINDS),
  costCents: cents,
  includedInId: idSchema.nullable(),
  /** The ZIP has no list price and the inspector entered none, so its 0 is not a quote. */
  priceMissing: z.boolean(),
  photos: z.array(photoSchema).max(LIMITS.photosPerFinding),
  pin: z.object({ x: unit, y: unit }).nullable(),
});

export const diagramSchema = z.object({
  background: pictureSchema.nullable(),
  strokes: z.array(shapeSchema).max(LIMITS.strokes),
});

export const letterheadTextSchema = z.object({
  companyName: shortText,
  licenceNo: shortText,
  addressBlock: boundedText(LIMITS.addressBlock),
  footerText: boundedText(LIMITS.footer),
});

export const inspectorSchema = z.object({ displayName: shortText, licenceNo: shortText });
export const taxRateSchema = z.int().min(0).max(LIMITS.taxRate);

const findingsSchema = z
  .array(findingSchema)
  .max(LIMITS.findings)
  .refine((all) => all.every(({ number }, index) => number === index + 1), 'Findings must be numbered 1 to n')
  .refine(
    (all) => all.every(({ costKind, costCents }) => costKind === 'priced' || costCents === 0),
    'Only a priced finding can carry an amount',
  )
  .refine(
    (all) => all.flatMap(({ photos }) => photos).length <= LIMITS.photosPerInspection,
    `An inspection holds at most ${LIMITS.photosPerInspection} photos`,
  )
  .refine((all) => {
    const ids = all.flatMap(({ id, photos }) => [id, ...photos.map((photo) => photo.id)]);
    return new Set(ids).size === ids.length;
  }, 'Findings and photos each need their own id');

/** Everything a report shows. Submit freezes one of these. */
export const reportContentSchema = z.object({
  appointment: appointmentSchema,
  building: buildingSchema,
  findings: findingsSchema,
  noFindingsConfirmed: z.boolean(),
  diagram: diagramSchema,
  letterhead: letterheadTextSchema.extend({
    logo: pictureSchema.nullable(),
    signature: pictureSchema.nullable(),
  }),
  inspector: inspectorSchema,
  /** In thousandths of a percent. */
  taxRate: taxRateSchema,
  timeZone: z.string().max(64).refine(isTimeZone, 'Not an IANA time zone'),
  /** When the inspector tapped Submit; null while the inspection can still change. */
  submittedAt: instant.nullable(),
});

/** Payments are only ever added. One that names another in `voidsId` cancels it and repeats its amount. */
export const paymentSchema = z.object({
  id: idSchema,
  amountCents: cents.min(1),
  method: z.enum(PAYMENT_METHODS),
  reference: shortText.refine((text) => parsePaymentReference(text).ok, 'Last four card digits only'),
  receivedOn: z.iso.date(),
  payer: shortText,
  voidsId: idSchema.nullable(),
});

export type Picture = z.infer<typeof pictureSchema>;
export type Appointment = z.infer<typeof appointmentSchema>;
export type Building = z.infer<typeof buildingSchema>;
export type ReportPhoto = z.infer<typeof photoSchema>;
export type FindingText = z.infer<typeof findingTextSchema>;
export type ReportFinding = z.infer<typeof findingSchema>;
export type LetterheadText = z.infer<typeof letterheadTextSchema>;
export type InspectorDetails = z.infer<typeof inspectorSchema>;
export type ReportContent = z.infer<typeof reportContentSchema>;
export type Payment = z.infer<typeof paymentSchema>;
