import { z } from 'zod';
import { MAIL_STATES, type MailState } from './choices';
import { LIMITS } from './limits';
import { paymentSchema, reportContentSchema } from './records';
import { emailSchema, idSchema, instant } from './schemaParts';

/** Every refusal the backend gives, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  unauthorized: 401,
  not_found: 404,
  conflict: 409,
  files_missing: 409,
  too_large: 413,
  unreadable_image: 422,
  incomplete: 422,
  report_failed: 422,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({
    /** One of ERROR_STATUS. Left open so that an older app still reads a newer server's message. */
    code: z.string(),
    message: z.string(),
    missingFiles: z.array(idSchema).optional(),
  }),
});

const recipients = z.array(emailSchema).min(1).max(LIMITS.recipientsPerSend);
const deliverySchema = z.object({
  recipient: emailSchema,
  state: z.enum(MAIL_STATES),
  error: z.string().nullable(),
});

export const okSchema = z.object({ ok: z.literal(true) });
export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = codeRequestSchema.extend({ code: z.string().regex(/^\d{6}$/) });
export const sessionSchema = z.object({ token: z.string().min(1), email: emailSchema });
export const uploadAnswerSchema = z.object({ id: idSchema, remoteUrl: z.string() });

export const syncRequestSchema = z.object({
  /** Rises with each snapshot the phone takes, so a late request never undoes a newer one. */
  revision: z.int().positive(),
  content: reportContentSchema,
  payments: z.array(paymentSchema).max(LIMITS.payments * 2),
});
export const syncAnswerSchema = z.object({ id: idSchema, revision: z.int() });

export const submitRequestSchema = z.object({
  /** Names one tap on a send button. A recipient who was refused is tried again only under a new one. */
  sendId: idSchema,
  recipients,
});
export const submitAnswerSchema = z.object({
  /** Null while the PDF is still being made. */
  report: z.object({ pdfUrl: z.string(), generatedAt: instant, bytes: z.int().positive() }).nullable(),
  /** One for each recipient of the request. */
  deliveries: z.array(deliverySchema).min(1),
});

export const receiptRequestSchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  paymentId: idSchema,
  recipients,
  totalCents: z.int().min(0),
  balanceCents: z.int(),
});
export const receiptAnswerSchema = z.object({ id: idSchema, deliveries: z.array(deliverySchema).min(1) });

export type ErrorBody = z.infer<typeof errorBodySchema>;
export type Delivery = z.infer<typeof deliverySchema>;
export type Session = z.infer<typeof sessionSchema>;
export type UploadAnswer = z.infer<typeof uploadAnswerSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;
export type SubmitRequest = z.infer<typeof submitRequestSchema>;
export type SubmitAnswer = z.infer<typeof submitAnswerSchema>;
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
export type ReceiptAnswer = z.infer<typeof receiptAnswerSchema>;

/** The app's only way to the backend. Every call can be repeated safely, and fails with an ApiError. */
export interface Api {
  /** POST /auth/code */
  requestCode(email: string): Promise<void>;
  /** POST /auth/verify */
  verifyCode(email: string, code: string): Promise<Session>;
  /** POST /auth/sign-out */
  signOut(token: string): Promise<void>;
  /** POST /photos?id=…, with the bytes as an application/octet-stream body */
  uploadPicture(token: string, id: string, bytes: Uint8Array): Promise<UploadAnswer>;
  /** PUT /inspections/:id */
  syncInspection(token: string, id: string, request: SyncRequest): Promise<SyncAnswer>;
  /** POST /inspections/:id/submit. Still working (202) until there is a report and no delivery is queued. */
  submitInspection(token: string, id: string, request: SubmitRequest): Promise<SubmitAnswer>;
  /** GET /inspections/:id/report */
  downloadReport(token: string, id: string): Promise<Uint8Array>;
  /** POST /receipts. Still working (202) while a delivery is queued. */
  sendReceipt(token: string, request: ReceiptRequest): Promise<ReceiptAnswer>;
}

export type ApiFailure =
  /** No connection, or nothing within the time limit. */
  | { kind: 'noAnswer' }
  /** Something answered, but not as our backend does: a Wi-Fi login page, or a proxy. */
  | { kind: 'strangeAnswer'; status: number }
  | ({ kind: 'refused'; status: number } & ErrorBody['error']);

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(failure.kind === 'refused' ? failure.message : failure.kind);
    this.failure = failure;
  }
}

/** One state for a whole mailing. It is `sent` only when every recipient's is. */
export function mailStateOf(deliveries: readonly Delivery[]): MailState {
  const any = (wanted: MailState): boolean => deliveries.some(({ state }) => state === wanted);
  if (any('queued')) return 'queued';
  return any('failed') ? 'failed' : 'sent';
}
