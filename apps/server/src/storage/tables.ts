import type { MailState } from '@termite/domain';
import type { Kysely } from 'kysely';

/** Times are milliseconds since 1970. An account is its e-mail address. */
export interface Tables {
  codes: {
    email: string;
    /** Null once used or replaced, and for an address that may not sign in. */
    codeHash: string | null;
    guesses: number;
    createdAt: number;
  };
  sessions: { tokenHash: string; account: string; lastUsedAt: number };
  /** Every id a phone has named belongs to the account that named it first. */
  owners: { id: string; account: string };
  pictures: { id: string; digest: string; mediaType: string };
  inspections: {
    id: string;
    revision: number;
    lockedAt: number | null;
    contentDigest: string;
    /** A ReportContent, as JSON. */
    content: string;
  };
  payments: {
    id: string;
    inspectionId: string;
    /** A Payment, as JSON. */
    payment: string;
  };
  reports: {
    inspectionId: string;
    state: 'queued' | 'ready' | 'failed';
    generatedAt: number | null;
    bytes: number | null;
  };
  /** A report's or a receipt's e-mail, worded once for all of its recipients. */
  mailings: {
    id: string;
    account: string;
    /** The inspection whose PDF is attached, if any. */
    reportId: string | null;
    /** Tells a repeated request from a changed one. */
    digest: string;
    /** A Letter, as JSON. */
    letter: string;
  };
  deliveries: {
    /** Also the mail's Message-ID. */
    id: string;
    mailingId: string;
    recipient: string;
    state: MailState;
    error: string | null;
    queuedAt: number;
  };
  /** Each recipient of each tap on a send button. */
  sends: {
    mailingId: string;
    sendId: string;
    recipient: string;
    account: string;
    /** Null if the tap queued no mail. The daily limit counts the others. */
    queuedAt: number | null;
  };
}

export type Db = Kysely<Tables>;
