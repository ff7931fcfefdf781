import type { Context } from '../context';
import type { SendMail } from '../mail/smtp';
import { codeMailer } from './codeMailer';
import { JobRunner } from './jobRunner';
import { mailJob } from './mailJob';
import type { Renderer } from './renderer';
import { reportJob } from './reportJob';

/** The work that goes on after a call is answered. Reports and their mail are rows, so they survive a restart. */
export class Jobs {
  readonly reports: JobRunner;
  readonly mailCode: (email: string, code: string) => void;
  private readonly mails: JobRunner;

  constructor(
    private readonly context: Context,
    readonly renderer: Renderer,
    sendMail: SendMail,
  ) {
    const makeReport = reportJob(context, renderer, (mailingId) => this.startMailing(mailingId));
    this.reports = new JobRunner(context, 'Making a report', makeReport);
    this.mails = new JobRunner(context, 'Sending a mail', mailJob(context, sendMail));
    this.mailCode = codeMailer(context, sendMail);
  }

  /** Tries the queued deliveries of one mailing, or of all, except those still waiting for their PDF. */
  async startMailing(mailingId?: string): Promise<void> {
    const sendable = this.context.db
      .selectFrom('deliveries')
      .innerJoin('mailings', 'mailings.id', 'deliveries.mailingId')
      .leftJoin('reports', 'reports.inspectionId', 'mailings.reportId')
      .select('deliveries.id')
      .where('deliveries.state', '=', 'queued')
      .where((eb) => eb('mailings.reportId', 'is', null).or('reports.state', '=', 'ready'));
    const rows = await (mailingId ? sendable.where('mailingId', '=', mailingId) : sendable).execute();
    for (const { id } of rows) this.mails.start(id);
  }

  /** Picks up whatever the last run left unfinished. */
  async resume(): Promise<void> {
    const unmade = this.context.db.selectFrom('reports').select('inspectionId').where('state', '=', 'queued');
    for (const { inspectionId } of await unmade.execute()) this.reports.start(inspectionId);
    await this.startMailing();
  }

  /** Drops PDFs in progress, which are made again at the next start, and lets mail in progress finish. */
  async finish(): Promise<void> {
    await this.renderer.stop();
    await Promise.all([this.reports.idle(), this.mails.idle()]);
  }
}
