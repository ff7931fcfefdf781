import { calendarDateOf, clockTimeOf } from '@termite/domain';
import { sampleAppointment } from '../../testing/samples';
import { Screen } from './screen';

export class Dashboard extends Screen {
  row = (street: string) => this.page.getByRole('button').filter({ hasText: street });
  card = (street: string) => this.row(street).locator('..');
  open = (street = sampleAppointment().street) => this.row(street).tap();

  /** Fills the New Inspection form. Without `scheduledAt` it keeps the date that the form offers. */
  async startScheduling(changes = {}) {
    const appointment = sampleAppointment({ scheduledAt: undefined, ...changes });
    await this.tap('New inspection');
    await this.fill({
      'Customer name': appointment.customerName,
      'Customer e-mail': appointment.customerEmail,
      'Extra recipients': appointment.ccEmails.join(', '),
      Street: appointment.street,
      City: appointment.city,
      ZIP: appointment.zip,
    });
    if (appointment.scheduledAt) {
      const when = new Date(appointment.scheduledAt);
      await this.fill({ Date: calendarDateOf(when), Time: clockTimeOf(when) });
    }
    await this.select('Inspection type', appointment.type);
  }

  async schedule(changes = {}) {
    await this.startScheduling(changes);
    await this.finish();
  }
}
